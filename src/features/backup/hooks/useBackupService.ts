import { createRequiredContext } from '../../../shared/hooks/createRequiredContext';
import type { BackupService } from '../services/backupService';

export const [BackupServiceContext, useBackupService] =
  createRequiredContext<BackupService>('BackupServiceContext');
