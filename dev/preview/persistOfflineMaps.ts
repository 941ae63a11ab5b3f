import type { RegionRequest } from '../../src/platform/offlineMaps';
import type { FakeOfflineMaps } from '../standins/fakeOfflineMaps';

const STORAGE_KEY = 'tallyho.preview.offlinePacks';

/** Keeps complete packs across reloads, as the database keeps their rows. */
export function persistOfflineMaps(offlineMaps: FakeOfflineMaps): void {
  const packs: RegionRequest[] = JSON.parse(
    localStorage.getItem(STORAGE_KEY) ?? '[]',
  );
  packs.forEach(pack => offlineMaps.restoreCompletePack(pack));
  offlineMaps.onAvailabilityChange(() =>
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify(offlineMaps.listCompletePacks()),
    ),
  );
}
