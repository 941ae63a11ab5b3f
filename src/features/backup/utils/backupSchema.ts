import { z } from 'zod';

import { i18n } from '../../../i18n';
import {
  listRingConflicts,
  settingsFieldsSchema,
} from '../../../store/settingsSchema';
import { FORMAT_VERSION, MAX_IDENTIFIER_LENGTH } from './backupLimits';

// The ranges cover all that GDL90 can encode, so each logged value is accepted.
const MAX_ALTITUDE_FT = 200_000;
const MAX_SPEED_KT = 5000;
const MAX_DISTANCE_NM = 10_000_000;
const MAX_LANDING_COUNT = 1_000_000;
const MAX_EPOCH_MS = Date.UTC(9999, 0);

const time = z.number().min(0).max(MAX_EPOCH_MS);
const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);
const altitude = z.number().min(-MAX_ALTITUDE_FT).max(MAX_ALTITUDE_FT);
const speed = z.number().min(0).max(MAX_SPEED_KT);
const distance = z.number().min(0).max(MAX_DISTANCE_NM);
const identifier = z.string().max(MAX_IDENTIFIER_LENGTH);
/** The reader validates the entries of a list one by one, and leaves it empty. */
const streamedList = z.array(z.unknown());

/** Compiled, since it runs for each point: without a JIT that is over ten times faster. */
export const pointSchema = z.compile(
  z.object({
    flightId: identifier.optional(),
    t: time,
    lat: latitude,
    lon: longitude,
    altFt: altitude.nullable(),
    gsKt: speed.nullable(),
  }),
);

export const alertSchema = z.object({
  t: time,
  lat: latitude,
  lon: longitude,
  level: z.enum(['converging', 'caution', 'warning']),
  label: identifier,
  closestDistanceNm: distance,
  closestRelAltFt: altitude.nullable(),
});

export const flightSchema = z.object({
  id: identifier.nonempty(),
  takeoffAt: time.nullable(),
  landingAt: time.nullable(),
  state: z.enum(['airborne', 'complete', 'interrupted']),
  depLat: latitude.nullable(),
  depLon: longitude.nullable(),
  arrLat: latitude.nullable(),
  arrLon: longitude.nullable(),
  depLabel: z.string(),
  arrLabel: z.string(),
  notes: z.string(),
  peakGsKt: speed,
  maxAltFt: altitude.nullable(),
  distanceNm: distance,
  tailNumber: z.string().nullable().default(null),
  landingCount: z.int().min(0).max(MAX_LANDING_COUNT).nullable().default(null),
  points: streamedList,
  alerts: streamedList.optional(),
});

/** A setting that is not listed here is optional, so adding one needs no new format version. */
const backupSettingsSchema = settingsFieldsSchema
  .partial()
  .required({
    tailNumber: true,
    icaoHex: true,
    cautionNm: true,
    cautionFt: true,
    warningNm: true,
    warningFt: true,
    soundOn: true,
    palette: true,
    fontScale: true,
    keepAwake: true,
    staleSec: true,
    disclaimerAcceptedAt: true,
  })
  .superRefine((settings, context) => {
    for (const { warningField, cautionField } of listRingConflicts(settings)) {
      context.addIssue({
        code: 'custom',
        path: [warningField],
        message: i18n.t('backup.invalid.exceedsField', {
          otherField: cautionField,
        }),
      });
    }
  });

export const headerSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  exportedAt: z
    .union([z.iso.datetime({ offset: true, local: true }), time])
    .transform(value => new Date(value).getTime()),
  settings: backupSettingsSchema,
  flights: streamedList,
});

export type BackupHeader = z.infer<typeof headerSchema>;
export type BackupSettings = BackupHeader['settings'];
