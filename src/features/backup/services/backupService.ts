import type { PickedFile } from '../../../platform/fileExchange';
import type { ServicePlatform } from '../../../platform/platform';
import type { Database } from '../../../shared/database/database';
import type { Service } from '../../../shared/types';
import { formatLocalTime } from '../../../shared/utils/formatLocalTime';
import { shareTextFile } from '../../../shared/utils/shareTextFile';
import { notifyLogbookChanged } from '../../../store/logbookStore';
import { useLoggerStore } from '../../../store/loggerStore';
import type { SettingsService } from '../../../store/settingsService';
import { getSettings } from '../../../store/settingsStore';
import { listFlightIds } from '../../logbook/services/flightRepository';
import type { LoggerService } from '../../logger/services/loggerService';
import { FlightInProgressError } from '../utils/backupErrors';
import {
  createCheckpoint,
  type Checkpoint,
  type TaskOptions,
} from '../utils/taskOptions';
import { readBackup } from './readBackup';
import {
  restoreBackup,
  type ImportMode,
  type StagedBackup,
} from './restoreBackup';
import {
  dropStagingTable,
  resetStagingTable,
  stageFlight,
  type StagedFlight,
} from './stagingTable';
import { writeBackup } from './writeBackup';

/**
 * The content of a file that is valid to its last byte. It lasts until
 * `importBackup`, `discardBackup` or the next `pickBackup`.
 */
export interface CheckedBackup extends StagedBackup {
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
  /** Deletes what `pickBackup` has staged. Never rejects. */
  discardBackup(): Promise<void>;
}

interface Dependencies {
  platform: Pick<ServicePlatform, 'clock' | 'files'>;
  database: Database;
  settings: SettingsService;
  logger: Pick<LoggerService, 'flushWrites'>;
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

export function startBackupService({
  platform: { clock, files },
  database,
  settings,
  logger,
}: Dependencies): BackupService {
  // What cannot be deleted prevents nothing; the next launch tries again.
  const ready = Promise.allSettled([
    files.clearTemporaryFiles(),
    dropStagingTable(database),
    settings.loaded,
  ]);

  async function discardBackup() {
    await Promise.allSettled([dropStagingTable(database)]);
  }

  async function checkFile(
    file: PickedFile,
    checkpoint: Checkpoint,
  ): Promise<CheckedBackup> {
    await resetStagingTable(database);
    const flights: StagedFlight[] = [];
    const header = await readBackup(file, checkpoint, async flight => {
      flights.push(await stageFlight(database, flight));
    });
    await logger.flushWrites();
    const storedIds = new Set(await listFlightIds(database));
    const presentFlightCount = flights.filter(({ id }) =>
      storedIds.has(id),
    ).length;
    return {
      flights,
      settings: header.settings,
      exportedAt: header.exportedAt,
      newFlightCount: flights.length - presentFlightCount,
      presentFlightCount,
      localOnlyFlightCount: storedIds.size - presentFlightCount,
    };
  }

  return {
    async exportBackup(options = {}) {
      await ready;
      await logger.flushWrites();
      const now = new Date(clock.getEpochMs());
      const header = { exportedAt: now.toISOString(), settings: getSettings() };
      const fileName = `tallyho-backup-${formatLocalTime(
        now.getTime(),
        'fileMinute',
      )}.json`;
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
        await discardBackup();
        throw error;
      } finally {
        await Promise.allSettled([file.releaseFile()]);
      }
    },
    async importBackup(backup, mode, options = {}) {
      try {
        await logger.flushWrites();
        const flightCount = await restoreBackup(
          { database, settings },
          backup,
          mode,
          createImportCheckpoint(options),
        );
        notifyLogbookChanged();
        return flightCount;
      } finally {
        await discardBackup();
      }
    },
    discardBackup,
    stopService() {},
  };
}
