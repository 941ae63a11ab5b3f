const GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Reads a number as people type it: "1.5", "1,5", " 090 ", "−5" or "5,500".
 * A comma before exactly three digits groups thousands; any other comma is a
 * decimal separator. Returns null for all other text.
 */
export function parseNumberText(text: string): number | null {
  const trimmed = text.trim().replace(/[−–]/, '-');
  if (GROUPED_NUMBER.test(trimmed)) {
    return Number(trimmed.replace(/[, ]/g, ''));
  }
  return PLAIN_NUMBER.test(trimmed) ? Number(trimmed.replace(',', '.')) : null;
}
