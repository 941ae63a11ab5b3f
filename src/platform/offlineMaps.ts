import type { BoundingBox, LatLon, Unsubscribe } from '../shared/types';

export interface RegionRequest {
  /** New for each attempt. */
  id: string;
  bbox: BoundingBox;
  minZoom: number;
  maxZoom: number;
}

export type RegionProgress = { id: string } & (
  | { status: 'downloading'; fraction: number; sizeBytes: number }
  | { status: 'ready'; sizeBytes: number }
  | { status: 'failed' }
);

export interface OfflineMaps {
  /** False in a build without a map token. Only `onProgress` and `getElevations` work then. */
  readonly hasToken: boolean;
  /** Resolves when the download of the basemap, for both palettes, and of the terrain has started. */
  createRegion(request: RegionRequest): Promise<void>;
  onProgress(listener: (progress: RegionProgress) => void): Unsubscribe;
  /** The ids of all stored regions, complete or not. */
  listRegions(): Promise<string[]>;
  /** Also cancels a download. An unknown `id` is ignored. */
  removeRegion(id: string): Promise<void>;
  /**
   * Ground elevation in feet above sea level for each point, or null where it
   * is unknown or has not loaded yet. Never rejects. On a phone each point is
   * one native call, so callers cache results and keep batches small.
   */
  getElevations(points: LatLon[]): Promise<(number | null)[]>;
}
