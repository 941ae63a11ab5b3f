import { findAirportByIdentifier } from '../../../src/features/airports/utils/airportLookup';
import { startTestLogger } from './startTestLogger';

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
