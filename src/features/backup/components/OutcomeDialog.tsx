import { useTranslation } from 'react-i18next';

import { AppDialog } from '../../../shared/components/AppDialog';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import type { BackupOutcome } from '../hooks/useBackupFlow';

interface OutcomeDialogProps {
  outcome: BackupOutcome;
  onClose(): void;
}

export function OutcomeDialog({ outcome, onClose }: OutcomeDialogProps) {
  const { t } = useTranslation();
  const { title, message, detail } = outcome;
  return (
    <AppDialog title={title} message={message} onDismiss={onClose}>
      {detail !== undefined && (
        <AppText variant="caption" tone="textSecondary">
          {detail}
        </AppText>
      )}
      <Button label={t('common.close')} kind="secondary" onPress={onClose} />
    </AppDialog>
  );
}
