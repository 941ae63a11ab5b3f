import type { PickedFile } from '../../../platform/fileExchange';
import type { Database, SqlExecutor } from '../../../shared/database/database';
import type { Settings } from '../../../store/settingsSchema';
import type { SettingsService } from '../../../store/settingsService';
import { getSettings } from '../../../store/settingsStore';
import {
  deleteAllFlights,
  insertFlight,
  listFlightIds,
} from '../../logbook/services/flightRepository';
import type { BackupSettings } from '../utils/backupSchema';
import type { Checkpoint } from '../utils/taskOptions';
import { readBackup } from './readBackup';

export type ImportMode = 'merge' | 'replace';

/** A file without an aircraft or an accepted disclaimer must not restart onboarding. */
function selectRestoredSettings(
  restored: BackupSettings,
  current: Settings,
): Partial<Settings> {
  const { tailNumber, icaoHex } = restored.tailNumber ? restored : current;
  const disclaimerAcceptedAt =
    restored.disclaimerAcceptedAt ?? current.disclaimerAcceptedAt;
  return { ...restored, tailNumber, icaoHex, disclaimerAcceptedAt };
}

async function insertNewFlights(
  transaction: SqlExecutor,
  file: PickedFile,
  checkpoint: Checkpoint,
) {
  const storedIds = new Set(await listFlightIds(transaction));
  let insertedCount = 0;
  let fraction = 0;
  // A long flight takes many statements, and can be cancelled between any two.
  const executor: SqlExecutor = {
    executeSql(sql, parameters) {
      checkpoint(fraction);
      return transaction.executeSql(sql, parameters);
    },
  };
  const header = await readBackup(
    file,
    readFraction => {
      fraction = readFraction;
      checkpoint(fraction);
    },
    async flight => {
      if (!storedIds.has(flight.id)) {
        await insertFlight(executor, flight);
        insertedCount++;
      }
    },
  );
  return { header, insertedCount };
}

/** Resolves with the number of inserted flights. If it rejects, nothing has changed. */
export async function restoreBackup(
  { database, settings }: { database: Database; settings: SettingsService },
  file: PickedFile,
  mode: ImportMode,
  checkpoint: Checkpoint,
): Promise<number> {
  let replacedSettings: Settings | null = null;
  try {
    return await database.runTransaction(async transaction => {
      if (mode === 'replace') {
        await deleteAllFlights(transaction);
      }
      const { header, insertedCount } = await insertNewFlights(
        transaction,
        file,
        checkpoint,
      );
      // Settings are outside SQLite. Saved last, only the commit can fail after them.
      if (mode === 'replace') {
        const current = getSettings();
        await settings.saveSettings(
          selectRestoredSettings(header.settings, current),
        );
        replacedSettings = current;
      }
      return insertedCount;
    });
  } catch (error) {
    if (replacedSettings) {
      await settings.saveSettings(replacedSettings);
    }
    throw error;
  }
}
