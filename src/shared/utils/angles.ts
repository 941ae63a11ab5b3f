/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest turn from `fromDeg` to `toDeg`, in [-180, 180); right is positive. */
export function computeTurnDeg(fromDeg: number, toDeg: number): number {
  'worklet';
  return normalizeDegrees(toDeg - fromDeg + 180) - 180;
}

/** Returns the clock position, 1 to 12, of `bearingDeg` as seen along `trackDeg`. */
export function computeClockPosition(
  bearingDeg: number,
  trackDeg: number,
): number {
  return Math.round(normalizeDegrees(bearingDeg - trackDeg) / 30) || 12;
}
