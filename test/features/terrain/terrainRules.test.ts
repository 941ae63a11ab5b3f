import {
  computeClearanceLevel,
  findLowestClearance,
} from '../../../src/features/terrain/utils/clearance';
import { describeClearance } from '../../../src/features/terrain/utils/describeClearance';
import { getNodePosition } from '../../../src/features/terrain/utils/elevationGrid';
import { projectRidges } from '../../../src/features/terrain/utils/projectRidges';
import { scanTerrain } from '../../../src/features/terrain/utils/scanTerrain';
import { buildLevelPaths } from '../../../src/features/terrain/utils/silhouette';
import { ELEVATION_RADIUS_NM } from '../../../src/platform/map';
import {
  computeDestination,
  computeDistanceNm,
} from '../../../src/shared/utils/geodesy';

const ORIGIN = { lat: 46.501, lon: 8.001 };

function listNodeKeys(origin, trackDeg) {
  return [...scanTerrain(origin, trackDeg, new Map()).missingNodeKeys];
}

function scanElevations(getElevationFt, trackDeg = 0) {
  const entries = listNodeKeys(ORIGIN, trackDeg).map(key => [
    key,
    getElevationFt(getNodePosition(key)),
  ]);
  return scanTerrain(
    ORIGIN,
    trackDeg,
    new Map(entries.filter(([, elevationFt]) => elevationFt !== null)),
  );
}

/** `peakFt` within 0.2 NM of one position, and sea level elsewhere. */
function buildPeak(bearingDeg, distanceNm, peakFt) {
  const peak = computeDestination(ORIGIN, bearingDeg, distanceNm);
  return position => (computeDistanceNm(position, peak) < 0.2 ? peakFt : 0);
}

test.each([
  [[3500], 'warning'],
  [[2901], 'warning'],
  [[2900], 'caution'],
  [[2001], 'caution'],
  [[2000], 'clear'],
  [[-200], 'clear'],
  [[null], 'unknown'],
  [[0, null], 'unknown'],
  [[2500, null], 'caution'],
  [[null, 2950], 'warning'],
])(
  'elevations %j under 3,000 ft have level %s',
  (elevationsFt, expectedLevel) => {
    expect(computeClearanceLevel(elevationsFt, 3000)).toBe(expectedLevel);
  },
);

test.each([
  [[0, 0, 2510, 0], '450 ft below in 0.5 NM'],
  [[0, 0, 0, 3010], '50 ft above in 0.7 NM'],
  [[0, 2950, 0, 0, 5000], '2,000 ft above in 0.2 NM'],
  [[1000, 0], '2,000 ft below now'],
  [[0, null], 'Partly unknown ahead'],
  [[2500, null], '500 ft below now'],
  [[null, null], 'Unknown ahead'],
])('profile %j under 3,000 ft reads "%s"', (profile, expectedText) => {
  expect(describeClearance(findLowestClearance(profile, 3000))).toBe(
    expectedText,
  );
});

describe('scanTerrain', () => {
  test('a sample takes the highest neighbouring node', () => {
    const { profile } = scanElevations(({ lon }) =>
      lon > ORIGIN.lon ? 900 : 100,
    );
    expect(new Set(profile)).toEqual(new Set([900]));
  });

  test('a sample is unknown if one neighbouring node is', () => {
    const { profile } = scanElevations(({ lon }) =>
      lon > ORIGIN.lon ? null : 100,
    );
    expect(new Set(profile)).toEqual(new Set([null]));
  });

  test.each([0, 77, 200, 359])(
    'the profile on track %i has a peak at its distance',
    trackDeg => {
      const { profile } = scanElevations(
        buildPeak(trackDeg, 7, 4000),
        trackDeg,
      );
      expect(profile).toHaveLength(41);
      expect(profile[28]).toBe(4000);
      expect([profile[25], profile[31]]).toEqual([0, 0]);
    },
  );

  test('a loaded scan stays known after 0.4 NM and a turn of 20°', () => {
    const elevationsFt = new Map(listNodeKeys(ORIGIN, 40).map(key => [key, 0]));
    const { profile, fan } = scanTerrain(
      computeDestination(ORIGIN, 40, 0.4),
      60,
      elevationsFt,
    );
    expect([...profile, ...fan.flatMap(({ ray }) => ray)]).not.toContain(null);
  });

  test('the nodes along the track are listed first', () => {
    const offsetsDeg = listNodeKeys(ORIGIN, 0)
      .slice(0, 80)
      .map(key => Math.abs(getNodePosition(key).lon - ORIGIN.lon));
    expect(Math.max(...offsetsDeg)).toBeLessThan(1 / 240);
  });

  test.each([ORIGIN, { lat: -17, lon: 179.99 }, { lat: 70, lon: -179.99 }])(
    'every node is a valid position within reach of the sampler at %j',
    origin => {
      const positions = [90, 270]
        .flatMap(trackDeg => listNodeKeys(origin, trackDeg))
        .map(getNodePosition);
      expect(
        Math.max(
          ...positions.map(position => computeDistanceNm(origin, position)),
        ),
      ).toBeLessThan(ELEVATION_RADIUS_NM);
      expect(
        Math.max(...positions.map(({ lon }) => Math.abs(lon))),
      ).toBeLessThanOrEqual(180);
    },
  );
});

describe('projectRidges', () => {
  test('a peak above own altitude rises above the horizon at its azimuth', () => {
    const points = projectRidges(
      scanElevations(buildPeak(120, 5, 4000), 90).fan,
      3000,
    ).flat();
    const raised = points.filter(({ y }) => y < 0);
    expect(raised).toEqual(points.filter(({ level }) => level === 'warning'));
    expect(raised.every(({ x }) => Math.abs(x - 30) <= 3)).toBe(true);
    // atan(1,000 ft / 5 NM)
    expect(raised.find(({ x }) => x === 30).y).toBeCloseTo(-1.9, 0);
  });

  test('over flat ground each nearer ridge lies lower', () => {
    const angles = projectRidges(scanElevations(() => 0).fan, 3000).map(
      ([{ y }]) => y,
    );
    expect(angles[0]).toBeGreaterThan(0);
    expect(angles).toEqual([...angles].sort((left, right) => left - right));
  });

  test('unknown terrain is hatched up to the horizon', () => {
    const [farthest] = projectRidges(scanElevations(() => null).fan, 3000);
    expect(
      farthest.every(({ y, level }) => y === 0 && level === 'unknown'),
    ).toBe(true);
  });
});

test('buildLevelPaths divides levels halfway between points', () => {
  const points = [
    { x: 0, y: 4, level: 'clear' },
    { x: 2, y: 0, level: 'warning' },
  ];
  expect(buildLevelPaths(points, 9)).toEqual([
    { level: 'clear', path: 'M0,9L0,4L0,4L1,2L1,9Z' },
    { level: 'warning', path: 'M1,9L1,2L2,0L2,0L2,9Z' },
  ]);
});
