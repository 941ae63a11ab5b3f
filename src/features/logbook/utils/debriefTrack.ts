import type { LatLon } from '../../../shared/types';
import type { FlightAlert, TrackSample } from './flight';
import {
  buildAlertEvents,
  buildLandingEvents,
  type FlightEvent,
} from './flightEvents';
import { reducePath, reduceProfile, type ProfileField } from './reduceTrack';

/** What the map, the chart and the playback need, computed once for each track. */
export interface DebriefTrack {
  startAt: number;
  endAt: number;
  /** Every point. Only `path` and `profiles` are drawn. */
  points: TrackSample[];
  path: LatLon[];
  profiles: Record<ProfileField, TrackSample[]>;
  landings: FlightEvent[];
  alerts: FlightEvent[];
  /** Landings and alerts in order of time. */
  events: FlightEvent[];
}

function sortByTime<Item extends { t: number }>(items: Item[]): Item[] {
  return [...items].sort((left, right) => left.t - right.t);
}

/** Null unless the points span some time. */
export function buildDebriefTrack(detail: {
  points: TrackSample[];
  alerts: FlightAlert[];
  landingTimes: number[];
}): DebriefTrack | null {
  // A backup may list its points in any order.
  const points = sortByTime(detail.points);
  const startAt = points.at(0)?.t ?? 0;
  const endAt = points.at(-1)?.t ?? 0;
  if (endAt <= startAt) {
    return null;
  }
  const landings = buildLandingEvents(points, detail.landingTimes);
  const alerts = buildAlertEvents(points, detail.alerts);
  return {
    startAt,
    endAt,
    points,
    path: reducePath(points),
    profiles: {
      altFt: reduceProfile(points, 'altFt'),
      gsKt: reduceProfile(points, 'gsKt'),
    },
    landings,
    alerts,
    events: sortByTime([...landings, ...alerts]),
  };
}
