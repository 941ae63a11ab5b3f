import { screen } from '@testing-library/react-native';

import { encodeOwnShipReport } from '../../../dev/simulator/gdl90';
import { encodeTextUplinkFrames } from '../../../dev/simulator/weather/encodeUplink';
import { buildSampleUplinkFrames } from '../../../dev/simulator/weather/sampleUplinks';
import { DEFAULT_START_EPOCH_MS as NOW } from '../../../dev/standins/simulatedClock';
import * as summaries from '../../../src/features/weather/utils/summarizeReport';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import { createTestPlatform } from '../../support/startTestServices';

const METAR = 'METAR KSFO 101753Z 29015KT 10SM BKN022 14/09 A3004=';
const AT_SAN_CARLOS = encodeOwnShipReport({ lat: 37.51, lon: -122.25 });
const AT_OAKLAND = encodeOwnShipReport({ lat: 37.72, lon: -122.22 });

async function openWeather(frames, options?) {
  const app = await renderApp(options);
  frames.forEach(frame => app.sendFrames(frame));
  await app.advanceClock(500);
  await pressControl('Weather');
  return app;
}

function listRowNames() {
  return screen
    .queryAllByLabelText(/^\w{4} (METAR|TAF), /)
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

afterEach(() => jest.restoreAllMocks());

test('shows the empty state until a report arrives', async () => {
  const { sendFrames, advanceClock } = await openWeather([]);
  expect(
    screen.getByText(
      'No weather received. Weather broadcasts are only heard in range of a ground station.',
    ),
  ).toBeOnTheScreen();
  sendFrames(...encodeTextUplinkFrames([METAR]));
  await advanceClock(500);
  expect(screen.queryByText(/No weather received/)).toBeNull();
});

test('shows the station, raw text, reception time, age and decoded conditions', async () => {
  await openWeather([AT_SAN_CARLOS, ...encodeTextUplinkFrames([METAR])]);
  for (const text of [
    'KSFO',
    /^San Francisco/,
    METAR,
    /^METAR · 8\.\d NM · received \d\d:\d\d$/,
    '7 min old',
    'MVFR',
    'Wind (true)',
    '290° 15 kt',
    '10 SM',
    '2,200 ft',
    '14 °C · dew 9 °C · 30.04 inHg',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the accessibility label of a row includes the category', async () => {
  await openWeather(encodeTextUplinkFrames([METAR]));
  expect(
    screen.getByLabelText('KSFO METAR, MVFR, 7 min old'),
  ).toBeOnTheScreen();
});

test('warns that the category of a report with no sky group may be worse', async () => {
  await openWeather(encodeTextUplinkFrames([METAR.replace(' BKN022', '')]));
  expect(screen.getByText(/^Ceiling unknown/)).toBeOnTheScreen();
});

test('labels a TAF row as a forecast and names a worse period in progress', async () => {
  await openWeather(
    encodeTextUplinkFrames([
      'TAF KSFO 101720Z 1018/1118 P6SM SKC TEMPO 1018/1020 2SM BR=',
    ]),
  );
  expect(screen.getByText('Forecast')).toBeOnTheScreen();
  expect(screen.getByText(/^IFR possible now/)).toBeOnTheScreen();
});

test('marks a report as old when its age passes the limit', async () => {
  const frames = encodeTextUplinkFrames([METAR.replace('1753', '1646')]);
  const { advanceClock } = await openWeather(frames);
  expect(screen.queryByText(/^Old report/)).toBeNull();
  await advanceClock(90_000);
  expect(screen.getByText(/^Old report/)).toBeOnTheScreen();
});

test('shows the raw text of an undecodable report, with no category', async () => {
  const rawText = 'TAF KSFO 101720Z 1018/1118 P6SM SKC FM999999 1SM=';
  await openWeather(encodeTextUplinkFrames([rawText]));
  expect(screen.getByText(rawText)).toBeOnTheScreen();
  expect(screen.queryByText(/^[LM]?[IV]FR$/)).toBeNull();
});

test('filters by station and kind, and offers to clear a filter with no match', async () => {
  await openWeather(buildSampleUplinkFrames(NOW));
  await fillField('Filter by station', 'sfo');
  expect(listRowNames()).toEqual(['KSFO METAR', 'KSFO TAF']);
  await pressControl('TAF');
  expect(listRowNames()).toEqual(['KSFO TAF']);
  await fillField('Filter by station', 'jfk');
  expect(screen.getByText('No matching reports')).toBeOnTheScreen();
  await pressControl('Show all reports');
  expect(listRowNames()).toContain('KHAF METAR');
});

test('the station page shows the forecast periods and earlier METARs', async () => {
  await openWeather(buildSampleUplinkFrames(NOW));
  await fillField('Filter by station', 'sfo');
  await pressControl(/^KSFO METAR/);
  expect(screen.getAllByText(/^\w{3} \d\d:\d\d – /)).toHaveLength(5);
  expect(screen.getByText('At times')).toBeOnTheScreen();
  expect(
    screen
      .getAllByText(/^METAR KSFO/)
      .map(text => text.props.children.slice(11, 18)),
  ).toEqual(['101756Z', '101656Z', '101556Z']);
});

test('movement neither reorders nor re-renders the list between position samples', async () => {
  const frames = encodeTextUplinkFrames([METAR, METAR.replace('KSFO', 'KOAK')]);
  const { sendFrames, advanceClock } = await openWeather([
    AT_SAN_CARLOS,
    ...frames,
  ]);
  const summarizeReport = jest.spyOn(summaries, 'summarizeReport');
  async function stayAtOakland(secondCount) {
    for (let second = 0; second < secondCount; second++) {
      sendFrames(AT_OAKLAND);
      await advanceClock(1000);
    }
  }

  await stayAtOakland(29);
  expect(summarizeReport).not.toHaveBeenCalled();
  expect(screen.queryByText(/· 0\.\d NM/)).toBeNull();
  await stayAtOakland(1);
  expect(screen.getByText(/· 0\.\d NM/)).toBeOnTheScreen();
});

test('decodes only the rows near the viewport', async () => {
  const summarizeReport = jest.spyOn(summaries, 'summarizeReport');
  const records = Array.from({ length: 500 }, (_, index) =>
    METAR.replace('KSFO', `Q${100 + index}`),
  );
  await openWeather(encodeTextUplinkFrames(records));
  expect(summarizeReport.mock.calls.length).toBeGreaterThan(0);
  expect(summarizeReport.mock.calls.length).toBeLessThan(50);
});

test('shows reports and a notice when the database fails', async () => {
  const platform = createTestPlatform();
  platform.sql.openError = new Error('disk I/O error');
  await openWeather(encodeTextUplinkFrames([METAR]), { platform });
  expect(screen.getByText('Weather can’t be saved')).toBeOnTheScreen();
  expect(screen.getByText(METAR)).toBeOnTheScreen();
});
