import fc from 'fast-check';

import {
  applyFix,
  applyTime,
  INITIAL_MACHINE,
} from '../../../src/features/logger/utils/loggerMachine';
import { useLoggerStore } from '../../../src/store/loggerStore';
import { OPEN_OCEAN, startTestLogger } from './startTestLogger';

/** Segments are `[durationSec, gsKt, mslAltFt]`; an undefined `gsKt` is silence. */
async function logSegments(...segments) {
  const logger = await startTestLogger();
  for (const [durationSec, gsKt, mslAltFt = 100] of segments) {
    await (gsKt === undefined
      ? logger.advanceClock(durationSec * 1000)
      : logger.sendFixes(durationSec, { gsKt, mslAltFt }));
  }
  const flights = await logger.readFlights();
  const outline = flights.map(({ state, takeoffAt, points }) => [
    state,
    logger.convertToSec(takeoffAt),
    logger.convertToSec(points.at(-1).t),
  ]);
  return { ...logger, flights, outline };
}

describe('takeoff and landing', () => {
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
});

describe('slow flight', () => {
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
});

describe('track points', () => {
  test.each([
    [10, [0, 2, 4]],
    [349, [0, 2, 4, 5]],
  ])(
    'a turn from 0 to %d degrees gives points at %j s',
    async (trackDeg, expectedTimes) => {
      const { sendFixes, readFlights, convertToSec } = await logSegments([
        5, 90,
      ]);
      await sendFixes(1, { trackDeg });

      const [{ points }] = await readFlights();
      expect(points.map(({ t }) => convertToSec(t))).toEqual(expectedTimes);
    },
  );

  test.each([
    [2800, 2800],
    [null, null],
  ])(
    'without mslAltFt, altFt=%s is logged as %s',
    async (altFt, expectedAltFt) => {
      const { sendFixes, readFlights } = await startTestLogger();
      await sendFixes(5, { gsKt: 90, mslAltFt: null, altFt });

      const [{ maxAltFt, points }] = await readFlights();
      expect([maxAltFt, points[0].altFt]).toEqual([
        expectedAltFt,
        expectedAltFt,
      ]);
    },
  );

  test('a position jump is ignored', async () => {
    const { sendFix, sendFixes, readFlights } = await logSegments([10, 90]);
    sendFix({ lat: 36, gsKt: 900 });
    await sendFixes(11);

    const [{ distanceNm, peakGsKt }] = await readFlights();
    expect([distanceNm, peakGsKt]).toEqual([expect.closeTo(0.5, 6), 90]);
  });

  test('a jump that lasts 30 s resumes the track and adds no distance', async () => {
    const { sendFixes, readFlights } = await logSegments([11, 90]);
    await sendFixes(41, { lat: 37 });

    const [{ distanceNm, points }] = await readFlights();
    expect(points.at(-1).lat).toBeGreaterThan(37);
    expect(distanceNm).toBeCloseTo(0.5, 6);
  });

  test.each([-3_600_000, 3_600_000])(
    'a wall clock change of %d ms moves no stored time',
    async offsetMs => {
      const { platform, sendFixes, readFlights } = await logSegments([40, 90]);
      platform.clock.shiftEpoch(offsetMs);
      await sendFixes(40);
      await sendFixes(16, { gsKt: 0 });

      const [{ takeoffAt, landingAt, points }] = await readFlights();
      expect([landingAt - takeoffAt, points.length]).toEqual([80_000, 41]);
    },
  );

  test('a wall clock change on the ground applies to the next flight', async () => {
    const { platform, sendFixes, readFlights, convertToSec } =
      await logSegments([10, 0]);
    platform.clock.shiftEpoch(-3_600_000);
    await sendFixes(5, { gsKt: 90 });

    expect(convertToSec((await readFlights())[0].takeoffAt)).toBe(-3590);
  });

  test('stored times increase and end at the landing for any sequence of fixes', () => {
    const segmentArbitrary = fc.record({
      fixCount: fc.integer({ min: 1, max: 40 }),
      intervalMs: fc.constantFrom(0, 0.3, 200, 1000, 4000, 7000),
      gsKt: fc.constantFrom(null, 0, 18, 18, 30, 90, 90),
      altFt: fc.constantFrom(null, 100, 3000),
      clockOffsetMs: fc.constantFrom(0, -60_000),
    });
    fc.assert(
      fc.property(
        fc.array(segmentArbitrary, { minLength: 30, maxLength: 60 }),
        segments => {
          let machine = INITIAL_MACHINE;
          let monotonicMs = 0;
          let times = [];
          for (const {
            fixCount,
            intervalMs,
            clockOffsetMs,
            ...values
          } of segments) {
            for (let index = 0; index < fixCount; index++) {
              const epochMs = monotonicMs + clockOffsetMs;
              const fix = {
                ...OPEN_OCEAN,
                ...values,
                monotonicMs,
                epochMs,
                trackDeg: index * 20,
              };
              const step = applyFix(
                applyTime(machine, monotonicMs).machine,
                fix,
              );
              machine = step.machine;
              monotonicMs += intervalMs;
              if (step.event) {
                const { type, points, progress } = step.event;
                times = (type === 'takeoff' ? [] : times)
                  .concat(points.map(({ t }) => t))
                  .filter(t => t <= progress.lastPoint.t);
                expect(times.findIndex((t, at) => t <= times[at - 1])).toBe(-1);
                expect([times[0], times.at(-1)]).toEqual([
                  progress.firstPoint.t,
                  progress.lastPoint.t,
                ]);
              }
            }
          }
        },
      ),
      { seed: 1 },
    );
  });
});

test.each([
  [999, 1998],
  [200, 2000],
  [100, 2000],
])(
  'fixes every %i ms give a point every %i ms',
  async (fixIntervalMs, expectedIntervalMs) => {
    const { sendFix, advanceClock, emittedPoints } = await startTestLogger();
    while (emittedPoints.length < 5) {
      sendFix({ gsKt: 60 });
      await advanceClock(fixIntervalMs);
    }
    expect(emittedPoints[4].t - emittedPoints[0].t).toBe(
      4 * expectedIntervalMs,
    );
  },
);

test('a speed that no aircraft can fly is unknown', async () => {
  const { sendFix, sendFixes, readFlights } = await startTestLogger();
  await sendFixes(6, { gsKt: 90 });
  sendFix({ gsKt: 4094 });
  await sendFixes(2);
  expect(await readFlights()).toMatchObject([{ peakGsKt: 90 }]);
});
