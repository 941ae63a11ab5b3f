import type { SqlValue } from '../../../platform/sqlDriver';
import type { SqlExecutor } from '../../../shared/database/database';
import type {
  Flight,
  FlightAlert,
  FlightSummary,
  FlightWithTrack,
  LogbookTotals,
  TrackSample,
} from '../utils/flight';
import {
  appendTrackPoints,
  readAlerts,
  readTrackPoints,
  updateDerivedFields,
  writeAlerts,
} from './trackRepository';

const COLUMNS_BY_FIELD: Record<keyof Flight, string> = {
  id: 'id',
  takeoffAt: 'takeoff_at',
  landingAt: 'landing_at',
  state: 'state',
  depLat: 'dep_lat',
  depLon: 'dep_lon',
  arrLat: 'arr_lat',
  arrLon: 'arr_lon',
  depLabel: 'dep_label',
  arrLabel: 'arr_label',
  notes: 'notes',
  peakGsKt: 'peak_gs_kt',
  maxAltFt: 'max_alt_ft',
  distanceNm: 'distance_nm',
  tailNumber: 'tail_number',
  landingCount: 'landing_count',
};

const FIELDS = Object.keys(COLUMNS_BY_FIELD) as (keyof Flight)[];

const FLIGHT_COLUMNS = FIELDS.map(
  field => `${COLUMNS_BY_FIELD[field]} AS ${field}`,
).join();

const DURATION_MS =
  'MAX(0, COALESCE(landing_at, last_point_at, takeoff_at) - takeoff_at)';

const SELECT_SUMMARIES = `SELECT ${FLIGHT_COLUMNS},
  ${DURATION_MS} AS durationMs, route_thumbnail AS routeThumbnail FROM flights`;

const NEWEST_FIRST = 'ORDER BY takeoff_at DESC, id DESC';

export async function insertFlightRow(
  executor: SqlExecutor,
  flight: Flight,
): Promise<void> {
  await executor.executeSql(
    `INSERT INTO flights (${Object.values(COLUMNS_BY_FIELD).join()})
    VALUES (${FIELDS.map(() => '?').join()})`,
    FIELDS.map(field => flight[field]),
  );
}

/** Takes several statements, so `transaction` must be one. Rejects if the id exists. */
export async function insertFlight(
  transaction: SqlExecutor,
  flight: Flight & { points: TrackSample[]; alerts: FlightAlert[] },
): Promise<void> {
  await insertFlightRow(transaction, flight);
  await appendTrackPoints(transaction, flight.id, flight.points);
  await writeAlerts(transaction, flight.id, [...flight.alerts.entries()]);
  await updateDerivedFields(transaction, flight.id);
}

/** Writes the fields that `changes` defines. Rejects if the flight does not exist. */
export async function updateFlight(
  executor: SqlExecutor,
  flightId: string,
  changes: Partial<Flight>,
): Promise<void> {
  const fields = FIELDS.filter(field => changes[field] !== undefined);
  if (fields.length === 0) {
    return;
  }
  const updatedRows = await executor.executeSql(
    `UPDATE flights
    SET ${fields.map(field => `${COLUMNS_BY_FIELD[field]} = ?`).join()}
    WHERE id = ? RETURNING id`,
    [...fields.map(field => changes[field] as SqlValue), flightId],
  );
  if (updatedRows.length === 0) {
    throw new Error(`Flight does not exist: flightId=${flightId}`);
  }
}

/** Deletes its points and alerts too. */
export async function deleteFlight(
  executor: SqlExecutor,
  flightId: string,
): Promise<void> {
  await executor.executeSql('DELETE FROM flights WHERE id = ?', [flightId]);
}

export async function deleteAllFlights(executor: SqlExecutor): Promise<void> {
  await executor.executeSql('DELETE FROM flights');
}

/** Oldest first. */
export async function listFlightIds(
  executor: SqlExecutor,
  state?: Flight['state'],
): Promise<string[]> {
  const rows = await executor.executeSql<{ id: string }>(
    'SELECT id FROM flights WHERE state = COALESCE(?, state) ORDER BY takeoff_at, id',
    [state ?? null],
  );
  return rows.map(({ id }) => id);
}

export async function readFlight(
  executor: SqlExecutor,
  flightId: string,
): Promise<Flight | null> {
  const [flight] = await executor.executeSql<Flight>(
    `SELECT ${FLIGHT_COLUMNS} FROM flights WHERE id = ?`,
    [flightId],
  );
  return flight ?? null;
}

export async function readFlightWithTrack(
  executor: SqlExecutor,
  flightId: string,
): Promise<FlightWithTrack | null> {
  const flight = await readFlight(executor, flightId);
  return (
    flight && {
      ...flight,
      points: await readTrackPoints(executor, flightId),
      alerts: await readAlerts(executor, flightId),
    }
  );
}

/** Newest first. Without `maxCount`, all of them. */
export function listFlightSummaries(
  executor: SqlExecutor,
  maxCount?: number,
): Promise<FlightSummary[]> {
  // SQLite reads a negative LIMIT as no limit.
  return executor.executeSql<FlightSummary>(
    `${SELECT_SUMMARIES} ${NEWEST_FIRST} LIMIT ?`,
    [maxCount ?? -1],
  );
}

export async function readFlightSummary(
  executor: SqlExecutor,
  flightId: string,
): Promise<FlightSummary | null> {
  const [summary] = await executor.executeSql<FlightSummary>(
    `${SELECT_SUMMARIES} WHERE id = ?`,
    [flightId],
  );
  return summary ?? null;
}

/** The last flight that took off before `epochMs`. */
export async function readFlightSummaryBefore(
  executor: SqlExecutor,
  epochMs: number,
): Promise<FlightSummary | null> {
  const [summary] = await executor.executeSql<FlightSummary>(
    `${SELECT_SUMMARIES} WHERE takeoff_at < ? ${NEWEST_FIRST} LIMIT 1`,
    [epochMs],
  );
  return summary ?? null;
}

export async function readLogbookTotals(
  executor: SqlExecutor,
): Promise<LogbookTotals> {
  const [totals] = await executor.executeSql<LogbookTotals>(
    `SELECT COUNT(*) AS flightCount, TOTAL(${DURATION_MS}) AS durationMs,
      TOTAL(distance_nm) AS distanceNm, TOTAL(landing_count) AS landingCount
    FROM flights`,
  );
  return totals;
}
