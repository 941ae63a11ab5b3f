import type { RegionProgress } from '../../offlineMaps';

/** A progress event as the native modules send it, which differs from the library's type. */
export interface PackStatus {
  name: string;
  /** Typed as a number by the library. Android also sends the misspelling `unkown`. */
  state: string | number;
  /** NaN or null while `requiredResourceCount` is 0. */
  percentage: number | null;
  requiredResourceCount: number;
  completedResourceCount: number;
  completedResourceSize: number;
  erroredResourceCount?: number;
}

/**
 * The library reports `complete` for 0 of 0 resources and after failed
 * resources too, and sends nothing further, so those count as failures.
 */
export function interpretPackStatus({
  name: id,
  state,
  requiredResourceCount,
  completedResourceCount,
  completedResourceSize: sizeBytes,
  erroredResourceCount = 0,
}: PackStatus): RegionProgress {
  const fraction =
    requiredResourceCount > 0
      ? completedResourceCount / requiredResourceCount
      : 0;
  if (state !== 'complete') {
    return { id, status: 'downloading', fraction, sizeBytes };
  }
  return fraction === 1 && erroredResourceCount === 0
    ? { id, status: 'ready', sizeBytes }
    : { id, status: 'failed' };
}
