const POLYNOMIAL = 0x11021;

/** Entry `byte` is the remainder of `byte` shifted left by `bitCount` bits. */
function buildRemainderTable(bitCount: number): Uint16Array {
  return Uint16Array.from({ length: 256 }, (_, byte) => {
    let remainder = byte;
    for (let bitIndex = 0; bitIndex < bitCount; bitIndex++) {
      remainder = (remainder << 1) ^ (remainder & 0x8000 ? POLYNOMIAL : 0);
    }
    return remainder;
  });
}

const HIGH_BYTE_TABLE = buildRemainderTable(24);
const LOW_BYTE_TABLE = buildRemainderTable(16);

/**
 * The GDL90 CRC of `bytes` from `start` to `end` (exclusive). It shares its
 * polynomial with CRC-16/XMODEM but appends no zero bits to the message, so
 * general CRC libraries give a different result.
 */
export function computeCrc(
  bytes: Uint8Array,
  start: number,
  end: number,
): number {
  const highTable = HIGH_BYTE_TABLE;
  const lowTable = LOW_BYTE_TABLE;
  let index = start;
  // Each step takes two bytes. A single first byte is its own remainder.
  let crc = (end - start) % 2 === 1 ? bytes[index++] : 0;
  for (; index < end; index += 2) {
    crc =
      highTable[crc >> 8] ^
      lowTable[crc & 0xff] ^
      (bytes[index] << 8) ^
      bytes[index + 1];
  }
  return crc;
}
