import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/renderApp';

test('opens on the Radar tab after onboarding', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Radar' })).toBeSelected();
});

test.each(['Map', 'AHRS', 'Weather', 'Calc', 'Logbook'])(
  'opens Settings from the %s tab',
  async tabName => {
    await renderApp();
    await pressControl(tabName);

    await pressControl('Settings');

    expect(screen.getByLabelText('Back')).toBeOnTheScreen();
  },
);
