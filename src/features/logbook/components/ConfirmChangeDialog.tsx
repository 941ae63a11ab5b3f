import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '../../../shared/components/AppDialog';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';

interface ConfirmChangeDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmKind: 'primary' | 'destructive';
  failureTitle: string;
  applyChange(): Promise<void>;
  /** Called after a cancellation, and after the change has succeeded. */
  onClose(): void;
}

/** Stays open while the change is applied, and shows its failure in place of the question. */
export function ConfirmChangeDialog({
  title,
  message,
  confirmLabel,
  confirmKind,
  failureTitle,
  applyChange,
  onClose,
}: ConfirmChangeDialogProps) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'asking' | 'busy' | 'failed'>('asking');
  const isBusy = status === 'busy';

  function confirmChange() {
    setStatus('busy');
    applyChange().then(onClose, () => setStatus('failed'));
  }

  return (
    <AppDialog
      title={title}
      message={status === 'failed' ? undefined : message}
      onDismiss={isBusy ? undefined : onClose}
    >
      {status === 'failed' && (
        <Notice
          icon="alert-circle-outline"
          tone="warning"
          title={failureTitle}
          message={t('debrief.failedMessage')}
        />
      )}
      <Button
        label={confirmLabel}
        kind={confirmKind}
        isBusy={isBusy}
        onPress={confirmChange}
      />
      <Button
        label={t('common.cancel')}
        kind="secondary"
        disabled={isBusy}
        onPress={onClose}
      />
    </AppDialog>
  );
}
