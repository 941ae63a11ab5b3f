import type { LatLon } from '../../../src/shared/types';

const COUNTS_PER_DEGREE = 2 ** 23 / 180;

/** Big-endian; a negative `value` is two's complement. */
export function encodeUint16(value: number): number[] {
  return [(value >> 8) & 0xff, value & 0xff];
}

/** Big-endian; a negative `value` is two's complement. */
export function encodeUint24(value: number): number[] {
  return [(value >> 16) & 0xff, ...encodeUint16(value)];
}

/** Truncates toward zero, as the ICD example and Stratux do. */
export function encodePosition({ lat, lon }: LatLon): number[] {
  return [lat, lon].flatMap(angleDeg =>
    encodeUint24(Math.trunc(angleDeg * COUNTS_PER_DEGREE)),
  );
}

/** UTF-8, cut or padded to `byteCount`. */
export function encodeText(
  text: string,
  byteCount: number,
  padding: string,
): number[] {
  const bytes = new TextEncoder().encode(text.padEnd(byteCount, padding));
  return [...bytes.subarray(0, byteCount)];
}

/** The first element of `flags` is bit 0. */
export function encodeFlags(flags: boolean[]): number {
  return flags.reduce(
    (byte, isSet, index) => byte | (Number(isSet) << index),
    0,
  );
}
