import { create } from 'zustand';

import type { BoundingBox } from '../shared/types';

/** `missing` means that the map library no longer holds a region that was ready. */
export type RegionFailure = 'refused' | 'stalled' | 'interrupted' | 'missing';

export interface OfflineRegion {
  id: string;
  name: string;
  bbox: BoundingBox;
  minZoom: number;
  maxZoom: number;
  sizeBytes: number;
  status: 'downloading' | 'ready' | 'failed';
  /** Null unless `status` is `failed`. */
  failure: RegionFailure | null;
  /** Epoch time at which the download started. */
  createdAt: number;
}

export interface DownloadProgress {
  fraction: number;
  sizeBytes: number;
}

export const NO_PROGRESS: DownloadProgress = { fraction: 0, sizeBytes: 0 };

interface RegionState {
  /** Newest first. At most one is downloading. */
  regions: OfflineRegion[];
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** Of the region that is downloading. */
  progress: DownloadProgress;
}

export const useRegionStore = create<RegionState>(() => ({
  regions: [],
  loadStatus: 'loading',
  progress: NO_PROGRESS,
}));
