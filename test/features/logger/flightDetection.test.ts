import { useLoggerStore } from '../../../src/store/loggerStore';
import { logSegments, OPEN_OCEAN } from './startTestLogger';

test.each([
  ['35 kt is no takeoff', [[90, 35]], []],
  ['a takeoff needs 3 s above 35 kt', [[3, 36]], []],
  [
    'takeoffAt is the start of the window',
    [
      [5, 10],
      [4, 36],
    ],
    [['airborne', 5, 7]],
  ],
  [
    'a slow fix resets the takeoff window',
    [
      [3, 40],
      [1, 35],
      [3, 40],
    ],
    [],
  ],
  [
    'unknown speed resets the takeoff window',
    [
      [3, 40],
      [1, null],
      [3, 40],
    ],
    [],
  ],
  ['a 6 s gap resets the takeoff window', [[1, 40], [5], [3, 40]], []],
  [
    'a 5 s gap keeps the takeoff window',
    [[1, 40], [4], [1, 40]],
    [['airborne', 0, 5]],
  ],
  [
    '25 kt is no landing',
    [
      [70, 40],
      [21, 25],
    ],
    [['airborne', 0, 90]],
  ],
  [
    'a landing needs 15 s below 25 kt',
    [
      [70, 40],
      [15, 24],
    ],
    [['airborne', 0, 84]],
  ],
  [
    'the track ends at the start of the landing window',
    [
      [71, 40],
      [16, 24],
    ],
    [['complete', 0, 71]],
  ],
  [
    'unknown speed resets the landing window',
    [
      [70, 40],
      [10, 10],
      [1, null],
      [16, 10],
    ],
    [['complete', 0, 81]],
  ],
  [
    'a 6 s gap resets the landing window',
    [[70, 40], [10, 10], [5], [16, 10]],
    [['complete', 0, 85]],
  ],
  [
    'a 59 s flight is discarded',
    [
      [59, 40],
      [20, 0],
    ],
    [],
  ],
  [
    'a 60 s flight is kept',
    [
      [60, 40],
      [20, 0],
    ],
    [['complete', 0, 60]],
  ],
  [
    '90 s of silence does not split a flight',
    [[60, 90], [90], [60, 90], [20, 0]],
    [['complete', 0, 210]],
  ],
  [
    'a flight stays airborne for 10 min of silence',
    [[61, 90], [598]],
    [['airborne', 0, 60]],
  ],
  [
    '10 min of silence interrupts a flight',
    [[61, 90], [600]],
    [['interrupted', 0, 60]],
  ],
  [
    '10 min of unknown speed interrupts a flight',
    [
      [61, 90],
      [610, null],
    ],
    [['interrupted', 0, 658]],
  ],
  ['an interrupted flight under 60 s is discarded', [[59, 90], [600]], []],
])('%s', async (_title, segments, expectedOutline) => {
  expect((await logSegments(...segments)).outline).toEqual(expectedOutline);
});

test('a complete flight has its ends, statistics and tail number', async () => {
  const { flights } = await logSegments(
    [60, 60, 100],
    [60, 120, 2500],
    [20, 10, 100],
  );

  const [{ points, ...flight }] = flights;
  expect(flight).toEqual({
    id: expect.stringMatching(/^[0-9a-f-]{36}$/),
    state: 'complete',
    takeoffAt: points[0].t,
    landingAt: points[0].t + 120_000,
    depLat: OPEN_OCEAN.lat,
    depLon: OPEN_OCEAN.lon,
    arrLat: points.at(-1).lat,
    arrLon: points.at(-1).lon,
    depLabel: '',
    arrLabel: '',
    notes: '',
    peakGsKt: 120,
    maxAltFt: 2500,
    distanceNm: expect.closeTo(3, 6),
    tailNumber: 'N123AB',
    landingCount: 1,
    alerts: [],
  });
});

test('an interrupted flight has no arrival', async () => {
  const { flights } = await logSegments([61, 90], [600]);
  expect(flights[0]).toMatchObject({
    landingAt: null,
    arrLat: null,
    arrLon: null,
    landingCount: 0,
  });
});

test('the store shows the active flight in whole minutes until the landing', async () => {
  const { flights, sendFixes } = await logSegments([150, 90]);
  expect(useLoggerStore.getState().activeFlight).toEqual({
    id: flights[0].id,
    durationMs: 120_000,
  });
  await sendFixes(16, { gsKt: 0 });
  expect(useLoggerStore.getState().activeFlight).toBeNull();
});
