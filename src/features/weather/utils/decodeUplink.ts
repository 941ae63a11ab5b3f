import { decodeDlacRecords } from './dlac';

export const UAT_HEADER_LENGTH = 8;
export const UAT_FLAGS_OFFSET = 6;
export const APPLICATION_DATA_VALID_MASK = 0x20;
export const TEXT_PRODUCT_ID = 413;

const FRAME_HEADER_LENGTH = 2;
const APDU_FRAME_TYPE = 0;
const SEGMENTED_MASK = 0x02;
/** Header length of an unsegmented APDU, indexed by its time option. */
const APDU_HEADER_LENGTHS = [4, 5, 5, 6];

/** Returns the offset of the text in the APDU at `offset`, or null if it has none. */
function findTextOffset(payload: Uint8Array, offset: number): number | null {
  const productId =
    ((payload[offset] & 0x1f) << 6) | (payload[offset + 1] >> 2);
  // Text is never segmented, and part of a report must not pass for a whole one.
  if (productId !== TEXT_PRODUCT_ID || payload[offset + 1] & SEGMENTED_MASK) {
    return null;
  }
  const timeOption =
    ((payload[offset + 1] & 0x01) << 1) | (payload[offset + 2] >> 7);
  return offset + APDU_HEADER_LENGTHS[timeOption];
}

/**
 * Returns the FIS-B text records in `payload`, which is the UAT header and the
 * application data of an uplink. Of other products it reads only the header.
 * It never throws: a frame that overruns the payload ends the decoding.
 */
export function decodeUplink(payload: Uint8Array): string[] {
  const records: string[] = [];
  if (!(payload[UAT_FLAGS_OFFSET] & APPLICATION_DATA_VALID_MASK)) {
    return records;
  }

  let offset = UAT_HEADER_LENGTH;
  while (offset + FRAME_HEADER_LENGTH <= payload.length) {
    const dataLength = (payload[offset] << 1) | (payload[offset + 1] >> 7);
    const frameType = payload[offset + 1] & 0x0f;
    const dataOffset = offset + FRAME_HEADER_LENGTH;
    const endOffset = dataOffset + dataLength;
    if (dataLength === 0 || endOffset > payload.length) {
      break;
    }
    const textOffset =
      frameType === APDU_FRAME_TYPE
        ? findTextOffset(payload, dataOffset)
        : null;
    if (textOffset !== null) {
      records.push(...decodeDlacRecords(payload, textOffset, endOffset));
    }
    offset = endOffset;
  }
  return records;
}
