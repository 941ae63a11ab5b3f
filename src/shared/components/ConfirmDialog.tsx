import { useTranslation } from 'react-i18next';

import { AppDialog } from './AppDialog';
import { Button } from './Button';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmKind?: 'primary' | 'destructive';
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  confirmKind = 'destructive',
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <AppDialog title={title} message={message} onDismiss={onCancel}>
      <Button label={confirmLabel} kind={confirmKind} onPress={onConfirm} />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        kind="secondary"
        onPress={onCancel}
      />
    </AppDialog>
  );
}
