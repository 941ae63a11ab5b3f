import { computeTurnDeg } from '../../../shared/utils/angles';
import type { Attitude } from '../../../store/attitudeStore';

interface Orientation {
  /** Within ±90. */
  pitchDeg: number;
  rollDeg: number;
}

/** The AHRS formats allow pitch up to ±180°. Beyond ±90° it equals a lesser pitch with roll and heading reversed. */
function isBeyondVertical(pitchDeg: number | null): boolean {
  return pitchDeg !== null && Math.abs(pitchDeg) > 90;
}

/** Null unless both pitch and roll are valid: a horizon needs both. */
export function getOrientation(attitude: Attitude | null): Orientation | null {
  if (!attitude || attitude.pitchDeg === null || attitude.rollDeg === null) {
    return null;
  }
  const { pitchDeg, rollDeg } = attitude;
  return isBeyondVertical(pitchDeg)
    ? {
        pitchDeg: Math.sign(pitchDeg) * 180 - pitchDeg,
        rollDeg: computeTurnDeg(180, rollDeg),
      }
    : { pitchDeg, rollDeg };
}

/** The heading in the reference that the pilot chose, not normalised. A magnetic heading stays magnetic while `variationDeg` is unknown. */
export function convertHeadingDeg(
  { headingDeg, isHeadingMagnetic, pitchDeg }: Attitude,
  {
    variationDeg,
    offsetDeg,
  }: { variationDeg: number | null; offsetDeg: number },
): number | null {
  if (headingDeg === null) {
    return null;
  }
  const noseDeg = isBeyondVertical(pitchDeg) ? headingDeg + 180 : headingDeg;
  return noseDeg + (isHeadingMagnetic ? variationDeg ?? 0 : 0) - offsetDeg;
}
