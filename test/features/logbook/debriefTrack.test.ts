import fc from 'fast-check';

import { buildSixHourFlight } from '../../../dev/standins/sampleFlights';
import {
  buildPlotGeometry,
  buildTimeScale,
  listTimeTicks,
} from '../../../src/features/logbook/utils/chartGeometry';
import { computePathBounds } from '../../../src/features/logbook/utils/debriefSources';
import { buildDebriefTrack } from '../../../src/features/logbook/utils/debriefTrack';
import { interpolateTrack } from '../../../src/features/logbook/utils/interpolateTrack';
import {
  reducePath,
  reduceProfile,
} from '../../../src/features/logbook/utils/reduceTrack';

const START_AT = Date.parse('2027-01-09T14:00:00Z');

function buildPoints(count, buildFields = _index => ({})) {
  return Array.from({ length: count }, (_, index) => ({
    t: START_AT + index * 2000,
    lat: 39 + index * 0.001,
    lon: -98,
    altFt: 3000,
    gsKt: 100,
    ...buildFields(index),
  }));
}

function buildTrack(points, fields = {}) {
  return buildDebriefTrack({ points, alerts: [], landingTimes: [], ...fields });
}

describe('reduceProfile', () => {
  it('keeps a one-point peak, trough and gap, and both ends, in at most 1,000 points', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1001, max: 12_000 }),
        fc.uniqueArray(fc.nat(1000), { minLength: 3, maxLength: 3 }),
        (pointCount, indexes) => {
          const points = buildPoints(pointCount, index => ({
            altFt: 3000 + (index % 7),
          }));
          const [peak, trough, gap] = indexes.map(index => points[index]);
          peak.altFt = 9000;
          trough.altFt = -100;
          gap.altFt = null;

          const reduced = reduceProfile(points, 'altFt');

          expect(reduced.length).toBeLessThanOrEqual(1000);
          for (const point of [points[0], points.at(-1), peak, trough, gap]) {
            expect(reduced).toContain(point);
          }
        },
      ),
      { numRuns: 25 },
    );
  });

  it('keeps the order of time', () => {
    const times = reduceProfile(buildSixHourFlight().points, 'gsKt').map(
      ({ t }) => t,
    );

    expect(times).toEqual([...times].sort((left, right) => left - right));
  });
});

describe('reducePath', () => {
  it('keeps the corner between two long legs', () => {
    const points = buildPoints(5000, index => ({
      lon: -98 + Math.abs(index - 2000) * 0.001,
    }));

    expect(reducePath(points)).toEqual([points[0], points[2000], points[4999]]);
  });

  it('reduces hours of circling to at most 1,000 positions', () => {
    const points = buildPoints(11_000, index => ({
      lat: 39 + Math.sin(index / 10) / 100,
      lon: -98 + Math.cos(index / 10) / 100 + index / 100_000,
    }));

    expect(reducePath(points).length).toBeLessThanOrEqual(1000);
  });
});

describe('interpolateTrack', () => {
  it('interpolates between two points', () => {
    const points = buildPoints(3, index => ({ altFt: 100 * index }));

    expect(interpolateTrack(points, START_AT + 3000)).toMatchObject({
      lat: expect.closeTo(39.0015, 6),
      altFt: 150,
      trackDeg: 0,
    });
  });

  it('invents no value next to an unknown one', () => {
    const points = buildPoints(2, index => (index ? { altFt: null } : {}));

    expect(interpolateTrack(points, START_AT + 1500).altFt).toBeNull();
  });

  it('takes the short way across the antimeridian', () => {
    const points = buildPoints(2, index => ({ lon: index ? -179.9 : 179.9 }));

    expect(interpolateTrack(points, START_AT + 500).lon).toBeCloseTo(179.95);
  });
});

describe('buildDebriefTrack', () => {
  it.each([0, 1])('returns null for %i points', pointCount => {
    expect(buildTrack(buildPoints(pointCount))).toBeNull();
  });

  it('sorts imported points by time', () => {
    const points = buildPoints(5);

    expect(buildTrack([...points].reverse()).points).toEqual(points);
  });

  it('places an alert from the landing roll at the last point', () => {
    const points = buildPoints(5);
    const alert = {
      ...points[4],
      t: points[4].t + 15_000,
      level: 'caution',
      label: 'N1',
      closestDistanceNm: 1,
      closestRelAltFt: null,
    };

    expect(buildTrack(points, { alerts: [alert] }).alerts[0].t).toBe(
      points[4].t,
    );
  });

  it('describes a landing by its speed and its last 30 s of descent', () => {
    const points = buildPoints(60, index => ({
      altFt: Math.min(500, 1200 - 20 * index),
      gsKt: 120 - index,
    }));

    const { landings } = buildTrack(points, { landingTimes: [points[58].t] });

    expect(landings[0].description).toBe('62 kt · −600 fpm');
  });
});

describe('chart geometry', () => {
  function buildAltitudePlot(getAltFt) {
    const track = buildTrack(
      buildPoints(11, index => ({ altFt: getAltFt(index) })),
    );
    return buildPlotGeometry(track, 'altFt', buildTimeScale(track, 300));
  }

  it.each([
    [5800, 5800],
    [840, 840],
    [60, 0],
  ])(
    'for circuits at a field elevation of %i ft, the altitude axis starts at %i ft',
    (elevationFt, expectedFloorFt) => {
      const { valueScale } = buildAltitudePlot(
        index => elevationFt + 100 * index,
      );

      expect(valueScale.domain()).toEqual([
        expectedFloorFt,
        elevationFt + 1000,
      ]);
    },
  );

  it('includes altitudes below sea level', () => {
    const { valueScale } = buildAltitudePlot(index => 100 * index - 200);

    expect(valueScale.domain()).toEqual([-200, 800]);
  });

  it('has no line when no altitude is known', () => {
    expect(buildAltitudePlot(() => null).linePath).toBe('');
  });

  it.each([40, 150, 700, 1300, 3700, 11_000])(
    'separates the time labels of a track with %i points',
    pointCount => {
      const timeScale = buildTimeScale(
        buildTrack(buildPoints(pointCount)),
        304,
      );

      const positions = listTimeTicks(timeScale).map(timeScale);

      const gaps = positions.slice(1).map((x, index) => x - positions[index]);
      expect(gaps.length).toBeGreaterThan(0);
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(56);
    },
  );
});

it('computes narrow bounds for a path across the antimeridian', () => {
  const path = [
    { lat: 51, lon: 179 },
    { lat: 52, lon: -179 },
  ];

  expect(computePathBounds(path)).toEqual([179, 51, 181, 52]);
});
