import { z } from 'zod';

export const DISTANCE_LIMITS_NM = { min: 0.2, max: 10, step: 0.1 };
export const ALTITUDE_LIMITS_FT = { min: 100, max: 5000, step: 100 };
export const STALE_LIMITS_SEC = { min: 5, max: 30, step: 1 };
export const MAX_RECENT_AIRCRAFT_COUNT = 5;

type NumberLimits = typeof DISTANCE_LIMITS_NM;

/** Upper case, without white space or dashes. Tail numbers and callsigns are compared in this form. */
export function normalizeIdentifier(text: string): string {
  return text.replace(/[\s\-‐-―−]/g, '').toUpperCase();
}

function buildNumberSchema({ min, max, step }: NumberLimits) {
  return z.number().min(min).max(max).multipleOf(step);
}

const identifierSchema = z.string().overwrite(normalizeIdentifier);
export const tailNumberSchema = identifierSchema.regex(/^[A-Z0-9]{2,7}$/);
export const icaoHexSchema = identifierSchema.regex(/^[0-9A-F]{6}$/);

const aircraftSchema = z.object({
  tailNumber: tailNumberSchema,
  icaoHex: icaoHexSchema.nullable(),
});

/** Each field on its own. `listRingConflicts` holds the rule between fields. */
export const settingsFieldsSchema = z.object({
  /** Empty until onboarding is complete. */
  tailNumber: z.union([tailNumberSchema, z.literal('')]),
  icaoHex: icaoHexSchema.nullable(),
  cautionNm: buildNumberSchema(DISTANCE_LIMITS_NM),
  cautionFt: buildNumberSchema(ALTITUDE_LIMITS_FT),
  warningNm: buildNumberSchema(DISTANCE_LIMITS_NM),
  warningFt: buildNumberSchema(ALTITUDE_LIMITS_FT),
  soundOn: z.boolean(),
  palette: z.enum(['day', 'night']),
  fontScale: z.literal([1.25, 1.5]),
  keepAwake: z.boolean(),
  staleSec: buildNumberSchema(STALE_LIMITS_SEC),
  disclaimerAcceptedAt: z.iso.datetime({ offset: true }).nullable(),
  alertOnGroundTraffic: z.boolean(),
  earlyWarningOn: z.boolean(),
  voiceOn: z.boolean(),
  /** `nearAltitude` hides targets more than 3,500 ft above or below. */
  trafficFilter: z.enum(['all', 'nearAltitude']),
  directionReference: z.enum(['magnetic', 'true']),
  backgroundOn: z.boolean(),
  /** Aircraft flown before the current one, newest first. */
  recentAircraft: z.array(aircraftSchema).max(MAX_RECENT_AIRCRAFT_COUNT),
});

export type Aircraft = z.infer<typeof aircraftSchema>;
export type Settings = z.infer<typeof settingsFieldsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  tailNumber: '',
  icaoHex: null,
  cautionNm: 2,
  cautionFt: 1000,
  warningNm: 1,
  warningFt: 500,
  soundOn: true,
  palette: 'day',
  fontScale: 1.25,
  keepAwake: true,
  staleSec: 10,
  disclaimerAcceptedAt: null,
  alertOnGroundTraffic: false,
  earlyWarningOn: true,
  voiceOn: true,
  trafficFilter: 'all',
  directionReference: 'magnetic',
  backgroundOn: true,
  recentAircraft: [],
};

const RING_FIELD_PAIRS = [
  { warningField: 'warningNm', cautionField: 'cautionNm' },
  { warningField: 'warningFt', cautionField: 'cautionFt' },
] as const;

export type AlertRings = Pick<
  Settings,
  'cautionNm' | 'cautionFt' | 'warningNm' | 'warningFt'
>;

/** The field pairs in which the warning value exceeds the caution value. */
export function listRingConflicts(rings: AlertRings) {
  return RING_FIELD_PAIRS.filter(
    ({ warningField, cautionField }) =>
      rings[warningField] > rings[cautionField],
  );
}

export const settingsSchema = settingsFieldsSchema.superRefine(
  (settings, context) => {
    for (const { warningField, cautionField } of listRingConflicts(settings)) {
      context.addIssue({
        code: 'custom',
        path: [warningField],
        message: `${warningField}=${settings[warningField]} exceeds ${cautionField}=${settings[cautionField]}`,
      });
    }
  },
);

export function isOnboardingComplete(settings: Settings): boolean {
  return settings.disclaimerAcceptedAt !== null && settings.tailNumber !== '';
}
