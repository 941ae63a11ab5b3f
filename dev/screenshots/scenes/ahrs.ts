import type { BoundingBox } from '../../../src/shared/types';
import { TICK_INTERVAL_MS } from '../../../src/shared/utils/ticker';
import {
  concatFrames,
  encodeForeFlightAttitude,
  encodeGeometricAltitude,
  encodeLevilAttitude,
  encodeStratuxStatus,
  type ReportFields,
} from '../../simulator/gdl90';
import type { LevilAttitudeFields } from '../../simulator/gdl90/attitude';
import {
  BAY_AREA_BBOX,
  storeReadyRegion,
} from '../../standins/map/storeReadyRegion';
import type { Scene } from '../scene';
import { SCENE_TARGETS, sendTraffic, type SceneTarget } from '../sceneTraffic';

const CRUISE = { lat: 37.56, lon: -122.28, altFt: 3500, trackDeg: 205 };
const NEAR_HILLS = { lat: 37.5, lon: -122.3, altFt: 1750, trackDeg: 150 };

interface AttitudeScene {
  ownShip?: Partial<ReportFields> & { altFt: number };
  /** Overrides of level flight; null sends no 0x4C message. */
  attitude?: LevilAttitudeFields | null;
  extraFrames?: Uint8Array[];
  targets?: SceneTarget[];
  bbox?: BoundingBox | null;
}

function showAttitude({
  ownShip = CRUISE,
  attitude = {},
  extraFrames = [],
  targets = [],
  bbox = BAY_AREA_BBOX,
}: AttitudeScene): Scene {
  const levelFlight = {
    pitchDeg: 1,
    rollDeg: 0,
    headingDeg: ownShip.trackDeg,
    slipDeg: 0,
    gLoad: 1,
    pressureAltFt: ownShip.altFt,
  };
  const datagram = concatFrames([
    encodeGeometricAltitude({ altFt: ownShip.altFt }),
    ...(attitude ? [encodeLevilAttitude({ ...levelFlight, ...attitude })] : []),
    ...extraFrames,
  ]);
  return {
    async runSteps(context) {
      if (bbox) {
        await storeReadyRegion(context, bbox);
      }
      await context.pressControl('AHRS');
      async function advanceClock(durationMs: number) {
        for (
          let elapsedMs = 0;
          elapsedMs < durationMs;
          elapsedMs += TICK_INTERVAL_MS
        ) {
          context.platform.datagrams.deliverDatagram(datagram);
          await context.advanceClock(TICK_INTERVAL_MS);
        }
      }
      // Loading all the terrain in view takes two runs.
      await sendTraffic({ ...context, advanceClock }, [], ownShip);
      await sendTraffic({ ...context, advanceClock }, targets, ownShip);
    },
  };
}

export const SCENES: Record<string, Scene> = {
  'ahrs-waiting': { runSteps: ({ pressControl }) => pressControl('AHRS') },
  'ahrs-level': showAttitude({}),
  'ahrs-banked-near-hills': showAttitude({
    ownShip: NEAR_HILLS,
    attitude: { pitchDeg: 3, rollDeg: 14, slipDeg: 1, gLoad: 1.1 },
  }),
  'ahrs-below-ridge': showAttitude({
    ownShip: { lat: 37.48, lon: -122.28, altFt: 1300, trackDeg: 245 },
    attitude: { rollDeg: -30 },
  }),
  'ahrs-inverted': showAttitude({
    attitude: { pitchDeg: -8, rollDeg: 165, gLoad: -1, slipDeg: -6 },
  }),
  'ahrs-vertical': showAttitude({
    ownShip: { ...CRUISE, altFt: 12_500, trackDeg: 2 },
    attitude: { pitchDeg: 84, rollDeg: 20, gLoad: 3.4 },
  }),
  'ahrs-pitch-and-roll-only': showAttitude({
    attitude: null,
    extraFrames: [
      encodeForeFlightAttitude({ pitchDeg: -4, rollDeg: -20 }),
      encodeStratuxStatus({ hasInertialSensor: false }),
    ],
  }),
  'ahrs-roll-failed': showAttitude({ attitude: { rollDeg: null } }),
  'ahrs-no-data': showAttitude({ attitude: null }),
  'ahrs-no-track': showAttitude({
    ownShip: { ...CRUISE, altFt: 25, gsKt: 0, trackDeg: null },
  }),
  'ahrs-no-region': showAttitude({ bbox: null }),
  'ahrs-region-edge': showAttitude({ bbox: [-122.6, 37.49, -122, 37.9] }),
  'ahrs-alert': showAttitude({
    attitude: { pitchDeg: -2, rollDeg: -25 },
    targets: [SCENE_TARGETS.caution],
  }),
};
