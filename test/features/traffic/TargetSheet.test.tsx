import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { pressControl } from '../../support/renderApp';
import { renderFlight } from '../../support/renderFlight';
import { buildHeadOnTarget, CAUTION_TARGET } from '../../support/startFlight';

const TARGET = { ...CAUTION_TARGET, callsign: 'N512KP' };

async function openSheet(target = TARGET) {
  const flight = await renderFlight({
    settings: { directionReference: 'true' },
  });
  await flight.flySeconds(1, target);
  await pressControl(/^N512KP/);
  return flight;
}

test.each([
  'Distance 1.5 NM',
  'Bearing 090° T',
  'Rel. alt +400 ft',
  'Speed 100 kt',
  'Track 360° T',
])('shows "%s"', async label => {
  await openSheet();

  expect(screen.getAllByLabelText(label).at(-1)).toBeOnTheScreen();
});

test('shows the category, address and age', async () => {
  await openSheet();

  expect(
    screen.getByText('Light aircraft · ABC123 · 1 s ago'),
  ).toBeOnTheScreen();
});

test('shows the closest approach', async () => {
  await openSheet(buildHeadOnTarget(41, { callsign: 'N512KP', altFt: 3200 }));

  expect(
    screen.getByText('Closest in 40 s: 0.0 NM, 200 ft above'),
  ).toBeOnTheScreen();
});

test('says that its target is lost once it has been removed', async () => {
  const flight = await openSheet();

  await flight.flySeconds(30);

  expect(screen.getByText('Target lost')).toBeOnTheScreen();
});

test('opens on a tap on the symbol', async () => {
  const flight = await renderFlight();
  await flight.flySeconds(1, {
    distanceNm: 0.2,
    altFt: 6000,
    callsign: 'N512KP',
  });

  act(() =>
    fireGestureHandler(getByGestureTestId('radar-tap'), [
      { state: State.ACTIVE, x: 195, y: 158 },
    ]),
  );

  expect(screen.getByRole('heading', { name: 'N512KP' })).toBeOnTheScreen();
});
