import { act, screen } from '@testing-library/react-native';

import {
  buildSampleLogbook,
  storeFlights,
} from '../../dev/standins/sampleFlights';
import { getSettings } from '../../src/store/settingsStore';
import { pressControl, renderApp } from '../support/renderApp';

async function openSettingsWithFlights() {
  const app = await renderApp();
  await act(() => storeFlights(app.services.database, buildSampleLogbook()));
  await pressControl('Settings');
  return app;
}

it('check 10: export, delete all and Replace restore identical flights and points', async () => {
  const { platform, services } = await openSettingsWithFlights();
  const originalFlights = await services.logbook.readAllFlights();
  expect(originalFlights).toHaveLength(5);

  await pressControl('Export backup');
  for (const { id } of originalFlights) {
    await act(() => services.logbook.deleteFlight(id));
  }
  expect(await services.logbook.readAllFlights()).toEqual([]);
  platform.files.selectFile(platform.files.sharedFiles[0].text);
  await pressControl('Import backup');
  expect(screen.getByLabelText('New 5')).toBeTruthy();
  await pressControl('Replace');
  await pressControl('Replace logbook');

  expect(screen.getByText('Backup imported')).toBeTruthy();
  expect(await services.logbook.readAllFlights()).toEqual(originalFlights);
});

it('check 11: a random JSON file is refused and changes nothing', async () => {
  const { platform, services } = await openSettingsWithFlights();
  const originalFlights = await services.logbook.readAllFlights();
  const originalSettings = getSettings();

  platform.files.selectFile('{"recipe": "soup", "servings": [2, 4]}');
  await pressControl('Import backup');

  expect(screen.getByText('Not a valid backup')).toBeTruthy();
  expect(await services.logbook.readAllFlights()).toEqual(originalFlights);
  expect(getSettings()).toEqual(originalSettings);
});
