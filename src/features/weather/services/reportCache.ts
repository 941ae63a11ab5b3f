import { v4 as generateUuid } from 'uuid';

import type { DatedReport, WeatherReport } from '../../../store/weatherStore';
import { parseReportHeader } from '../utils/parseReportHeader';
import { MAX_REPORT_COUNT, REPORT_RETENTION_MS } from '../utils/retention';

/** The current reports in memory, one for each distinct text, in order of reception. */
export class ReportCache {
  private reportsByText = new Map<string, DatedReport>();

  /** Adds or refreshes the report in `rawText`. Returns false if the text is no report. */
  addRecord(rawText: string, receivedAt: number): boolean {
    const known = this.reportsByText.get(rawText);
    const header = known ?? parseReportHeader(rawText, receivedAt);
    if (!header) {
      return false;
    }
    const id = known?.id ?? generateUuid();
    this.reportsByText.delete(rawText);
    this.reportsByText.set(rawText, { ...header, id, rawText, receivedAt });
    return true;
  }

  /** Inserts the rows of an earlier run before the reports of this one, and returns those inserted. */
  restoreReports(rows: WeatherReport[]): DatedReport[] {
    const restored = new Map<string, DatedReport>();
    for (const row of rows) {
      const header = parseReportHeader(row.rawText, row.receivedAt);
      if (header && !this.reportsByText.has(row.rawText)) {
        restored.set(row.rawText, { ...row, ...header });
      }
    }
    const insertedReports = Array.from(restored.values());
    this.reportsByText.forEach((report, text) => restored.set(text, report));
    this.reportsByText = restored;
    return insertedReports;
  }

  /** Applies the retention limits. Returns true if a report was removed. */
  removeExpiredReports(nowEpochMs: number): boolean {
    const { reportsByText } = this;
    const initialCount = reportsByText.size;
    reportsByText.forEach((report, text) => {
      if (
        reportsByText.size > MAX_REPORT_COUNT ||
        nowEpochMs - report.receivedAt >= REPORT_RETENTION_MS
      ) {
        reportsByText.delete(text);
      }
    });
    return reportsByText.size < initialCount;
  }

  listReports(): DatedReport[] {
    return Array.from(this.reportsByText.values());
  }
}
