import { i18n } from '../../../i18n';
import type { ColorName } from '../../../shared/theme/colors';
import type { LatLon } from '../../../shared/types';
import { MS_PER_SECOND } from '../../../shared/utils/units';
import { SYMBOL_STYLES } from '../../traffic/utils/targetAppearance';
import {
  describeDistance,
  describeHeight,
  joinPhrases,
} from '../../traffic/utils/targetText';
import type { FlightAlert, TrackSample } from './flight';
import { describeSpeed, describeVerticalSpeed } from './flightText';
import { computeVerticalSpeedFpm, interpolateTrack } from './interpolateTrack';

/** The part of the final approach over which a landing's descent rate is averaged. */
export const APPROACH_DURATION_SEC = 30;

/** A landing or a traffic alert. `t` lies within the track. */
export interface FlightEvent extends LatLon {
  kind: 'landing' | FlightAlert['level'];
  t: number;
  /** The landing's number, or the target's callsign. */
  name: string;
  description: string;
}

export function getEventTone({ kind }: FlightEvent): ColorName {
  return kind === 'landing' ? 'success' : SYMBOL_STYLES[kind].tone;
}

export function buildLandingEvents(
  points: TrackSample[],
  landingTimes: number[],
): FlightEvent[] {
  return landingTimes.map((landingAt, index) => {
    const { t, lat, lon, gsKt } = interpolateTrack(points, landingAt);
    const approachStartAt = t - APPROACH_DURATION_SEC * MS_PER_SECOND;
    return {
      kind: 'landing',
      t,
      lat,
      lon,
      name: i18n.t('debrief.landings.name', { number: index + 1 }),
      description: joinPhrases(
        describeSpeed(gsKt),
        describeVerticalSpeed(
          computeVerticalSpeedFpm(points, approachStartAt, t),
        ),
      ),
    };
  });
}

export function buildAlertEvents(
  points: TrackSample[],
  alerts: FlightAlert[],
): FlightEvent[] {
  return alerts.map(alert => ({
    kind: alert.level,
    t: interpolateTrack(points, alert.t).t,
    lat: alert.lat,
    lon: alert.lon,
    name: alert.label,
    description: joinPhrases(
      describeDistance(alert.closestDistanceNm),
      describeHeight(alert.closestRelAltFt, false),
    ),
  }));
}

export function findNearestEvent(
  events: FlightEvent[],
  epochMs: number,
  maxOffsetMs: number,
): FlightEvent | null {
  let nearest: FlightEvent | null = null;
  let nearestOffsetMs = maxOffsetMs;
  for (const event of events) {
    const offsetMs = Math.abs(event.t - epochMs);
    if (offsetMs <= nearestOffsetMs) {
      nearest = event;
      nearestOffsetMs = offsetMs;
    }
  }
  return nearest;
}
