import { format } from 'date-fns/format';

import type { PickedFile } from '../../../platform/fileExchange';
import type { ServicePlatform } from '../../../platform/platform';
import type { Database } from '../../../shared/database/database';
import type { Service } from '../../../shared/types';
import { shareTextFile } from '../../../shared/utils/shareTextFile';
import { notifyLogbookChanged } from '../../../store/logbookStore';
import { useLoggerStore } from '../../../store/loggerStore';
import type { SettingsService } from '../../../store/settingsService';
import { getSettings } from '../../../store/settingsStore';
import { listFlightIds } from '../../logbook/services/flightRepository';
import { FlightInProgressError } from '../utils/backupErrors';
import {
  createCheckpoint,
  type Checkpoint,
  type TaskOptions,
} from '../utils/taskOptions';
import { readBackup } from './readBackup';
import { restoreBackup, type ImportMode } from './restoreBackup';
import { writeBackup } from './writeBackup';

/** A file that is valid to its last byte. Pass it to `importBackup` or `discardBackup`. */
export interface CheckedBackup {
  file: PickedFile;
  exportedAt: number;
  newFlightCount: number;
  presentFlightCount: number;
  /** Stored flights that the file lacks, which Replace deletes. */
  localOnlyFlightCount: number;
}

export interface BackupService extends Service {
  /** Writes the logbook and the settings to a file and opens the share sheet. */
  exportBackup(options?: TaskOptions): Promise<void>;
  /**
   * Opens the picker and validates the file. Resolves with null when the user
   * cancels. Rejects with InvalidBackupError, whose message begins "Not a valid backup".
   */
  pickBackup(options?: TaskOptions): Promise<CheckedBackup | null>;
  /** Atomic. Resolves with the number of flights taken from the file. */
  importBackup(
    backup: CheckedBackup,
    mode: ImportMode,
    options?: TaskOptions,
  ): Promise<number>;
  discardBackup(backup: CheckedBackup): Promise<void>;
}

interface Dependencies {
  platform: Pick<ServicePlatform, 'clock' | 'files'>;
  database: Database;
  settings: SettingsService;
}

/** An import holds the database queue, so a takeoff ends it and lets the logger write. */
function createImportCheckpoint(options: TaskOptions): Checkpoint {
  const checkpoint = createCheckpoint(options);
  return fraction => {
    const { activeFlight } = useLoggerStore.getState();
    if (activeFlight) {
      throw new FlightInProgressError(
        `Import is blocked during a flight: flightId=${activeFlight.id}`,
      );
    }
    checkpoint(fraction);
  };
}

/** Never rejects: a copy that stays is deleted at the next launch. */
async function releaseFile(file: PickedFile): Promise<void> {
  await Promise.allSettled([file.releaseFile()]);
}

export function startBackupService({
  platform: { clock, files },
  database,
  settings,
}: Dependencies): BackupService {
  // A cache that cannot be cleared prevents nothing; the next launch tries again.
  const ready = Promise.allSettled([
    files.clearTemporaryFiles(),
    settings.loaded,
  ]);

  async function checkFile(file: PickedFile, checkpoint: Checkpoint) {
    const fileIds: string[] = [];
    const { exportedAt } = await readBackup(file, checkpoint, ({ id }) => {
      fileIds.push(id);
    });
    const storedIds = new Set(await listFlightIds(database));
    const presentFlightCount = fileIds.filter(id => storedIds.has(id)).length;
    return {
      file,
      exportedAt,
      newFlightCount: fileIds.length - presentFlightCount,
      presentFlightCount,
      localOnlyFlightCount: storedIds.size - presentFlightCount,
    };
  }

  return {
    async exportBackup(options = {}) {
      await ready;
      const now = new Date(clock.getEpochMs());
      const header = { exportedAt: now.toISOString(), settings: getSettings() };
      const fileName = `tallyho-backup-${format(now, 'yyyy-MM-dd-HHmm')}.json`;
      await shareTextFile(
        files,
        { fileName, mimeType: 'application/json' },
        writeText =>
          writeBackup(database, header, writeText, createCheckpoint(options)),
      );
    },
    async pickBackup(options = {}) {
      await ready;
      const file = await files.pickFile();
      if (!file) {
        return null;
      }
      try {
        return await checkFile(file, createImportCheckpoint(options));
      } catch (error) {
        await releaseFile(file);
        throw error;
      }
    },
    async importBackup({ file }, mode, options = {}) {
      try {
        const flightCount = await restoreBackup(
          { database, settings },
          file,
          mode,
          createImportCheckpoint(options),
        );
        notifyLogbookChanged();
        return flightCount;
      } finally {
        await releaseFile(file);
      }
    },
    discardBackup: ({ file }) => releaseFile(file),
    stopService() {},
  };
}
