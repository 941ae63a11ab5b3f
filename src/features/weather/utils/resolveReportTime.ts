/** A UTC time as reports write it, with no month or year. */
interface ReportTime {
  day: number;
  /** 24 is the end of `day`. */
  hour: number;
  minute?: number;
}

/**
 * Returns the epoch time of the occurrence of a report's time that is nearest
 * to `referenceEpochMs`, or null if no calendar has such a time.
 */
export function resolveReportTime(
  { day, hour, minute = 0 }: ReportTime,
  referenceEpochMs: number,
): number | null {
  if (!(day >= 1 && hour <= 24 && minute <= 59)) {
    return null;
  }
  const reference = new Date(referenceEpochMs);
  const year = reference.getUTCFullYear();
  const referenceMonth = reference.getUTCMonth();
  let nearestEpochMs: number | null = null;
  let nearestOffsetMs = Infinity;

  for (let month = referenceMonth - 1; month <= referenceMonth + 1; month++) {
    const epochMs = Date.UTC(year, month, day, hour, minute);
    const offsetMs = Math.abs(epochMs - referenceEpochMs);
    if (
      offsetMs < nearestOffsetMs &&
      Date.UTC(year, month, day) < Date.UTC(year, month + 1, 1)
    ) {
      nearestEpochMs = epochMs;
      nearestOffsetMs = offsetMs;
    }
  }
  return nearestEpochMs;
}
