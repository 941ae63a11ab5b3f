import type { Database, SqlExecutor } from '../../../shared/database/database';
import type { Flight } from '../../logbook/utils/flight';
import type { BackupFlight } from '../utils/flightAssembler';

/** Points, and alerts, in one row. A row converts in a few milliseconds. */
const PAGE_SIZE = 1000;

type Page = Pick<BackupFlight, 'points' | 'alerts'>;

/** The rows of the staging table that hold one flight. */
export interface StagedFlight {
  id: string;
  fieldsRowId: number;
  pageRowIds: number[];
}

/** Never reused, so a StagedFlight of a dropped table cannot read another file's rows. */
let nextRowId = 0;

export async function dropStagingTable(database: Database): Promise<void> {
  await database.executeSql('DROP TABLE IF EXISTS staged_backup');
}

/**
 * The table holds validated flights as JSON between the check and the import, so
 * that the file is streamed once. It is not TEMP: before Android 13, SQLite has
 * no default directory for temporary files.
 */
export async function resetStagingTable(database: Database): Promise<void> {
  await dropStagingTable(database);
  await database.executeSql(
    'CREATE TABLE staged_backup (row_id INTEGER PRIMARY KEY, json TEXT NOT NULL)',
  );
}

async function insertRow(executor: SqlExecutor, value: Flight | Page) {
  const rowId = nextRowId++;
  await executor.executeSql('INSERT INTO staged_backup VALUES (?, ?)', [
    rowId,
    JSON.stringify(value),
  ]);
  return rowId;
}

async function popRow<Value>(executor: SqlExecutor, rowId: number) {
  const [row] = await executor.executeSql<{ json: string }>(
    'DELETE FROM staged_backup WHERE row_id = ? RETURNING json',
    [rowId],
  );
  if (!row) {
    throw new Error(`Staged row does not exist: rowId=${rowId}`);
  }
  return JSON.parse(row.json) as Value;
}

export function stageFlight(
  database: Database,
  { points, alerts, ...fields }: BackupFlight,
): Promise<StagedFlight> {
  return database.runTransaction(async transaction => {
    const fieldsRowId = await insertRow(transaction, fields);
    const pageRowIds: number[] = [];
    const itemCount = Math.max(points.length, alerts.length);
    for (let start = 0; start < itemCount; start += PAGE_SIZE) {
      const page = {
        points: points.slice(start, start + PAGE_SIZE),
        alerts: alerts.slice(start, start + PAGE_SIZE),
      };
      pageRowIds.push(await insertRow(transaction, page));
    }
    return { id: fields.id, fieldsRowId, pageRowIds };
  });
}

/** Reads a flight and deletes its rows, so that the import reuses their storage. */
export async function popStagedFlight(
  executor: SqlExecutor,
  { fieldsRowId, pageRowIds }: StagedFlight,
): Promise<BackupFlight> {
  const fields = await popRow<Flight>(executor, fieldsRowId);
  const flight: BackupFlight = { ...fields, points: [], alerts: [] };
  for (const rowId of pageRowIds) {
    const { points, alerts } = await popRow<Page>(executor, rowId);
    flight.points.push(...points);
    flight.alerts.push(...alerts);
  }
  return flight;
}
