import type { OfflineMaps } from '../../../platform/offlineMaps';
import { TICK_INTERVAL_MS } from '../../../shared/utils/ticker';
import { MS_PER_SECOND } from '../../../shared/utils/units';
import { isPositionCovered } from '../../../store/regionCoverage';
import type { OfflineRegion } from '../../../store/regionStore';
import { getNodePosition } from '../utils/elevationGrid';

/** Each point is one native call on the UI thread, which also moves the horizon. */
export const MAX_QUERIES_PER_SECOND = 250;
/** The minimum interval between two queries of one node. */
export const RETRY_DELAY_MS = 3000;
/** A full turn loads about 8,000 nodes at 40° of latitude and 18,000 at 70°. */
export const MAX_NODE_COUNT = 30_000;

/** The share of each batch that repeats earlier queries; the rest loads missing nodes. */
const CONFIRMATION_RATIO = 0.25;
const CONFIRMATION_TOLERANCE_FT = 10;

/**
 * While its tiles load, the map can answer from overview tiles, which flatten
 * peaks. So an elevation is used at once, but queried until two results agree.
 */
export interface ElevationCache {
  elevationsFtByNode: ReadonlyMap<number, number>;
  /** Queries unconfirmed nodes, then as many of `nodeKeys`, in order, as the rate limit allows. */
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
  const unconfirmedNodeKeys = new Set<number>();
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
      unconfirmedNodeKeys.delete(nodeKey);
    }
  }

  /** An unconfirmed node that has become unknown is removed. */
  function storeElevation(nodeKey: number, elevationFt: number | null) {
    const previousFt = elevationsFtByNode.get(nodeKey) ?? Infinity;
    unconfirmedNodeKeys.delete(nodeKey);
    if (elevationFt === null) {
      elevationsFtByNode.delete(nodeKey);
      return;
    }
    elevationsFtByNode.set(nodeKey, elevationFt);
    if (Math.abs(elevationFt - previousFt) > CONFIRMATION_TOLERANCE_FT) {
      unconfirmedNodeKeys.add(nodeKey);
    }
  }

  /** Returns up to `maxCount` nodes that may be queried at `nowMs`, and starts their retry delay. */
  function reserveNodes(
    nodeKeys: Iterable<number>,
    maxCount: number,
    regions: OfflineRegion[],
    nowMs: number,
  ): number[] {
    const reservedKeys: number[] = [];
    for (const nodeKey of nodeKeys) {
      if (reservedKeys.length >= maxCount) {
        break;
      }
      // Outside a region the map may have nothing but overview tiles.
      if (
        !retryTimesMsByNode.has(nodeKey) &&
        isPositionCovered(regions, getNodePosition(nodeKey))
      ) {
        retryTimesMsByNode.set(nodeKey, nowMs + RETRY_DELAY_MS);
        reservedKeys.push(nodeKey);
      }
    }
    return reservedKeys;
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

    const batch = reserveNodes(
      unconfirmedNodeKeys,
      Math.floor(maxCount * CONFIRMATION_RATIO),
      regions,
      nowMs,
    );
    batch.push(
      ...reserveNodes(nodeKeys, maxCount - batch.length, regions, nowMs),
    );
    if (batch.length === 0) {
      return;
    }

    const elevationsFt = await offlineMaps.getElevations(
      batch.map(getNodePosition),
    );
    batch.forEach((nodeKey, index) =>
      storeElevation(nodeKey, elevationsFt[index]),
    );
    removeOldestNodes();
  }

  return { elevationsFtByNode, loadNodes };
}
