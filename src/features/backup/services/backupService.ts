import type { ServicePlatform } from '../../../platform/platform';
import type { Service } from '../../../shared/types';

export type BackupService = Service;

export function startBackupService(_dependencies: {
  platform: ServicePlatform;
}): BackupService {
  return { stopService() {} };
}
