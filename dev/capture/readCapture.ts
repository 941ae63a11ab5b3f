import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { getErrorMessage } from '../../src/shared/utils/getErrorMessage';
import type { Capture } from './capture';
import { parseCapture } from './parseCapture';

function readText(filePath: string): string {
  try {
    const bytes = readFileSync(filePath);
    const isGzip = bytes[0] === 0x1f && bytes[1] === 0x8b;
    return (isGzip ? gunzipSync(bytes) : bytes).toString('utf8');
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${getErrorMessage(error)}`);
  }
}

/** Reads a plain or gzipped capture file. */
export function readCapture(filePath: string): Capture {
  return parseCapture(readText(filePath), filePath);
}
