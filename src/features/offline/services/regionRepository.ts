import type { SqlExecutor } from '../../../shared/database/database';
import type { OfflineRegion } from '../../../store/regionStore';

type RegionRow = Omit<OfflineRegion, 'bbox'> &
  Record<'west' | 'south' | 'east' | 'north', number>;

/** Newest first. */
export async function selectRegions(
  database: SqlExecutor,
): Promise<OfflineRegion[]> {
  const rows = await database.executeSql<RegionRow>(
    'SELECT * FROM regions ORDER BY createdAt DESC, rowid DESC',
  );
  return rows.map(({ west, south, east, north, ...fields }) => ({
    ...fields,
    bbox: [west, south, east, north],
  }));
}

export async function upsertRegion(
  database: SqlExecutor,
  region: OfflineRegion,
): Promise<void> {
  await database.executeSql(
    `INSERT OR REPLACE INTO regions (id, name, west, south, east, north,
       minZoom, maxZoom, sizeBytes, status, failure, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      region.id,
      region.name,
      ...region.bbox,
      region.minZoom,
      region.maxZoom,
      region.sizeBytes,
      region.status,
      region.failure,
      region.createdAt,
    ],
  );
}

export async function deleteRegionRow(
  database: SqlExecutor,
  id: string,
): Promise<void> {
  await database.executeSql('DELETE FROM regions WHERE id = ?', [id]);
}
