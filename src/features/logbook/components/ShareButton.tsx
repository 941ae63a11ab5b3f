import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { AppDialog } from '../../../shared/components/AppDialog';
import { Button } from '../../../shared/components/Button';
import type { IconName } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { RowGroup } from '../../../shared/components/RowGroup';
import type { ExportFormat } from '../services/shareExports';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  gpx: 'map-marker-path',
  kml: 'earth',
  csv: 'table',
};

interface ShareButtonProps<Format> {
  label: string;
  message: string;
  formats: Format[];
  onShare(format: Format): Promise<void>;
}

/** Asks for the format, and stays open until the file has reached the share sheet. */
export function ShareButton<Format extends ExportFormat>({
  label,
  message,
  formats,
  onShare,
}: ShareButtonProps<Format>) {
  const { t } = useTranslation();
  const [state, setState] = useState<'closed' | 'open' | 'failed'>('closed');
  const [busyFormat, setBusyFormat] = useState<Format | null>(null);
  const isBusy = busyFormat !== null;
  const closeDialog = () => setState('closed');

  async function shareFormat(format: Format) {
    setState('open');
    setBusyFormat(format);
    try {
      await onShare(format);
      setState('closed');
    } catch {
      setState('failed');
    } finally {
      setBusyFormat(null);
    }
  }

  function renderFormat(format: Format) {
    const formatKey: ExportFormat = format;
    return (
      <ListRow
        key={format}
        icon={FORMAT_ICONS[format]}
        label={t(`logbook.share.${formatKey}`)}
        description={t(`logbook.share.${formatKey}Description`)}
        accessory={format === busyFormat ? <ActivityIndicator /> : undefined}
        disabled={isBusy}
        onPress={() => shareFormat(format)}
      />
    );
  }

  return (
    <>
      <IconButton
        icon="share-variant"
        label={label}
        onPress={() => setState('open')}
      />
      {state !== 'closed' && (
        <AppDialog title={label} message={message} onDismiss={closeDialog}>
          {state === 'failed' && (
            <Notice
              icon="alert-circle-outline"
              tone="warning"
              title={t('logbook.share.failed')}
              message={t('logbook.share.failedMessage')}
            />
          )}
          <RowGroup>{formats.map(renderFormat)}</RowGroup>
          <Button
            label={t('common.close')}
            kind="secondary"
            onPress={closeDialog}
          />
        </AppDialog>
      )}
    </>
  );
}
