import type { BoundingBox, LatLon } from '../../../shared/types';
import { normalizeDegrees } from '../../../shared/utils/angles';
import { computeDistanceNm } from '../../../shared/utils/geodesy';
import { RADIANS_PER_DEGREE } from '../../../shared/utils/units';
import {
  type Airport,
  AIRPORT_SIZES,
  type AirportSize,
  type AirportTable,
  computeTileKey,
  FIELD_SEPARATOR,
  getIdentifierPrefix,
  isPublishedCode,
  ROW_SEPARATOR,
} from './airportTableFormat';
import { tiles, identifierIndex } from '../data/airports.generated.json';

export type { Airport };

const NM_PER_DEGREE = 60;

const parsedTiles = new Map<string, Airport[]>();

function splitRows(text: string): string[][] {
  return text.split(ROW_SEPARATOR).map(row => row.split(FIELD_SEPARATOR));
}

function parseAirport(row: string[], size: AirportSize): Airport {
  const [identifier, name, lat, lon, elevation] = row;
  return {
    identifier,
    name,
    lat: Number(lat),
    lon: Number(lon),
    elevationFt: Number(elevation),
    size,
  };
}

function readTile(size: AirportSize, tileKey: number | string): Airport[] {
  const text = (tiles as AirportTable['tiles'])[size][tileKey];
  if (text === undefined) {
    return [];
  }
  const cacheKey = size + tileKey;
  let airports = parsedTiles.get(cacheKey);
  if (!airports) {
    airports = splitRows(text).map(row => parseAirport(row, size));
    parsedTiles.set(cacheKey, airports);
  }
  return airports;
}

/** Eastward from `west`, so a box may cross the antimeridian in either notation. */
function measureWidthDeg([west, , east]: BoundingBox): number {
  return east - west >= 360 ? 360 : normalizeDegrees(east - west);
}

function listAirportsOfSize(size: AirportSize, bbox: BoundingBox): Airport[] {
  const west = normalizeDegrees(bbox[0]);
  const south = Math.max(bbox[1], -90);
  const north = Math.min(bbox[3], 90);
  const widthDeg = measureWidthDeg(bbox);
  const lastLon = Math.min(west + widthDeg, Math.floor(west) + 359);
  const airports: Airport[] = [];
  for (let lat = Math.floor(south); lat <= north; lat++) {
    for (let lon = Math.floor(west); lon <= lastLon; lon++) {
      for (const airport of readTile(size, computeTileKey(lat, lon))) {
        if (
          airport.lat >= south &&
          airport.lat <= north &&
          normalizeDegrees(airport.lon - west) <= widthDeg
        ) {
          airports.push(airport);
        }
      }
    }
  }
  return airports;
}

function sortByDistance(airports: Airport[], position: LatLon) {
  return airports
    .map(airport => ({
      airport,
      distanceNm: computeDistanceNm(position, airport),
    }))
    .sort((first, second) => first.distanceNm - second.distanceNm);
}

export function findNearestAirport(
  position: LatLon,
  maxDistanceNm: number,
): Airport | null {
  const { lat, lon } = position;
  const latRadiusDeg = maxDistanceNm / NM_PER_DEGREE;
  const polewardLat = Math.min(Math.abs(lat) + latRadiusDeg, 90);
  const lonRadiusDeg = Math.min(
    latRadiusDeg / Math.cos(polewardLat * RADIANS_PER_DEGREE),
    360,
  );
  const bbox: BoundingBox = [
    lon - lonRadiusDeg,
    lat - latRadiusDeg,
    lon + lonRadiusDeg,
    lat + latRadiusDeg,
  ];
  const [nearest] = sortByDistance(
    AIRPORT_SIZES.flatMap(size => listAirportsOfSize(size, bbox)),
    position,
  );
  return nearest && nearest.distanceNm <= maxDistanceNm
    ? nearest.airport
    : null;
}

/** Largest first, and within one size nearest to the centre of `bbox` first. */
export function listAirportsInBounds(
  bbox: BoundingBox,
  maxCount: number,
): Airport[] {
  const [west, south, , north] = bbox;
  const center = {
    lat: (south + north) / 2,
    lon: west + measureWidthDeg(bbox) / 2,
  };
  const airports: Airport[] = [];
  for (const size of AIRPORT_SIZES) {
    if (airports.length < maxCount) {
      sortByDistance(listAirportsOfSize(size, bbox), center)
        .slice(0, maxCount - airports.length)
        .forEach(({ airport }) => airports.push(airport));
    }
  }
  return airports;
}

/** The fields of the row that starts with `code`. The other rows are not parsed. */
function findRow(text: string | undefined, code: string): string[] | null {
  const rows = ROW_SEPARATOR + (text ?? '') + ROW_SEPARATOR;
  const index = rows.indexOf(ROW_SEPARATOR + code + FIELD_SEPARATOR);
  if (index < 0) {
    return null;
  }
  const endIndex = rows.indexOf(ROW_SEPARATOR, index + 1);
  return rows.slice(index + 1, endIndex).split(FIELD_SEPARATOR);
}

function findAirportByCode(code: string): Airport | null {
  const indexRow = findRow(
    (identifierIndex as AirportTable['identifierIndex'])[
      getIdentifierPrefix(code)
    ],
    code,
  );
  if (!indexRow) {
    return null;
  }
  const [, tileKey] = indexRow;
  for (const size of AIRPORT_SIZES) {
    const row = findRow((tiles as AirportTable['tiles'])[size][tileKey], code);
    if (row) {
      return parseAirport(row, size);
    }
  }
  return null;
}

/** Finds a published code. Weather reports prefix a three-character US code with K: `KO69` is `O69`. */
export function findAirportByIdentifier(identifier: string): Airport | null {
  const code = identifier.toUpperCase();
  return (
    findAirportByCode(code) ??
    (/^K\w{3}$/.test(code) ? findAirportByCode(code.slice(1)) : null)
  );
}

/** What pilots call the airport: its published code, else its name. */
export function getAirportLabel({ identifier, name }: Airport): string {
  return isPublishedCode(identifier) ? identifier : name;
}
