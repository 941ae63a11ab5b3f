import { computeCrc } from './crc';
import { MESSAGE_FORMATS } from './messageFormats';
import type { MessageHandler } from './messages';

const FLAG = 0x7e;
const ESCAPE = 0x7d;
const ESCAPE_MASK = 0x20;
const CRC_LENGTH = 2;
/** Above the longest message: a Stratux status that lists 255 towers, fully escaped. */
const MAX_FRAME_LENGTH = 4096;

export interface FrameCounts {
  validFrameCount: number;
  /** Frames with a bad CRC, escape or length, and runs of bytes outside any frame. */
  rejectedFrameCount: number;
  /** Indexed by message ID: valid frames of a used ID, unchecked frames of any other. */
  countsById: Uint32Array;
}

export function createFrameCounts(): FrameCounts {
  return {
    validFrameCount: 0,
    rejectedFrameCount: 0,
    countsById: new Uint32Array(256),
  };
}

const unescapedBytes = new Uint8Array(MAX_FRAME_LENGTH);

/** Fills `unescapedBytes` and returns the length, or 0 if the frame ends in an escape byte. */
function unescapeFrame(bytes: Uint8Array, start: number, end: number): number {
  const output = unescapedBytes;
  let length = 0;
  let index = start;
  while (index < end) {
    const byte = bytes[index++];
    output[length++] = byte === ESCAPE ? bytes[index++] ^ ESCAPE_MASK : byte;
  }
  return index === end ? length : 0;
}

/** Returns false if the unescaped frame from `start` to `end` (exclusive) is rejected. */
function decodeFrame(
  bytes: Uint8Array,
  start: number,
  end: number,
  handler: MessageHandler,
): boolean {
  const format = MESSAGE_FORMATS[bytes[start]];
  const crcIndex = end - CRC_LENGTH;
  if (
    format === undefined ||
    crcIndex - start < format.minLength ||
    computeCrc(bytes, start, crcIndex) !==
      (bytes[crcIndex] | (bytes[crcIndex + 1] << 8))
  ) {
    return false;
  }
  format.decodeMessage(handler, bytes, start, crcIndex - start);
  return true;
}

/**
 * Passes each valid message in `bytes` to `handler` and adds every frame to
 * `counts`. A bad frame is dropped alone; no input makes this function throw.
 */
export function decodeDatagram(
  bytes: Uint8Array,
  handler: MessageHandler,
  counts: FrameCounts,
): void {
  const byteCount = bytes.length;
  let escapeIndex = bytes.indexOf(ESCAPE);
  let start = 0;

  while (start < byteCount) {
    if (bytes[start] === FLAG) {
      start++;
      continue;
    }
    const end = bytes.indexOf(FLAG, start);
    if (end === -1) {
      counts.rejectedFrameCount++;
      return;
    }
    if (escapeIndex !== -1 && escapeIndex < start) {
      escapeIndex = bytes.indexOf(ESCAPE, start);
    }
    const hasEscape = escapeIndex !== -1 && escapeIndex < end;
    const messageId = bytes[start];

    if (start === 0 || end - start > MAX_FRAME_LENGTH) {
      counts.rejectedFrameCount++;
    } else if (MESSAGE_FORMATS[messageId] === undefined) {
      // Unused messages are most of a Stratux's bytes, so they skip the CRC.
      counts.countsById[messageId]++;
    } else if (
      hasEscape
        ? decodeFrame(
            unescapedBytes,
            0,
            unescapeFrame(bytes, start, end),
            handler,
          )
        : decodeFrame(bytes, start, end, handler)
    ) {
      counts.validFrameCount++;
      counts.countsById[messageId]++;
    } else {
      counts.rejectedFrameCount++;
    }
    start = end + 1;
  }
}
