/** Rounds to six decimals, so that a value such as 12.499999999999998 falls on the right side of a limit. */
export function removeRoundingError(value: number): number {
  return Number(value.toFixed(6));
}
