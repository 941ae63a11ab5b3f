import type { Attitude } from '../../../store/attitudeStore';
import { normalizeOrientation, type Orientation } from './horizonGeometry';

/** Null unless both pitch and roll are valid: a horizon needs both. */
export function getOrientation(attitude: Attitude | null): Orientation | null {
  if (!attitude || attitude.pitchDeg === null || attitude.rollDeg === null) {
    return null;
  }
  return normalizeOrientation({
    pitchDeg: attitude.pitchDeg,
    rollDeg: attitude.rollDeg,
  });
}

/** The heading in the reference that the pilot chose. A magnetic heading stays magnetic while `variationDeg` is unknown. */
export function convertHeadingDeg(
  { headingDeg, isHeadingMagnetic }: Attitude,
  {
    variationDeg,
    offsetDeg,
  }: { variationDeg: number | null; offsetDeg: number },
): number | null {
  if (headingDeg === null) {
    return null;
  }
  return headingDeg + (isHeadingMagnetic ? variationDeg ?? 0 : 0) - offsetDeg;
}
