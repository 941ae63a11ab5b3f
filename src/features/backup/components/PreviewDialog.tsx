import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppDialog } from '../../../shared/components/AppDialog';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { Readout } from '../../../shared/components/Readout';
import { SPACING } from '../../../shared/theme/metrics';
import { formatNumber } from '../../../shared/utils/format';
import { formatLocalTime } from '../../../shared/utils/formatLocalTime';
import type { CheckedBackup } from '../services/backupService';
import type { ImportMode } from '../services/restoreBackup';

interface PreviewDialogProps {
  backup: CheckedBackup;
  onImport(mode: ImportMode): void;
  onCancel(): void;
}

export function PreviewDialog({
  backup,
  onImport,
  onCancel,
}: PreviewDialogProps) {
  const { t } = useTranslation();
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);

  if (isConfirmingReplace) {
    return (
      <ConfirmDialog
        title={t('backup.replace.title')}
        message={t('backup.replace.message', {
          count: backup.localOnlyFlightCount,
        })}
        confirmLabel={t('backup.replace.confirm')}
        onConfirm={() => onImport('replace')}
        onCancel={() => setIsConfirmingReplace(false)}
      />
    );
  }
  return (
    <AppDialog title={t('backup.preview.title')} onDismiss={onCancel}>
      <AppText variant="caption" tone="textSecondary">
        {t('backup.preview.source', {
          date: formatLocalTime(backup.exportedAt, 'date'),
        })}
      </AppText>
      <View style={styles.counts}>
        <Readout
          label={t('backup.preview.new')}
          value={formatNumber(backup.newFlightCount)}
          tone="accent"
        />
        <Readout
          label={t('backup.preview.present')}
          value={formatNumber(backup.presentFlightCount)}
        />
      </View>
      <AppText variant="caption" tone="textSecondary">
        {t('backup.preview.explanation')}
      </AppText>
      <Button
        label={t('backup.preview.merge')}
        onPress={() => onImport('merge')}
      />
      <View style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          kind="secondary"
          style={styles.button}
          onPress={onCancel}
        />
        <Button
          label={t('backup.preview.replace')}
          kind="secondary"
          style={styles.button}
          onPress={() => setIsConfirmingReplace(true)}
        />
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: SPACING.xl },
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: { flexGrow: 1 },
});
