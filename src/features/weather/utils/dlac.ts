const DLAC_END_OF_TEXT = 0;
const DLAC_TAB = 28;
export const DLAC_RECORD_SEPARATOR = 29;
export const DLAC_BITS_PER_CODE = 6;

/** The character of each 6-bit code. Control codes have an empty string. */
export const DLAC_CHARACTERS = [
  '',
  ...'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  '',
  '',
  '',
  '\n',
  '|',
  ...' !"#$%&\'()*+,-./0123456789:;<=>?',
];

/** The number of spaces that a tab count of 0 stands for. */
const MAX_TAB_WIDTH = 64;

/** Decodes the text records in `bytes`, from `startOffset` up to but excluding `endOffset`. */
export function decodeDlacRecords(
  bytes: Uint8Array,
  startOffset: number,
  endOffset: number,
): string[] {
  const records: string[] = [];
  const lastBitIndex = endOffset * 8 - DLAC_BITS_PER_CODE;
  let bitIndex = startOffset * 8;
  let text = '';
  let isTabCount = false;

  while (bitIndex <= lastBitIndex) {
    const offset = bitIndex >> 3;
    const word = (bytes[offset] << 8) | bytes[offset + 1];
    const code = (word >> (10 - (bitIndex & 7))) & 0x3f;
    bitIndex += DLAC_BITS_PER_CODE;

    if (isTabCount) {
      text += ' '.repeat(code || MAX_TAB_WIDTH);
      isTabCount = false;
    } else if (code === DLAC_TAB) {
      isTabCount = true;
    } else if (code === DLAC_END_OF_TEXT) {
      break;
    } else if (code === DLAC_RECORD_SEPARATOR) {
      records.push(text);
      text = '';
      // The next record starts on a byte boundary.
      bitIndex = (bitIndex + 7) & ~7;
    } else {
      text += DLAC_CHARACTERS[code];
    }
  }
  // Ground stations sometimes omit the last separator.
  records.push(text);
  return records.map(record => record.trim()).filter(record => record !== '');
}
