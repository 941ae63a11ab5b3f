import { estimateSizeBytes } from '../../src/features/offline/utils/regionArea';
import type { Clock } from '../../src/platform/clock';
import type { MissingMapResource } from '../../src/platform/map';
import { interpretPackStatus } from '../../src/platform/native/mapbox/packStatus';
import type {
  OfflineMaps,
  RegionProgress,
  RegionRequest,
} from '../../src/platform/offlineMaps';
import type { LatLon, Unsubscribe } from '../../src/shared/types';
import { containsPosition } from '../../src/store/regionCoverage';
import { ListenerSet } from './listenerSet';
import { generateElevationFt } from './map/generatedTerrain';

const RESOURCE_COUNT = 24;
const RESOURCE_INTERVAL_MS = 300;
export const FAKE_DOWNLOAD_DURATION_MS = RESOURCE_COUNT * RESOURCE_INTERVAL_MS;

interface Pack extends RegionRequest {
  completedCount: number;
  erroredCount: number;
  stopTimer: Unsubscribe;
}

/** Mapbox's offline manager, and the internet connection that it and the map share. */
export class FakeOfflineMaps implements OfflineMaps {
  hasToken = true;
  /** While set, downloads receive nothing and report nothing. */
  isStalled = false;
  /** While set, resources fail, and the download still ends in the state `complete`. */
  hasResourceErrors = false;
  private isOnline = true;
  private readonly packs = new Map<string, Pack>();
  private readonly progressListeners = new ListenerSet<RegionProgress>();
  private readonly availabilityListeners = new ListenerSet<void>();

  constructor(readonly clock: Clock) {}

  async createRegion(request: RegionRequest) {
    if (!this.hasToken || this.packs.has(request.id)) {
      throw new Error(`Cannot create pack: id=${request.id}`);
    }
    const pack: Pack = {
      ...request,
      completedCount: 0,
      erroredCount: 0,
      stopTimer: this.clock.scheduleInterval(
        () => this.receiveResource(pack),
        RESOURCE_INTERVAL_MS,
      ),
    };
    this.packs.set(request.id, pack);
  }

  onProgress(listener: (progress: RegionProgress) => void) {
    return this.progressListeners.addListener(listener);
  }

  async listRegions() {
    return [...this.packs.keys()];
  }

  async removeRegion(id: string) {
    this.packs.get(id)?.stopTimer();
    this.packs.delete(id);
    this.availabilityListeners.emitValue();
  }

  async getElevations(points: LatLon[]) {
    return points.map(point =>
      this.hasTilesAt(point) ? generateElevationFt(point) : null,
    );
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.availabilityListeners.emitValue();
  }

  /** Finishes every download without moving the clock. */
  completeDownloads() {
    for (const pack of this.packs.values()) {
      pack.completedCount = RESOURCE_COUNT;
      this.emitStatus(pack);
    }
  }

  /** What a map at `center` would lack. Any complete pack holds the style of both palettes. */
  findMissingResource(center: LatLon): MissingMapResource | null {
    if (!this.hasToken) {
      return 'token';
    }
    if (this.isOnline || this.hasTilesAt(center)) {
      return null;
    }
    return this.listCompletePacks().length > 0 ? 'tiles' : 'style';
  }

  onAvailabilityChange(listener: () => void) {
    return this.availabilityListeners.addListener(listener);
  }

  /** Adds a pack as if an earlier run of the app had downloaded it. */
  restoreCompletePack(request: RegionRequest) {
    this.packs.set(request.id, {
      ...request,
      completedCount: RESOURCE_COUNT,
      erroredCount: 0,
      stopTimer() {},
    });
  }

  listCompletePacks(): RegionRequest[] {
    return [...this.packs.values()].filter(
      pack => pack.completedCount === RESOURCE_COUNT,
    );
  }

  private hasTilesAt(point: LatLon) {
    return this.listCompletePacks().some(({ bbox }) =>
      containsPosition(bbox, point),
    );
  }

  private receiveResource(pack: Pack) {
    if (!this.isOnline) {
      pack.stopTimer();
      this.progressListeners.emitValue({ id: pack.id, status: 'failed' });
    } else if (!this.isStalled) {
      pack[this.hasResourceErrors ? 'erroredCount' : 'completedCount']++;
      this.emitStatus(pack);
    }
  }

  private emitStatus(pack: Pack) {
    const isFinished =
      pack.completedCount + pack.erroredCount >= RESOURCE_COUNT;
    const fraction = pack.completedCount / RESOURCE_COUNT;
    if (isFinished) {
      pack.stopTimer();
      this.availabilityListeners.emitValue();
    }
    this.progressListeners.emitValue(
      interpretPackStatus({
        name: pack.id,
        state: isFinished ? 'complete' : 'active',
        percentage: 100 * fraction,
        requiredResourceCount: RESOURCE_COUNT,
        completedResourceCount: pack.completedCount,
        completedResourceSize: Math.round(
          fraction * estimateSizeBytes(pack.bbox),
        ),
        erroredResourceCount: pack.erroredCount,
      }),
    );
  }
}
