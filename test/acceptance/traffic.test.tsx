import { screen } from '@testing-library/react-native';

import { COLORS } from '../../src/shared/theme/colors';
import {
  listSymbolColors,
  queryRadarTarget,
  renderFlight,
  withinBanner,
} from '../support/renderFlight';

test('check 3: a target at 1.5 NM and +400 ft turns amber, with the caution banner and a tone', async () => {
  const flight = await renderFlight();

  flight.sendReports({ distanceNm: 1.5, altFt: 3400, callsign: 'N512KP' });

  expect(listSymbolColors()).toContain(COLORS.day.caution);
  expect(
    withinBanner().getByText('Caution · N512KP · 400 ft above'),
  ).toBeOnTheScreen();
  expect(flight.listTones()).toEqual(['caution']);
});

test('check 4: moving that target to 0.8 NM and +300 ft gives a red warning', async () => {
  const flight = await renderFlight();
  await flight.flySeconds(1, { distanceNm: 1.5, altFt: 3400 });

  flight.sendReports({ distanceNm: 0.8, altFt: 3300 });

  expect(listSymbolColors()).toContain(COLORS.day.warning);
  expect(screen.getByTestId('banner')).toHaveStyle({
    backgroundColor: COLORS.day.warningFill,
  });
  expect(withinBanner().getByText(/^Warning/)).toBeOnTheScreen();
  expect(flight.listTones()).toEqual(['caution', 'warning']);
});

test('check 5: a target at 0.5 NM and +2,000 ft is drawn and raises no alert', async () => {
  const flight = await renderFlight();

  await flight.flySeconds(5, { distanceNm: 0.5, altFt: 5000 });

  expect(listSymbolColors()).toContain(COLORS.day.accent);
  expect(screen.queryByTestId('banner')).toBeNull();
  expect(flight.platform.audio.sounds).toEqual([]);
});

test('check 6: a report with the own tail number is neither drawn nor alerted', async () => {
  const flight = await renderFlight();

  await flight.flySeconds(5, { distanceNm: 0.3, callsign: 'N123AB' });

  expect(queryRadarTarget()).toBeNull();
  expect(screen.queryByTestId('banner')).toBeNull();
  expect(flight.platform.audio.sounds).toEqual([]);
});

describe('check 7: a target whose reports stop', () => {
  async function renderSilentTarget(silentSec) {
    const flight = await renderFlight();
    flight.sendReports({ distanceNm: 3 });
    await flight.flySeconds(silentSec);
  }

  test.each([
    [9, 'accent'],
    [10, 'stale'],
    [29, 'stale'],
  ])('is drawn after %i s in the %s colour', async (silentSec, colorName) => {
    await renderSilentTarget(silentSec);

    expect(listSymbolColors()).toContain(COLORS.day[colorName]);
  });

  test('disappears at 30 s', async () => {
    await renderSilentTarget(30);

    expect(queryRadarTarget()).toBeNull();
  });
});
