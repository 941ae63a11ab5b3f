import { clampNumber } from '../../../src/shared/utils/math';
import type { ReportFields } from '../gdl90';
import { computeRelativePosition, projectMotion, type Motion } from '../motion';
import { createTrafficScenario, getCruiseMotion } from '../trafficScenario';

/** A target at two o'clock with the velocity of own-ship. */
function buildFormationTarget(
  ownShip: Motion,
  distanceNm: number,
  relAltFt: number,
): ReportFields {
  return {
    ...ownShip,
    ...computeRelativePosition(ownShip, 60, distanceNm),
    altFt: ownShip.altFt + relAltFt,
    address: 0xabc123,
    callsign: 'N857BE',
  };
}

/** Own-ship at the velocity of `start` until `changeSec`, and at `secondGsKt` from then on. */
function createSpeedChange(
  start: Motion,
  changeSec: number,
  secondGsKt: number,
) {
  return (timeSec: number): Motion =>
    timeSec < changeSec
      ? projectMotion(start, timeSec)
      : projectMotion(
          { ...projectMotion(start, changeSec), gsKt: secondGsKt, vsFpm: 0 },
          timeSec - changeSec,
        );
}

const RUNWAY_START: Motion = { ...getCruiseMotion(0), altFt: 0 };
const FLIGHT_DURATION_SEC = 300;
const getFlightMotion = createSpeedChange(
  { ...RUNWAY_START, gsKt: 40 },
  FLIGHT_DURATION_SEC,
  10,
);

export const ACCEPTANCE_SCENARIOS = {
  caution: createTrafficScenario({
    description: 'A target 1.5 NM away and 400 ft above',
    listTraffic: (_timeSec, ownShip) => [
      buildFormationTarget(ownShip, 1.5, 400),
    ],
  }),
  warning: createTrafficScenario({
    description:
      'As caution; from 5 s to 20 s the target closes to 0.8 NM and 300 ft',
    listTraffic(timeSec, ownShip) {
      const progress = clampNumber((timeSec - 5) / 15, 0, 1);
      return [
        buildFormationTarget(
          ownShip,
          1.5 - 0.7 * progress,
          400 - 100 * progress,
        ),
      ];
    },
  }),
  'altitude-separation': createTrafficScenario({
    description: 'A target 0.5 NM away and 2,000 ft above',
    listTraffic: (_timeSec, ownShip) => [
      buildFormationTarget(ownShip, 0.5, 2000),
    ],
  }),
  'own-ship-filter': createTrafficScenario({
    description: 'A target 0.3 NM away with the callsign N123AB',
    listTraffic: (_timeSec, ownShip) => [
      { ...buildFormationTarget(ownShip, 0.3, 0), callsign: 'N123AB' },
    ],
  }),
  'stale-target': createTrafficScenario({
    description: 'A target 3 NM away whose last report is at 5 s',
    listTraffic: (timeSec, ownShip) =>
      timeSec <= 5 ? [buildFormationTarget(ownShip, 3, 500)] : [],
  }),
  'flight-log': createTrafficScenario({
    description: '40 kt for 5 min with a climb and a descent, then 10 kt',
    getOwnShip(timeSec) {
      const phase = Math.PI * Math.min(1, timeSec / FLIGHT_DURATION_SEC);
      const altFt = 1000 * Math.sin(phase) ** 2;
      return {
        ...getFlightMotion(timeSec),
        altFt,
        vsFpm: 200 * Math.PI * Math.sin(2 * phase),
      };
    },
  }),
  'taxi-noise': createTrafficScenario({
    description: '36 kt for 30 s, then a stop',
    getOwnShip: createSpeedChange({ ...RUNWAY_START, gsKt: 36 }, 30, 0),
  }),
};
