import {
  encodeTextUplinkFrames,
  encodeUplinkFrame,
} from '../../../dev/simulator/weather/encodeUplink';
import { DEFAULT_START_EPOCH_MS as NOW } from '../../../dev/standins/simulatedClock';
import { MAX_REPORT_COUNT } from '../../../src/features/weather/utils/retention';
import { MS_PER_HOUR } from '../../../src/shared/utils/units';
import { useWeatherStore } from '../../../src/store/weatherStore';
import {
  createTestPlatform,
  startTestServices,
} from '../../support/startTestServices';

const METAR = 'METAR KSFO 101756Z 29015KT 10SM BKN022 14/09 A3004=';
const TAF = 'TAF.AMD KSFO 101745Z 1018/1118 29014KT P6SM BKN040=';

async function startWeather(options?) {
  const started = await startTestServices(options);
  return {
    ...started,
    sendRecords: (...records) =>
      encodeTextUplinkFrames(records).forEach(frame =>
        started.sendFrames(frame),
      ),
    readStoredReports: started.services.weather.readStoredReports,
  };
}

function listPublishedTexts() {
  return useWeatherStore.getState().reports.map(report => report.rawText);
}

test('stores METARs and TAFs, and no other text product', async () => {
  const { sendRecords, readStoredReports } = await startWeather();
  sendRecords(METAR, 'PIREP KSFO 101750Z SFO UA /OV SFO', TAF);
  const common = { id: expect.any(String), station: 'KSFO', receivedAt: NOW };
  expect(await readStoredReports()).toEqual([
    { ...common, kind: 'METAR', rawText: METAR },
    { ...common, kind: 'TAF', rawText: TAF },
  ]);
});

test('counts each station once', async () => {
  const { sendRecords, advanceClock } = await startWeather();
  sendRecords(METAR, TAF, METAR.replace('KSFO', 'KOAK'));
  await advanceClock(500);
  expect(useWeatherStore.getState().stationCount).toBe(2);
});

test('a repeated text updates receivedAt and adds no row', async () => {
  const { sendRecords, advanceClock, readStoredReports } = await startWeather();
  sendRecords(METAR);
  const [first] = await readStoredReports();
  await advanceClock(5000);
  sendRecords(METAR);
  expect(await readStoredReports()).toEqual([
    { ...first, receivedAt: NOW + 5000 },
  ]);
});

test('removes a report 3 h after its latest reception', async () => {
  const { platform, sendRecords, advanceClock, readStoredReports } =
    await startWeather();
  sendRecords(METAR, TAF);
  await advanceClock(500);
  platform.clock.shiftEpoch(2 * MS_PER_HOUR);
  sendRecords(TAF);
  platform.clock.shiftEpoch(MS_PER_HOUR);
  await advanceClock(11_000);
  expect(listPublishedTexts()).toEqual([TAF]);
  expect(await readStoredReports()).toMatchObject([{ rawText: TAF }]);
});

test.each([
  [2, [METAR]],
  [3, []],
])('a restart after %i h restores %j', async (hours, expectedTexts) => {
  const { platform, sendRecords, advanceClock } = await startWeather();
  sendRecords(METAR);
  await advanceClock(500);
  platform.clock.shiftEpoch(hours * MS_PER_HOUR);
  await startWeather({ platform });
  expect(listPublishedTexts()).toEqual(expectedTexts);
});

test('a malformed uplink loses only itself', async () => {
  const { sendFrames, readStoredReports } = await startWeather();
  sendFrames(
    ...encodeTextUplinkFrames([METAR]),
    encodeUplinkFrame(new Uint8Array(432).fill(0xff)),
    ...encodeTextUplinkFrames([TAF]),
  );
  expect(await readStoredReports()).toHaveLength(2);
});

test('decodes a burst over several ticks, keeping the time of arrival', async () => {
  const { sendRecords, advanceClock } = await startWeather();
  sendRecords(
    ...Array.from({ length: 600 }, (_, index) =>
      METAR.replace('KSFO', `Q${100 + index}`),
    ),
  );
  await advanceClock(500);
  expect(listPublishedTexts().length).toBeLessThan(200);
  await advanceClock(2000);
  const { reports } = useWeatherStore.getState();
  expect(reports.filter(report => report.receivedAt === NOW)).toHaveLength(600);
});

test('keeps only the latest receptions beyond the maximum count', async () => {
  const { sendRecords, readStoredReports } = await startWeather();
  const records = Array.from(
    { length: MAX_REPORT_COUNT + 10 },
    (_, index) => `METAR KSFO 101756Z ${index}`,
  );
  sendRecords(...records.slice(0, 20));
  await readStoredReports();
  sendRecords(...records.slice(20));
  const storedTexts = (await readStoredReports()).map(row => row.rawText);
  expect(storedTexts).toEqual(records.slice(10));
});

test('batches publications and writes during continuous reception', async () => {
  const { platform, sendRecords, advanceClock } = await startWeather();
  const onPublish = jest.fn();
  const unsubscribe = useWeatherStore.subscribe(onPublish);
  const statements = [];
  platform.sql.onStatement = sql => statements.push(sql);
  for (let tickIndex = 0; tickIndex < 20; tickIndex++) {
    sendRecords(METAR);
    await advanceClock(500);
  }
  unsubscribe();
  expect(onPublish).toHaveBeenCalledTimes(5);
  expect(statements.filter(sql => sql.includes('INTO weather'))).toHaveLength(
    1,
  );
});

test('publishes nothing while no report arrives', async () => {
  const { sendRecords, advanceClock } = await startWeather();
  sendRecords(METAR);
  await advanceClock(500);
  const state = useWeatherStore.getState();
  await advanceClock(30_000);
  expect(useWeatherStore.getState()).toBe(state);
});

test('publishes reports while the database fails, and saves them when it recovers', async () => {
  const platform = createTestPlatform();
  platform.sql.openError = new Error('disk I/O error');
  const { sendRecords, advanceClock } = await startWeather({ platform });
  sendRecords(METAR);
  await advanceClock(500);
  expect(listPublishedTexts()).toEqual([METAR]);
  expect(useWeatherStore.getState().storageStatus).toBe('failed');

  platform.sql.openError = null;
  await advanceClock(10_000);
  expect(useWeatherStore.getState().storageStatus).toBe('ready');
  await startWeather({ platform });
  expect(listPublishedTexts()).toEqual([METAR]);
});
