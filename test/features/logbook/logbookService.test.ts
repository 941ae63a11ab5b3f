import {
  buildBayTour,
  buildCircuits,
  buildInterruptedFlight,
  buildSampleLogbook,
} from '../../../dev/standins/sampleFlights';
import { TRACK_PAGE_SIZE } from '../../../src/features/logbook/services/trackRepository';
import { useLogbookStore } from '../../../src/store/logbookStore';
import { startLogbook } from './startLogbook';

function computeSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

describe('storage', () => {
  test('round-trips fractions, nulls, repeated times and text in any script', async () => {
    const flight = buildBayTour();
    Object.assign(flight, {
      depLabel: '007',
      arrLabel: "東京'); DROP TABLE flights;--",
      notes: ' مرحبا 🛩️\r\n\t"é" e\u0301 ',
      maxAltFt: null,
      tailNumber: null,
      landingCount: null,
    });
    Object.assign(flight.points[1], {
      t: flight.points[0].t,
      altFt: null,
      gsKt: null,
    });
    Object.assign(flight.points[2], {
      lat: 0.1 + 0.2,
      lon: 5e-324,
      altFt: 2 ** 31 + 0.5,
    });
    flight.alerts[0].closestRelAltFt = null;

    const { logbook } = await startLogbook([flight]);
    expect(await logbook.readAllFlights()).toEqual([flight]);
  });

  test.each([0, TRACK_PAGE_SIZE, TRACK_PAGE_SIZE + 1])(
    'round-trips %d points',
    async pointCount => {
      const flight = buildBayTour();
      flight.points.length = pointCount;
      const { logbook } = await startLogbook([flight]);
      expect((await logbook.readFlightDetail(flight.id)).points).toEqual(
        flight.points,
      );
    },
  );
});

describe('readLogbook', () => {
  test('lists the newest flights with the totals of all', async () => {
    const flights = buildSampleLogbook();
    const { logbook } = await startLogbook([...flights].reverse());

    expect(await logbook.readLogbook(2)).toMatchObject({
      flights: [{ id: flights[0].id }, { id: flights[1].id }],
      totals: {
        flightCount: 5,
        landingCount: 11,
        durationMs: computeSum(
          flights.map(({ takeoffAt, points }) => points.at(-1).t - takeoffAt),
        ),
        distanceNm: expect.closeTo(
          computeSum(flights.map(({ distanceNm }) => distanceNm)),
        ),
      },
    });
  });

  test('returns durations and thumbnails without reading a point', async () => {
    const flight = buildInterruptedFlight();
    const { driver, logbook } = await startLogbook([flight]);
    const statements = [];
    driver.onStatement = sql => statements.push(sql);

    expect((await logbook.readLogbook()).flights).toMatchObject([
      {
        durationMs: flight.points.at(-1).t - flight.takeoffAt,
        routeThumbnail: expect.stringMatching(/^\d+,\d+( \d+,\d+)+$/),
      },
    ]);
    expect(statements.join()).not.toContain('track_points');
  });

  test('returns zero totals for an empty logbook', async () => {
    const { logbook } = await startLogbook([]);
    expect(await logbook.readLogbook()).toEqual({
      flights: [],
      totals: { flightCount: 0, durationMs: 0, distanceNm: 0, landingCount: 0 },
    });
  });
});

describe('one flight', () => {
  const flight = buildCircuits();

  test('readFlightDetail finds a time for each landing', async () => {
    const { logbook } = await startLogbook([flight]);
    expect(
      (await logbook.readFlightDetail(flight.id)).landingTimes,
    ).toHaveLength(8);
  });

  test('an unknown id reads as null and cannot be edited', async () => {
    const { logbook } = await startLogbook([]);
    expect(await logbook.readFlightDetail('missing')).toBeNull();
    await expect(logbook.editFlight('missing', { notes: 'x' })).rejects.toThrow(
      'flightId=missing',
    );
  });

  test('editFlight changes only the given fields and raises the revision', async () => {
    const { logbook } = await startLogbook([flight]);
    const { revision } = useLogbookStore.getState();
    const edits = { notes: 'Solo', tailNumber: null, landingCount: 0 };
    await logbook.editFlight(flight.id, edits);

    expect(await logbook.readAllFlights()).toEqual([{ ...flight, ...edits }]);
    expect(useLogbookStore.getState().revision).toBe(revision + 1);
  });

  test('deleteFlight removes its points and alerts, and no other flight', async () => {
    const deletedFlight = buildBayTour();
    const { database, logbook } = await startLogbook([flight, deletedFlight]);
    await logbook.deleteFlight(deletedFlight.id);

    expect(await logbook.readAllFlights()).toEqual([flight]);
    expect(
      await database.executeSql(
        'SELECT COUNT(*) AS rowCount FROM track_points UNION ALL SELECT COUNT(*) FROM flight_alerts',
      ),
    ).toEqual([{ rowCount: flight.points.length }, { rowCount: 0 }]);
  });
});
