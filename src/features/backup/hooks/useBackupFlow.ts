import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../shared/utils/getErrorMessage';
import type { CheckedBackup } from '../services/backupService';
import type { ImportMode } from '../services/restoreBackup';
import {
  FlightInProgressError,
  LogbookTooLargeError,
  InvalidBackupError,
} from '../utils/backupErrors';
import type { TaskOptions } from '../utils/taskOptions';
import { useBackupService } from './useBackupService';

export type BackupTask = 'export' | 'check' | 'import';

export interface BackupOutcome {
  title: string;
  message: string;
  detail?: string;
}

type BackupStep =
  | { name: 'idle' }
  | { name: 'running'; task: BackupTask }
  | { name: 'preview'; backup: CheckedBackup }
  | { name: 'finished'; outcome: BackupOutcome };

const IDLE: BackupStep = { name: 'idle' };

/** The steps of an export or an import, as the user goes through them. */
export function useBackupFlow() {
  const { t } = useTranslation();
  const service = useBackupService();
  const [step, setStep] = useState<BackupStep>(IDLE);
  const [percent, setPercent] = useState(0);
  const runningTask = useRef<AbortController | null>(null);

  useEffect(() => () => runningTask.current?.abort(), []);

  function describeFailure(task: BackupTask, error: unknown): BackupOutcome {
    if (error instanceof InvalidBackupError) {
      return {
        title: t('backup.invalid.title'),
        message: error.reason,
        detail: t('backup.invalid.unchanged'),
      };
    }
    if (error instanceof FlightInProgressError) {
      return {
        title: t('backup.import.failed'),
        message: t('backup.import.inFlightMessage'),
      };
    }
    if (error instanceof LogbookTooLargeError) {
      return {
        title: t('backup.export.failed'),
        message: t('backup.export.tooLargeMessage'),
      };
    }
    const direction = task === 'export' ? 'export' : 'import';
    return {
      title: t(`backup.${direction}.failed`),
      message: t(`backup.${direction}.failedMessage`),
      detail: getErrorMessage(error),
    };
  }

  async function runTask(
    task: BackupTask,
    work: (options: TaskOptions) => Promise<BackupStep>,
  ) {
    if (runningTask.current) {
      return;
    }
    const controller = new AbortController();
    runningTask.current = controller;
    setPercent(0);
    setStep({ name: 'running', task });
    try {
      setStep(
        await work({
          signal: controller.signal,
          onProgress: fraction => setPercent(Math.floor(fraction * 100)),
        }),
      );
    } catch (error) {
      setStep(
        controller.signal.aborted
          ? IDLE
          : { name: 'finished', outcome: describeFailure(task, error) },
      );
    } finally {
      runningTask.current = null;
    }
  }

  function startExport() {
    void runTask('export', async options => {
      await service.exportBackup(options);
      return IDLE;
    });
  }

  function startCheck() {
    void runTask('check', async options => {
      const backup = await service.pickBackup(options);
      return backup ? { name: 'preview', backup } : IDLE;
    });
  }

  function startImport(backup: CheckedBackup, mode: ImportMode) {
    void runTask('import', async options => {
      const count = await service.importBackup(backup, mode, options);
      const message =
        mode === 'merge'
          ? t('backup.import.merged', { count })
          : t('backup.import.replaced', { count });
      const outcome = { title: t('backup.import.done'), message };
      return { name: 'finished', outcome };
    });
  }

  function closeDialog() {
    if (step.name === 'preview') {
      void service.discardBackup();
    }
    setStep(IDLE);
  }

  return {
    step,
    percent,
    startExport,
    startCheck,
    startImport,
    cancelTask: () => runningTask.current?.abort(),
    closeDialog,
  };
}
