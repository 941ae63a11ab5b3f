import { z } from 'zod';

import {
  DEFAULT_SETTINGS,
  listRingConflicts,
  settingsFieldsSchema,
  type Settings,
} from './settingsSchema';

export interface StoredSettings {
  settings: Settings;
  resetFields: (keyof Settings)[];
}

export const UNREADABLE_SETTINGS: StoredSettings = {
  settings: DEFAULT_SETTINGS,
  resetFields: settingsFieldsSchema.keyof().options,
};

/**
 * Keeps each valid field and resets each invalid one. An absent field takes its
 * default without a report, since an older release may not have stored it.
 * Throws if `json` is not a JSON object.
 */
export function parseStoredSettings(json: string): StoredSettings {
  const record = z.looseObject({}).parse(JSON.parse(json));
  const candidate: Record<string, unknown> = { ...DEFAULT_SETTINGS, ...record };
  const resetFields = settingsFieldsSchema
    .keyof()
    .options.filter(
      field =>
        !settingsFieldsSchema.shape[field].safeParse(candidate[field]).success,
    );
  for (const field of resetFields) {
    candidate[field] = DEFAULT_SETTINGS[field];
  }

  const settings = settingsFieldsSchema.parse(candidate);
  // Widening the caution ring never removes an alert that the pilot asked for.
  for (const { warningField, cautionField } of listRingConflicts(settings)) {
    settings[cautionField] = settings[warningField];
    resetFields.push(cautionField);
  }
  return { settings, resetFields: [...new Set(resetFields)] };
}
