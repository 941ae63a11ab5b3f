import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { pressControl, renderApp } from '../support/renderApp';
import { renderFlight } from '../support/renderFlight';

test('closes the target sheet', async () => {
  const flight = await renderFlight();
  await flight.flySeconds(1, { distanceNm: 3, callsign: 'N512KP' });
  await pressControl(/^N512KP/);

  act(() => flight.platform.backButton.pressButton());

  expect(screen.queryByRole('heading', { name: 'N512KP' })).toBeNull();
});

test('goes back one step in onboarding', async () => {
  const { platform } = await renderApp({ settings: null });
  await pressControl('I understand and accept');

  act(() => platform.backButton.pressButton());

  expect(screen.getByText('For reference only')).toBeOnTheScreen();
});

// Paper's dialog subscribes to BackHandler itself.
test('closes a dialog', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp();
  await pressControl('Settings');
  await pressControl('Caution distance: more');
  await pressControl('Back');

  act(() => {
    addEventListener.mock.lastCall[1]();
  });

  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Caution distance')).toHaveDisplayValue('2.1');
});
