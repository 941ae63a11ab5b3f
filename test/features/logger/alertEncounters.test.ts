import {
  encodeOwnShipReport,
  encodeTrafficReport,
} from '../../../dev/simulator/gdl90';
import { AlertEncounters } from '../../../src/features/logger/utils/alertEncounters';
import { computeDestination } from '../../../src/shared/utils/geodesy';
import { startTestServices } from '../../support/startTestServices';
import { OPEN_OCEAN } from './startTestLogger';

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

test('simultaneous targets each have an alert, and a non-alerting one has none', () => {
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
  expect(encounters.takeChangedAlerts().map(([, { level }]) => level)).toEqual([
    'converging',
    'caution',
  ]);
});
