import { computeDestination } from '../../../src/shared/utils/geodesy';
import { MS_PER_SECOND } from '../../../src/shared/utils/units';
import { encodeFrame } from '../gdl90';
import { computeSpreadFraction, projectMotion } from '../motion';
import type { Scenario } from '../scenario';
import { createTrafficScenario, getCruiseMotion } from '../trafficScenario';
import { BAY_FLIGHT } from './bayFlight';

const HEAD_ON_PASS_SEC = 75;

export const HEAD_ON = createTrafficScenario({
  description: `A target on the opposite track that passes 100 ft above at ${HEAD_ON_PASS_SEC} s`,
  listTraffic(timeSec) {
    const ownShip = getCruiseMotion(HEAD_ON_PASS_SEC);
    const pass = {
      ...ownShip,
      altFt: ownShip.altFt + 100,
      gsKt: 140,
      trackDeg: 180,
    };
    return [
      {
        ...projectMotion(pass, timeSec - HEAD_ON_PASS_SEC),
        address: 0xa20044,
        callsign: 'N228RV',
      },
    ];
  },
});

export const RECEIVER_LOSS: Scenario = {
  description: 'As default, but silent from 15 s to 35 s',
  buildFrames: time =>
    time.t >= 15_000 && time.t < 35_000 ? [] : BAY_FLIGHT.buildFrames(time),
};

/** Stratux reports a transponder without a position as eight targets on a ring. */
export const MODE_S_RING = createTrafficScenario({
  description:
    'A Mode S transponder without a position, 1.5 NM away and 300 ft above',
  listTraffic: (_timeSec, ownShip) =>
    Array.from({ length: 8 }, (_value, address) => ({
      ...computeDestination(ownShip, address * 45, 1.5),
      address,
      altFt: ownShip.altFt + 300,
      callsign: 'MODE S',
    })),
});

function encodeOpaqueFrame(messageId: number, byteCount: number, seed: number) {
  const payload = Array.from({ length: byteCount }, (_value, index) =>
    Math.floor(256 * computeSpreadFraction(seed + index, 2)),
  );
  return encodeFrame([messageId, ...payload]);
}

/** A Sentry sends valid frames of only these two IDs, encrypted, and no heartbeat. */
export const SENTRY: Scenario = {
  description: 'An encrypted receiver that the app cannot read',
  buildFrames: ({ t }) =>
    t % MS_PER_SECOND === 0
      ? [encodeOpaqueFrame(0x25, 25, t), encodeOpaqueFrame(0x26, 64, t)]
      : [],
};
