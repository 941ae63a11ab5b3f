import { statSync } from 'node:fs';

import {
  findAirportByIdentifier,
  findNearestAirport,
  getAirportLabel,
  listAirportsInBounds,
} from '../../../src/features/airports/utils/airportLookup';
import {
  computeDestination,
  computeDistanceNm,
} from '../../../src/shared/utils/geodesy';

const BAY_AREA = [-122.6, 37.3, -121.8, 37.9];

function listIdentifiers(bbox, maxCount) {
  return listAirportsInBounds(bbox, maxCount).map(
    ({ identifier }) => identifier,
  );
}

test('the table is under 3 MB', () => {
  const tablePath = require.resolve(
    '../../../src/features/airports/data/airports.generated.json',
  );
  expect(statSync(tablePath).size).toBeLessThan(3_000_000);
});

describe('findAirportByIdentifier', () => {
  test.each([
    ['KGFK', 'Grand Forks International Airport', 47.95, -97.18, 845],
    ['KHAF', 'Half Moon Bay Airport', 37.51, -122.5, 66],
    ['KSQL', 'San Carlos Airport', 37.51, -122.25, 5],
    ['KPAO', 'Palo Alto Airport', 37.46, -122.11, 4],
  ])('finds %s', (identifier, name, lat, lon, elevationFt) => {
    expect(findAirportByIdentifier(identifier)).toMatchObject({
      identifier,
      name,
      lat: expect.closeTo(lat),
      lon: expect.closeTo(lon),
      elevationFt,
    });
  });

  test('resolves the K prefix of a weather station to the local code', () => {
    expect(findAirportByIdentifier('ko69').identifier).toBe('O69');
  });

  test.each(['', 'K', 'KGF', 'KGFKX', 'K???'])(
    'returns null for "%s"',
    code => {
      expect(findAirportByIdentifier(code)).toBeNull();
    },
  );
});

describe('findNearestAirport', () => {
  test.each([
    [2.99, 'KHAF'],
    [3.01, undefined],
  ])(
    'at %d NM with a 3 NM limit finds %s',
    (distanceNm, expectedIdentifier) => {
      const airport = findAirportByIdentifier('KHAF');
      const position = computeDestination(airport, 270, distanceNm);
      expect(findNearestAirport(position, 3)?.identifier).toBe(
        expectedIdentifier,
      );
    },
  );

  test('agrees with a scan of all airports at tile edges, the antimeridian and the poles', () => {
    const airports = listAirportsInBounds([-180, -90, 180, 90], Infinity);
    expect(airports.length).toBeGreaterThan(40_000);
    for (const [lat, lon] of [
      [33, -97],
      [51.5, 0],
      [-16.7, 179.99],
      [-16.5, -179.99],
      [-90, 0],
      [90, 180],
    ]) {
      const distances = airports.map(airport =>
        computeDistanceNm({ lat, lon }, airport),
      );
      const minDistanceNm = Math.min(...distances);
      expect(findNearestAirport({ lat, lon }, 30)).toBe(
        minDistanceNm <= 30 ? airports[distances.indexOf(minDistanceNm)] : null,
      );
    }
  });
});

describe('listAirportsInBounds', () => {
  test('keeps the largest airports when maxCount truncates', () => {
    expect(listIdentifiers(BAY_AREA, 3).sort()).toEqual([
      'KOAK',
      'KSFO',
      'KSJC',
    ]);
  });

  test('includes small airfields and excludes airports outside the box', () => {
    const identifiers = listIdentifiers(BAY_AREA, 100);
    expect(identifiers).toContain('KHAF');
    expect(identifiers).not.toContain('KCCR');
  });

  test.each([-178, 182])('crosses the antimeridian with east=%d', east => {
    expect(listIdentifiers([177, -19, east, -16], 100)).toEqual(
      expect.arrayContaining(['NFFN', 'NFNM']),
    );
  });
});

test('getAirportLabel uses the name where there is no published code', () => {
  expect(getAirportLabel({ identifier: 'DE-0224', name: 'Reute' })).toBe(
    'Reute',
  );
  expect(getAirportLabel({ identifier: 'O69', name: 'Petaluma' })).toBe('O69');
});
