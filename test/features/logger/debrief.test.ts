import {
  encodeOwnShipReport,
  encodeTrafficReport,
} from '../../../dev/simulator/gdl90';
import { findAirportByIdentifier } from '../../../src/features/airports/utils/airportLookup';
import { AlertEncounters } from '../../../src/features/logger/utils/alertEncounters';
import { computeDestination } from '../../../src/shared/utils/geodesy';
import { startTestServices } from '../../support/startTestServices';
import { OPEN_OCEAN, startTestLogger } from './startTestLogger';

const HALF_MOON_BAY = findAirportByIdentifier('KHAF');

/** Takes off at KHAF at 66 ft, and stays within 3 NM of it for 4 min. */
async function startAirborneLogger() {
  const logger = await startTestLogger({ position: HALF_MOON_BAY });
  await logger.sendFixes(60, { gsKt: 40, mslAltFt: 66 });
  const [{ id }] = await logger.readFlights();
  return { ...logger, id };
}

test('labels are the airports within 3 NM of the ends', async () => {
  const { sendFixes, readFlights } = await startAirborneLogger();
  await sendFixes(16, { gsKt: 0 });
  expect(await readFlights()).toMatchObject([
    { depLabel: 'KHAF', arrLabel: 'KHAF' },
  ]);
});

test('an arrival beyond 3 NM has no label', async () => {
  const { sendFixes, readFlights } = await startAirborneLogger();
  await sendFixes(120, { gsKt: 120, trackDeg: 270 });
  await sendFixes(16, { gsKt: 0 });
  expect(await readFlights()).toMatchObject([
    { depLabel: 'KHAF', arrLabel: '' },
  ]);
});

test('edits to an airborne flight survive later points and the landing', async () => {
  const { services, id, sendFixes, readFlights } = await startAirborneLogger();
  const edits = {
    depLabel: '',
    arrLabel: 'Home',
    notes: 'Gusty',
    tailNumber: 'N5XY',
  };
  await services.logbook.editFlight(id, edits);
  await sendFixes(10);
  await sendFixes(16, { gsKt: 0 });
  expect(await readFlights()).toMatchObject([{ ...edits, state: 'complete' }]);
});

test('later landings add to an edited landingCount', async () => {
  const { services, id, sendFixes, readFlights } = await startAirborneLogger();
  await services.logbook.editFlight(id, { landingCount: 5 });
  await sendFixes(10, { mslAltFt: 1000 });
  await sendFixes(10, { mslAltFt: 66 });
  expect(await readFlights()).toMatchObject([{ landingCount: 6 }]);
});

test('the flight that is being logged cannot be deleted', async () => {
  const { services, id, readFlights } = await startAirborneLogger();
  await expect(services.logbook.deleteFlight(id)).rejects.toThrow(
    'being logged',
  );
  expect(await readFlights()).toHaveLength(1);
});

test('the summary of an airborne flight is updated each minute', async () => {
  const { services, id, sendFixes } = await startAirborneLogger();
  await sendFixes(70);
  expect((await services.logbook.readFlightSummary(id)).durationMs).toBe(
    122_000,
  );
});

test('events report the start, each point and the end in order', async () => {
  const { services, sendFixes } = await startTestLogger();
  const names = [];
  for (const name of ['flightStart', 'point', 'flightEnd']) {
    services.logger.events.on(name, () => names.push(name));
  }
  await sendFixes(4, { gsKt: 60 });
  await sendFixes(16, { gsKt: 0 });
  expect(names).toEqual([
    'flightStart',
    ...Array(10).fill('point'),
    'flightEnd',
  ]);
});

describe('alerts', () => {
  async function logEncounter(gsKt) {
    const { services, sendFrames, advanceClock } = await startTestServices();
    const distancesNm = [6, 6, 6, 6, 6, 1.8, 1.5, 0.8, 0.6, 0.9, 1.5, 6, 6, 6];
    for (const distanceNm of distancesNm) {
      sendFrames(
        encodeOwnShipReport({ ...OPEN_OCEAN, gsKt, altFt: 3000 }),
        encodeTrafficReport({
          ...computeDestination(OPEN_OCEAN, 90, distanceNm),
          address: 0xa00001,
          callsign: 'N88TB',
          altFt: 3300,
          gsKt,
        }),
      );
      await advanceClock(1000);
    }
    return services.logbook.readAllFlights();
  }

  test('an encounter is stored once with its highest level and closest approach', async () => {
    const [{ takeoffAt, alerts }] = await logEncounter(90);
    expect(alerts).toEqual([
      {
        t: takeoffAt + 5000,
        lat: expect.closeTo(OPEN_OCEAN.lat, 3),
        lon: expect.closeTo(OPEN_OCEAN.lon, 3),
        level: 'warning',
        label: 'N88TB',
        closestDistanceNm: expect.closeTo(0.6),
        closestRelAltFt: 300,
      },
    ]);
  });

  const CONVERGING_TARGET = {
    icaoHex: 'A00001',
    label: 'N1',
    alertLevel: 'none',
    converging: true,
    distanceNm: 3,
    relAltFt: null,
  };

  test.each([
    [30_000, [0]],
    [30_001, [0, 1]],
  ])(
    'an alert that returns after %d ms has the indexes %j',
    (delayMs, expectedIndexes) => {
      const encounters = new AlertEncounters();
      encounters.recordTargets([CONVERGING_TARGET], OPEN_OCEAN, 0);
      encounters.recordTargets([CONVERGING_TARGET], OPEN_OCEAN, delayMs);
      expect(encounters.takeChangedAlerts().map(([index]) => index)).toEqual(
        expectedIndexes,
      );
    },
  );

  test('simultaneous targets each have an alert, and a quiet one has none', () => {
    const encounters = new AlertEncounters();
    encounters.recordTargets(
      [
        CONVERGING_TARGET,
        { ...CONVERGING_TARGET, icaoHex: 'A00002', alertLevel: 'caution' },
        { ...CONVERGING_TARGET, icaoHex: 'A00003', converging: false },
      ],
      OPEN_OCEAN,
      0,
    );
    expect(
      encounters.takeChangedAlerts().map(([, { level }]) => level),
    ).toEqual(['converging', 'caution']);
  });
});
