export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** `fraction` 0 gives `from` and 1 gives `to`. */
export function interpolateLinear(
  from: number,
  to: number,
  fraction: number,
): number {
  'worklet';
  return from + (to - from) * fraction;
}
