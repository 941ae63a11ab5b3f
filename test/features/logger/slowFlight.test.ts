import { logSegments } from './startTestLogger';

const CLIMB = [
  [10, 60],
  [60, 60, 3000],
];
const LANDING = [20, 10];

test.each([
  [
    'continues 500 ft above the takeoff altitude',
    [
      [60, 18, 600],
      [30, 60, 600],
    ],
    1,
  ],
  [
    'does not continue 499 ft above it',
    [
      [60, 18, 599],
      [30, 60, 599],
    ],
    2,
  ],
  [
    'continues after 10 min',
    [
      [600, 18, 3000],
      [30, 60, 3000],
    ],
    1,
  ],
  [
    'does not continue after more than 10 min',
    [
      [601, 18, 3000],
      [30, 60, 3000],
    ],
    2,
  ],
  [
    'does not continue after 4 kt in the landing window',
    [
      [1, 4, 3000],
      [60, 18, 3000],
      [30, 60, 3000],
    ],
    2,
  ],
  [
    'does not continue after 4 kt later on',
    [
      [60, 18, 3000],
      [1, 4, 3000],
      [30, 60, 3000],
    ],
    2,
  ],
  [
    'does not continue at an unknown altitude',
    [
      [60, 18, 3000],
      [30, 60, null],
    ],
    2,
  ],
])('%s', async (_title, segments, expectedFlightCount) => {
  const { flights } = await logSegments(...CLIMB, ...segments);
  expect(flights).toHaveLength(expectedFlightCount);
});

test('completes the flight on time', async () => {
  const { outline } = await logSegments(...CLIMB, [16, 18, 3000]);
  expect(outline).toEqual([['complete', 0, 70]]);
});

test('a continued flight has the points in between, each emitted once, and one landing', async () => {
  const { flights, emittedPoints, convertToSec } = await logSegments(
    ...CLIMB,
    [60, 18, 3500],
    [30, 60, 3000],
    LANDING,
  );

  const [flight] = flights;
  expect(flight.points.map(({ t }) => convertToSec(t))).toEqual(
    Array.from({ length: 81 }, (_, index) => index * 2),
  );
  expect(emittedPoints.slice(0, 81)).toEqual(flight.points);
  expect(flight).toMatchObject({ maxAltFt: 3500, landingCount: 1 });
});

test('a deleted flight is not continued', async () => {
  const logger = await logSegments(...CLIMB, [30, 18, 3000]);
  await logger.services.logbook.deleteFlight(logger.flights[0].id);
  await logger.sendFixes(10, { gsKt: 60 });

  const flights = await logger.readFlights();
  expect(
    flights.map(({ takeoffAt }) => logger.convertToSec(takeoffAt)),
  ).toEqual([100]);
});

test('an edited flight is continued with its edits', async () => {
  const logger = await logSegments(...CLIMB, [30, 18, 3000]);
  await logger.services.logbook.editFlight(logger.flights[0].id, {
    notes: 'Slow flight',
  });
  await logger.sendFixes(10, { gsKt: 60 });

  expect(await logger.readFlights()).toMatchObject([
    { state: 'airborne', notes: 'Slow flight', landingAt: null },
  ]);
});
