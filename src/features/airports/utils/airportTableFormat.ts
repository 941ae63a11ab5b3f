import type { LatLon } from '../../../shared/types';

/** Largest first. */
export const AIRPORT_SIZES = ['large', 'medium', 'small'] as const;

export type AirportSize = (typeof AIRPORT_SIZES)[number];

export interface Airport extends LatLon {
  /** The ICAO or national code, else the data set's own id, which has a dash: `DE-0224`. */
  identifier: string;
  name: string;
  elevationFt: number;
  size: AirportSize;
}

/**
 * Airports stay in delimited strings, one per size and 1° tile, so that loading
 * the table creates few objects and a lookup parses only the tiles that it needs.
 */
export interface AirportTable {
  /** Tile key to rows of identifier, name, lat, lon and elevationFt. */
  tiles: Record<AirportSize, Record<string, string | undefined>>;
  /** Identifier prefix to rows of identifier and tile key. Published codes only. */
  identifierIndex: Record<string, string | undefined>;
}

export const ROW_SEPARATOR = ';';
export const FIELD_SEPARATOR = '|';

/** `lon` may lie beyond ±180. */
export function computeTileKey(lat: number, lon: number): number {
  return (Math.floor(lat) + 90) * 360 + ((Math.floor(lon) + 540) % 360);
}

export function getIdentifierPrefix(identifier: string): string {
  return identifier.slice(0, 2);
}

export function isPublishedCode(identifier: string): boolean {
  return !identifier.includes('-');
}
