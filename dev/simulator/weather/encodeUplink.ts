import {
  APPLICATION_DATA_VALID_MASK,
  TEXT_PRODUCT_ID,
  UAT_FLAGS_OFFSET,
  UAT_HEADER_LENGTH,
} from '../../../src/features/weather/utils/decodeUplink';
import {
  DLAC_BITS_PER_CODE,
  DLAC_CHARACTERS,
  DLAC_RECORD_SEPARATOR,
} from '../../../src/features/weather/utils/dlac';
import { encodeFrame } from '../gdl90/frame';

const UPLINK_MESSAGE_ID = 0x07;
const APPLICATION_DATA_LENGTH = 424;

/** Packs 6-bit `codes` into bytes, filling the last byte with zero bits. */
export function packDlacCodes(codes: number[]): number[] {
  const bits = codes
    .map(code => code.toString(2).padStart(DLAC_BITS_PER_CODE, '0'))
    .join('');
  return (bits.match(/.{1,8}/g) ?? []).map(byteBits =>
    parseInt(byteBits.padEnd(8, '0'), 2),
  );
}

/** Encodes `text` as one record, which ends with a line break and the separator. */
export function encodeDlacRecord(text: string): number[] {
  const codes = [...`${text}\n`].map(character => {
    const code = DLAC_CHARACTERS.indexOf(character);
    if (code < 0) {
      throw new Error(`DLAC has no code for character="${character}"`);
    }
    return code;
  });
  return packDlacCodes([...codes, DLAC_RECORD_SEPARATOR]);
}

/** An information frame with one unsegmented APDU whose header time is 00:00. */
export function encodeProductFrame(
  data: number[],
  productId = TEXT_PRODUCT_ID,
): number[] {
  const apdu = [productId >> 6, (productId & 0x3f) << 2, 0, 0, ...data];
  return [apdu.length >> 1, (apdu.length & 1) << 7, ...apdu];
}

/** The UAT header, with no station position, then `applicationData` and zero fill. */
export function encodeUplinkPayload(applicationData: number[]): Uint8Array {
  if (applicationData.length > APPLICATION_DATA_LENGTH) {
    throw new Error(
      `applicationData exceeds one uplink: length=${applicationData.length}, maxLength=${APPLICATION_DATA_LENGTH}`,
    );
  }
  const payload = new Uint8Array(UAT_HEADER_LENGTH + APPLICATION_DATA_LENGTH);
  payload[UAT_FLAGS_OFFSET] = APPLICATION_DATA_VALID_MASK;
  payload.set(applicationData, UAT_HEADER_LENGTH);
  return payload;
}

/** The GDL90 frame of `payload`, with a time of reception of 0. */
export function encodeUplinkFrame(payload: Uint8Array): Uint8Array {
  return encodeFrame([UPLINK_MESSAGE_ID, 0, 0, 0, ...payload]);
}

/** GDL90 frames that carry `records` in order, as many to an uplink as fit. */
export function encodeTextUplinkFrames(records: string[]): Uint8Array[] {
  const uplinks: number[][] = [];
  for (const record of records) {
    const frame = encodeProductFrame(encodeDlacRecord(record));
    const current = uplinks[uplinks.length - 1];
    if (current && current.length + frame.length <= APPLICATION_DATA_LENGTH) {
      current.push(...frame);
    } else {
      uplinks.push(frame);
    }
  }
  return uplinks.map(data => encodeUplinkFrame(encodeUplinkPayload(data)));
}
