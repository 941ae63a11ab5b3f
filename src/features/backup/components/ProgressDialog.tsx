import { useTranslation } from 'react-i18next';

import { AppDialog } from '../../../shared/components/AppDialog';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import type { BackupTask } from '../hooks/useBackupFlow';

interface ProgressDialogProps {
  task: BackupTask;
  percent: number;
  onCancel(): void;
}

export function ProgressDialog({
  task,
  percent,
  onCancel,
}: ProgressDialogProps) {
  const { t } = useTranslation();
  const title = t(`backup.progress.${task}`);
  return (
    <AppDialog title={title}>
      <AppText variant="value" weight="heavy" isNumeric>
        {t('backup.progress.percent', { percent })}
      </AppText>
      <ProgressBar label={title} fraction={percent / 100} />
      <Button label={t('common.cancel')} kind="secondary" onPress={onCancel} />
    </AppDialog>
  );
}
