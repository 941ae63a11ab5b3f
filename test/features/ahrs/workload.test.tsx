import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { encodeLevilAttitude } from '../../../dev/simulator/gdl90';
import { pressControl } from '../../support/renderApp';
import {
  advanceAnimations,
  getTransformValue,
  LEVEL_FLIGHT,
  renderAhrs,
} from './renderAhrs';

function createProfiler(onRender) {
  return ({ children }) => (
    <Profiler id="app" onRender={onRender}>
      {children}
    </Profiler>
  );
}

test('20 Hz attitude with terrain causes at most 5 React commits a second', async () => {
  const onRender = jest.fn();
  const flight = await renderAhrs({
    getElevationFt: () => 500,
    wrapper: createProfiler(onRender),
  });
  await flight.flyAttitude();
  onRender.mockClear();
  for (let index = 1; index <= 40; index++) {
    flight.sendFrames(
      encodeLevilAttitude({
        ...LEVEL_FLIGHT,
        rollDeg: index,
        headingDeg: index,
        slipDeg: index / 10,
      }),
    );
    await flight.advanceClock(50);
    advanceAnimations(50);
  }
  expect(onRender.mock.calls.length / 2).toBeLessThanOrEqual(5);
  expect(getTransformValue('horizon-roll')).toBeLessThan(-35);
});

test('attitude between ticks moves the horizon without a React commit', async () => {
  const onRender = jest.fn();
  const { flyAttitude, sendFrames } = await renderAhrs({
    wrapper: createProfiler(onRender),
  });
  await flyAttitude();
  onRender.mockClear();
  sendFrames(
    encodeLevilAttitude({
      ...LEVEL_FLIGHT,
      rollDeg: 10,
      pitchDeg: 5,
      headingDeg: 50,
      slipDeg: 2,
    }),
  );
  advanceAnimations(300);
  expect(getTransformValue('horizon-roll')).toBeCloseTo(-10);
  expect(onRender).not.toHaveBeenCalled();
});

test.each([
  ['another tab is focused', () => pressControl('Radar')],
  [
    'the app is in the background',
    ({ lifecycle }) => act(() => lifecycle.setForeground(false)),
  ],
])('nothing listens, queries or samples while %s', async (_, hideScreen) => {
  const { flyAttitude, getElevations, platform, services } = await renderAhrs({
    getElevationFt: () => 500,
  });
  await flyAttitude();
  await hideScreen(platform);
  getElevations.mockClear();
  await flyAttitude();
  expect(services.attitude.events.listenerCount('attitude')).toBe(0);
  expect(getElevations).not.toHaveBeenCalled();
  expect(
    screen.queryByTestId('elevation-sampler', {
      includeHiddenElements: true,
    }),
  ).toBeNull();
});
