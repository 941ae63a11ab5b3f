import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from './settingsSchema';

interface SettingsState {
  settings: Settings;
  isLoaded: boolean;
  /** Fields whose stored value was unreadable and fell back to its default. */
  resetFields: (keyof Settings)[];
}

export const useSettingsStore = create<SettingsState>(() => ({
  settings: DEFAULT_SETTINGS,
  isLoaded: false,
  resetFields: [],
}));

export function getSettings(): Settings {
  return useSettingsStore.getState().settings;
}

export function useSetting<Field extends keyof Settings>(
  field: Field,
): Settings[Field] {
  return useSettingsStore(state => state.settings[field]);
}
