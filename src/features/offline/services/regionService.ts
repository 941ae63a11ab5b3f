import { Mutex } from 'async-mutex';
import { v4 as generateUuid } from 'uuid';

import type { RegionProgress } from '../../../platform/offlineMaps';
import type { ServicePlatform } from '../../../platform/platform';
import type { Database } from '../../../shared/database/database';
import type { BoundingBox, Service } from '../../../shared/types';
import { TICK_INTERVAL_MS, type Ticker } from '../../../shared/utils/ticker';
import {
  NO_PROGRESS,
  useRegionStore,
  type DownloadProgress,
  type OfflineRegion,
  type RegionFailure,
} from '../../../store/regionStore';
import { findAreaRefusal, REGION_ZOOM_RANGE } from '../utils/regionArea';
import {
  deleteRegionRow,
  selectRegions,
  upsertRegion,
} from './regionRepository';

export const STALL_TIMEOUT_MS = 90_000;

export interface RegionService extends Service {
  /**
   * Resolves when the download has started or is listed as failed. It replaces
   * a region of the same name and bounds: a failed one at once, a ready one
   * only on completion.
   */
  downloadRegion(name: string, bbox: BoundingBox): Promise<void>;
  /** Also cancels a download. */
  deleteRegion(id: string): Promise<void>;
  /** Reads the list again and compares it with the stored packs, which starts the map library. */
  verifyRegions(): Promise<void>;
}

interface ActiveDownload {
  region: OfflineRegion;
  progress: DownloadProgress;
  /** Counted in ticks, so that time in a suspended app is no stall. */
  stalledMs: number;
}

function markFailed(
  region: OfflineRegion,
  failure: RegionFailure,
): OfflineRegion {
  return { ...region, status: 'failed', failure, sizeBytes: 0 };
}

function getRegions(): OfflineRegion[] {
  return useRegionStore.getState().regions;
}

function listDuplicates({ id, name, bbox }: OfflineRegion): OfflineRegion[] {
  return getRegions().filter(
    other =>
      other.id !== id &&
      other.name === name &&
      other.bbox.every((edge, index) => edge === bbox[index]),
  );
}

export function startRegionService({
  platform: { clock, offlineMaps },
  ticker,
  database,
}: {
  platform: ServicePlatform;
  ticker: Ticker;
  database: Database;
}): RegionService {
  const queue = new Mutex();
  let download: ActiveDownload | null = null;

  /** The library resumes nothing, so a `downloading` row that is not the active one was cut off. */
  async function loadRegions() {
    const regions = (await selectRegions(database)).map(region =>
      region.status === 'downloading' && region.id !== download?.region.id
        ? markFailed(region, 'interrupted')
        : region,
    );
    useRegionStore.setState({ regions, loadStatus: 'loaded' });
  }

  /** For work that no caller awaits: the list shows its failure. */
  async function runReportingFailure(work: () => Promise<void>) {
    try {
      await queue.runExclusive(work);
    } catch {
      useRegionStore.setState({ loadStatus: 'failed' });
    }
  }

  async function saveRegion(region: OfflineRegion) {
    await upsertRegion(database, region);
    await loadRegions();
  }

  /** `verifyPacks` removes later a pack that cannot be removed now. */
  async function discardPack(id: string) {
    await Promise.allSettled([offlineMaps.removeRegion(id)]);
  }

  async function removeRegions(ids: string[]) {
    for (const id of ids) {
      await deleteRegionRow(database, id);
      if (id === download?.region.id) {
        download = null;
      }
      await discardPack(id);
    }
    await loadRegions();
  }

  function failDownload(region: OfflineRegion, failure: RegionFailure) {
    download = null;
    void runReportingFailure(async () => {
      await discardPack(region.id);
      await saveOutcome(markFailed(region, failure));
    });
  }

  /** The pilot may have cancelled the download while its outcome was queued. */
  async function saveOutcome(region: OfflineRegion) {
    if (getRegions().some(({ id }) => id === region.id)) {
      await saveRegion(region);
      if (region.status === 'ready') {
        await removeRegions(listDuplicates(region).map(({ id }) => id));
      }
    }
  }

  async function startDownload(name: string, bbox: BoundingBox) {
    const refusal = download ? 'busy' : findAreaRefusal(bbox);
    if (refusal) {
      throw new Error(`Download refused: reason=${refusal}, bbox=[${bbox}]`);
    }
    const request = { id: generateUuid(), bbox, ...REGION_ZOOM_RANGE };
    const region: OfflineRegion = {
      ...request,
      name,
      sizeBytes: 0,
      status: 'downloading',
      failure: null,
      createdAt: clock.getEpochMs(),
    };
    await upsertRegion(database, region);
    download = { region, progress: NO_PROGRESS, stalledMs: 0 };
    useRegionStore.setState({ progress: NO_PROGRESS });
    await removeRegions(
      listDuplicates(region)
        .filter(({ status }) => status === 'failed')
        .map(({ id }) => id),
    );
    try {
      await offlineMaps.createRegion(request);
    } catch {
      failDownload(region, 'refused');
    }
  }

  async function verifyPacks() {
    await loadRegions();
    if (!offlineMaps.hasToken) {
      return;
    }
    const packIds = await offlineMaps.listRegions();
    const usable = getRegions().filter(({ status }) => status !== 'failed');
    for (const region of usable) {
      if (region.status === 'ready' && !packIds.includes(region.id)) {
        await saveRegion(markFailed(region, 'missing'));
      }
    }
    for (const packId of packIds) {
      if (!usable.some(({ id }) => id === packId)) {
        await discardPack(packId);
      }
    }
  }

  function handleProgress(event: RegionProgress) {
    if (event.id !== download?.region.id) {
      return;
    }
    const { region, progress } = download;
    if (event.status === 'failed') {
      failDownload(region, 'refused');
    } else if (event.status === 'ready') {
      const { status, sizeBytes } = event;
      download = null;
      void runReportingFailure(() =>
        saveOutcome({ ...region, status, sizeBytes }),
      );
    } else if (event.sizeBytes > progress.sizeBytes) {
      const { fraction, sizeBytes } = event;
      download = { region, progress: { fraction, sizeBytes }, stalledMs: 0 };
    }
  }

  function handleTick() {
    if (!download) {
      return;
    }
    download.stalledMs += TICK_INTERVAL_MS;
    if (download.stalledMs >= STALL_TIMEOUT_MS) {
      failDownload(download.region, 'stalled');
    } else if (download.progress !== useRegionStore.getState().progress) {
      useRegionStore.setState({ progress: download.progress });
    }
  }

  const subscriptions = [
    offlineMaps.onProgress(handleProgress),
    ticker.onTick(handleTick),
  ];
  void runReportingFailure(loadRegions);

  return {
    downloadRegion: (name, bbox) =>
      queue.runExclusive(() => startDownload(name, bbox)),
    deleteRegion: id => queue.runExclusive(() => removeRegions([id])),
    verifyRegions: () => runReportingFailure(verifyPacks),
    stopService: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
