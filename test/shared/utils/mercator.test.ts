import { buildLineFeature } from '../../../src/shared/utils/geoJson';
import {
  computeFittingViewport,
  computeNmPerDp,
  computeVisibleBounds,
  projectPosition,
  unprojectOffset,
} from '../../../src/shared/utils/mercator';

const VIEWPORT = { center: { lat: 40, lon: -100 }, zoom: 9, bearingDeg: 0 };

test('390 dp spans 24.6 NM at zoom 9 and latitude 40', () => {
  expect(390 * computeNmPerDp(40, 9)).toBeCloseTo(24.6, 1);
});

test('unprojectOffset inverts projectPosition at any bearing', () => {
  const viewport = { ...VIEWPORT, bearingDeg: 213 };

  const offset = projectPosition(viewport, { lat: 40.3, lon: -100.7 });

  expect(unprojectOffset(viewport, offset)).toEqual({
    lat: expect.closeTo(40.3, 8),
    lon: expect.closeTo(-100.7, 8),
  });
});

test('computeFittingViewport inverts computeVisibleBounds', () => {
  const size = { width: 300, height: 200 };

  const { center, zoom } = computeFittingViewport(
    computeVisibleBounds(VIEWPORT, size),
    size,
  );

  expect([center.lat, center.lon, zoom]).toEqual(
    [40, -100, 9].map(value => expect.closeTo(value, 8)),
  );
});

test('a position just across the antimeridian projects next to the centre', () => {
  const viewport = { ...VIEWPORT, center: { lat: 0, lon: 179.9 } };

  expect(projectPosition(viewport, { lat: 0, lon: -179.9 }).x).toBeCloseTo(
    145.6,
    1,
  );
});

test('a line across the antimeridian continues past 180', () => {
  const { geometry } = buildLineFeature([
    { lat: 0, lon: 179 },
    { lat: 0, lon: -179 },
  ]);

  expect(geometry.coordinates).toEqual([
    [179, 0],
    [181, 0],
  ]);
});
