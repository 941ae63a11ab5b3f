import { toBase64 } from '@exodus/bytes/base64.js';
import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { decode as decodeBase64 } from 'base-64';

/** Bytes, not text: a chunk may end inside a UTF-8 character. */
export function decodeChunk(base64: string): Uint8Array {
  return latin1fromString(decodeBase64(base64));
}

/** The UTF-8 encoder of react-native-fs throws on an unpaired surrogate. */
export function encodeChunk(text: string): string {
  return toBase64(utf8fromStringLoose(text));
}
