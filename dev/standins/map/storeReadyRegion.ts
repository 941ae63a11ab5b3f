import type { RegionService } from '../../../src/features/offline/services/regionService';
import type { BoundingBox } from '../../../src/shared/types';
import type { FakeOfflineMaps } from '../fakeOfflineMaps';

export const BAY_AREA_BBOX: BoundingBox = [-123.2, 36.9, -121.4, 38.3];

/** Downloads a region through the real service without moving the clock. */
export async function storeReadyRegion(
  {
    platform,
    services,
  }: {
    platform: { offlineMaps: FakeOfflineMaps };
    services: { regions: RegionService };
  },
  bbox = BAY_AREA_BBOX,
  name = 'San Francisco Bay',
): Promise<void> {
  await services.regions.downloadRegion(name, bbox);
  platform.offlineMaps.completeDownloads();
  // Runs after the queued write of the outcome.
  await services.regions.verifyRegions();
}
