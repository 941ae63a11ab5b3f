import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../src/shared/utils/units';
import { encodeOwnShipReport } from '../../simulator/gdl90';
import { encodeTextUplinkFrames } from '../../simulator/weather/encodeUplink';
import { buildSampleUplinkFrames } from '../../simulator/weather/sampleUplinks';
import type { Scene, SceneContext } from '../scene';

const OWN_SHIP_FRAME = encodeOwnShipReport({ lat: 37.48, lon: -122.35 });

/** Opens the tab once `frames` have arrived; by default they are the sample uplinks. */
async function openWeather(
  { platform, advanceClock, pressControl }: SceneContext,
  frames = buildSampleUplinkFrames(platform.clock.getEpochMs()),
) {
  for (const frame of [OWN_SHIP_FRAME, ...frames]) {
    platform.datagrams.deliverDatagram(frame);
  }
  await advanceClock(500);
  await pressControl('Weather');
}

async function openStation(context: SceneContext) {
  await openWeather(context);
  await context.fillField('Filter by station', 'sfo');
  await context.pressControl(/^KSFO METAR/);
}

function scrollStationTo(text: string | RegExp): Scene {
  return {
    async runSteps(context) {
      await openStation(context);
      await context.scrollToText(text);
    },
  };
}

export const SCENES: Record<string, Scene> = {
  'weather-loading': {
    preparePlatform({ sql }) {
      sql.openConnection = () => new Promise(() => {});
    },
    runSteps: ({ pressControl }) => pressControl('Weather'),
  },
  'weather-empty': {
    async runSteps({ pressControl, waitForText }) {
      await pressControl('Weather');
      await waitForText(/^No weather received/);
    },
  },
  'weather-list': { runSteps: context => openWeather(context) },
  'weather-forecasts': {
    async runSteps(context) {
      await openWeather(context);
      await context.pressControl('TAF');
    },
  },
  'weather-old-and-undecoded': {
    async runSteps(context) {
      const frames = encodeTextUplinkFrames([
        'METAR KSQL 101547Z 28019G31KT 1 1/2SM +TSRA BR BKN008CB M01/M02 A2964=',
        'METAR KHAF 101755Z AUTO /////=',
      ]);
      await openWeather(context, frames);
    },
  },
  'weather-cautions': {
    async runSteps(context) {
      const frames = encodeTextUplinkFrames([
        'METAR KSQL 101755Z AUTO 28007KT 10SM 14/ A3004=',
        'TAF KHAF 101720Z 1018/1118 27010KT P6SM SCT020 TEMPO 1018/1020 2SM BR=',
        'METAR KSFO 101915Z AUTO 00000KT 10SM CLR 14/09 A3004=',
      ]);
      await openWeather(context, frames);
    },
  },
  'weather-no-match': {
    async runSteps(context) {
      await openWeather(context);
      await context.fillField('Filter by station', 'KJFK');
    },
  },
  'weather-storage-failed': {
    preparePlatform({ sql }) {
      sql.openError = new Error('database or disk is full');
    },
    runSteps: context => openWeather(context),
  },
  'weather-station': { runSteps: openStation },
  'weather-station-forecast': scrollStationTo(/^Forecast, in/),
  'weather-station-earlier': scrollStationTo('Earlier observations'),
  'weather-station-expired': {
    async runSteps(context) {
      await openStation(context);
      context.platform.clock.shiftEpoch(3 * MS_PER_HOUR);
      await context.advanceClock(MS_PER_MINUTE);
    },
  },
};
