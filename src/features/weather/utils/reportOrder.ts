import type { DatedReport } from '../../../store/weatherStore';

/** Ground stations repeat superseded reports, so reception time is the last resort. */
function getSequenceTime(report: DatedReport): number {
  return report.issuedAt ?? report.validity?.startsAt ?? report.receivedAt;
}

/** Sorts the reports of one station and kind, newest first. */
export function compareNewestFirst(
  first: DatedReport,
  second: DatedReport,
): number {
  return (
    getSequenceTime(second) - getSequenceTime(first) ||
    Number(second.isRevision) - Number(first.isRevision) ||
    second.receivedAt - first.receivedAt
  );
}

/** The newest report of each station and kind. `reports` is in order of reception. */
export function selectNewestReports(reports: DatedReport[]): DatedReport[] {
  const newestByKind = {
    METAR: new Map<string, DatedReport>(),
    TAF: new Map<string, DatedReport>(),
  };
  for (const report of reports) {
    const newestByStation = newestByKind[report.kind];
    const newest = newestByStation.get(report.station);
    if (!newest || compareNewestFirst(report, newest) <= 0) {
      newestByStation.set(report.station, report);
    }
  }
  return [...newestByKind.METAR.values(), ...newestByKind.TAF.values()];
}
