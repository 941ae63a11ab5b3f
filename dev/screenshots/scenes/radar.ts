import { deliverEvent } from '../../capture/deliverEvent';
import { startPlayback } from '../../capture/startPlayback';
import { encodeHeartbeat } from '../../simulator/gdl90';
import { playScenario } from '../../simulator/playScenario';
import { SCENARIOS } from '../../simulator/scenarios';
import type { Scene, SceneContext } from '../scene';
import { SCENE_TARGETS, sendTraffic, type SceneTarget } from '../sceneTraffic';

const { caution, airliner, departing, stale } = SCENE_TARGETS;
const QUIET_TARGETS = [airliner, departing, stale];
const WARNING_TARGET = {
  ...caution,
  relativeBearingDeg: 35,
  distanceNm: 0.8,
  altFt: 3300,
};

const UNUSUAL_TARGETS: SceneTarget[] = [
  {
    address: 0x2709b2,
    addressType: 3,
    relativeBearingDeg: 180,
    distanceNm: 0.2,
    altFt: 3100,
    gsKt: 108,
    trackDeg: 55,
  },
  {
    address: 0xa11111,
    callsign: 'N172SP',
    relativeBearingDeg: 100,
    distanceNm: 3,
    altFt: 0,
    isAirborne: false,
  },
  {
    address: 0xa22222,
    callsign: 'N61RB',
    relativeBearingDeg: 300,
    distanceNm: 3.4,
    altFt: 5000,
    trackDeg: null,
  },
  {
    address: 0xa33333,
    callsign: 'N911EM',
    relativeBearingDeg: 210,
    distanceNm: 3.6,
    altFt: 4500,
    gsKt: 120,
    trackDeg: 200,
    emergencyCode: 3,
  },
];

const MODE_S_TARGETS: SceneTarget[] = Array.from({ length: 8 }, (_, index) => ({
  address: index,
  callsign: 'MODE S',
  relativeBearingDeg: index * 45,
  distanceNm: 1.4,
  altFt: 3600,
}));

function showTraffic(
  targets: SceneTarget[],
  runFurtherSteps?: (context: SceneContext) => Promise<void>,
): Scene {
  return {
    async runSteps(context) {
      await sendTraffic(context, targets);
      await runFurtherSteps?.(context);
    },
  };
}

async function pressRangeButton(
  { pressControl }: SceneContext,
  pressCount: number,
) {
  for (let index = 0; index < pressCount; index++) {
    await pressControl(/^Range/);
  }
}

function showCrowdedScenario(rangePressCount: number): Scene {
  return {
    async runSteps(context) {
      playScenario(context.platform, SCENARIOS.crowded);
      await context.advanceClock(5000);
      await pressRangeButton(context, rangePressCount);
    },
  };
}

const RECORDING_PATH = '../shared/recordings/stratux-departure.tsv.gz';
const RECORDING_CRUISE_MS = 1_150_000;

/** The recording is not in the repository. Node lists the scenes, and the browser plays them. */
const isRecordingAvailable =
  'window' in globalThis ||
  process.getBuiltinModule('node:fs').existsSync(RECORDING_PATH);

const RECORDING_SCENE: Scene = {
  async runSteps(context) {
    const { platform, advanceClock } = context;
    const { fetchDepartureRecording } = await import(
      '../fetchDepartureRecording'
    );
    startPlayback(platform.clock, await fetchDepartureRecording(), event =>
      deliverEvent(platform, event),
    );
    await advanceClock(RECORDING_CRUISE_MS);
    await pressRangeButton(context, 2);
  },
};

export const SCENES: Record<string, Scene> = {
  'radar-waiting': {},
  'radar-quiet': showTraffic(QUIET_TARGETS),
  'radar-caution': showTraffic([caution, ...QUIET_TARGETS]),
  'radar-sheet': showTraffic([caution, ...QUIET_TARGETS], ({ pressControl }) =>
    pressControl(/^N512KP/),
  ),
  'radar-sheet-lost': showTraffic([caution], async context => {
    await context.pressControl(/^N512KP/);
    await context.advanceClock(20_000);
    await sendTraffic(context, QUIET_TARGETS);
  }),
  'radar-warning-muted': showTraffic(
    [WARNING_TARGET, { ...departing, distanceNm: 1.7, altFt: 2300 }],
    async context => {
      await pressRangeButton(context, 3);
      await context.pressControl('Mute for 2 minutes');
    },
  ),
  'radar-crowded': showCrowdedScenario(0),
  'radar-crowded-wide': showCrowdedScenario(2),
  ...(isRecordingAvailable && { 'radar-crowded-recording': RECORDING_SCENE }),
  'radar-converging': showTraffic([
    {
      ...airliner,
      relativeBearingDeg: 0,
      distanceNm: 6,
      altFt: 3200,
      gsKt: 290,
      trackDeg: 235,
      vsFpm: 0,
    },
    departing,
  ]),
  'radar-unusual-targets': {
    ...showTraffic(UNUSUAL_TARGETS),
    settings: { soundOn: false },
  },
  'radar-mode-s': showTraffic(MODE_S_TARGETS),
  'radar-acknowledged': showTraffic([caution], ({ pressControl }) =>
    pressControl(/^Caution/),
  ),
  'radar-none-received': showTraffic([]),
  'radar-none-in-range': showTraffic([{ ...airliner, distanceNm: 14 }]),
  'radar-filtered': {
    ...showTraffic(QUIET_TARGETS),
    settings: { trafficFilter: 'nearAltitude' },
  },
  'radar-other-aircraft': showTraffic([
    { ...departing, callsign: 'N123AB' },
    airliner,
  ]),
  'radar-north-up': {
    runSteps: context =>
      sendTraffic(context, QUIET_TARGETS, { gsKt: 0, trackDeg: null }),
  },
  'radar-traffic-lost': showTraffic([], ({ advanceClock }) =>
    advanceClock(7000),
  ),
  'radar-traffic-restored': showTraffic([], async context => {
    await context.advanceClock(7000);
    playScenario(context.platform, SCENARIOS.default);
    await context.advanceClock(3000);
  }),
  'radar-location-denied': {
    preparePlatform({ permissions }) {
      permissions.locationPermission = 'blocked';
    },
    async runSteps({ platform, advanceClock }) {
      platform.datagrams.deliverDatagram(encodeHeartbeat());
      await advanceClock(1000);
    },
  },
  'radar-disconnected': {
    preparePlatform: ({ network }) => network.setConnected(false),
    runSteps: ({ advanceClock }) => advanceClock(1000),
  },
  'radar-port-unavailable': {
    preparePlatform({ datagrams }) {
      datagrams.bindError = new Error('bind failed: EADDRINUSE');
    },
    runSteps: ({ advanceClock }) => advanceClock(1000),
  },
};
