import { act, screen } from '@testing-library/react-native';

import { playScenario } from '../../../dev/simulator/playScenario';
import { SCENARIOS } from '../../../dev/simulator/scenarios';
import {
  buildBayTour,
  buildCircuits,
  buildInterruptedFlight,
} from '../../../dev/standins/sampleFlights';
import { COLORS } from '../../../src/shared/theme/colors';
import { pressControl } from '../../support/renderApp';
import {
  failStatements,
  getProfilePath,
  openFlightRow,
  recordStatements,
  renderFlightDetail,
  renderLogbook,
  settleScreen,
} from '../../support/renderLogbook';

async function renderAirborneFlight() {
  const app = await renderLogbook();
  playScenario(app.platform, SCENARIOS['flight-log']);
  await app.advanceClock(10_000);
  await openFlightRow();
  return app;
}

describe('content', () => {
  it('shows the statistics, the notes and the coordinates beside the labels', async () => {
    await renderFlightDetail(buildBayTour());

    for (const label of [
      'Duration 0:41',
      'Distance 69 NM',
      'Peak speed 121 kt',
      'Max altitude 4,536 ft',
      'Landings 1',
      'Aircraft N123AB',
    ]) {
      expect(screen.getByLabelText(label)).toBeTruthy();
    }
    expect(screen.getByText('KHAF')).toBeTruthy();
    expect(screen.getByText('37.5100N 122.4960W')).toBeTruthy();
    expect(screen.getByText('Bay tour. Gusty on final.')).toBeTruthy();
  });

  it('marks the start, the end and each alert on the map', async () => {
    const flight = buildBayTour();
    const { platform } = await renderFlightDetail(flight);
    const { success, text, caution, warning } = COLORS.day;

    const markers = platform.map.listFeatures('flight-markers');

    expect(markers.map(({ geometry }) => geometry.coordinates)).toEqual(
      [flight.points[0], flight.points.at(-1), ...flight.alerts].map(
        ({ lat, lon }) => [lon, lat],
      ),
    );
    expect(markers.map(({ properties }) => properties.color)).toEqual([
      success,
      text,
      caution,
      warning,
      caution,
    ]);
  });

  it('lists each alert with its closest distance and height, and marks it on the chart', async () => {
    await renderFlightDetail(buildBayTour());

    expect(
      screen.getByLabelText(/^N88TB · Warning · .* · 0.6 NM · 300 ft below$/),
    ).toBeTruthy();
    expect(screen.getAllByTestId('alert-mark')).toHaveLength(3);
  });

  it('marks every landing, and lists those after the fifth on request', async () => {
    await renderFlightDetail(buildCircuits());
    expect(screen.getAllByTestId('landing-mark')).toHaveLength(8);
    expect(screen.getAllByLabelText(/^Landing \d/)).toHaveLength(5);

    await pressControl('Show more landings');

    expect(
      screen.getAllByLabelText(/^Landing \d.* kt · −\d+ fpm$/),
    ).toHaveLength(8);
  });

  it('interrupts the altitude line where altitude is unknown', async () => {
    const flight = buildBayTour();
    flight.points.slice(300, 400).forEach(point => (point.altFt = null));

    await renderFlightDetail(flight);

    expect(getProfilePath('altFt').match(/M/g)).toHaveLength(2);
    expect(getProfilePath('gsKt').match(/M/g)).toHaveLength(1);
  });

  it('shows the facts of a flight without points', async () => {
    await renderFlightDetail({ ...buildBayTour(), points: [] });

    expect(screen.getByText('No track')).toBeTruthy();
    expect(screen.getByLabelText('Peak speed 121 kt')).toBeTruthy();
  });

  it('explains an interrupted flight', async () => {
    await renderFlightDetail(buildInterruptedFlight());

    expect(screen.getByText('Logging was interrupted')).toBeTruthy();
    expect(screen.getByText('no arrival')).toBeTruthy();
  });

  it('reports a flight that no longer exists', async () => {
    const flight = buildBayTour();
    const { services } = await renderFlightDetail(flight);

    await act(() => services.logbook.deleteFlight(flight.id));
    await settleScreen();

    expect(screen.getByText('This flight is gone')).toBeTruthy();
  });

  it('reads no points again after an edit', async () => {
    const flight = buildBayTour();
    const app = await renderFlightDetail(flight);
    const statements = recordStatements(app);

    await act(() =>
      app.services.logbook.editFlight(flight.id, { notes: 'Calm' }),
    );
    await settleScreen();

    expect(screen.getByText('Calm')).toBeTruthy();
    expect(statements.filter(sql => sql.includes('track_points'))).toEqual([]);
  });

  it('exports every point, not the reduced path', async () => {
    const flight = buildBayTour();
    const { platform } = await renderFlightDetail(flight);

    await pressControl('Share flight');
    await pressControl(/GPX/);

    expect(platform.files.sharedFiles[0].text.match(/<trkpt/g)).toHaveLength(
      flight.points.length,
    );
  });

  it('releases the camera after a pan, and fits the path again on request', async () => {
    const { map } = (await renderFlightDetail(buildBayTour())).platform;
    const { camera, onPanStart } = map.getLastRecord();

    act(onPanStart);
    expect(map.getLastRecord().camera).toBeNull();

    await pressControl('Show the whole flight');
    expect(map.getLastRecord().camera).toEqual(camera);
  });
});

describe('the flight that is being logged', () => {
  it('cannot be deleted', async () => {
    await renderAirborneFlight();

    expect(screen.getByText('This flight is being logged')).toBeTruthy();
    expect(screen.getByLabelText('Delete flight')).toBeDisabled();
  });

  it('extends its path', async () => {
    const { platform, advanceClock } = await renderAirborneFlight();
    const countPositions = () =>
      platform.map.listFeatures('flight-path')[0].geometry.coordinates.length;
    const initialCount = countPositions();

    await advanceClock(62_000);

    expect(countPositions()).toBeGreaterThan(initialCount + 20);
  });
});

describe('delete', () => {
  it('removes the flight after confirmation and returns to the list', async () => {
    await renderFlightDetail(buildBayTour());

    await pressControl('Delete flight');
    await pressControl('Delete');
    await settleScreen();

    expect(screen.getByText('No flights yet')).toBeTruthy();
  });

  it('keeps the flight on cancellation', async () => {
    const { services } = await renderFlightDetail(buildBayTour());

    await pressControl('Delete flight');
    await pressControl('Cancel');

    expect(screen.queryByText('Delete this flight?')).toBeNull();
    expect(await services.logbook.readAllFlights()).toHaveLength(1);
  });

  it('shows a failure and keeps the flight', async () => {
    const app = await renderFlightDetail(buildBayTour());
    failStatements(app, /^DELETE/);

    await pressControl('Delete flight');
    await pressControl('Delete');

    expect(screen.getByText('The flight was not deleted')).toBeTruthy();
    expect(await app.services.logbook.readAllFlights()).toHaveLength(1);
  });
});
