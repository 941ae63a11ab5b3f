import { MS_PER_MINUTE } from '../../../shared/utils/units';
import type { FlightProgress } from './flightProgress';
import type { RecordedPoint } from './trackSampler';

const CONTINUATION_TIMEOUT_MS = 10 * MS_PER_MINUTE;
const CONTINUATION_HEIGHT_FT = 500;
const STOP_SPEED_KT = 5;

/** A landing that may yet prove to be slow flight into a headwind. */
export interface ProvisionalLanding {
  /** The flight up to the start of the landing window. */
  progress: FlightProgress;
  laterPoints: RecordedPoint[];
  hasStopped: boolean;
}

export function isStopped({ gsKt }: RecordedPoint): boolean {
  return gsKt !== null && gsKt < STOP_SPEED_KT;
}

export function extendLanding(
  landing: ProvisionalLanding,
  point: RecordedPoint,
  isRecorded: boolean,
): ProvisionalLanding {
  const { progress, laterPoints } = landing;
  const isNewPoint =
    isRecorded && point.t !== laterPoints[laterPoints.length - 1]?.t;
  return {
    progress,
    laterPoints: isNewPoint ? [...laterPoints, point] : laterPoints,
    hasStopped: landing.hasStopped || isStopped(point),
  };
}

export function isContinuation(
  landing: ProvisionalLanding,
  takeoff: RecordedPoint,
) {
  const { landings } = landing.progress;
  return (
    !isContinuationExpired(landing, takeoff.t) &&
    takeoff.altFt !== null &&
    landings.takeoffAltFt !== null &&
    takeoff.altFt - landings.takeoffAltFt >= CONTINUATION_HEIGHT_FT
  );
}

export function isContinuationExpired(
  landing: ProvisionalLanding,
  t: number,
): boolean {
  return t - landing.progress.lastPoint.t > CONTINUATION_TIMEOUT_MS;
}
