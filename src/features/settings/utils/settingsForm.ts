import type { z } from 'zod';

import { i18n } from '../../../i18n';
import { formatNumber } from '../../../shared/utils/format';
import { clampNumber, roundToStep } from '../../../shared/utils/math';
import { parseNumberText } from '../../../shared/utils/parseNumberText';
import {
  ALTITUDE_LIMITS_FT,
  DISTANCE_LIMITS_NM,
  listRingConflicts,
  settingsFieldsSchema,
  STALE_LIMITS_SEC,
  type Settings,
} from '../../../store/settingsSchema';
import { aircraftFormSchema, buildAircraftFormValues } from './aircraftForm';
import { buildTextSchema } from './buildTextSchema';

const DISTANCE = {
  ...DISTANCE_LIMITS_NM,
  unit: 'nm',
  decimalCount: 1,
} as const;
const ALTITUDE = {
  ...ALTITUDE_LIMITS_FT,
  unit: 'ft',
  decimalCount: 0,
} as const;

export const NUMBER_FIELDS = {
  cautionNm: DISTANCE,
  cautionFt: ALTITUDE,
  warningNm: DISTANCE,
  warningFt: ALTITUDE,
  staleSec: { ...STALE_LIMITS_SEC, unit: 'sec', decimalCount: 0 },
} as const;

export type NumberField = keyof typeof NUMBER_FIELDS;

function formatField(field: NumberField, value: number): string {
  return formatNumber(value, NUMBER_FIELDS[field].decimalCount);
}

/** The text after one press of a stepper button. Unreadable text steps from the minimum. */
export function stepFieldText(
  field: NumberField,
  text: string,
  direction: 1 | -1,
): string {
  const { min, max, step } = NUMBER_FIELDS[field];
  const value =
    roundToStep(parseNumberText(text) ?? min, step) + direction * step;
  return formatField(field, clampNumber(value, min, max));
}

function buildNumberTextSchema(field: NumberField) {
  const { min, max, step, unit } = NUMBER_FIELDS[field];
  const message = i18n.t('settings.number.error', {
    min: formatField(field, min),
    max: formatField(field, max),
    step,
    unit: i18n.t(`common.units.${unit}`),
  });
  return buildTextSchema(
    parseNumberText,
    settingsFieldsSchema.shape[field],
    message,
  );
}

/** Numbers stay text until validation, so that typing "0." keeps its point. */
export const settingsFormSchema = settingsFieldsSchema
  .omit({ disclaimerAcceptedAt: true, recentAircraft: true })
  .extend({
    ...aircraftFormSchema.shape,
    cautionNm: buildNumberTextSchema('cautionNm'),
    cautionFt: buildNumberTextSchema('cautionFt'),
    warningNm: buildNumberTextSchema('warningNm'),
    warningFt: buildNumberTextSchema('warningFt'),
    staleSec: buildNumberTextSchema('staleSec'),
  })
  .superRefine((rings, context) => {
    for (const { warningField, cautionField } of listRingConflicts(rings)) {
      context.addIssue({
        code: 'custom',
        path: [warningField],
        message: i18n.t(`settings.rings.conflict.${warningField}`, {
          limit: formatField(cautionField, rings[cautionField]),
        }),
      });
    }
  });

export type SettingsFormValues = z.input<typeof settingsFormSchema>;

export function buildSettingsFormValues(
  settings: Settings,
): SettingsFormValues {
  return {
    ...settings,
    ...buildAircraftFormValues(settings),
    cautionNm: formatField('cautionNm', settings.cautionNm),
    cautionFt: formatField('cautionFt', settings.cautionFt),
    warningNm: formatField('warningNm', settings.warningNm),
    warningFt: formatField('warningFt', settings.warningFt),
    staleSec: formatField('staleSec', settings.staleSec),
  };
}
