import { act, screen } from '@testing-library/react-native';

import { useLoggerStore } from '../../../src/store/loggerStore';
import {
  buildBackup,
  buildBackupFlight,
  importBackupFile,
} from '../../support/backupFiles';
import { pressControl, renderApp } from '../../support/renderApp';
import { flushPromises } from '../../support/startTestServices';

const buildBackupWithIds = (...ids) =>
  buildBackup(ids.map(id => buildBackupFlight(id)));

let app;
let files;

beforeEach(async () => {
  app = await renderApp();
  files = app.platform.files;
  await act(() => importBackupFile(app, buildBackupWithIds('a', 'b'), 'merge'));
  files.selectFile(JSON.stringify(buildBackupWithIds('b', 'c', 'd')));
  await pressControl('Settings');
});

async function readFlightIds() {
  return (await app.services.logbook.readAllFlights()).map(({ id }) => id);
}

it('shows the counts, then merges', async () => {
  await pressControl('Import backup');
  expect(screen.getByLabelText('New 2')).toBeTruthy();
  expect(screen.getByLabelText('Already present 1')).toBeTruthy();

  await pressControl('Merge');

  expect(screen.getByText(/^2 flights were added/)).toBeTruthy();
  expect(await readFlightIds()).toEqual(['a', 'b', 'c', 'd']);
});

it('says what Replace deletes, and changes nothing when it is cancelled', async () => {
  await pressControl('Import backup');
  await pressControl('Replace');
  expect(screen.getByText(/^1 flight on this phone is not in/)).toBeTruthy();

  await pressControl('Cancel');
  await pressControl('Cancel');

  expect(await readFlightIds()).toEqual(['a', 'b']);
  expect(files.temporaryFiles.size).toBe(0);
});

it('closes the progress dialog without an error after Cancel', async () => {
  let resumeRead;
  files.onOperation = operation =>
    operation === 'read' && new Promise(resolve => (resumeRead = resolve));
  await pressControl('Import backup');
  expect(screen.getByText('Checking backup')).toBeTruthy();

  await pressControl('Cancel');
  resumeRead();
  await act(flushPromises);

  expect(
    screen.queryByText(/Checking backup|in this backup|not imported/),
  ).toBeNull();
  expect(await readFlightIds()).toEqual(['a', 'b']);
});

it('shows a failed export with its cause', async () => {
  files.onOperation = () => Promise.reject(new Error('No space left'));

  await pressControl('Export backup');

  expect(screen.getByText('Backup not exported')).toBeTruthy();
  expect(screen.getByText('No space left')).toBeTruthy();
});

it('disables import during a flight', () => {
  act(() =>
    useLoggerStore.setState({ activeFlight: { id: 'live', durationMs: 0 } }),
  );

  expect(screen.getByLabelText('Import backup')).toBeDisabled();
  expect(screen.getByText('Available after landing')).toBeTruthy();
});

it("shows the backup's settings in the form after Replace", async () => {
  await pressControl('Import backup');
  await pressControl('Replace');
  await pressControl('Replace logbook');
  await pressControl('Close');

  expect(screen.getByDisplayValue('N456CD')).toBeTruthy();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});
