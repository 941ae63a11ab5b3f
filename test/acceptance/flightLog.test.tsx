import { screen } from '@testing-library/react-native';

import { playScenario } from '../../dev/simulator/playScenario';
import { SCENARIOS } from '../../dev/simulator/scenarios';
import { renderApp } from '../support/renderApp';
import {
  getProfilePath,
  listFlightRowLabels,
  openFlightRow,
  openLogbookTab,
} from '../support/renderLogbook';

const EMPTY_MESSAGE = 'Flights are logged automatically once you exceed 35 kt.';

async function playOnLogbookTab(scenarioName, durationSec) {
  const app = await renderApp();
  await openLogbookTab();
  expect(screen.getByText(EMPTY_MESSAGE)).toBeTruthy();
  playScenario(app.platform, SCENARIOS[scenarioName]);
  await app.advanceClock(durationSec * 1000);
  return app;
}

it('check 8: 40 kt for 5 min, then 10 kt for 20 s, logs one complete flight with peak speed, path and chart', async () => {
  const { platform, services } = await playOnLogbookTab('flight-log', 320);

  expect(await services.logbook.readAllFlights()).toMatchObject([
    { state: 'complete', peakGsKt: 40 },
  ]);
  expect(listFlightRowLabels()).toEqual([
    expect.stringMatching(/0:05 · 40 kt · [\d,]+ ft$/),
  ]);

  await openFlightRow();

  expect(screen.getByLabelText('Peak speed 40 kt')).toBeTruthy();
  expect(screen.getByLabelText('Distance 3.3 NM')).toBeTruthy();
  const [path] = platform.map.listFeatures('flight-path');
  expect(path.geometry.coordinates.length).toBeGreaterThanOrEqual(150);
  expect(getProfilePath('altFt').split('L')).toHaveLength(
    path.geometry.coordinates.length,
  );
});

it('check 9: 36 kt for 30 s, then a stop, logs no flight', async () => {
  const { services, advanceClock } = await playOnLogbookTab('taxi-noise', 20);
  expect(screen.getByText('Airborne')).toBeTruthy();

  await advanceClock(40_000);

  expect(screen.getByText(EMPTY_MESSAGE)).toBeTruthy();
  expect(await services.logbook.readAllFlights()).toEqual([]);
});
