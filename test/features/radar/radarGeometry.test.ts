import {
  getInitialRangeNm,
  plotTarget,
  selectRadarTargets,
} from '../../../src/features/radar/utils/radarGeometry';

const VIEW = { rangeNm: 5, radius: 150, upDeg: 90 };
const TARGET = {
  distanceNm: 2,
  bearingDeg: 180,
  trackDeg: 90,
  gsKt: 120,
  alertLevel: 'none',
  kind: 'airborne',
};

test('plots a target relative to the direction that is up', () => {
  expect(plotTarget(TARGET, VIEW)).toMatchObject({
    x: expect.closeTo(60),
    y: expect.closeTo(0),
    rotationDeg: 0,
  });
});

test('gives the vector the length of 60 s of flight', () => {
  expect(plotTarget(TARGET, VIEW).vectorLength).toBeCloseTo(60);
});

test('cuts the vector off at the rim', () => {
  expect(
    plotTarget({ ...TARGET, trackDeg: 180, gsKt: 480 }, VIEW).vectorLength,
  ).toBeCloseTo(90);
});

test('gives a stale target no vector', () => {
  expect(plotTarget({ ...TARGET, stale: true }, VIEW).vectorLength).toBe(0);
});

test('pins a target beyond the range to the rim', () => {
  expect(plotTarget({ ...TARGET, distanceNm: 9 }, VIEW).x).toBeCloseTo(150);
});

test.each([
  [0.5, 5],
  [2, 5],
  [5, 10],
  [10, 20],
])(
  'with a caution ring of %d NM starts at a range of %d NM',
  (cautionNm, expectedRangeNm) => {
    expect(getInitialRangeNm(cautionNm)).toBe(expectedRangeNm);
  },
);

test('selects every alerting target, at any distance', () => {
  const alertingTargets = Array(50).fill({
    ...TARGET,
    distanceNm: 9,
    alertLevel: 'caution',
  });

  expect(
    selectRadarTargets([...alertingTargets, { ...TARGET, distanceNm: 9 }], 5),
  ).toEqual(alertingTargets);
});
