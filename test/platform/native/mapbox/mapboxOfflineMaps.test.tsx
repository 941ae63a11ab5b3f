import { act, render, screen } from '@testing-library/react-native';

import { ELEVATION_RADIUS_NM } from '../../../../src/platform/map';
import { createMapboxPlatform } from '../../../../src/platform/native/mapbox/createMapboxPlatform';
import { STYLE_URL } from '../../../../src/platform/native/mapbox/mapboxSession';
import { computeDestination } from '../../../../src/shared/utils/geodesy';
import { computeNmPerDp } from '../../../../src/shared/utils/mercator';
import {
  emitPackError,
  emitPackStatus,
  mapbox,
  resetMapbox,
} from '../../../support/mapboxMock';

jest.mock(
  '@rnmapbox/maps',
  () => require('../../../support/mapboxMock').MAPBOX_MODULE,
);
jest.mock('react-native-config', () => ({
  Config: { MAPBOX_ACCESS_TOKEN: 'pk.test' },
}));

const REQUEST = {
  id: 'a',
  bbox: [-123, 37, -122, 38],
  minZoom: 0,
  maxZoom: 10,
};
const POSITION = { lat: 37.5, lon: -122.5 };

beforeEach(resetMapbox);

async function startDownload() {
  const { offlineMaps } = createMapboxPlatform();
  const events = [];
  offlineMaps.onProgress(event => events.push(event));
  await offlineMaps.createRegion(REQUEST);
  return { offlineMaps, events };
}

const emitMapEvent = name =>
  act(() => screen.UNSAFE_getByType('MapView').props[name]());

async function mountSampler(center = POSITION) {
  const { map, offlineMaps } = createMapboxPlatform();
  render(<map.ElevationSampler center={center} />);
  await act(async () => {});
  return { map, offlineMaps };
}

describe('start', () => {
  test('uses no export of the library before the first map or download', async () => {
    const { offlineMaps } = createMapboxPlatform();
    offlineMaps.onProgress(() => {});
    await offlineMaps.getElevations([POSITION]);

    expect([...mapbox.usedExports]).toEqual([]);
  });

  test('sets the token and then disables telemetry, once', async () => {
    const { offlineMaps } = await startDownload();
    await offlineMaps.listRegions();

    expect(mapbox.calls).toEqual([
      ['setAccessToken', 'pk.test'],
      ['setTelemetryEnabled', false],
    ]);
  });
});

describe('packs', () => {
  test('requests the displayed style and the terrain, with the north-east corner first', async () => {
    await startDownload();

    expect(mapbox.packs.get('a')).toEqual({
      name: 'a',
      styleURL: STYLE_URL,
      tilesets: ['mapbox://mapbox.mapbox-terrain-dem-v1'],
      bounds: [
        [-122, 38],
        [-123, 37],
      ],
      minZoom: 0,
      maxZoom: 10,
    });
  });

  test.each([
    ['an inverted zoom range', { minZoom: 11, maxZoom: 5 }, /minZoom=11/],
    ['a missing zoom', { maxZoom: undefined }, /maxZoom=undefined/],
    ['bounds across the antimeridian', { bbox: [179, 0, -179, 1] }, /bbox/],
  ])('rejects %s before any native call', async (_name, fields, message) => {
    const { offlineMaps } = createMapboxPlatform();

    await expect(
      offlineMaps.createRegion({ ...REQUEST, ...fields }),
    ).rejects.toThrow(message);
    expect(mapbox.calls).toEqual([]);
  });

  test.each([
    [
      'partial progress',
      { completedResourceCount: 4, completedResourceSize: 9 },
      { status: 'downloading', fraction: 0.4, sizeBytes: 9 },
    ],
    [
      'the state `unkown` with no percentage',
      { state: 'unkown', percentage: null, requiredResourceCount: 0 },
      { status: 'downloading', fraction: 0, sizeBytes: 0 },
    ],
    [
      'completion',
      {
        state: 'complete',
        completedResourceCount: 10,
        completedResourceSize: 9,
      },
      { status: 'ready', sizeBytes: 9 },
    ],
    [
      '`complete` with 0 of 0 resources',
      { state: 'complete', percentage: NaN, requiredResourceCount: 0 },
      { status: 'failed' },
    ],
    [
      '`complete` with missing resources',
      { state: 'complete', completedResourceCount: 9 },
      { status: 'failed' },
    ],
    [
      '`complete` with errors',
      {
        state: 'complete',
        completedResourceCount: 10,
        erroredResourceCount: 1,
      },
      { status: 'failed' },
    ],
  ])('interprets %s', async (_name, status, expected) => {
    const { events } = await startDownload();

    emitPackStatus('a', status);

    expect(events).toEqual([{ id: 'a', ...expected }]);
  });

  test('reports an error event as a failure', async () => {
    const { events } = await startDownload();

    emitPackError('a');

    expect(events).toEqual([{ id: 'a', status: 'failed' }]);
  });

  test('removes one pack and ignores its cancellation error', async () => {
    const { offlineMaps, events } = await startDownload();
    await offlineMaps.createRegion({ ...REQUEST, id: 'b' });

    await offlineMaps.removeRegion('a');
    emitPackError('a');

    expect(await offlineMaps.listRegions()).toEqual(['b']);
    expect(events).toEqual([]);
  });
});

describe('elevations', () => {
  test('converts metres to feet, and each failed or empty query to null', async () => {
    const { offlineMaps } = await mountSampler();
    emitMapEvent('onMapIdle');
    mapbox.queryElevation = jest
      .fn()
      .mockResolvedValueOnce(304.8)
      .mockResolvedValueOnce(0)
      .mockRejectedValueOnce(new Error('no elevation data'))
      .mockResolvedValueOnce(undefined);

    const elevations = await offlineMaps.getElevations(Array(4).fill(POSITION));

    expect(elevations).toEqual([1000, 0, null, null]);
    expect(mapbox.queryElevation).toHaveBeenCalledWith([-122.5, 37.5]);
  });

  test.each(['onDidFinishLoadingMap', 'onMapIdle'])(
    'returns null until %s',
    async eventName => {
      const { offlineMaps } = await mountSampler();
      mapbox.queryElevation = () => 304.8;
      expect(await offlineMaps.getElevations([POSITION])).toEqual([null]);

      emitMapEvent(eventName);

      expect(await offlineMaps.getElevations([POSITION])).toEqual([1000]);
    },
  );

  test('returns null after a move until the map is idle again', async () => {
    const { map, offlineMaps } = await mountSampler();
    emitMapEvent('onMapIdle');
    mapbox.queryElevation = () => 304.8;
    const center = computeDestination(POSITION, 0, 50);

    screen.rerender(<map.ElevationSampler center={center} />);
    expect(await offlineMaps.getElevations([center])).toEqual([null]);

    emitMapEvent('onMapIdle');
    expect(await offlineMaps.getElevations([center])).toEqual([1000]);
  });

  test('returns null once the sampler is unmounted', async () => {
    const { offlineMaps } = await mountSampler();
    emitMapEvent('onMapIdle');
    mapbox.queryElevation = () => 100;
    screen.unmount();

    expect(await offlineMaps.getElevations([POSITION])).toEqual([null]);
  });

  test.each([0, 40, 65])(
    'holds the sampling radius in view at latitude %i',
    async lat => {
      await mountSampler({ lat, lon: 0 });

      const { width } = screen.UNSAFE_getByType('MapView').props.style;
      const { zoomLevel } = screen.UNSAFE_getByType('Camera').props;
      expect((width / 2) * computeNmPerDp(lat, zoomLevel)).toBeGreaterThan(
        ELEVATION_RADIUS_NM + 2,
      );
    },
  );

  test('moves the terrain map only after 2 NM', async () => {
    const { map } = await mountSampler();
    const getLatAfter = distanceNm => {
      screen.rerender(
        <map.ElevationSampler
          center={computeDestination(POSITION, 0, distanceNm)}
        />,
      );
      return screen.UNSAFE_getByType('Camera').props.centerCoordinate[1];
    };

    expect(getLatAfter(1.9)).toBe(37.5);
    expect(getLatAfter(3)).toBeCloseTo(37.55, 2);
  });
});
