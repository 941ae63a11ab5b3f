import { screen } from '@testing-library/react-native';

import { SETTINGS_STORAGE_KEY } from '../../src/store/settingsService';
import { getSettings } from '../../src/store/settingsStore';
import { fillField, pressControl, renderApp } from '../support/renderApp';

test('check 1: onboarding saves the normalised tail number and opens Radar showing Listening', async () => {
  const { platform } = await renderApp({ settings: null });

  await pressControl('I understand and accept');
  await fillField('Tail number', 'n-123ab');
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Open the radar');

  expect(
    JSON.parse(await platform.storage.getItem(SETTINGS_STORAGE_KEY)),
  ).toMatchObject({
    tailNumber: 'N123AB',
    disclaimerAcceptedAt: '2027-01-10T18:00:00.000Z',
  });
  expect(screen.getByRole('tab', { name: 'Radar' })).toBeSelected();
  expect(screen.getByText('Listening')).toBeOnTheScreen();
});

test('check 2: a warning distance above the caution distance blocks the save with an inline message', async () => {
  await renderApp();
  await pressControl('Settings');

  await fillField('Warning distance', '3');
  await pressControl('Save');

  expect(
    screen.getByText(
      'Warning distance can’t be more than the caution distance (2.0 NM).',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
  expect(getSettings().warningNm).toBe(1);
});
