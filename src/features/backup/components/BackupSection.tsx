import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { useLoggerStore } from '../../../store/loggerStore';
import { useBackupFlow } from '../hooks/useBackupFlow';
import { OutcomeDialog } from './OutcomeDialog';
import { PreviewDialog } from './PreviewDialog';
import { ProgressDialog } from './ProgressDialog';

export function BackupSection() {
  const { t } = useTranslation();
  const isInFlight = useLoggerStore(state => state.activeFlight !== null);
  const { step, percent, ...flow } = useBackupFlow();
  return (
    <>
      <RowGroup>
        <ListRow
          icon="tray-arrow-up"
          label={t('backup.export.label')}
          description={t('backup.export.description')}
          onPress={flow.startExport}
        />
        <ListRow
          icon="tray-arrow-down"
          label={t('backup.import.label')}
          description={t(
            isInFlight ? 'backup.import.blocked' : 'backup.import.description',
          )}
          disabled={isInFlight}
          onPress={flow.startCheck}
        />
      </RowGroup>
      {step.name === 'running' && (
        <ProgressDialog
          task={step.task}
          percent={percent}
          onCancel={flow.cancelTask}
        />
      )}
      {step.name === 'preview' && (
        <PreviewDialog
          backup={step.backup}
          onImport={mode => flow.startImport(step.backup, mode)}
          onCancel={flow.closeDialog}
        />
      )}
      {step.name === 'finished' && (
        <OutcomeDialog outcome={step.outcome} onClose={flow.closeDialog} />
      )}
    </>
  );
}
