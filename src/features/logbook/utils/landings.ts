import type { LatLon } from '../../../shared/types';
import { computeDistanceNm } from '../../../shared/utils/geodesy';
import {
  type Airport,
  findNearestAirport,
} from '../../airports/utils/airportLookup';
import type { TrackSample } from './flight';

const AIRPORT_RADIUS_NM = 3;
const CLIMB_HEIGHT_FT = 300;
const TOUCHDOWN_HEIGHT_FT = 50;
/** Altitude error and a sloping runway put an aircraft no further below its field. */
const MIN_HEIGHT_FT = -200;

interface Descent {
  /** When the aircraft reached `TOUCHDOWN_HEIGHT_FT`. */
  t: number;
  /** Within `AIRPORT_RADIUS_NM` of an airport or of the takeoff. */
  isNearField: boolean;
}

export interface LandingTally {
  takeoffPosition: LatLon;
  departureAirport: Airport | null;
  takeoffAltFt: number | null;
  minAltFt: number;
  /** True once the aircraft has reached `CLIMB_HEIGHT_FT` since the last descent. */
  hasClimbed: boolean;
  descents: Descent[];
}

/** The airport that an aircraft at `position` is taken to be using. */
export function findLocalAirport(position: LatLon): Airport | null {
  return findNearestAirport(position, AIRPORT_RADIUS_NM);
}

export function createLandingTally(takeoff: TrackSample): LandingTally {
  const departureAirport = findLocalAirport(takeoff);
  return {
    takeoffPosition: takeoff,
    departureAirport,
    takeoffAltFt: takeoff.altFt ?? departureAirport?.elevationFt ?? null,
    minAltFt: Infinity,
    hasClimbed: false,
    descents: [],
  };
}

export function advanceLandingTally(
  tally: LandingTally,
  point: TrackSample,
): LandingTally {
  const airport = findLocalAirport(point);
  // At the departure airport, the takeoff altitude cancels the altitude source's error.
  const fieldElevationFt =
    airport && airport !== tally.departureAirport
      ? airport.elevationFt
      : tally.takeoffAltFt;
  if (point.altFt === null || fieldElevationFt === null) {
    return tally;
  }
  const minAltFt = Math.min(tally.minAltFt, point.altFt);
  const heightFt = point.altFt - fieldElevationFt;
  const isAtFieldLevel =
    heightFt >= MIN_HEIGHT_FT && heightFt <= TOUCHDOWN_HEIGHT_FT;
  if (tally.hasClimbed && isAtFieldLevel) {
    const isNearField =
      airport !== null ||
      computeDistanceNm(tally.takeoffPosition, point) <= AIRPORT_RADIUS_NM;
    const descents = [...tally.descents, { t: point.t, isNearField }];
    return { ...tally, minAltFt, hasClimbed: false, descents };
  }
  const hasClimbed = tally.hasClimbed || heightFt >= CLIMB_HEIGHT_FT;
  return { ...tally, minAltFt, hasClimbed };
}

/** The final landing at `landingAt` counts unless its descent already has. */
export function listLandingTimes(
  { takeoffAltFt, minAltFt, hasClimbed, descents }: LandingTally,
  landingAt: number | null,
): number[] {
  // Away from a field, the takeoff altitude is no ground level for a flight that went below it.
  const hasLowerTerrain =
    takeoffAltFt !== null && minAltFt - takeoffAltFt < MIN_HEIGHT_FT;
  const isLanding = (descent?: Descent) =>
    descent !== undefined && (descent.isNearField || !hasLowerTerrain);
  const times = descents.filter(isLanding).map(({ t }) => t);
  return landingAt !== null && (hasClimbed || !isLanding(descents.at(-1)))
    ? [...times, landingAt]
    : times;
}
