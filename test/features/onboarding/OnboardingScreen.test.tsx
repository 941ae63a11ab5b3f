import { screen } from '@testing-library/react-native';

import { SETTINGS_STORAGE_KEY } from '../../../src/store/settingsService';
import { getSettings } from '../../../src/store/settingsStore';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import { createTestPlatform } from '../../support/startTestServices';

async function reachAircraftStep() {
  const platform = createTestPlatform();
  platform.permissions.locationPermission = 'denied';
  await renderApp({ settings: null, platform });
  await pressControl('I understand and accept');
  return platform;
}

async function reachLocationStep() {
  const platform = await reachAircraftStep();
  await fillField('Tail number', ' n-123ab ');
  await pressControl('Continue');
  return platform;
}

test('offers nothing but accepting the disclaimer at first', async () => {
  await renderApp({ settings: null });

  expect(screen.getAllByRole('button')).toEqual([
    screen.getByLabelText('I understand and accept'),
  ]);
});

test.each(['', 'N', 'N1234567', 'N12$'])(
  'refuses the tail number "%s"',
  async text => {
    await reachAircraftStep();

    await fillField('Tail number', text);
    await pressControl('Continue');

    expect(
      screen.getByText(/^Enter 2 to 7 letters or digits/),
    ).toBeOnTheScreen();
  },
);

test.each(['A1B2C', 'A1B2C3D', 'G1B2C3'])(
  'refuses the address "%s"',
  async text => {
    await reachAircraftStep();
    await fillField('Tail number', 'N123AB');

    await fillField('ICAO address (optional)', text);
    await pressControl('Continue');

    expect(screen.getByText(/^Enter exactly 6 characters/)).toBeOnTheScreen();
  },
);

test('stores the normalised tail number before the receiver step', async () => {
  await reachLocationStep();

  expect(getSettings().tailNumber).toBe('N123AB');
});

test('keeps typed text across a step back', async () => {
  await reachAircraftStep();
  await fillField('Tail number', 'N12');

  await pressControl('Back');
  await pressControl('I understand and accept');

  expect(screen.getByLabelText('Tail number')).toHaveDisplayValue('N12');
});

test.each(['Allow location', 'Not now'])(
  'shows the receiver instructions after "%s"',
  async label => {
    await reachLocationStep();

    await pressControl(label);

    expect(screen.getByText(/listens on UDP port 4000/)).toBeOnTheScreen();
  },
);

test.each(['blocked', 'approximate'])(
  'offers the system settings when location is %s',
  async promptResult => {
    const { permissions } = await reachLocationStep();
    permissions.promptResult = promptResult;
    await pressControl('Allow location');

    await pressControl('Open phone settings');

    expect(permissions.settingsOpenCount).toBe(1);
  },
);

test('starts again after a restart before the last step', async () => {
  const platform = await reachLocationStep();
  screen.unmount();

  await renderApp({ settings: null, platform });

  expect(screen.getByLabelText('I understand and accept')).toBeOnTheScreen();
});

test('says that stored settings could not be read', async () => {
  const platform = createTestPlatform();
  await platform.storage.setItem(SETTINGS_STORAGE_KEY, '{"tailNu');

  await renderApp({ settings: null, platform });

  expect(screen.getByText('Your settings could not be read')).toBeOnTheScreen();
});
