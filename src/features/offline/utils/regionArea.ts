import type { BoundingBox } from '../../../shared/types';
import { computeDistanceNm } from '../../../shared/utils/geodesy';
import { computeMercatorY } from '../../../shared/utils/mercator';

/**
 * Mapbox stores zooms in bands. The band above 10 needs about a hundred times
 * as many tile packs, and a device may hold only 750.
 */
export const REGION_ZOOM_RANGE = { minZoom: 0, maxZoom: 10 };

export const MAX_SIDE_NM = 600;
const MIN_SIDE_NM = 2;

/** The band of zooms 6 to 10 comes in packs of one zoom 6 tile each. */
const PACKS_PER_AXIS = 2 ** 6;
/** Rough figures for land, with terrain: the style with zooms 0 to 5, and one pack. */
const BASE_SIZE_BYTES = 45e6;
const PACK_SIZE_BYTES = 40e6;

export type AreaRefusal = 'empty' | 'tooLarge' | 'antimeridian';

export function measureArea([west, south, east, north]: BoundingBox) {
  const lat = (south + north) / 2;
  const degreeNm = computeDistanceNm({ lat, lon: 0 }, { lat, lon: 1 });
  return {
    widthNm: (east - west) * degreeNm,
    heightNm: computeDistanceNm({ lat: south, lon: 0 }, { lat: north, lon: 0 }),
  };
}

/** Why `bbox` cannot be downloaded, or null if it can. */
export function findAreaRefusal(bbox: BoundingBox): AreaRefusal | null {
  const [west, south, east, north] = bbox;
  const { widthNm, heightNm } = measureArea(bbox);
  if (Math.max(widthNm, heightNm) > MAX_SIDE_NM) {
    return 'tooLarge';
  }
  if (west > east || west < -180 || east > 180) {
    return 'antimeridian';
  }
  const hasArea = north > south && Math.min(widthNm, heightNm) >= MIN_SIDE_NM;
  return hasArea ? null : 'empty';
}

function countPacksBetween(fromFraction: number, toFraction: number): number {
  return (
    Math.ceil(toFraction * PACKS_PER_AXIS) -
    Math.floor(fromFraction * PACKS_PER_AXIS)
  );
}

export function estimateSizeBytes([
  west,
  south,
  east,
  north,
]: BoundingBox): number {
  const packCount =
    countPacksBetween(west / 360, east / 360) *
    countPacksBetween(computeMercatorY(north), computeMercatorY(south));
  return BASE_SIZE_BYTES + packCount * PACK_SIZE_BYTES;
}
