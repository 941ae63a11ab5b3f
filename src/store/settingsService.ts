import { Mutex } from 'async-mutex';

import type { KeyValueStorage } from '../platform/keyValueStorage';
import {
  parseStoredSettings,
  UNREADABLE_SETTINGS,
  type StoredSettings,
} from './parseStoredSettings';
import {
  MAX_RECENT_AIRCRAFT_COUNT,
  settingsSchema,
  type Aircraft,
  type Settings,
} from './settingsSchema';
import { getSettings, useSettingsStore } from './settingsStore';

export const SETTINGS_STORAGE_KEY = 'settings';

export interface SettingsService {
  /** Resolves when the stored settings are in the store. Never rejects. */
  loaded: Promise<void>;
  /** Stores `changes` and then applies them. If it rejects, nothing has changed. */
  saveSettings(changes: Partial<Settings>): Promise<void>;
}

async function readSettings(storage: KeyValueStorage): Promise<StoredSettings> {
  try {
    return parseStoredSettings(
      (await storage.getItem(SETTINGS_STORAGE_KEY)) ?? '{}',
    );
  } catch {
    return UNREADABLE_SETTINGS;
  }
}

function listRecentAircraft(previous: Settings, next: Settings): Aircraft[] {
  const { tailNumber, icaoHex, recentAircraft } = previous;
  return [{ tailNumber, icaoHex }, ...recentAircraft]
    .filter(aircraft => !['', next.tailNumber].includes(aircraft.tailNumber))
    .slice(0, MAX_RECENT_AIRCRAFT_COUNT);
}

export function startSettingsService(
  storage: KeyValueStorage,
): SettingsService {
  const queue = new Mutex();

  async function loadSettings() {
    const stored = await readSettings(storage);
    useSettingsStore.setState({ ...stored, isLoaded: true });
  }

  async function writeSettings(changes: Partial<Settings>) {
    const previous = getSettings();
    const settings = settingsSchema.parse({ ...previous, ...changes });
    if (!changes.recentAircraft) {
      settings.recentAircraft = listRecentAircraft(previous, settings);
    }
    await storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
    useSettingsStore.setState({ settings, resetFields: [] });
  }

  return {
    loaded: queue.runExclusive(loadSettings),
    saveSettings: changes => queue.runExclusive(() => writeSettings(changes)),
  };
}
