import { Config } from 'react-native-config';

import { PAN_END_DELAY_MS } from '../../../../src/platform/native/mapbox/useMapboxGestures';
import { mapbox, resetMapbox } from '../../../support/mapboxMock';
import { CAMERA } from '../../../support/mapSamples';
import { advanceTimers, emitMapEvent, renderMap } from './renderMap';

jest.mock(
  '@rnmapbox/maps',
  () => require('../../../support/mapboxMock').MAPBOX_MODULE,
);
jest.mock('react-native-config', () => ({ Config: {} }));

beforeEach(() => {
  resetMapbox();
  Config.MAPBOX_ACCESS_TOKEN = 'pk.test';
});

function emitCameraChange(lon, isGestureActive) {
  emitMapEvent('onCameraChanged', {
    properties: { center: [lon, 1], zoom: 8, heading: 30 },
    gestures: { isGestureActive },
  });
}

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
