import {
  concatFrames,
  encodeDeviceId,
  encodeFrame,
  encodeGeometricAltitude,
  encodeHeartbeat,
  encodeLevilAttitude,
  encodeOwnShipReport,
  encodeStratuxStatus,
  encodeTrafficReport,
} from '../../simulator/gdl90';
import { buildSampleUplinkFrames } from '../../simulator/weather/sampleUplinks';
import { DEFAULT_START_EPOCH_MS } from '../../standins/simulatedClock';
import type { Scene, SceneContext } from '../scene';

const POSITION = { lat: 37.51, lon: -122.25 };
const DURATION_SEC = 11;

const STATUS_FRAMES = [
  encodeHeartbeat(),
  encodeDeviceId({ longName: 'Stratux 1.6r1', isAltitudeMsl: true }),
  encodeStratuxStatus(),
];

const TRAFFIC_FRAMES = Array.from({ length: 14 }, (_, index) =>
  encodeTrafficReport({
    address: 0xa40000 + index,
    lat: POSITION.lat + 0.1 + index / 100,
    lon: POSITION.lon,
    altFt: 1500 + index * 400,
  }),
);

const WORKING_FRAMES = [
  ...STATUS_FRAMES,
  encodeOwnShipReport({ ...POSITION, altFt: 125 }),
  encodeGeometricAltitude({ altFt: 5 }),
  encodeLevilAttitude({ pitchDeg: 2, rollDeg: 0 }),
  ...TRAFFIC_FRAMES,
];

/** Delivers `frames` twice a second, as one datagram. */
async function sendRepeatedly(context: SceneContext, frames: Uint8Array[]) {
  for (let index = 0; index < DURATION_SEC * 2; index++) {
    context.platform.datagrams.deliverDatagram(concatFrames(frames));
    await context.advanceClock(500);
  }
}

function buildScene(
  frames: Uint8Array[],
  { runSteps, ...scene }: Scene = {},
): Scene {
  return {
    ...scene,
    async runSteps(context) {
      await context.pressControl(/^Receiver status/);
      if (frames.length > 0) {
        await sendRepeatedly(context, frames);
      }
      await runSteps?.(context);
    },
  };
}

export const SCENES: Record<string, Scene> = {
  'preflight-ready': buildScene(WORKING_FRAMES),
  'preflight-checks': buildScene(
    [
      ...WORKING_FRAMES,
      ...buildSampleUplinkFrames(DEFAULT_START_EPOCH_MS),
      encodeTrafficReport({ ...POSITION, altFt: 125, callsign: 'N123AB' }),
    ],
    {
      settings: { trafficFilter: 'nearAltitude' },
      runSteps: context => context.scrollToText('Preflight check'),
    },
  ),
  'preflight-failed-checks': buildScene(
    [
      ...WORKING_FRAMES,
      encodeStratuxStatus({
        isPressureAltitudeValid: false,
        hasInertialSensor: false,
      }),
    ],
    {
      settings: { soundOn: false },
      preparePlatform({ permissions }) {
        permissions.locationPermission = 'blocked';
      },
      runSteps: context => context.scrollToText('Preflight check'),
    },
  ),
  'preflight-listening': buildScene([]),
  'preflight-help': buildScene([], {
    runSteps: context => context.scrollToText('If it does not connect'),
  }),
  'preflight-disconnected': buildScene([], {
    preparePlatform: ({ network }) => network.setConnected(false),
  }),
  'preflight-stale': buildScene(WORKING_FRAMES, {
    runSteps: context => context.advanceClock(6000),
  }),
  'preflight-no-heartbeat': buildScene(TRAFFIC_FRAMES),
  'preflight-heartbeats-only': buildScene(STATUS_FRAMES),
  'preflight-corrupt': buildScene([
    ...WORKING_FRAMES,
    ...TRAFFIC_FRAMES.map(frame => frame.slice(0, 20)),
  ]),
  'preflight-encrypted': buildScene([encodeFrame([0x26, 0x9c, 0x41, 0xe7])]),
  'preflight-unreadable': buildScene([Uint8Array.of(0xc2, 0x53, 0x01, 0x6e)]),
  'preflight-port-unavailable': buildScene([], {
    preparePlatform({ datagrams }) {
      datagrams.bindError = new Error('bind EADDRINUSE 0.0.0.0:4000');
    },
  }),
};
