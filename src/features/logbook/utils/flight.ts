import type { LatLon } from '../../../shared/types';
import type { BannerLevel } from '../../../store/trafficStore';

/** The longest label or note that a backup can hold. */
export const MAX_TEXT_LENGTH = 100_000;

export type FlightState = 'airborne' | 'complete' | 'interrupted';

/** Times are epoch milliseconds. Only a complete flight has a landing time and an arrival position. */
export interface Flight {
  id: string;
  takeoffAt: number;
  landingAt: number | null;
  state: FlightState;
  depLat: number | null;
  depLon: number | null;
  arrLat: number | null;
  arrLon: number | null;
  /** Empty when there is none. */
  depLabel: string;
  arrLabel: string;
  notes: string;
  peakGsKt: number;
  maxAltFt: number | null;
  distanceNm: number;
  /** Null when unknown, as in a backup without the field. */
  tailNumber: string | null;
  landingCount: number | null;
}

/** A track point apart from its flight. */
export interface TrackSample extends LatLon {
  t: number;
  /** Above sea level, or pressure altitude where that was unknown. */
  altFt: number | null;
  gsKt: number | null;
}

export interface TrackPoint extends TrackSample {
  flightId: string;
}

/** One encounter with one target. `t`, `lat` and `lon` are own-ship's when it began. */
export interface FlightAlert extends LatLon {
  t: number;
  /** The highest level reached. */
  level: BannerLevel;
  label: string;
  closestDistanceNm: number;
  /** The target's height above own-ship at `closestDistanceNm`. */
  closestRelAltFt: number | null;
}

export interface FlightWithTrack extends Flight {
  points: TrackPoint[];
  alerts: FlightAlert[];
}

/** A flight with the values derived from its points, which a backup omits. */
export interface FlightSummary extends Flight {
  /** Until the landing, or without one until the last point. */
  durationMs: number;
  /** SVG polyline points in a square of `THUMBNAIL_SIZE`, north up. Empty with no track. */
  routeThumbnail: string;
}

export interface LogbookTotals {
  flightCount: number;
  durationMs: number;
  distanceNm: number;
  landingCount: number;
}

/** The fields that the user can edit. An absent field keeps its stored value. */
export type FlightEdits = Partial<
  Pick<
    Flight,
    'depLabel' | 'arrLabel' | 'notes' | 'tailNumber' | 'landingCount'
  >
>;

/** The greater of two values, either of which may be unknown. */
export function selectKnownMaximum(
  first: number | null,
  second: number | null,
): number | null {
  return first === null ? second : Math.max(first, second ?? first);
}
