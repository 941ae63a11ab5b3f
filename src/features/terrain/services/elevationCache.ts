import type { OfflineMaps } from '../../../platform/offlineMaps';
import { TICK_INTERVAL_MS } from '../../../shared/utils/ticker';
import { MS_PER_SECOND } from '../../../shared/utils/units';
import { isPositionCovered } from '../../../store/regionCoverage';
import type { OfflineRegion } from '../../../store/regionStore';
import { getNodePosition } from '../utils/elevationGrid';

/** Each point is one native call on the UI thread, which also moves the horizon. */
export const MAX_QUERIES_PER_SECOND = 250;
export const RETRY_DELAY_MS = 3000;
/** A full turn loads about 8,000 nodes at 40° of latitude and 18,000 at 70°. */
export const MAX_NODE_COUNT = 30_000;

export interface ElevationCache {
  elevationsFtByNode: ReadonlyMap<number, number>;
  /** Queries as many of `nodeKeys`, in order, as the rate limit allows. */
  loadNodes(
    nodeKeys: Iterable<number>,
    regions: OfflineRegion[],
    nowMs: number,
  ): Promise<void>;
}

export function createElevationCache(
  offlineMaps: Pick<OfflineMaps, 'getElevations'>,
): ElevationCache {
  const elevationsFtByNode = new Map<number, number>();
  const retryTimesMsByNode = new Map<number, number>();
  let lastLoadMs = -Infinity;

  function removeExpiredRetryTimes(nowMs: number) {
    for (const [nodeKey, retryMs] of retryTimesMsByNode) {
      if (retryMs <= nowMs) {
        retryTimesMsByNode.delete(nodeKey);
      }
    }
  }

  function removeOldestNodes() {
    for (const nodeKey of elevationsFtByNode.keys()) {
      if (elevationsFtByNode.size <= MAX_NODE_COUNT) {
        return;
      }
      elevationsFtByNode.delete(nodeKey);
    }
  }

  async function loadNodes(
    nodeKeys: Iterable<number>,
    regions: OfflineRegion[],
    nowMs: number,
  ) {
    const elapsedMs = Math.min(nowMs - lastLoadMs, TICK_INTERVAL_MS);
    const maxCount = Math.floor(
      (MAX_QUERIES_PER_SECOND * elapsedMs) / MS_PER_SECOND,
    );
    lastLoadMs = nowMs;
    removeExpiredRetryTimes(nowMs);

    const batch: number[] = [];
    for (const nodeKey of nodeKeys) {
      if (batch.length >= maxCount) {
        break;
      }
      // Outside a region the map can answer from overview tiles, which flatten peaks.
      if (
        !retryTimesMsByNode.has(nodeKey) &&
        isPositionCovered(regions, getNodePosition(nodeKey))
      ) {
        retryTimesMsByNode.set(nodeKey, nowMs + RETRY_DELAY_MS);
        batch.push(nodeKey);
      }
    }
    if (batch.length === 0) {
      return;
    }

    const elevationsFt = await offlineMaps.getElevations(
      batch.map(getNodePosition),
    );
    elevationsFt.forEach((elevationFt, index) => {
      if (elevationFt !== null) {
        elevationsFtByNode.set(batch[index], elevationFt);
      }
    });
    removeOldestNodes();
  }

  return { elevationsFtByNode, loadNodes };
}
