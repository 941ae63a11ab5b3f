import { useState } from 'react';

import { useSettingsService } from '../../../store/hooks/useSettingsService';
import type { Settings } from '../../../store/settingsSchema';

export type SaveStatus = 'idle' | 'saved' | 'failed';

/** `saveChanges` resolves with whether the changes were stored. */
export function useSaveSettings() {
  const settingsService = useSettingsService();
  const [status, setStatus] = useState<SaveStatus>('idle');

  async function saveChanges(changes: Partial<Settings>): Promise<boolean> {
    try {
      await settingsService.saveSettings(changes);
      setStatus('saved');
      return true;
    } catch {
      setStatus('failed');
      return false;
    }
  }

  return { status, saveChanges };
}
