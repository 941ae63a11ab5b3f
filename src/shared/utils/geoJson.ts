import type {
  Feature,
  FeatureCollection,
  GeoJsonProperties,
  LineString,
  Point,
  Position,
} from 'geojson';

import type { LatLon } from '../types';
import { computeTurnDeg } from './angles';

export function convertToLatLon([lon, lat]: Position): LatLon {
  return { lat, lon };
}

export function buildPointFeature(
  { lat, lon }: LatLon,
  properties: GeoJsonProperties = {},
): Feature<Point> {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: [lon, lat] },
  };
}

/** Longitudes continue past ±180, so that a line across the antimeridian does not circle the globe. */
export function buildLineFeature(
  positions: LatLon[],
  properties: GeoJsonProperties = {},
): Feature<LineString> {
  const firstLon = positions[0]?.lon;
  const coordinates = positions.map(({ lat, lon }) => [
    Math.abs(lon - firstLon) > 180
      ? firstLon + computeTurnDeg(firstLon, lon)
      : lon,
    lat,
  ]);
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'LineString', coordinates },
  };
}

export function buildFeatureCollection(
  features: Feature<Point | LineString>[],
): FeatureCollection<Point | LineString> {
  return { type: 'FeatureCollection', features };
}
