import type { LatLon } from '../../../shared/types';
import {
  type Airport,
  findNearestAirport,
} from '../../airports/utils/airportLookup';
import type { TrackSample } from './flight';

const AIRPORT_RADIUS_NM = 3;
const CLIMB_HEIGHT_FT = 300;
const TOUCHDOWN_HEIGHT_FT = 50;

export interface LandingTally {
  departureAirport: Airport | null;
  takeoffAltFt: number | null;
  /** True once the aircraft has reached `CLIMB_HEIGHT_FT` since the last landing. */
  hasClimbed: boolean;
  /** When each descent reached `TOUCHDOWN_HEIGHT_FT`. */
  descentTimes: number[];
}

/** The airport that an aircraft at `position` is taken to be using. */
export function findLocalAirport(position: LatLon): Airport | null {
  return findNearestAirport(position, AIRPORT_RADIUS_NM);
}

export function createLandingTally(takeoff: TrackSample): LandingTally {
  const departureAirport = findLocalAirport(takeoff);
  return {
    departureAirport,
    takeoffAltFt: takeoff.altFt ?? departureAirport?.elevationFt ?? null,
    hasClimbed: false,
    descentTimes: [],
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
  const heightFt = point.altFt - fieldElevationFt;
  if (!tally.hasClimbed && heightFt >= CLIMB_HEIGHT_FT) {
    return { ...tally, hasClimbed: true };
  }
  if (tally.hasClimbed && heightFt <= TOUCHDOWN_HEIGHT_FT) {
    return {
      ...tally,
      hasClimbed: false,
      descentTimes: [...tally.descentTimes, point.t],
    };
  }
  return tally;
}

/** The final landing at `landingAt` counts unless its descent already has. */
export function listLandingTimes(
  { hasClimbed, descentTimes }: LandingTally,
  landingAt: number | null,
): number[] {
  return landingAt !== null && (hasClimbed || descentTimes.length === 0)
    ? [...descentTimes, landingAt]
    : descentTimes;
}
