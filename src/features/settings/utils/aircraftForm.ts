import { z } from 'zod';

import { i18n } from '../../../i18n';
import {
  icaoHexSchema,
  tailNumberSchema,
  type Aircraft,
} from '../../../store/settingsSchema';
import { buildTextSchema } from './buildTextSchema';

export const aircraftFormSchema = z.object({
  tailNumber: buildTextSchema(
    text => text,
    tailNumberSchema,
    i18n.t('settings.aircraft.tailNumberError'),
  ),
  icaoHex: buildTextSchema(
    text => text.trim() || null,
    icaoHexSchema.nullable(),
    i18n.t('settings.aircraft.icaoHexError'),
  ),
});

export type AircraftFormValues = z.input<typeof aircraftFormSchema>;

export function buildAircraftFormValues({
  tailNumber,
  icaoHex,
}: Aircraft): AircraftFormValues {
  return { tailNumber, icaoHex: icaoHex ?? '' };
}
