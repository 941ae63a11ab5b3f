const POLYNOMIAL = 0x1021;

const CRC_TABLE = Uint16Array.from({ length: 256 }, (_, highByte) => {
  let remainder = highByte << 8;
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
    remainder = (remainder << 1) ^ (remainder & 0x8000 ? POLYNOMIAL : 0);
  }
  return remainder & 0xffff;
});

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
  const table = CRC_TABLE;
  let crc = 0;
  for (let index = start; index < end; index++) {
    crc = table[crc >> 8] ^ ((crc & 0xff) << 8) ^ bytes[index];
  }
  return crc;
}
