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
import { popStagedFlight, type StagedFlight } from './stagingTable';

export type ImportMode = 'merge' | 'replace';

export interface StagedBackup {
  flights: StagedFlight[];
  settings: BackupSettings;
}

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
  flights: StagedFlight[],
  checkpoint: Checkpoint,
): Promise<number> {
  const storedIds = new Set(await listFlightIds(transaction));
  const newFlights = flights.filter(({ id }) => !storedIds.has(id));
  for (const [index, stagedFlight] of newFlights.entries()) {
    // A long flight takes many statements, and can be cancelled between any two.
    const executor: SqlExecutor = {
      executeSql(sql, parameters) {
        checkpoint(index / newFlights.length);
        return transaction.executeSql(sql, parameters);
      },
    };
    const flight = await popStagedFlight(executor, stagedFlight);
    await insertFlight(executor, flight);
  }
  checkpoint(1);
  return newFlights.length;
}

/** Resolves with the number of inserted flights. If it rejects, nothing has changed. */
export async function restoreBackup(
  { database, settings }: { database: Database; settings: SettingsService },
  backup: StagedBackup,
  mode: ImportMode,
  checkpoint: Checkpoint,
): Promise<number> {
  let replacedSettings: Settings | null = null;
  try {
    return await database.runTransaction(async transaction => {
      if (mode === 'replace') {
        await deleteAllFlights(transaction);
      }
      const insertedCount = await insertNewFlights(
        transaction,
        backup.flights,
        checkpoint,
      );
      // Settings are outside SQLite. Saved last, only the commit can fail after them.
      if (mode === 'replace') {
        const current = getSettings();
        await settings.saveSettings(
          selectRestoredSettings(backup.settings, current),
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
