import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {
  buildBayTour,
  buildSixHourFlight,
} from '../../../dev/standins/sampleFlights';
import { formatLocalTime } from '../../../src/shared/utils/formatLocalTime';
import { pressControl } from '../../support/renderApp';
import {
  getProfilePath,
  renderFlightDetail,
} from '../../support/renderLogbook';

const CHART_LABEL = 'Altitude and speed chart';
/** Halfway along the time axis of a chart that is 390 dp wide. */
const MIDDLE_X = 208;

const flight = buildBayTour();
const startAt = flight.points[0].t;
const endAt = flight.points.at(-1).t;

function expectCursorAt(epochMs) {
  expect(screen.getByText(/^\d\d:\d\d:\d\d$/)).toHaveTextContent(
    formatLocalTime(epochMs, 'second'),
  );
}

function fireChartGesture(name, ...positions) {
  act(() =>
    fireGestureHandler(
      getByGestureTestId(`chart-${name}`),
      positions.map(x => ({ x })),
    ),
  );
}

function getAircraftCoordinates({ map }) {
  return map.listFeatures('own-ship')[0].geometry.coordinates;
}

function adjustChart(actionName) {
  fireEvent(screen.getByLabelText(CHART_LABEL), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

it('moves the aircraft with a drag, and stops at the end of the track', async () => {
  const { platform } = await renderFlightDetail(flight);

  fireChartGesture('pan', 50, 200, 900, 900);

  const [lon, lat] = getAircraftCoordinates(platform);
  expect(lat).toBeCloseTo(flight.arrLat, 6);
  expect(lon).toBeCloseTo(flight.arrLon, 6);
  expectCursorAt(endAt);
});

it('moves the cursor to a tap and pauses', async () => {
  const { advanceClock } = await renderFlightDetail(flight);
  await pressControl('Play');

  fireChartGesture('tap', MIDDLE_X, MIDDLE_X);
  await advanceClock(1000);

  expectCursorAt((startAt + endAt) / 2);
});

it('plays at the selected rate until it is paused', async () => {
  const { advanceClock } = await renderFlightDetail(flight);

  await pressControl('Play');
  await advanceClock(1000);
  await pressControl('Playback speed, 20 times');
  await advanceClock(1000);
  await pressControl('Pause');
  await advanceClock(1000);

  expectCursorAt(startAt + 20_000 + 60_000);
});

it('stops at the end, and starts over from there', async () => {
  const { advanceClock } = await renderFlightDetail(flight);
  await pressControl(/^Landing 1/);
  await pressControl('Play');

  await advanceClock(10_000);
  expectCursorAt(endAt);

  await pressControl('Play');
  expectCursorAt(startAt);
});

it('pauses when the screen loses focus', async () => {
  const { advanceClock } = await renderFlightDetail(flight);
  await pressControl('Play');

  await pressControl('Edit flight');
  await advanceClock(2000);
  await pressControl('Back');

  expectCursorAt(startAt);
  expect(screen.getByLabelText('Play')).toBeTruthy();
});

it('pauses when the app enters the background', async () => {
  const { platform, advanceClock } = await renderFlightDetail(flight);
  await pressControl('Play');

  act(() => platform.lifecycle.setForeground(false));
  await advanceClock(2000);

  expectCursorAt(startAt);
});

it('jumps to a tapped alert and describes it', async () => {
  const { platform } = await renderFlightDetail(flight);
  const alert = flight.alerts[1];

  await pressControl(/^N88TB/);

  expectCursorAt(alert.t);
  expect(getAircraftCoordinates(platform)).toEqual([alert.lon, alert.lat]);
  expect(screen.getByText('N88TB · 0.6 NM · 300 ft below')).toBeTruthy();
});

it('highlights the 3 min of track before the cursor', async () => {
  const { platform } = await renderFlightDetail(flight);
  const { t: alertAt } = flight.alerts[1];

  await pressControl(/^N88TB/);

  const [{ geometry }] = platform.map.listFeatures('flight-highlight');
  const start = flight.points.find(({ t }) => t === alertAt - 180_000);
  expect(geometry.coordinates[0]).toEqual([start.lon, start.lat]);
  expect(geometry.coordinates.at(-1)).toEqual(getAircraftCoordinates(platform));
});

it('steps forward and back through the events', async () => {
  await renderFlightDetail(flight);

  await pressControl('Next landing or alert');
  await pressControl('Next landing or alert');
  expectCursorAt(flight.alerts[1].t);

  await pressControl('Previous landing or alert');
  expectCursorAt(flight.alerts[0].t);
});

it('is adjustable with a screen reader, which reads the values at the cursor', async () => {
  await renderFlightDetail(flight);

  adjustChart('increment');
  adjustChart('increment');
  adjustChart('decrement');

  const expectedTime = formatLocalTime(
    startAt + (endAt - startAt) / 40,
    'second',
  );
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: new RegExp(`^${expectedTime} · [\\d,]+ ft · \\d+ kt$`),
  });
});

describe('a six-hour flight', () => {
  it('draws at most 1,000 points in each line', async () => {
    const { platform } = await renderFlightDetail(buildSixHourFlight());

    const [path] = platform.map.listFeatures('flight-path');
    expect(path.geometry.coordinates.length).toBeLessThanOrEqual(1000);
    expect(getProfilePath('altFt').split('L').length).toBeLessThanOrEqual(1000);
    expect(getProfilePath('gsKt').split('L').length).toBeLessThanOrEqual(1000);
  });

  it('redraws neither the path nor the chart during scrubbing and playback', async () => {
    const { platform, advanceClock } = await renderFlightDetail(
      buildSixHourFlight(),
    );
    // A view keeps its props object unless it is rendered again.
    const listLineProps = () =>
      screen.getAllByTestId(/^profile-line/).map(({ props }) => props);
    const initialProps = listLineProps();

    fireChartGesture('pan', 60, 120, 180, 180);
    await pressControl('Play');
    await advanceClock(1000);

    const { countSourceUpdates, records } = platform.map;
    expect(countSourceUpdates('own-ship')).toBeGreaterThan(2);
    expect(countSourceUpdates('flight-path')).toBe(1);
    expect(countSourceUpdates('flight-markers')).toBe(1);
    expect(new Set(records.map(({ camera }) => camera)).size).toBe(1);
    expect(new Set([...initialProps, ...listLineProps()]).size).toBe(2);
  });
});
