import { z } from 'zod';

import { i18n } from '../../../i18n';
import { formatHoursMinutes, formatNumber } from '../../../shared/utils/format';
import { parseNumberText } from '../../../shared/utils/parseNumberText';
import { MS_PER_MINUTE } from '../../../shared/utils/units';
import type { CalculatorUnits } from '../../../store/calculatorStore';
import { parseDurationText } from './duration';

/** How a numeric field is shown, and which text it accepts. */
export interface Field {
  label: string;
  unit?: string;
  placeholder?: string;
  min: number;
  max: number;
  /** A duration is in minutes and also takes "h:mm". */
  format?: 'integer' | 'duration';
  /** Usual values have four digits or more, so "5,500" is 5500. */
  hasThousands?: boolean;
  /** Makes the unit a button that switches this choice. */
  unitChoice?: keyof CalculatorUnits;
}

/** One separator before exactly three digits can group thousands or start a fraction. */
const TWO_READINGS = /^([+\-−]?[1-9]\d{0,2})([.,])(\d{3})$/;

function formatLimit(limit: number): string {
  return formatNumber(limit, Number.isInteger(limit) ? 0 : 1);
}

function formatRangeMessage({ min, max, format }: Field): string {
  if (format === 'duration') {
    return i18n.t('calculator.errors.durationRange', {
      max: formatHoursMinutes(max * MS_PER_MINUTE),
    });
  }
  return i18n.t(
    format === 'integer'
      ? 'calculator.errors.wholeRange'
      : 'calculator.errors.range',
    { min: formatLimit(min), max: formatLimit(max) },
  );
}

/**
 * A comma groups thousands and a point starts a fraction. Returns a message if
 * that reading of `text` is not the one that `field` makes likely, because a
 * pilot who writes the separators the other way round would get a wrong result.
 */
function findAmbiguity(text: string, field: Field): string | null {
  const match = TWO_READINGS.exec(text);
  if (!match || match[2] !== (field.hasThousands ? '.' : ',')) {
    return null;
  }
  const [, whole, , digits] = match;
  const fraction = digits.endsWith('0')
    ? digits.replace(/0+$/, '')
    : `${digits}0`;
  return i18n.t('calculator.errors.ambiguous', {
    grouped: whole + digits,
    decimal: fraction === '' ? whole : `${whole}.${fraction}`,
  });
}

function parseFieldText(text: string, field: Field): number | null {
  const { min, max, format } = field;
  const value =
    format === 'duration' ? parseDurationText(text) : parseNumberText(text);
  const isValid =
    value !== null &&
    value >= min &&
    value <= max &&
    (format !== 'integer' || Number.isInteger(value));
  return isValid ? value : null;
}

/** Turns the text of `field` into a number, or into null if it is blank. */
export function buildFieldSchema(field: Field) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '') {
        return null;
      }
      const value = parseFieldText(text, field);
      const message =
        value === null ? formatRangeMessage(field) : findAmbiguity(text, field);
      if (message !== null) {
        context.addIssue({ code: 'custom', message });
      }
      return value;
    });
}
