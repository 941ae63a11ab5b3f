import { normalizeDegrees } from '../../../src/shared/utils/angles';
import { computeDestination } from '../../../src/shared/utils/geodesy';
import { RADIANS_PER_DEGREE } from '../../../src/shared/utils/units';
import type { ReportFields } from '../gdl90';
import {
  computeSpreadFraction,
  SECONDS_PER_HOUR,
  type Motion,
} from '../motion';
import type { Scenario } from '../scenario';
import { createTrafficScenario, getCruiseMotion } from '../trafficScenario';

const AREA_CENTER = getCruiseMotion(0);
const AREA_RADIUS_NM = 20;

/** A clockwise circle, which keeps the density constant however long the scenario runs. */
function computeOrbit(
  center: Motion,
  radiusNm: number,
  startDeg: number,
  timeSec: number,
): Motion {
  const arcDeg =
    (center.gsKt * timeSec) / SECONDS_PER_HOUR / radiusNm / RADIANS_PER_DEGREE;
  return {
    ...center,
    ...computeDestination(center, startDeg + arcDeg, radiusNm),
    trackDeg: normalizeDegrees(startDeg + arcDeg + 90),
  };
}

function buildTarget(
  index: number,
  timeSec: number,
  lifetimeSec: number,
): ReportFields {
  const getFraction = (prime: number) =>
    computeSpreadFraction(index + 1, prime);
  const generation = Math.floor(timeSec / lifetimeSec + getFraction(17));
  const center: Motion = {
    ...computeDestination(
      AREA_CENTER,
      360 * getFraction(2),
      AREA_RADIUS_NM * Math.sqrt(getFraction(3)),
    ),
    altFt: 1000 + 9000 * getFraction(5),
    gsKt: 80 + 150 * getFraction(7),
    trackDeg: 0,
    vsFpm: 0,
  };
  return {
    ...computeOrbit(
      center,
      2 + 3 * getFraction(11),
      360 * getFraction(13),
      timeSec,
    ),
    // Steps of 61 addresses give varied N-numbers, which label targets without a callsign.
    address: 0xa20000 + index * 61 + (generation % 61),
  };
}

/** Own-ship of the crowded scenario. */
export function getOrbitMotion(timeSec: number): Motion {
  return computeOrbit(AREA_CENTER, 3, 270, timeSec);
}

/** Each target takes a new address after `lifetimeSec`. */
export function createCrowdedScenario(
  targetCount: number,
  lifetimeSec = Infinity,
): Scenario {
  return createTrafficScenario({
    description: `${targetCount} targets within about ${AREA_RADIUS_NM} NM`,
    getOwnShip: getOrbitMotion,
    listTraffic: timeSec =>
      Array.from({ length: targetCount }, (_value, index) =>
        buildTarget(index, timeSec, lifetimeSec),
      ),
  });
}
