import { createRequiredContext } from '../../shared/hooks/createRequiredContext';
import type { SettingsService } from '../settingsService';

export const [SettingsServiceContext, useSettingsService] =
  createRequiredContext<SettingsService>('SettingsServiceContext');
