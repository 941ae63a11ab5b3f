import { normalizeDegrees } from '../../../src/shared/utils/angles';
import { computeDestination } from '../../../src/shared/utils/geodesy';
import type { ReportFields } from '../gdl90';
import {
  computeRelativePosition,
  computeSpreadFraction,
  projectMotion,
  type Motion,
} from '../motion';
import { getBayFlightState } from './bayRoute';

const LIGHT = 1;
const SMALL = 2;
const LARGE = 3;
const ROTORCRAFT = 7;

/** Each aircraft flies a straight line, and is received this long before and after it passes. */
const RECEPTION_SEC = 220;
const PASS_INTERVAL_SEC = 40;
const CONFLICT_INTERVAL_SEC = 300;
const FIRST_CONFLICT_SEC = 62;
const MIN_CONFLICT_ALT_FT = 1000;

type FleetRow = [
  callsign: string,
  address: number,
  emitterCategory: number,
  altFt: number,
  gsKt: number,
  vsFpm: number,
];

/** Long enough that an aircraft has expired in the app before its next pass. */
const FLEET: FleetRow[] = [
  ['N738GE', 0xa9e95e, LIGHT, 4400, 108, 0],
  ['N415CH', 0xa4e6ed, ROTORCRAFT, 900, 95, 0],
  ['UAL1542', 0xa3e080, LARGE, 6500, 230, -700],
  ['N52BL', 0xa686b9, LIGHT, 1900, 92, 0],
  ['N228RV', 0xa20044, LIGHT, 5400, 150, 0],
  ['SWA2281', 0xabe056, LARGE, 8000, 245, 1100],
  ['N6538D', 0xa89b53, LIGHT, 2400, 100, 0],
  ['N707PC', 0xa96fd7, SMALL, 5000, 185, -550],
  ['N24LF', 0xa22ea6, ROTORCRAFT, 1200, 115, 0],
  ['ASA337', 0xa72e69, LARGE, 7000, 220, -650],
  ['N9021V', 0xac7929, LIGHT, 4200, 135, 0],
  ['SKW5410', 0xa183d3, LARGE, 9000, 240, 1200],
  ['N816DA', 0xab1ff2, LIGHT, 3900, 120, 500],
  ['N3094W', 0xa343ba, LIGHT, 1400, 98, 0],
];

/** `turnDeg` is the track, and `bearingDeg` the position of the closest approach, relative to own track. */
const CONFLICTS = [
  {
    callsign: 'N172SP',
    address: 0xa12239,
    turnDeg: -100,
    bearingDeg: 40,
    missNm: 0.3,
    relAltFt: 300,
  },
  {
    callsign: 'N5274K',
    address: 0xa6a5dd,
    turnDeg: 175,
    bearingDeg: -90,
    missNm: 1.4,
    relAltFt: -600,
  },
  {
    callsign: 'N660MK',
    address: 0xa8b556,
    turnDeg: 70,
    bearingDeg: -55,
    missNm: 0.6,
    relAltFt: -300,
  },
];

type Pass = Motion & ReportFields;

function getOwnShip(timeSec: number): Motion {
  return timeSec < 0
    ? projectMotion(getBayFlightState(0), timeSec)
    : getBayFlightState(timeSec);
}

function buildDistantPass(index: number, ownShip: Motion): Pass {
  const [callsign, address, emitterCategory, altFt, gsKt, vsFpm] =
    FLEET[index % FLEET.length];
  const trackDeg = 360 * computeSpreadFraction(index, 7);
  const sideDeg = index % 2 === 0 ? 90 : -90;
  const distanceNm = 2.2 + 2 * computeSpreadFraction(index, 3);
  const position = computeDestination(ownShip, trackDeg + sideDeg, distanceNm);
  return {
    ...position,
    callsign,
    address,
    emitterCategory,
    altFt,
    gsKt,
    vsFpm,
    trackDeg,
  };
}

function buildConflictPass(index: number, ownShip: Motion): Pass | null {
  if (ownShip.altFt < MIN_CONFLICT_ALT_FT) {
    return null;
  }
  const { turnDeg, bearingDeg, missNm, relAltFt, ...identity } =
    CONFLICTS[index % CONFLICTS.length];
  return {
    ...identity,
    ...computeRelativePosition(ownShip, bearingDeg, missNm),
    altFt: ownShip.altFt + relAltFt,
    gsKt: 98,
    trackDeg: normalizeDegrees(ownShip.trackDeg + turnDeg),
    vsFpm: 0,
  };
}

/** Pass `index` is beside own-ship at `firstSec + index * intervalSec`. */
const PASS_SERIES = [
  {
    firstSec: -200,
    intervalSec: PASS_INTERVAL_SEC,
    buildPass: buildDistantPass,
  },
  {
    firstSec: FIRST_CONFLICT_SEC,
    intervalSec: CONFLICT_INTERVAL_SEC,
    buildPass: buildConflictPass,
  },
];

/** About a dozen aircraft, wherever own-ship is at `timeSec`. */
export function listBayTraffic(timeSec: number): ReportFields[] {
  const reports: ReportFields[] = [];
  for (const { firstSec, intervalSec, buildPass } of PASS_SERIES) {
    const firstIndex = Math.max(
      0,
      Math.ceil((timeSec - RECEPTION_SEC - firstSec) / intervalSec),
    );
    const lastIndex = Math.floor(
      (timeSec + RECEPTION_SEC - firstSec) / intervalSec,
    );
    for (let index = firstIndex; index <= lastIndex; index++) {
      const passSec = firstSec + index * intervalSec;
      const pass = buildPass(index, getOwnShip(passSec));
      if (pass) {
        reports.push(projectMotion(pass, timeSec - passSec));
      }
    }
  }
  return reports;
}
