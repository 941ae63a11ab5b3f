import type { LatLon } from '../../../shared/types';
import { computeTurnDeg } from '../../../shared/utils/angles';
import { computeDistanceNm } from '../../../shared/utils/geodesy';
import { MS_PER_HOUR } from '../../../shared/utils/units';
import type { TrackSample } from '../../logbook/utils/flight';

const POINT_INTERVAL_MS = 2000;
const POINT_TURN_DEG = 10;
const MAX_PLAUSIBLE_SPEED_KT = 1000;
/** Allows for GPS noise, and for reports that arrive in a burst. */
const POSITION_TOLERANCE_NM = 0.5;

export interface LoggerFix extends LatLon {
  monotonicMs: number;
  /** The wall time at `monotonicMs`. */
  epochMs: number;
  altFt: number | null;
  gsKt: number | null;
  trackDeg: number | null;
}

export interface RecordedPoint extends TrackSample {
  trackDeg: number | null;
  /** From the previous point; 0 across a position jump. */
  legDistanceNm: number;
}

export function isPositionJump(
  from: LatLon,
  to: LatLon,
  elapsedMs: number,
): boolean {
  const reachNm = (MAX_PLAUSIBLE_SPEED_KT * elapsedMs) / MS_PER_HOUR;
  return computeDistanceNm(from, to) > reachNm + POSITION_TOLERANCE_NM;
}

export function buildPoint(
  fix: LoggerFix,
  t: number,
  previous: RecordedPoint | null,
): RecordedPoint {
  const { lat, lon, altFt, trackDeg } = fix;
  // One corrupt report would otherwise stay the flight's peak speed.
  const gsKt = (fix.gsKt ?? 0) > MAX_PLAUSIBLE_SPEED_KT ? null : fix.gsKt;
  const legDistanceNm =
    previous && !isPositionJump(previous, fix, t - previous.t)
      ? computeDistanceNm(previous, fix)
      : 0;
  return { t, lat, lon, altFt, gsKt, trackDeg, legDistanceNm };
}

/** `fixIntervalMs` is the time since the previous fix, recorded or not. */
export function isPointDue(
  previous: RecordedPoint,
  point: RecordedPoint,
  fixIntervalMs: number,
): boolean {
  return (
    // The fix nearest to the interval's end, since one at 1 Hz can arrive after 1,999 ms.
    point.t - previous.t + fixIntervalMs / 2 >= POINT_INTERVAL_MS ||
    // Reports that arrive in a burst share one time, and stored times must increase.
    (point.t > previous.t &&
      previous.trackDeg !== null &&
      point.trackDeg !== null &&
      Math.abs(computeTurnDeg(previous.trackDeg, point.trackDeg)) >
        POINT_TURN_DEG)
  );
}
