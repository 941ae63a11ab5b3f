import { fromHex } from '@exodus/bytes/hex.js';
import { z } from 'zod';

import type { DeviceFix } from '../../src/platform/location';
import { getErrorMessage } from '../../src/shared/utils/getErrorMessage';
import { DEFAULT_START_EPOCH_MS } from '../standins/simulatedClock';
import type { Capture, CaptureEvent } from './capture';

const START_PATTERN = /^#\s*start\s+(\S+)$/;
const EVENT_PATTERN = /^(\d+(?:\.\d+)?)(?:\t(.*))?$/;

const optionalNumberSchema = z.number().nullable().default(null);
const fixSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  altFt: optionalNumberSchema,
  gsKt: optionalNumberSchema,
  trackDeg: optionalNumberSchema,
});

function parseFix(json: string): DeviceFix {
  const result = fixSchema.safeParse(JSON.parse(json));
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new Error(`fix field ${path.join('.')} is invalid: ${message}`);
  }
  const { altFt, ...fields } = result.data;
  return { ...fields, mslAltFt: altFt };
}

function parseEvent(line: string, previousMs: number): CaptureEvent {
  const match = EVENT_PATTERN.exec(line);
  if (!match) {
    throw new Error('expected milliseconds, a tab, and a payload');
  }
  const [, timeText, payload] = match;
  const t = Number(timeText);
  if (t < previousMs) {
    throw new Error(`time decreases: t=${t}, previous t=${previousMs}`);
  }
  if (!payload) {
    return { t };
  }
  if (payload.startsWith('{')) {
    return { t, fix: parseFix(payload) };
  }
  if (payload.length % 2 !== 0 || /[^0-9a-f]/i.test(payload)) {
    throw new Error('payload is neither pairs of hex digits nor a JSON object');
  }
  return { t, datagram: fromHex(payload) };
}

function parseStartEpochMs(dateText: string): number {
  const epochMs = Date.parse(dateText);
  if (Number.isNaN(epochMs)) {
    throw new Error(`start is not an ISO 8601 date: ${dateText}`);
  }
  return epochMs;
}

/** Throws an error that starts with `sourceName` and the number of the first bad line. */
export function parseCapture(text: string, sourceName: string): Capture {
  const capture: Capture = { startEpochMs: DEFAULT_START_EPOCH_MS, events: [] };
  text.split('\n').forEach((rawLine, index) => {
    // `trim` also removes a carriage return and a byte order mark.
    const line = rawLine.trim();
    const startText = START_PATTERN.exec(line)?.[1];
    try {
      if (startText) {
        capture.startEpochMs = parseStartEpochMs(startText);
      } else if (line !== '' && !line.startsWith('#')) {
        capture.events.push(parseEvent(line, capture.events.at(-1)?.t ?? 0));
      }
    } catch (error) {
      throw new Error(
        `${sourceName}, line ${index + 1}: ${getErrorMessage(error)}`,
      );
    }
  });
  return capture;
}
