import {
  buildBackup,
  exportBackupText,
  pickBackupFile,
} from '../../support/backupFiles';
import { startTestLogger } from '../logger/startTestLogger';

/** Ends with storage available again, and the logger's retry not yet due. */
async function logFlightWithFullDisk({ platform, sendFixes }) {
  platform.sql.onStatement = () => {
    throw new Error('database or disk is full');
  };
  await sendFixes(70, { gsKt: 90 });
  await sendFixes(20, { gsKt: 0 });
  platform.sql.onStatement = null;
}

it('exports a flight that the logger has not yet stored', async () => {
  const app = await startTestLogger();
  await logFlightWithFullDisk(app);

  expect(JSON.parse(await exportBackupText(app)).flights).toMatchObject([
    { state: 'complete' },
  ]);
});

it('counts an unstored flight among those that Replace deletes', async () => {
  const app = await startTestLogger();
  await logFlightWithFullDisk(app);

  expect(await pickBackupFile(app, buildBackup([]))).toMatchObject({
    localOnlyFlightCount: 1,
  });
});

it('stores no pending flight after Replace', async () => {
  const app = await startTestLogger();
  const backup = await pickBackupFile(app, buildBackup([]));
  await logFlightWithFullDisk(app);

  await app.services.backup.importBackup(backup, 'replace');
  await app.advanceClock(4000);

  expect(await app.readFlights()).toEqual([]);
});
