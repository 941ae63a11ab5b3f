import fc from 'fast-check';

import {
  computeDensityAltitudeFt,
  computePressureAltitudeFt,
  computeTrueAirspeed,
} from '../../../src/features/calculator/utils/atmosphere';
import { convertAmount } from '../../../src/features/calculator/utils/conversions';
import {
  computeWindComponents,
  solveWindTriangle,
} from '../../../src/features/calculator/utils/wind';
import { layOutWindTriangle } from '../../../src/features/calculator/utils/windDiagramLayout';
import {
  computeBearingDeg,
  computeDistanceNm,
} from '../../../src/shared/utils/geodesy';

// Expected values follow the FAA Pilot's Handbook and Ed Williams' Aviation Formulary.

test.each([
  [90, 120, 45, 40, 76.37, 88.33],
  [360, 90, 270, 10, 353.62, 89.44],
  [180, 180, 100, 18, 174.35, 176.0],
  [355, 100, 85, 20, 6.54, 97.98],
])(
  'course %i at %i kt in wind %i/%i gives heading %d and %d kt',
  (
    courseDeg,
    airspeedKt,
    windFromDeg,
    windSpeedKt,
    headingDeg,
    groundSpeedKt,
  ) => {
    const triangle = solveWindTriangle(courseDeg, airspeedKt, {
      windFromDeg,
      windSpeedKt,
    });
    expect(triangle.headingDeg).toBeCloseTo(headingDeg, 1);
    expect(triangle.groundSpeedKt).toBeCloseTo(groundSpeedKt, 1);
  },
);

test.each([
  [90, 50],
  [0, 50],
  [0, 40],
  [90, 40],
])(
  '40 kt northbound in wind %i/%i has no solution',
  (windFromDeg, windSpeedKt) => {
    expect(solveWindTriangle(0, 40, { windFromDeg, windSpeedKt })).toBeNull();
  },
);

test.each([
  [30, 60, 20, 17.32, 10],
  [180, 220, 30, 22.98, 19.28],
  [170, 140, 25, 21.65, -12.5],
  [90, 270, 10, -10, 0],
])(
  'runway heading %i in wind %i/%i has headwind %d and crosswind %d',
  (runwayDeg, windFromDeg, windSpeedKt, headwindKt, crosswindKt) => {
    const components = computeWindComponents(runwayDeg, {
      windFromDeg,
      windSpeedKt,
    });
    expect(components.headwindKt).toBeCloseTo(headwindKt, 1);
    expect(components.crosswindKt).toBeCloseTo(crosswindKt, 1);
  },
);

test('pressure altitude at 5,883 ft and 30.10 inHg is 5,718 ft', () => {
  expect(computePressureAltitudeFt(5883, 30.1)).toBeCloseTo(5718.1, 0);
});

test.each([
  [5718.1, 21.111, 7709.6],
  [8000, 18, 10_144.7],
  [0, -20, -4494],
])(
  'density altitude at %d ft and %d °C is %d ft',
  (pressureAltitudeFt, temperatureC, expectedFt) => {
    expect(
      computeDensityAltitudeFt({ pressureAltitudeFt, temperatureC }),
    ).toBeCloseTo(expectedFt, 0);
  },
);

test.each([
  [250, 10_000, -6.72, 287.67, 0.4523],
  [110, 8000, 18, 128.1, 0.1927],
])(
  '%i kt calibrated at %i ft and %d °C is %d kt true',
  (calibratedKt, pressureAltitudeFt, temperatureC, trueAirspeedKt, mach) => {
    const speed = computeTrueAirspeed(calibratedKt, {
      pressureAltitudeFt,
      temperatureC,
    });
    expect(speed.trueAirspeedKt).toBeCloseTo(trueAirspeedKt, 1);
    expect(speed.mach).toBeCloseTo(mach, 3);
  },
);

test('true airspeed has no solution above Mach 1', () => {
  expect(
    computeTrueAirspeed(600, { pressureAltitudeFt: 30_000, temperatureC: -45 }),
  ).toBeNull();
});

test('the great circle from Los Angeles to New York is 2,145.17 NM on 066°', () => {
  const from = { lat: 33 + 57 / 60, lon: -(118 + 24 / 60) };
  const to = { lat: 40 + 38 / 60, lon: -(73 + 47 / 60) };
  expect(computeDistanceNm(from, to)).toBeCloseTo(2145.17, 1);
  expect(computeBearingDeg(from, to)).toBeCloseTo(65.89, 1);
});

test('a distance across the antimeridian takes the short arc', () => {
  expect(
    computeDistanceNm({ lat: 0, lon: 179.99 }, { lat: 0, lon: -179.99 }),
  ).toBeCloseTo(1.2, 2);
});

test.each([
  ['distance', 100, 'nm', 115.078, 'sm'],
  ['distance', 100, 'nm', 185.2, 'km'],
  ['speed', 100, 'kt', 115.078, 'mph'],
  ['speed', 10, 'mps', 36, 'kmh'],
  ['altitude', 1000, 'm', 3280.84, 'ft'],
  ['temperature', -40, 'celsius', -40, 'fahrenheit'],
  ['temperature', 70, 'fahrenheit', 21.111, 'celsius'],
  ['pressure', 1013.25, 'hPa', 29.921, 'inHg'],
  ['volume', 10, 'gal', 37.854, 'litre'],
  ['volume', 10, 'impGal', 12.009, 'gal'],
  ['weight', 100, 'kg', 220.462, 'lb'],
  ['avgas', 40, 'gal', 240, 'lb'],
  ['avgas', 100, 'litre', 71.896, 'kg'],
  ['jetA', 670, 'lb', 100, 'gal'],
])(
  '%s: %d %s is %d %s',
  (quantity, amount, fromUnit, expectedAmount, toUnit) => {
    expect(convertAmount(quantity, amount, fromUnit, toUnit)).toBeCloseTo(
      expectedAmount,
      2,
    );
  },
);

test('every wind triangle is drawn inside its bounds, with the air vector off the course line', () => {
  const inputs = [fc.integer({ min: 1, max: 1000 }), fc.nat(360), fc.nat(250)];
  fc.assert(
    fc.property(...inputs, (trueAirspeedKt, windFromDeg, windSpeedKt) => {
      const triangle = solveWindTriangle(0, trueAirspeedKt, {
        windFromDeg,
        windSpeedKt,
      });
      fc.pre(triangle !== null);
      const vectors = layOutWindTriangle(
        { ...triangle, trueAirspeedKt },
        300,
        76,
      );
      for (const { x, y } of Object.values(vectors).flat()) {
        expect(x > 0 && x < 300 && y > 0 && y < 76).toBe(true);
      }
      expect(Math.abs(vectors.air[1].y - vectors.ground[1].y)).toBeGreaterThan(
        13,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
