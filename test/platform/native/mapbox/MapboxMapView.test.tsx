import { act, render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { Config } from 'react-native-config';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaListener } from 'react-native-safe-area-context';
import { Polyline } from 'react-native-svg';

import { createMapboxPlatform } from '../../../../src/platform/native/mapbox/createMapboxPlatform';
import { STYLE_URL } from '../../../../src/platform/native/mapbox/mapboxSession';
import {
  STYLE_RETRY_INTERVAL_MS,
  STYLE_TIMEOUT_MS,
  TILE_ERROR_DURATION_MS,
} from '../../../../src/platform/native/mapbox/useBasemapStatus';
import { PAN_END_DELAY_MS } from '../../../../src/platform/native/mapbox/useMapboxGestures';
import { mapbox, resetMapbox } from '../../../support/mapboxMock';
import {
  buildMarkerSource,
  CAMERA,
  CENTER,
  LABEL_LAYER,
  PATH_SOURCE,
} from '../../../support/mapSamples';
import { fireLayoutEvents } from '../../../support/renderApp';

jest.mock(
  '@rnmapbox/maps',
  () => require('../../../support/mapboxMock').MAPBOX_MODULE,
);
jest.mock('react-native-config', () => ({ Config: {} }));

beforeEach(() => {
  resetMapbox();
  Config.MAPBOX_ACCESS_TOKEN = 'pk.test';
});

async function renderMap(initialProps = {}) {
  const { map, offlineMaps } = createMapboxPlatform();
  const callbacks = {
    onMissingResourceChange: jest.fn(),
    onPanStart: jest.fn(),
    onPanEnd: jest.fn(),
    onPress: jest.fn(),
  };
  const buildElement = props => (
    <map.MapView
      palette="day"
      camera={CAMERA}
      sources={[PATH_SOURCE]}
      {...callbacks}
      {...initialProps}
      {...props}
    />
  );
  render(buildElement(), { wrapper: GestureHandlerRootView });
  await act(async () => {});
  fireLayoutEvents();
  return {
    ...callbacks,
    offlineMaps,
    updateProps: props => screen.rerender(buildElement(props)),
    getMissingResource: () =>
      callbacks.onMissingResourceChange.mock.lastCall[0],
  };
}

const getProps = type => screen.UNSAFE_getByType(type).props;
const emitMapEvent = (name, payload?) =>
  act(() => getProps('MapView')[name](payload));
const advanceTimers = durationMs =>
  act(async () => jest.advanceTimersByTime(durationMs));
const isPathOnPlainMap = () =>
  screen
    .UNSAFE_queryAllByType(Polyline)
    .some(({ props }) => props.stroke === 'blue');

function emitCameraChange(lon, isGestureActive) {
  emitMapEvent('onCameraChanged', {
    properties: { center: [lon, 1], zoom: 8, heading: 30 },
    gestures: { isGestureActive },
  });
}

test.each([undefined, '', ' '])(
  'with the token %p, draws the sources and uses nothing of Mapbox',
  async token => {
    Config.MAPBOX_ACCESS_TOKEN = token;

    const { offlineMaps, getMissingResource } = await renderMap();

    expect(isPathOnPlainMap()).toBe(true);
    expect(getMissingResource()).toBe('token');
    await expect(offlineMaps.createRegion({})).rejects.toThrow(
      'MAPBOX_ACCESS_TOKEN',
    );
    expect([...mapbox.usedExports]).toEqual([]);
  },
);

describe('style', () => {
  test('draws on the plain map until the style has loaded', async () => {
    await renderMap();
    expect(isPathOnPlainMap()).toBe(true);

    emitMapEvent('onDidFinishLoadingStyle');

    expect(isPathOnPlainMap()).toBe(false);
    expect(getProps('ShapeSource').shape).toBe(PATH_SOURCE.data);
  });

  test.each([
    ['an error', () => emitMapEvent('onMapLoadingError')],
    ['a timeout', () => advanceTimers(STYLE_TIMEOUT_MS)],
  ])(
    'reports a missing style after %s and keeps drawing',
    async (_name, failLoad) => {
      const { getMissingResource } = await renderMap();

      await failLoad();

      expect(getMissingResource()).toBe('style');
      expect(isPathOnPlainMap()).toBe(true);
    },
  );

  test('shows a style that loads after an error', async () => {
    const { getMissingResource } = await renderMap();

    emitMapEvent('onMapLoadingError');
    emitMapEvent('onDidFinishLoadingStyle');

    expect(getMissingResource()).toBeNull();
    expect(isPathOnPlainMap()).toBe(false);
  });

  test.each(['projection', 'preferredFramesPerSecond', 'gestureSettings'])(
    'sets %s only after the style has loaded',
    async propName => {
      await renderMap();
      expect(getProps('MapView')).not.toHaveProperty(propName);

      emitMapEvent('onDidFinishLoadingStyle');

      expect(getProps('MapView')).toHaveProperty(propName);
    },
  );

  test('loads a failed style again, but not while paused', async () => {
    const { getMissingResource, updateProps } = await renderMap();
    await advanceTimers(STYLE_TIMEOUT_MS);
    updateProps({ isPaused: true });
    await advanceTimers(STYLE_RETRY_INTERVAL_MS);
    expect(screen.UNSAFE_queryByType('MapView')).toBeNull();

    updateProps({ isPaused: false });
    await advanceTimers(STYLE_RETRY_INTERVAL_MS);
    emitMapEvent('onDidFinishLoadingStyle');

    expect(getMissingResource()).toBeNull();
  });

  test('reports missing tiles until their errors stop, and keeps the basemap', async () => {
    const { getMissingResource } = await renderMap();
    emitMapEvent('onDidFinishLoadingStyle');

    emitMapEvent('onMapLoadingError');
    expect(getMissingResource()).toBe('tiles');
    expect(isPathOnPlainMap()).toBe(false);

    await advanceTimers(TILE_ERROR_DURATION_MS);
    expect(getMissingResource()).toBeNull();
  });

  test.each(['day', 'night'])(
    'shows the style that packs hold in the %s palette',
    async palette => {
      await renderMap({ palette });

      expect(getProps('MapView').styleURL).toBe(STYLE_URL);
    },
  );
});

describe('ornaments', () => {
  test('keeps the logo and attribution on, and clear of the inset', async () => {
    await renderMap({ attributionInset: { left: 40, bottom: 100 } });

    const props = getProps('MapView');
    expect(props).not.toHaveProperty('logoEnabled');
    expect(props).not.toHaveProperty('attributionEnabled');
    expect(props.logoPosition).toEqual({ left: 48, bottom: 108 });
    expect(props.attributionPosition.bottom).toBe(108);
  });

  test.each([
    ['ios', { left: 8, bottom: 87 }],
    ['android', { left: 67, bottom: 108 }],
  ])(
    'keeps the logo in the safe area and under the dimmer on %s',
    async (os, expectedMargin) => {
      const replacedOs = jest.replaceProperty(Platform, 'OS', os);
      await renderMap({ attributionInset: { left: 4, bottom: 100 } });

      act(() =>
        getProps(SafeAreaListener).onChange({
          insets: { left: 59, bottom: 21 },
        }),
      );
      replacedOs.restore();

      expect(getProps('MapView').logoPosition).toEqual(expectedMargin);
      expect(
        StyleSheet.flatten(screen.getByTestId('logo-dimmer').props.style),
      ).toMatchObject({ left: 67, bottom: 108 });
    },
  );

  test('dims the white logo to at most 0xCC at night', async () => {
    await renderMap({ palette: 'night' });

    const { backgroundColor, pointerEvents } = StyleSheet.flatten(
      screen.getByTestId('logo-dimmer').props.style,
    );
    expect(0xff - parseInt(backgroundColor.slice(7), 16)).toBeLessThanOrEqual(
      0xcc,
    );
    expect(pointerEvents).toBe('none');
  });
});

describe('sources', () => {
  test('sends only the source that changed', async () => {
    const { updateProps } = await renderMap({
      sources: [PATH_SOURCE, buildMarkerSource(CENTER)],
    });

    updateProps({
      sources: [PATH_SOURCE, buildMarkerSource({ lat: 1, lon: 1 })],
    });

    expect(mapbox.shapeRenderCounts).toEqual({ path: 1, marker: 2 });
  });

  test('names a font stack for text, since the default one is not stored offline', async () => {
    await renderMap({
      sources: [{ ...buildMarkerSource(CENTER), layers: [LABEL_LAYER] }],
    });

    expect(getProps('SymbolLayer').style).toMatchObject({
      textFont: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
      textAllowOverlap: true,
    });
  });
});

describe('camera and gestures', () => {
  test('applies each new camera, and none for null', async () => {
    const { updateProps } = await renderMap();
    emitMapEvent('onDidFinishLoadingStyle');

    updateProps({ camera: null });
    updateProps({ camera: { ...CAMERA, bearingDeg: 90, animationMs: 500 } });

    expect(mapbox.cameraStops).toMatchObject([
      { centerCoordinate: [10, 0], heading: 0, animationMode: 'none' },
      { heading: 90, animationMode: 'linearTo', animationDuration: 500 },
    ]);
  });

  test('jumps to the last camera when the style loads with a null camera', async () => {
    const { updateProps } = await renderMap({
      camera: { ...CAMERA, animationMs: 500 },
    });
    updateProps({ camera: null });
    expect(mapbox.cameraStops).toEqual([]);

    emitMapEvent('onDidFinishLoadingStyle');

    expect(mapbox.cameraStops).toMatchObject([
      { centerCoordinate: [10, 0], animationMode: 'none' },
    ]);
  });

  test('reports a pan once, with the viewport after its momentum', async () => {
    const { onPanStart, onPanEnd } = await renderMap();

    emitCameraChange(1, true);
    emitCameraChange(2, true);
    emitCameraChange(3, false);
    await advanceTimers(PAN_END_DELAY_MS);

    expect(onPanStart).toHaveBeenCalledTimes(1);
    expect(onPanEnd.mock.calls).toEqual([
      [{ center: { lat: 1, lon: 3 }, zoom: 8, bearingDeg: 30 }],
    ]);
  });

  test('reports no pan for a move of its own camera', async () => {
    const { onPanStart, onPanEnd } = await renderMap();

    emitCameraChange(1, false);
    await advanceTimers(PAN_END_DELAY_MS);

    expect(onPanStart).not.toHaveBeenCalled();
    expect(onPanEnd).not.toHaveBeenCalled();
  });

  test('reports the position of a press', async () => {
    const { onPress } = await renderMap();

    emitMapEvent('onPress', { geometry: { coordinates: [2, 1] } });

    expect(onPress).toHaveBeenCalledWith({ lat: 1, lon: 2 });
  });
});
