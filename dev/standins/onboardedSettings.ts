import type { KeyValueStorage } from '../../src/platform/keyValueStorage';
import type { Settings } from '../../src/store/settingsSchema';
import { SETTINGS_STORAGE_KEY } from '../../src/store/settingsService';

/** Stores the settings of a pilot who has finished onboarding with N123AB. */
export function storeOnboardedSettings(
  storage: KeyValueStorage,
  overrides: Partial<Settings> = {},
): Promise<void> {
  const settings: Partial<Settings> = {
    tailNumber: 'N123AB',
    disclaimerAcceptedAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
  return storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
}
