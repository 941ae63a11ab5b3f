import {
  FlightWriter,
  MAX_PENDING_POINT_COUNT,
} from '../../../src/features/logger/services/flightWriter';
import { useLoggerStore } from '../../../src/store/loggerStore';
import { buildCircuits } from '../../../dev/standins/sampleFlights';
import {
  createTestPlatform,
  startTestServices,
} from '../../support/startTestServices';
import { startTestLogger } from './startTestLogger';

function throwDiskFull() {
  throw new Error('database or disk is full');
}

/** Takeoff, a landing that is slow flight, its continuation and the final landing. */
async function flyLesson({ advanceClock, sendFixes }) {
  await sendFixes(4, { gsKt: 60 });
  await advanceClock(56_000);
  await sendFixes(3, { mslAltFt: 3000 });
  await sendFixes(18, { gsKt: 18 });
  await sendFixes(5, { gsKt: 60 });
  await sendFixes(16, { gsKt: 0, mslAltFt: 100 });
}

function removeIds(flights) {
  return flights.map(({ points, ...flight }) => ({
    ...flight,
    id: null,
    points: points.map(point => ({ ...point, flightId: null })),
  }));
}

/** Flies the lesson, and fails each statement for whose index `isFailing` is true. */
async function logLesson(isFailing) {
  const logger = await startTestLogger();
  const { sql, clock } = logger.platform;
  const result = { ...logger, statementCount: 0, firstFailureAt: null };
  sql.onStatement = () => {
    if (isFailing(result.statementCount++)) {
      result.firstFailureAt ??= clock.getEpochMs();
      throwDiskFull();
    }
  };
  await flyLesson(logger);
  sql.onStatement = null;
  return result;
}

describe('a fault at each statement of a flight', () => {
  let statementCount;
  let expectedFlights;

  beforeAll(async () => {
    const logger = await logLesson(() => false);
    statementCount = logger.statementCount;
    expectedFlights = removeIds(await logger.readFlights());
  });

  test.each([
    ['once', (index, faultIndex) => index === faultIndex],
    ['until after the landing', (index, faultIndex) => index >= faultIndex],
  ])('loses nothing when writes fail %s', async (_title, isFailing) => {
    expect(expectedFlights).toMatchObject([
      { state: 'complete', landingCount: 1 },
    ]);
    for (let faultIndex = 0; faultIndex < statementCount; faultIndex++) {
      const logger = await logLesson(index => isFailing(index, faultIndex));
      await logger.advanceClock(4000);

      expect(removeIds(await logger.readFlights())).toEqual(expectedFlights);
      expect(useLoggerStore.getState().hasWriteError).toBe(false);
    }
  });

  test('loses at most 4 s of a flight over 60 s when the process dies', async () => {
    const [{ takeoffAt, points: expectedPoints }] = expectedFlights;
    let checkedCount = 0;
    for (let faultIndex = 0; faultIndex < statementCount; faultIndex++) {
      const { platform, firstFailureAt } = await logLesson(
        index => index >= faultIndex,
      );
      const { services } = await startTestServices({ platform });
      const [flight] = removeIds(await services.logbook.readAllFlights());

      // A flight that was completed for slow flight ends at that landing.
      const keptUntil = flight?.landingAt ?? firstFailureAt - 4000;
      if (keptUntil >= takeoffAt + 60_000) {
        const keptPoints = expectedPoints.filter(({ t }) => t <= keptUntil);
        expect(flight.state).not.toBe('airborne');
        expect(flight.points.slice(0, keptPoints.length)).toEqual(keptPoints);
        checkedCount++;
      }
    }
    expect(checkedCount).toBeGreaterThan(statementCount / 2);
  });
});

describe('launch', () => {
  async function restartAfter(durationSec) {
    const logger = await startTestLogger();
    await logger.sendFixes(durationSec, { gsKt: 90 });
    const restarted = await startTestLogger({ platform: logger.platform });
    return { ...restarted, emittedPoints: logger.emittedPoints };
  }

  test('marks an airborne flight interrupted, with its points and no arrival', async () => {
    const { services, readFlights, emittedPoints } = await restartAfter(91);

    expect(await readFlights()).toMatchObject([
      {
        state: 'interrupted',
        landingAt: null,
        arrLat: null,
        points: emittedPoints,
      },
    ]);
    expect((await services.logbook.readLogbook()).totals.durationMs).toBe(
      90_000,
    );
  });

  test('discards an airborne flight under 60 s', async () => {
    expect(await (await restartAfter(59)).readFlights()).toEqual([]);
  });

  test('logs the rest as a flight that joins the interrupted one', async () => {
    const { services, sendFixes, readFlights } = await restartAfter(91);
    await sendFixes(60, { gsKt: 90 });
    await sendFixes(16, { gsKt: 0 });

    await services.logbook.joinWithPreviousFlight((await readFlights())[1].id);
    expect((await services.logbook.readLogbook()).flights).toMatchObject([
      { state: 'complete', durationMs: 151_000, landingCount: 1 },
    ]);
  });
});

test('a database that cannot be opened is reported in flight, and gets the flight once it opens', async () => {
  const platform = createTestPlatform();
  platform.sql.openError = new Error('unable to open database file');
  const { sendFixes, readFlights, emittedPoints } = await startTestLogger({
    platform,
  });
  await sendFixes(5);
  expect(useLoggerStore.getState().hasWriteError).toBe(false);

  await sendFixes(20, { gsKt: 90 });
  expect(useLoggerStore.getState().hasWriteError).toBe(true);

  platform.sql.openError = null;
  await sendFixes(4);
  expect(useLoggerStore.getState().hasWriteError).toBe(false);
  expect(await readFlights()).toMatchObject([
    { state: 'airborne', points: emittedPoints },
  ]);
});

test('flushWrites retries a failed write at once', async () => {
  const { platform, services, sendFixes, readFlights } =
    await startTestLogger();
  platform.sql.onStatement = sql => sql.includes('INSERT') && throwDiskFull();
  await sendFixes(10, { gsKt: 90 });
  platform.sql.onStatement = null;

  await services.logger.flushWrites();
  expect((await readFlights())[0].points).toHaveLength(5);
});

test('a backlog over the limit is thinned and keeps both ends', async () => {
  const { services } = await startTestServices();
  const writer = new FlightWriter(services.database);
  const flight = { ...buildCircuits(), state: 'airborne', landingAt: null };
  const pointCount = MAX_PENDING_POINT_COUNT * 3;
  for (let start = 0; start < pointCount; start += 1000) {
    const points = Array.from({ length: 1000 }, (_, index) => ({
      ...flight.points[0],
      t: start + index,
    }));
    writer.enqueueWrite({
      previous: null,
      flight,
      points,
      alerts: [],
      isDiscarded: false,
      isPublished: false,
    });
  }
  await writer.flushWrites();

  const [{ points }] = await services.logbook.readAllFlights();
  expect(points.length).toBeLessThanOrEqual(MAX_PENDING_POINT_COUNT);
  expect([points[0].t, points.at(-1).t]).toEqual([0, pointCount - 1]);
});
