import { act, screen } from '@testing-library/react-native';

import { createTestPlatform } from '../../support/startTestServices';
import { pressControl, renderApp } from '../../support/renderApp';
import { renderFlight } from '../../support/renderFlight';

test('waits for the receiver before the first frame', async () => {
  await renderApp();

  expect(screen.getByText('Waiting for your receiver')).toBeOnTheScreen();
});

test('counts the targets beyond the range and does not call the sky clear', async () => {
  const flight = await renderFlight();
  const targets = Array.from({ length: 12 }, (_, index) => ({
    address: 0xb00000 + index,
    distanceNm: 6 + index,
  }));

  await flight.flySeconds(1, ...targets);

  expect(screen.getByText('12 received, none within 5 NM')).toBeOnTheScreen();
});

test('counts the targets that the altitude filter hides', async () => {
  const flight = await renderFlight({
    settings: { trafficFilter: 'nearAltitude' },
  });

  await flight.flySeconds(1, { distanceNm: 3, altFt: 9000 });

  expect(screen.getByText('1 received · 1 hidden')).toBeOnTheScreen();
  expect(screen.getByText('Nearby traffic is hidden')).toBeOnTheScreen();
});

test('shows Disconnected and asks for Wi-Fi when the network is lost', async () => {
  const { platform, advanceClock } = await renderApp();

  act(() => platform.network.setConnected(false));
  await advanceClock(500);

  expect(screen.getByText('Disconnected')).toBeOnTheScreen();
  expect(screen.getByText('Wi-Fi is off or out of reach')).toBeOnTheScreen();
});

test('leads from a port that cannot be bound to Receiver status', async () => {
  const platform = createTestPlatform();
  platform.datagrams.bindError = new Error('EADDRINUSE');
  const { advanceClock } = await renderApp({ platform });
  await advanceClock(500);

  await pressControl('Can’t listen for traffic');

  expect(
    screen.getByRole('heading', { name: 'Receiver status' }),
  ).toBeOnTheScreen();
});

test('asks for location when the receiver has no position and permission is refused', async () => {
  const platform = createTestPlatform();
  platform.permissions.locationPermission = 'blocked';
  const flight = await renderFlight({ platform });

  flight.sendTargets();
  await flight.advanceClock(500);

  expect(screen.getByText('No GPS from your receiver')).toBeOnTheScreen();
});

describe('when the saved tail number is received 4 NM away for 10 s', () => {
  async function renderMismatch() {
    const flight = await renderFlight({
      settings: { recentAircraft: [{ tailNumber: 'N73504', icaoHex: null }] },
    });
    await flight.flySeconds(12, { distanceNm: 4, callsign: 'N123AB' });
    return flight;
  }

  test('the notice leads to the recent aircraft', async () => {
    await renderMismatch();

    await pressControl('Flying a different aircraft?');
    await pressControl('N73504');

    expect(
      screen.getByLabelText('Your aircraft, N73504. Change aircraft'),
    ).toBeOnTheScreen();
  });

  test('the notice can be dismissed', async () => {
    const flight = await renderMismatch();

    await pressControl('Dismiss');
    await flight.flySeconds(1, { distanceNm: 4, callsign: 'N123AB' });

    expect(screen.queryByText('Flying a different aircraft?')).toBeNull();
  });
});
