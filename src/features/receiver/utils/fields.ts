const SPACE = 0x20;
const DELETE = 0x7f;

export function readUint16(bytes: Uint8Array, index: number): number {
  return (bytes[index] << 8) | bytes[index + 1];
}

export function readInt16(bytes: Uint8Array, index: number): number {
  return ((bytes[index] << 24) >> 16) | bytes[index + 1];
}

export function readInt24(bytes: Uint8Array, index: number): number {
  return (
    ((bytes[index] << 24) >> 8) | (bytes[index + 1] << 8) | bytes[index + 2]
  );
}

/** Reads printable ASCII up to the first NUL, without surrounding spaces; null when blank. */
export function readText(
  bytes: Uint8Array,
  start: number,
  length: number,
): string | null {
  let text = '';
  for (let index = start; index < start + length; index++) {
    const code = bytes[index];
    if (code === 0) {
      break;
    }
    if (code >= SPACE && code < DELETE) {
      text += String.fromCharCode(code);
    }
  }
  return text.trim() || null;
}
