import { act } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/renderApp';

test.each([
  ['Radar', true],
  ['Map', true],
  ['AHRS', true],
  ['Weather', false],
  ['Calc', false],
  ['Logbook', false],
  ['Settings', false],
])('on %s keep-awake is %s', async (screenName, expected) => {
  const { platform } = await renderApp();

  await pressControl(screenName);

  expect(platform.keepAwake.isEnabled).toBe(expected);
});

test('keep-awake is off on Radar when the setting is off', async () => {
  const { platform } = await renderApp({ settings: { keepAwake: false } });

  expect(platform.keepAwake.isEnabled).toBe(false);
});

test('keep-awake is applied again on return to the foreground', async () => {
  const { platform } = await renderApp();
  act(() => platform.lifecycle.setForeground(false));
  platform.keepAwake.isEnabled = false;

  await act(async () => platform.lifecycle.setForeground(true));

  expect(platform.keepAwake.isEnabled).toBe(true);
});
