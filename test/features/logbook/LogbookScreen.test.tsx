import { act, fireEvent, screen } from '@testing-library/react-native';

import { playScenario } from '../../../dev/simulator/playScenario';
import { SCENARIOS } from '../../../dev/simulator/scenarios';
import {
  buildBayTour,
  buildCircuits,
  buildInterruptedFlight,
  buildUnlabelledFlight,
  storeFlights,
} from '../../../dev/standins/sampleFlights';
import { notifyLogbookChanged } from '../../../src/store/logbookStore';
import { pressControl, renderApp } from '../../support/renderApp';
import {
  failStatements,
  listFlightRowLabels,
  openLogbookTab,
  recordStatements,
  renderLogbook,
  settleScreen,
} from '../../support/renderLogbook';
import { createTestPlatform } from '../../support/startTestServices';

function buildDailyFlights(flightCount) {
  const flight = { ...buildBayTour(), points: [], alerts: [] };
  return Array.from({ length: flightCount }, (_, index) => ({
    ...flight,
    id: `flight-${index}`,
    takeoffAt: flight.takeoffAt - index * 86_400_000,
    landingAt: flight.landingAt - index * 86_400_000,
  }));
}

function countLoadedFlights() {
  const [list] = screen.UNSAFE_root.findAll(
    node => node.props.testID === 'flight-list' && node.props.data,
  );
  return list.props.data.filter(({ type }) => type === 'flight').length;
}

it('lists flights newest first, with labels or coordinates and their state', async () => {
  await renderLogbook([
    buildInterruptedFlight(),
    buildBayTour(),
    buildUnlabelledFlight(),
    buildCircuits(),
  ]);

  expect(listFlightRowLabels()).toEqual([
    expect.stringMatching(/^KHAF to KAPC .* 0:41 · 121 kt · 4,536 ft$/),
    expect.stringMatching(/^KPAO to KPAO .* 8 landings$/),
    expect.stringMatching(/^40.87N\s119.08W to 40.96N\s118.86W/),
    expect.stringMatching(/^KLVK to no arrival .* Interrupted$/),
  ]);
  expect(screen.getAllByText('January 2027')).toHaveLength(1);
  expect(screen.getAllByText('December 2026')).toHaveLength(1);
});

it('totals flights, time, landings and distance', async () => {
  await renderLogbook([buildBayTour(), buildCircuits()]);

  expect(screen.getByLabelText('Flights 2')).toBeTruthy();
  expect(screen.getByLabelText('Time 1.5 h')).toBeTruthy();
  expect(screen.getByLabelText('Landings 9')).toBeTruthy();
  expect(screen.getByLabelText(/^Distance 13\d NM$/)).toBeTruthy();
});

it('reads one page of 500 flights, and more at the end of the list', async () => {
  await renderLogbook(buildDailyFlights(500));
  const initialCount = countLoadedFlights();
  expect(initialCount).toBeLessThanOrEqual(20);
  expect(screen.getByLabelText('Flights 500')).toBeTruthy();

  fireEvent(screen.getByTestId('flight-list'), 'endReached');
  await settleScreen();

  expect(countLoadedFlights()).toBe(2 * initialCount);
});

it('exports the flights beyond the loaded page too', async () => {
  const { platform } = await renderLogbook(buildDailyFlights(60));

  await pressControl('Share logbook');
  await pressControl(/CSV/);

  expect(platform.files.sharedFiles[0].text.match(/KHAF/g)).toHaveLength(60);
});

it('reads no track points', async () => {
  const app = await renderApp();
  await act(() => storeFlights(app.services.database, [buildBayTour()]));
  const statements = recordStatements(app);

  await openLogbookTab();

  expect(listFlightRowLabels()).toHaveLength(1);
  expect(statements.filter(sql => sql.includes('track_points'))).toEqual([]);
});

it('defers a change until the tab is focused again', async () => {
  const app = await renderLogbook();
  await pressControl(/^Radar/);
  await act(() => storeFlights(app.services.database, [buildBayTour()]));
  const statements = recordStatements(app);

  act(notifyLogbookChanged);
  await settleScreen();
  expect(statements).toEqual([]);

  await openLogbookTab();
  expect(listFlightRowLabels()).toHaveLength(1);
});

it('shows the loading state while the database is busy', async () => {
  const { services } = await renderApp();
  let releaseDatabase;
  void services.database.runTransaction(
    () => new Promise(resolve => (releaseDatabase = resolve)),
  );

  await openLogbookTab();
  expect(screen.getByText('Opening your logbook…')).toBeTruthy();

  releaseDatabase();
  await settleScreen();
  expect(screen.getByText('No flights yet')).toBeTruthy();
});

it('reports a database that cannot be opened, and recovers on retry', async () => {
  const platform = createTestPlatform();
  platform.sql.openError = new Error('file is not a database');
  await renderApp({ platform });
  await openLogbookTab();
  expect(screen.getByText('Your logbook can’t be opened')).toBeTruthy();

  platform.sql.openError = null;
  await pressControl('Try again');

  expect(screen.getByText('No flights yet')).toBeTruthy();
});

it('keeps the list and reports a failed refresh', async () => {
  const app = await renderLogbook([buildBayTour()]);
  failStatements(app, /SELECT/);

  act(notifyLogbookChanged);
  await settleScreen();

  expect(screen.getByText('This may be out of date')).toBeTruthy();
  expect(listFlightRowLabels()).toHaveLength(1);
});

it('shows a failed logger write until a retry succeeds', async () => {
  const app = await renderLogbook();
  const endFault = failStatements(app, /INSERT/);
  playScenario(app.platform, SCENARIOS['flight-log']);

  await app.advanceClock(8000);
  expect(screen.getByText('Logging can’t save')).toBeTruthy();

  endFault();
  await app.advanceClock(4000);
  expect(screen.queryByText('Logging can’t save')).toBeNull();
  expect(listFlightRowLabels()).toEqual([
    expect.stringMatching(/to in flight .* Airborne$/),
  ]);
});
