import { getAirportLabel } from '../../airports/utils/airportLookup';
import {
  type Flight,
  type FlightState,
  selectKnownMaximum,
} from '../../logbook/utils/flight';
import {
  advanceLandingTally,
  createLandingTally,
  findLocalAirport,
  type LandingTally,
  listLandingTimes,
} from '../../logbook/utils/landings';
import type { RecordedPoint } from './trackSampler';

/** A flight's statistics up to `lastPoint`. */
export interface FlightProgress {
  firstPoint: RecordedPoint;
  lastPoint: RecordedPoint;
  peakGsKt: number;
  maxAltFt: number | null;
  distanceNm: number;
  landings: LandingTally;
}

export function createProgress(point: RecordedPoint): FlightProgress {
  return {
    firstPoint: point,
    lastPoint: point,
    peakGsKt: point.gsKt ?? 0,
    maxAltFt: point.altFt,
    distanceNm: 0,
    landings: createLandingTally(point),
  };
}

export function advanceProgress(
  progress: FlightProgress,
  point: RecordedPoint,
): FlightProgress {
  return {
    firstPoint: progress.firstPoint,
    lastPoint: point,
    peakGsKt: Math.max(progress.peakGsKt, point.gsKt ?? 0),
    maxAltFt: selectKnownMaximum(progress.maxAltFt, point.altFt),
    distanceNm: progress.distanceNm + point.legDistanceNm,
    landings: advanceLandingTally(progress.landings, point),
  };
}

export function buildFlight(
  identity: Pick<Flight, 'id' | 'tailNumber'>,
  state: FlightState,
  progress: FlightProgress,
): Flight {
  const { firstPoint, landings } = progress;
  const { departureAirport } = landings;
  const arrival = state === 'complete' ? progress.lastPoint : null;
  const arrivalAirport = arrival && findLocalAirport(arrival);
  const landingAt = arrival?.t ?? null;
  return {
    id: identity.id,
    takeoffAt: firstPoint.t,
    landingAt,
    state,
    depLat: firstPoint.lat,
    depLon: firstPoint.lon,
    arrLat: arrival?.lat ?? null,
    arrLon: arrival?.lon ?? null,
    depLabel: departureAirport ? getAirportLabel(departureAirport) : '',
    arrLabel: arrivalAirport ? getAirportLabel(arrivalAirport) : '',
    notes: '',
    peakGsKt: progress.peakGsKt,
    maxAltFt: progress.maxAltFt,
    distanceNm: progress.distanceNm,
    tailNumber: identity.tailNumber,
    landingCount: listLandingTimes(landings, landingAt).length,
  };
}
