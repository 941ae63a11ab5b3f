import { act, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { Config } from 'react-native-config';
import { SafeAreaListener } from 'react-native-safe-area-context';
import { Polyline } from 'react-native-svg';

import { STYLE_URL } from '../../../../src/platform/native/mapbox/mapboxSession';
import {
  STYLE_RETRY_INTERVAL_MS,
  STYLE_TIMEOUT_MS,
  TILE_ERROR_DURATION_MS,
} from '../../../../src/platform/native/mapbox/useBasemapStatus';
import { mapbox, resetMapbox } from '../../../support/mapboxMock';
import {
  buildMarkerSource,
  CENTER,
  LABEL_LAYER,
  PATH_SOURCE,
} from '../../../support/mapSamples';
import { advanceTimers, emitMapEvent, getProps, renderMap } from './renderMap';

jest.mock(
  '@rnmapbox/maps',
  () => require('../../../support/mapboxMock').MAPBOX_MODULE,
);
jest.mock('react-native-config', () => ({ Config: {} }));

beforeEach(() => {
  resetMapbox();
  Config.MAPBOX_ACCESS_TOKEN = 'pk.test';
});

const isPathOnPlainMap = () =>
  screen
    .UNSAFE_queryAllByType(Polyline)
    .some(({ props }) => props.stroke === 'blue');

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

  test("prefixes layer ids, so that they cannot match the basemap's", async () => {
    const layers = [{ ...LABEL_LAYER, id: 'airport-label' }];
    await renderMap({ sources: [{ ...buildMarkerSource(CENTER), layers }] });

    expect(getProps('SymbolLayer').id).toBe('tallyho-airport-label');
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
