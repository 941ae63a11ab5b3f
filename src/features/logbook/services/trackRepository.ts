import type { SqlValue } from '../../../platform/sqlDriver';
import type { SqlExecutor } from '../../../shared/database/database';
import type { LatLon } from '../../../shared/types';
import type { FlightAlert, TrackPoint, TrackSample } from '../utils/flight';
import {
  buildRouteThumbnail,
  MAX_THUMBNAIL_POSITION_COUNT,
} from '../utils/routeThumbnail';

/** Rows per read. A page converts in a few milliseconds, so alerts run between pages. */
export const TRACK_PAGE_SIZE = 1000;

const MAX_ROWS_PER_INSERT = 250;

const FLIGHT_KEY = '(SELECT flight_key FROM flights WHERE id = ?)';

const SAMPLE_COLUMNS = 't, lat, lon, alt_ft AS altFt, gs_kt AS gsKt';

/** The tables whose rows belong to a flight, each numbered from 0 without gaps. */
const POINT_TABLE = { name: 'track_points', indexColumn: 'point_index' };
const ALERT_TABLE = { name: 'flight_alerts', indexColumn: 'alert_index' };

type ChildTable = typeof POINT_TABLE;

async function readExtent(
  executor: SqlExecutor,
  { name, indexColumn }: ChildTable,
  flightId: string,
) {
  const [extent] = await executor.executeSql<{
    flightKey: number;
    rowCount: number;
  }>(
    `SELECT flight_key AS flightKey,
      (SELECT COALESCE(MAX(${indexColumn}) + 1, 0) FROM ${name}
        WHERE ${name}.flight_key = flights.flight_key) AS rowCount
    FROM flights WHERE id = ?`,
    [flightId],
  );
  if (!extent) {
    throw new Error(`Flight does not exist: flightId=${flightId}`);
  }
  return extent;
}

/** `buildRow` returns the values of all columns, in the order of the schema. */
async function writeRows<Item>(
  executor: SqlExecutor,
  table: ChildTable,
  items: Item[],
  buildRow: (item: Item, index: number) => SqlValue[],
) {
  for (let start = 0; start < items.length; start += MAX_ROWS_PER_INSERT) {
    const rows = items
      .slice(start, start + MAX_ROWS_PER_INSERT)
      .map((item, offset) => buildRow(item, start + offset));
    const placeholders = `(${rows[0].map(() => '?').join()})`;
    await executor.executeSql(
      `INSERT OR REPLACE INTO ${table.name}
      VALUES ${rows.map(() => placeholders).join()}`,
      rows.flat(),
    );
  }
}

export async function appendTrackPoints(
  executor: SqlExecutor,
  flightId: string,
  points: TrackSample[],
): Promise<void> {
  const { flightKey, rowCount } = await readExtent(
    executor,
    POINT_TABLE,
    flightId,
  );
  await writeRows(executor, POINT_TABLE, points, (point, index) => [
    flightKey,
    rowCount + index,
    point.t,
    point.lat,
    point.lon,
    point.altFt,
    point.gsKt,
  ]);
}

/** Inserts each alert at its index within the flight, replacing the one stored there. */
export async function writeAlerts(
  executor: SqlExecutor,
  flightId: string,
  indexedAlerts: [index: number, alert: FlightAlert][],
): Promise<void> {
  if (indexedAlerts.length === 0) {
    return;
  }
  const { flightKey } = await readExtent(executor, ALERT_TABLE, flightId);
  await writeRows(executor, ALERT_TABLE, indexedAlerts, ([index, alert]) => [
    flightKey,
    index,
    alert.t,
    alert.lat,
    alert.lon,
    alert.level,
    alert.label,
    alert.closestDistanceNm,
    alert.closestRelAltFt,
  ]);
}

/** Up to `TRACK_PAGE_SIZE` points from `startIndex` on. A shorter page is the last. */
export async function readTrackPointPage(
  executor: SqlExecutor,
  flightId: string,
  startIndex: number,
): Promise<TrackPoint[]> {
  const samples = await executor.executeSql<TrackSample>(
    `SELECT ${SAMPLE_COLUMNS} FROM track_points
    WHERE flight_key = ${FLIGHT_KEY} AND point_index >= ?
    ORDER BY point_index LIMIT ${TRACK_PAGE_SIZE}`,
    [flightId, startIndex],
  );
  return samples.map(({ t, lat, lon, altFt, gsKt }) => ({
    flightId,
    t,
    lat,
    lon,
    altFt,
    gsKt,
  }));
}

export async function readTrackPoints(
  executor: SqlExecutor,
  flightId: string,
  onPage?: (page: TrackPoint[]) => void,
): Promise<TrackPoint[]> {
  const points: TrackPoint[] = [];
  let page: TrackPoint[];
  do {
    page = await readTrackPointPage(executor, flightId, points.length);
    points.push(...page);
    onPage?.(page);
  } while (page.length === TRACK_PAGE_SIZE);
  return points;
}

export async function readEndPoint(
  executor: SqlExecutor,
  flightId: string,
  end: 'first' | 'last',
): Promise<TrackSample | null> {
  const [point] = await executor.executeSql<TrackSample>(
    `SELECT ${SAMPLE_COLUMNS} FROM track_points WHERE flight_key = ${FLIGHT_KEY}
    ORDER BY point_index ${end === 'first' ? 'ASC' : 'DESC'} LIMIT 1`,
    [flightId],
  );
  return point ?? null;
}

export function readAlerts(
  executor: SqlExecutor,
  flightId: string,
): Promise<FlightAlert[]> {
  return executor.executeSql<FlightAlert>(
    `SELECT t, lat, lon, level, label,
      closest_distance_nm AS closestDistanceNm,
      closest_rel_alt_ft AS closestRelAltFt
    FROM flight_alerts WHERE flight_key = ${FLIGHT_KEY} ORDER BY alert_index`,
    [flightId],
  );
}

export async function deleteTrackPointsAfter(
  executor: SqlExecutor,
  flightId: string,
  epochMs: number,
): Promise<void> {
  await executor.executeSql(
    `DELETE FROM track_points WHERE flight_key = ${FLIGHT_KEY} AND t > ?`,
    [flightId, epochMs],
  );
}

/** Appends the points and alerts of one flight to those of another. */
export async function moveTrack(
  executor: SqlExecutor,
  sourceFlightId: string,
  targetFlightId: string,
): Promise<void> {
  for (const table of [POINT_TABLE, ALERT_TABLE]) {
    const target = await readExtent(executor, table, targetFlightId);
    await executor.executeSql(
      `UPDATE ${table.name}
      SET flight_key = ?, ${table.indexColumn} = ${table.indexColumn} + ?
      WHERE flight_key = ${FLIGHT_KEY}`,
      [target.flightKey, target.rowCount, sourceFlightId],
    );
  }
}

/** Stores what the logbook list needs of the track, so that the list reads no points. */
export async function updateDerivedFields(
  executor: SqlExecutor,
  flightId: string,
): Promise<void> {
  const { flightKey, rowCount } = await readExtent(
    executor,
    POINT_TABLE,
    flightId,
  );
  const stride = Math.ceil(rowCount / MAX_THUMBNAIL_POSITION_COUNT);
  const samples = await executor.executeSql<LatLon & { t: number }>(
    `SELECT t, lat, lon FROM track_points
    WHERE flight_key = ? AND (point_index % ? = 0 OR point_index = ?)
    ORDER BY point_index`,
    [flightKey, stride, rowCount - 1],
  );
  await executor.executeSql(
    'UPDATE flights SET last_point_at = ?, route_thumbnail = ? WHERE flight_key = ?',
    [
      samples[samples.length - 1]?.t ?? null,
      buildRouteThumbnail(samples),
      flightKey,
    ],
  );
}
