import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../support/renderApp';
import { renderFlight, withinBanner } from '../../support/renderFlight';
import { CAUTION_TARGET, WARNING_TARGET } from '../../support/startFlight';

test('gives the clock position and distance', async () => {
  const flight = await renderFlight();

  flight.sendReports({ ...CAUTION_TARGET, bearingDeg: 60 });

  expect(withinBanner().getByText('2 o’clock · 1.5 NM')).toBeOnTheScreen();
});

test('gives a compass point while own-ship has no track', async () => {
  const flight = await renderFlight({ ownShip: { gsKt: 0, trackDeg: null } });

  flight.sendReports({ ...CAUTION_TARGET, bearingDeg: 225 });

  expect(withinBanner().getByText('Southwest · 1.5 NM')).toBeOnTheScreen();
});

test('names the warning before a nearer caution, and counts the other', async () => {
  const flight = await renderFlight();

  await flight.flySeconds(
    1,
    { address: 0xb00001, distanceNm: 0.3, altFt: 3900 },
    { ...WARNING_TARGET, callsign: 'N88TX' },
  );

  expect(withinBanner().getByText(/^Warning · N88TX/)).toBeOnTheScreen();
  expect(withinBanner().getByText('+1')).toBeOnTheScreen();
});

test('stays shown and silences its target after a tap', async () => {
  const flight = await renderFlight();
  await flight.flySeconds(1, CAUTION_TARGET);

  await pressControl(/^Caution/);
  await flight.flySeconds(12, CAUTION_TARGET);

  expect(screen.getByLabelText(/^Caution.*Acknowledged$/)).toBeOnTheScreen();
  expect(flight.listTones()).toEqual(['caution']);
});

test.each(['Map', 'AHRS', 'Weather', 'Calc', 'Logbook', 'Settings'])(
  'shows an alert on %s',
  async screenName => {
    const flight = await renderFlight();
    await pressControl(screenName);

    flight.sendReports(CAUTION_TARGET);

    expect(withinBanner().getByText(/^Caution/)).toBeOnTheScreen();
  },
);

test('says "No own position" on Radar with neither position source', async () => {
  await renderApp();

  expect(withinBanner().getByText('No own position')).toBeOnTheScreen();
});

test('is absent from the calculator when there has been no receiver', async () => {
  await renderApp();

  await pressControl('Calc');

  expect(screen.queryByTestId('banner')).toBeNull();
});

describe('on the calculator after the receiver goes silent', () => {
  async function renderLoss() {
    const flight = await renderFlight();
    await flight.flySeconds(2);
    await pressControl('Calc');
    await flight.advanceClock(6000);
    return flight;
  }

  test('says "Traffic unavailable"', async () => {
    await renderLoss();

    expect(withinBanner().getByText('Traffic unavailable')).toBeOnTheScreen();
  });

  test('says "Traffic restored" when data returns', async () => {
    const flight = await renderLoss();

    await flight.flySeconds(3);

    expect(withinBanner().getByText('Traffic restored')).toBeOnTheScreen();
  });

  test('can be hidden', async () => {
    await renderLoss();

    await pressControl('Hide this notice');

    expect(screen.queryByTestId('banner')).toBeNull();
  });

  test('returns for the next loss after being hidden', async () => {
    const flight = await renderLoss();
    await pressControl('Hide this notice');

    await flight.flySeconds(3);
    await flight.advanceClock(6000);

    expect(withinBanner().getByText('Traffic unavailable')).toBeOnTheScreen();
  });
});
