import { screen } from '@testing-library/react-native';

import { COLORS } from '../../../src/shared/theme/colors';
import { getSettings } from '../../../src/store/settingsStore';
import { fillField, pressControl, renderApp } from '../../support/renderApp';

async function openSettings(settings = {}) {
  const app = await renderApp({ settings });
  await pressControl('Settings');
  return app;
}

test.each([
  ['Caution distance', '2,5', { cautionNm: 2.5 }],
  ['Caution distance', ' 3.3 ', { cautionNm: 3.3 }],
  ['Caution altitude', '1,500', { cautionFt: 1500 }],
  ['Stale timeout', '20', { staleSec: 20 }],
  ['ICAO address (optional)', 'a1b2c3', { icaoHex: 'A1B2C3' }],
])('saves %s typed as "%s"', async (label, text, expectedSettings) => {
  await openSettings();

  await fillField(label, text);
  await pressControl('Save');

  expect(getSettings()).toMatchObject(expectedSettings);
});

test.each([
  ['Caution distance', '11', 'Enter 0.2 to 10.0 NM, in steps of 0.1.'],
  ['Caution distance', '2.25', 'Enter 0.2 to 10.0 NM, in steps of 0.1.'],
  ['Warning altitude', '', 'Enter 100 to 5,000 ft, in steps of 100.'],
  ['Stale timeout', 'ten', 'Enter 5 to 30 s, in steps of 1.'],
  [
    'Caution altitude',
    '400',
    'Warning altitude can’t be more than the caution altitude (400 ft).',
  ],
])(
  'says what is allowed when %s is "%s"',
  async (label, text, expectedMessage) => {
    await openSettings();

    await fillField(label, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('steps a distance by 0.1 NM', async () => {
  await openSettings();

  await pressControl('Warning distance: less');

  expect(screen.getByLabelText('Warning distance')).toHaveDisplayValue('0.9');
});

test('does not step past the limit', async () => {
  await openSettings({ cautionFt: 5000 });

  await pressControl('Caution altitude: more');

  expect(screen.getByLabelText('Caution altitude')).toHaveDisplayValue('5,000');
});

test('allows the save again once the caution ring is widened', async () => {
  await openSettings();
  await fillField('Warning distance', '3');

  await fillField('Caution distance', '3');

  expect(screen.getByLabelText('Save')).toBeEnabled();
});

test('saves a switch', async () => {
  await openSettings();

  await pressControl('Alert on ground traffic');
  await pressControl('Save');

  expect(getSettings().alertOnGroundTraffic).toBe(true);
});

test('returns to Radar in the night palette after saving it', async () => {
  await openSettings();

  await pressControl('Night');
  await pressControl('Save');

  expect(screen.getByText('No own position')).toHaveStyle({
    color: COLORS.night.text,
  });
});

test('clears the saved address when the tail number changes to another aircraft', async () => {
  await openSettings({ icaoHex: 'A05ED9' });

  await fillField('Tail number', 'N73504');
  await pressControl('Save');

  expect(getSettings()).toMatchObject({ tailNumber: 'N73504', icaoHex: null });
});

test('restores the saved address when the tail number changes back', async () => {
  await openSettings({ icaoHex: 'A05ED9' });

  await fillField('Tail number', 'N123A');
  await fillField('Tail number', 'N123AB');

  expect(screen.getByLabelText('ICAO address (optional)')).toHaveDisplayValue(
    'A05ED9',
  );
});

test('keeps the typed values and says so when the save fails', async () => {
  const { platform } = await openSettings();
  platform.storage.writeError = new Error('ENOSPC');
  await fillField('Caution distance', '4');

  await pressControl('Save');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Caution distance')).toHaveDisplayValue('4');
});

test('asks before leaving with unsaved changes', async () => {
  await openSettings();
  await fillField('Caution distance', '4');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('leaves without saving once the changes are discarded', async () => {
  await openSettings();
  await fillField('Caution distance', '4');
  await pressControl('Back');

  await pressControl('Discard');

  expect(screen.getByRole('tab', { name: 'Radar' })).toBeSelected();
  expect(getSettings().cautionNm).toBe(2);
});

test('plays a tone for Test sound', async () => {
  const { platform } = await openSettings();

  await pressControl('Test sound');

  expect(platform.audio.sounds).toContainEqual(
    expect.objectContaining({ kind: 'tone' }),
  );
});

test('reopens the disclaimer', async () => {
  await openSettings();

  await pressControl('Disclaimer');

  expect(screen.getByText('For reference only')).toBeOnTheScreen();
});

test('leads from the Radar notice to the names of the settings that were reset', async () => {
  await renderApp({ settings: { cautionNm: 'far', staleSec: 0 } });

  await pressControl('Some settings were reset');

  expect(
    screen.getByText(/caution distance, stale timeout\.$/),
  ).toBeOnTheScreen();
});
