const FLAG_BYTE = 0x7e;
const ESCAPE_BYTE = 0x7d;
const ESCAPE_MASK = 0x20;
const CRC_POLYNOMIAL = 0x11021;

/**
 * The remainder of `message`, read as one polynomial over GF(2), divided by
 * 0x11021. Unlike XMODEM, GDL90 appends no zero bits first. This long division
 * shares nothing with the app's table, so one cannot hide a fault in the other.
 */
export function computeBitwiseCrc(message: Iterable<number>): number {
  let remainder = 0;
  for (const byte of message) {
    for (let bitIndex = 7; bitIndex >= 0; bitIndex--) {
      remainder = (remainder << 1) | ((byte >> bitIndex) & 1);
      if (remainder > 0xffff) {
        remainder ^= CRC_POLYNOMIAL;
      }
    }
  }
  return remainder;
}

/** Adds the CRC, the escapes and both flags. `message` starts with its ID. */
export function encodeFrame(message: Uint8Array | number[]): Uint8Array {
  const crc = computeBitwiseCrc(message);
  const frame = [FLAG_BYTE];
  for (const byte of [...message, crc & 0xff, crc >> 8]) {
    if (byte === FLAG_BYTE || byte === ESCAPE_BYTE) {
      frame.push(ESCAPE_BYTE, byte ^ ESCAPE_MASK);
    } else {
      frame.push(byte);
    }
  }
  frame.push(FLAG_BYTE);
  return Uint8Array.from(frame);
}

/** Joins frames into one datagram. */
export function concatFrames(frames: Uint8Array[]): Uint8Array {
  const datagram = new Uint8Array(
    frames.reduce((byteCount, frame) => byteCount + frame.length, 0),
  );
  let offset = 0;
  for (const frame of frames) {
    datagram.set(frame, offset);
    offset += frame.length;
  }
  return datagram;
}
