import { offlineManager } from '@rnmapbox/maps';
import { EventEmitter } from 'eventemitter3';

import type { LatLon } from '../../../shared/types';
import { METERS_PER_FOOT } from '../../../shared/utils/units';
import type {
  OfflineMaps,
  RegionProgress,
  RegionRequest,
} from '../../offlineMaps';
import type { TerrainMapRef } from './MapboxElevationSampler';
import {
  STYLE_URL,
  TERRAIN_TILESET_URL,
  type StartMapbox,
} from './mapboxSession';
import { interpretPackStatus } from './packStatus';

/** iOS crashes on an inverted zoom range, and inverted bounds select the rest of the world. */
function validateRequest({ bbox, minZoom, maxZoom }: RegionRequest) {
  const [west, south, east, north] = bbox;
  if (!(minZoom <= maxZoom)) {
    throw new Error(
      `Zoom range is inverted: minZoom=${minZoom}, maxZoom=${maxZoom}`,
    );
  }
  if (!(west < east && south < north)) {
    throw new Error(`Bounds are empty or inverted: bbox=[${bbox}]`);
  }
}

export function createMapboxOfflineMaps(
  startMapbox: StartMapbox,
  terrainMapRef: TerrainMapRef,
): OfflineMaps {
  const events = new EventEmitter<{ progress: [RegionProgress] }>();

  async function createRegion(request: RegionRequest) {
    validateRequest(request);
    await startMapbox();
    const { id, bbox, minZoom, maxZoom } = request;
    const [west, south, east, north] = bbox;
    await offlineManager.createPack(
      {
        name: id,
        styleURL: STYLE_URL,
        tilesets: [TERRAIN_TILESET_URL],
        bounds: [
          [east, north],
          [west, south],
        ],
        minZoom,
        maxZoom,
      },
      (_pack, status) => events.emit('progress', interpretPackStatus(status)),
      () => events.emit('progress', { id, status: 'failed' }),
    );
  }

  /** With no data, Android rejects and the wrapper throws on iOS. */
  async function queryElevationFt({ lat, lon }: LatLon) {
    try {
      const meters = await terrainMapRef.current?.queryTerrainElevation([
        lon,
        lat,
      ]);
      return typeof meters === 'number' ? meters / METERS_PER_FOOT : null;
    } catch {
      return null;
    }
  }

  return {
    hasToken: true,
    createRegion,
    onProgress(listener) {
      events.on('progress', listener);
      return () => events.off('progress', listener);
    },
    async listRegions() {
      await startMapbox();
      return (await offlineManager.getPacks()).map(pack => pack.name);
    },
    async removeRegion(id) {
      await startMapbox();
      offlineManager.unsubscribe(id);
      await offlineManager.deletePack(id);
    },
    getElevations: points => Promise.all(points.map(queryElevationFt)),
  };
}
