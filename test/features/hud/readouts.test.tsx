import { screen } from '@testing-library/react-native';

import {
  encodeDeviceId,
  encodeGeometricAltitude,
} from '../../../dev/simulator/gdl90';
import { renderApp } from '../../support/renderApp';
import { renderFlight } from '../../support/renderFlight';

test('shows dashes, not zero, without a position', async () => {
  await renderApp();

  expect(screen.getByLabelText('GS – – kt')).toBeOnTheScreen();
});

test('labels the altitude as pressure altitude without a GPS altitude', async () => {
  const flight = await renderFlight();

  await flight.flySeconds(1);

  expect(screen.getByLabelText('Press. alt 3,000 ft')).toBeOnTheScreen();
});

test('prefers the GPS altitude', async () => {
  const flight = await renderFlight();
  flight.sendReports();
  flight.sendFrames(
    encodeDeviceId({ isAltitudeMsl: true }),
    encodeGeometricAltitude({ altFt: 3420 }),
  );

  await flight.flySeconds(1);

  expect(screen.getByLabelText('Altitude 3,420 ft')).toBeOnTheScreen();
});

// The variation at 39 N 98 W is about 3 degrees east.
test.each([
  ['magnetic', 'Track 357° M'],
  ['true', 'Track 360° T'],
])(
  'shows a northbound track with directions set to %s as "%s"',
  async (directionReference, expectedLabel) => {
    const flight = await renderFlight({ settings: { directionReference } });

    await flight.flySeconds(1);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

test('shows the time since takeoff while a flight is logged', async () => {
  const flight = await renderFlight();

  await flight.flySeconds(65);

  expect(screen.getByText('Logging 0:01')).toBeOnTheScreen();
});
