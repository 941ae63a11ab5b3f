import fc from 'fast-check';

import {
  computeClockPosition,
  computeTurnDeg,
} from '../../../src/shared/utils/angles';
import {
  computeBearingDeg,
  computeDestination,
  computeDistanceNm,
} from '../../../src/shared/utils/geodesy';

const LOS_ANGELES = { lat: 33 + 57 / 60, lon: -(118 + 24 / 60) };
const NEW_YORK = { lat: 40 + 38 / 60, lon: -(73 + 47 / 60) };
const SEEDED = { seed: 1, numRuns: 500 };

function buildRange(min, max) {
  return fc.double({ min, max, noNaN: true });
}

/** Half of the values lie within a degree of either end of the range. */
function buildCoordinate(limit) {
  return fc.oneof(
    buildRange(-limit, limit),
    buildRange(-limit, limit),
    buildRange(limit - 1, limit),
    buildRange(-limit, 1 - limit),
  );
}

const anyPosition = fc.record({
  lat: buildCoordinate(90),
  lon: buildCoordinate(180),
});

test('measures Los Angeles to New York as 2,145.17 NM', () => {
  expect(computeDistanceNm(LOS_ANGELES, NEW_YORK)).toBeCloseTo(2145.17, 2);
});

test('gives Los Angeles to New York an initial bearing of 65.89 degrees', () => {
  expect(computeBearingDeg(LOS_ANGELES, NEW_YORK)).toBeCloseTo(65.89, 2);
});

test('measures across the antimeridian', () => {
  expect(
    computeDistanceNm({ lat: 0, lon: 179.99 }, { lat: 0, lon: -179.99 }),
  ).toBeCloseTo(1.2, 2);
});

test('a destination lies at the given distance, also at the poles and the antimeridian', () => {
  fc.assert(
    fc.property(
      anyPosition,
      buildRange(0, 360),
      buildRange(0, 500),
      (origin, bearingDeg, distanceNm) => {
        expect(
          computeDistanceNm(
            origin,
            computeDestination(origin, bearingDeg, distanceNm),
          ),
        ).toBeCloseTo(distanceNm, 4);
      },
    ),
    SEEDED,
  );
});

test('the bearing and distance between two positions lead from one to the other', () => {
  fc.assert(
    fc.property(anyPosition, anyPosition, (from, to) => {
      const reached = computeDestination(
        from,
        computeBearingDeg(from, to),
        computeDistanceNm(from, to),
      );
      expect(computeDistanceNm(reached, to)).toBeLessThan(0.001);
    }),
    SEEDED,
  );
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
])(
  'the shortest turn from %i to %i is %i degrees',
  (fromDeg, toDeg, expectedDeg) => {
    expect(computeTurnDeg(fromDeg, toDeg)).toBe(expectedDeg);
  },
);

test.each([
  [0, 0, 12],
  [350, 0, 12],
  [100, 42, 2],
  [0, 90, 9],
])(
  'bearing %i on track %i is %i o’clock',
  (bearingDeg, trackDeg, expectedHour) => {
    expect(computeClockPosition(bearingDeg, trackDeg)).toBe(expectedHour);
  },
);
