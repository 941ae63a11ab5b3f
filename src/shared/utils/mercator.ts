import type { MapViewport } from '../../platform/map';
import type { BoundingBox, LatLon, Size } from '../types';
import { computeTurnDeg } from './angles';
import { EARTH_RADIUS_NM } from './geodesy';
import { clampNumber } from './math';
import { RADIANS_PER_DEGREE } from './units';

/** Right and down, in dp. */
export interface Offset {
  x: number;
  y: number;
}

const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_LATITUDE_DEG = 85.051129;

function computeWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/** From 0 at the northern edge of the Web Mercator square to 1 at its southern edge. */
export function computeMercatorY(lat: number): number {
  const latRad =
    clampNumber(lat, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG) * RADIANS_PER_DEGREE;
  return 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI);
}

function computeLatitude(mercatorY: number): number {
  const y = clampNumber(mercatorY, 0, 1);
  return Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE;
}

function rotateOffset({ x, y }: Offset, clockwiseDeg: number): Offset {
  const sin = Math.sin(clockwiseDeg * RADIANS_PER_DEGREE);
  const cos = Math.cos(clockwiseDeg * RADIANS_PER_DEGREE);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function computeNmPerDp(lat: number, zoom: number): number {
  const parallelLengthNm =
    2 * Math.PI * EARTH_RADIUS_NM * Math.cos(lat * RADIANS_PER_DEGREE);
  return parallelLengthNm / computeWorldSize(zoom);
}

/** The screen offset of `position` from the centre of `viewport`. */
export function projectPosition(
  { center, zoom, bearingDeg }: MapViewport,
  position: LatLon,
): Offset {
  const worldSize = computeWorldSize(zoom);
  const x = computeTurnDeg(center.lon, position.lon) / 360;
  const y = computeMercatorY(position.lat) - computeMercatorY(center.lat);
  return rotateOffset({ x: x * worldSize, y: y * worldSize }, -bearingDeg);
}

/** The inverse of `projectPosition`. The longitude is not wrapped at ±180. */
export function unprojectOffset(
  { center, zoom, bearingDeg }: MapViewport,
  offset: Offset,
): LatLon {
  const worldSize = computeWorldSize(zoom);
  const { x, y } = rotateOffset(offset, bearingDeg);
  return {
    lat: computeLatitude(computeMercatorY(center.lat) + y / worldSize),
    lon: center.lon + (360 * x) / worldSize,
  };
}

/** The bounds of a north-up rectangle around the centre. West or east passes ±180 across the antimeridian. */
export function computeVisibleBounds(
  viewport: MapViewport,
  { width, height }: Size,
): BoundingBox {
  const center = {
    lat: viewport.center.lat,
    lon: computeTurnDeg(0, viewport.center.lon),
  };
  const northUp = { center, zoom: viewport.zoom, bearingDeg: 0 };
  const southWest = unprojectOffset(northUp, { x: -width / 2, y: height / 2 });
  const northEast = unprojectOffset(northUp, { x: width / 2, y: -height / 2 });
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

/** The north-up viewport that just holds the bounds. Its zoom is infinite for a single point. */
export function computeFittingViewport(
  [west, south, east, north]: BoundingBox,
  { width, height }: Size,
): MapViewport {
  const top = computeMercatorY(north);
  const bottom = computeMercatorY(south);
  const worldSize = Math.min(
    Math.max(1, width) / ((east - west) / 360),
    Math.max(1, height) / (bottom - top),
  );
  return {
    center: {
      lat: computeLatitude((top + bottom) / 2),
      lon: (west + east) / 2,
    },
    zoom: Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0),
    bearingDeg: 0,
  };
}
