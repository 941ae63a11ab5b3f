const NARROW_CHARACTERS = " ·,.:'’iljI";
const WIDE_CHARACTERS = 'MWmw↑↓→';

/** Advance widths of Inter ExtraBold with tabular numerals, in em, rounded up by class. */
function getCharacterWidthEm(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) {
    return 0.29;
  }
  if (WIDE_CHARACTERS.includes(character)) {
    return 1;
  }
  if (character >= 'a' && character <= 'z') {
    return 0.58;
  }
  return character >= 'A' && character <= 'Z' ? 0.73 : 0.68;
}

/** The approximate width of one line, for layouts that are computed before text is rendered. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += getCharacterWidthEm(character);
  }
  return widthEm * fontSize;
}
