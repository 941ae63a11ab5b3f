import { z } from 'zod';

import { i18n } from '../../../i18n';
import { formatNumber } from '../../../shared/utils/format';
import { tailNumberSchema } from '../../../store/settingsSchema';
import { MAX_TEXT_LENGTH, type Flight, type FlightEdits } from './flight';

const MAX_LANDING_COUNT = 999;

export type FlightFormValues = Record<keyof FlightEdits, string>;

const textSchema = z.string().max(MAX_TEXT_LENGTH);
const landingCountSchema = z
  .string()
  .trim()
  .regex(/^\d+$/)
  .transform(Number)
  .pipe(z.number().max(MAX_LANDING_COUNT));
const blankSchema = z
  .string()
  .trim()
  .length(0)
  .transform(() => null);

export function buildFlightFormValues(flight: Flight): FlightFormValues {
  return {
    depLabel: flight.depLabel,
    arrLabel: flight.arrLabel,
    tailNumber: flight.tailNumber ?? '',
    landingCount: flight.landingCount?.toString() ?? '',
    notes: flight.notes,
  };
}

/**
 * Parses the form into edits. An unchanged field is undefined and not
 * validated, because an imported value need not follow these rules.
 */
export function buildFlightFormSchema(initialValues: FlightFormValues) {
  function buildField<Value>(
    name: keyof FlightFormValues,
    valueSchema: z.ZodType<Value, string>,
    error: string,
  ) {
    const unchangedSchema = z
      .literal(initialValues[name])
      .transform(() => undefined);
    return z.string().transform((text, context) => {
      const result = unchangedSchema.or(valueSchema).safeParse(text);
      if (!result.success) {
        context.addIssue(error);
      }
      return result.data;
    });
  }

  const lengthError = i18n.t('logbook.edit.tooLong', {
    limit: formatNumber(MAX_TEXT_LENGTH),
  });
  return z.object({
    depLabel: buildField('depLabel', textSchema.trim(), lengthError),
    arrLabel: buildField('arrLabel', textSchema.trim(), lengthError),
    tailNumber: buildField(
      'tailNumber',
      blankSchema.or(tailNumberSchema),
      i18n.t('logbook.edit.tailNumberError'),
    ),
    landingCount: buildField(
      'landingCount',
      blankSchema.or(landingCountSchema),
      i18n.t('logbook.edit.landingsError', { limit: MAX_LANDING_COUNT }),
    ),
    notes: buildField('notes', textSchema, lengthError),
  });
}
