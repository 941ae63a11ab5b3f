import type { Database } from '../../../shared/database/database';
import type { WeatherReport } from '../../../store/weatherStore';
import { MAX_REPORT_COUNT, REPORT_RETENTION_MS } from '../utils/retention';

const ROWS_PER_STATEMENT = 100;

/** Resolves with every row, in order of reception. */
export function selectReports(database: Database): Promise<WeatherReport[]> {
  return database.executeSql<WeatherReport>(
    `SELECT id, station, kind, raw_text AS rawText, received_at AS receivedAt
     FROM weather_reports ORDER BY received_at, rowid`,
  );
}

/** Writes `reports`, each over any row with its text, and applies the retention limits. */
export function saveReports(
  database: Database,
  reports: WeatherReport[],
  nowEpochMs: number,
): Promise<void> {
  return database.runTransaction(async transaction => {
    for (let index = 0; index < reports.length; index += ROWS_PER_STATEMENT) {
      const rows = reports.slice(index, index + ROWS_PER_STATEMENT);
      await transaction.executeSql(
        `INSERT OR REPLACE INTO weather_reports (id, station, kind, raw_text, received_at)
         VALUES ${rows.map(() => '(?, ?, ?, ?, ?)').join(', ')}`,
        rows.flatMap(row => [
          row.id,
          row.station,
          row.kind,
          row.rawText,
          row.receivedAt,
        ]),
      );
    }
    await transaction.executeSql(
      `DELETE FROM weather_reports WHERE received_at <= ? OR rowid IN (
         SELECT rowid FROM weather_reports
         ORDER BY received_at DESC, rowid DESC LIMIT -1 OFFSET ?
       )`,
      [nowEpochMs - REPORT_RETENTION_MS, MAX_REPORT_COUNT],
    );
  });
}
