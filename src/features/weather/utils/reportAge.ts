import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../shared/utils/units';
import type { DatedReport, ReportKind } from '../../../store/weatherStore';

/** The longest routine interval (1 h for a METAR, 8 h for a military TAF), plus time to be broadcast. */
const MAX_CURRENT_AGE_MS: Record<ReportKind, number> = {
  METAR: 75 * MS_PER_MINUTE,
  TAF: 9 * MS_PER_HOUR,
};

/** Reports are sometimes sent shortly before their nominal time. */
const MAX_LEAD_MS = 30 * MS_PER_MINUTE;

/** Returns null if `report` is dated in the future, which means that a clock is wrong. */
export function computeAgeMs(
  report: DatedReport,
  nowEpochMs: number,
): number | null {
  const ageMs = nowEpochMs - (report.issuedAt ?? report.receivedAt);
  return ageMs < -MAX_LEAD_MS ? null : Math.max(0, ageMs);
}

/** False if a newer report is overdue, a forecast has ended, or the age is unknown. */
export function isReportCurrent(
  report: DatedReport,
  nowEpochMs: number,
): boolean {
  const ageMs = computeAgeMs(report, nowEpochMs);
  return (
    ageMs !== null &&
    ageMs <= MAX_CURRENT_AGE_MS[report.kind] &&
    nowEpochMs < (report.validity?.endsAt ?? Infinity)
  );
}
