import { act, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { Circle, Image, Text } from 'react-native-svg';

import { ZOOM_LIMITS } from '../../../src/platform/map';
import { PlainMapView } from '../../../src/platform/plainMap/PlainMapView';
import {
  buildMarkerSource,
  CAMERA,
  LABEL_LAYER,
} from '../../support/mapSamples';
import { fireLayoutEvents } from '../../support/renderApp';

const EAST = { lat: 0, lon: 11 };

function renderMap(props = {}) {
  render(
    <PlainMapView
      palette="day"
      camera={CAMERA}
      sources={[buildMarkerSource(EAST)]}
      {...props}
    />,
    {
      wrapper: GestureHandlerRootView,
    },
  );
  fireLayoutEvents();
}

function renderLayer(layer, properties, props = {}) {
  renderMap({
    sources: [{ ...buildMarkerSource(EAST, properties), layers: [layer] }],
    ...props,
  });
}

function getMarkerOffset() {
  const { cx, cy } = screen.UNSAFE_getByType(Circle).props;
  return [cx, cy].map(value => Math.round(value) + 0);
}

function fireGesture(name, events) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`plain-map-${name}`), events),
  );
}

test('projects a point and reads its colour from a property', () => {
  renderMap();

  expect(getMarkerOffset()).toEqual([100, 0]);
  expect(screen.UNSAFE_getByType(Circle).props.fill).toBe('red');
});

test('puts the bearing of the camera at the top', () => {
  renderMap({ camera: { ...CAMERA, bearingDeg: 90 } });

  expect(getMarkerOffset()).toEqual([0, -100]);
});

test('fits bounds inside the padding', () => {
  const padding = { top: 0, right: 45, bottom: 0, left: 45 };
  renderMap({ camera: { bounds: [9, -0.1, 11, 0.1], padding } });

  expect(getMarkerOffset()).toEqual([150, 0]);
});

test.each([
  [75, 'rotate(45)'],
  [undefined, 'rotate(0)'],
])(
  'draws an icon with iconRotate=%p at %s for a bearing of 30',
  (iconRotate, expected) => {
    renderLayer(
      { id: 'icon', type: 'icon', style: { iconImage: 'arrow', iconRotate } },
      {},
      {
        images: { arrow: { uri: 'arrow.png' } },
        camera: { ...CAMERA, bearingDeg: 30 },
      },
    );

    const group = screen.UNSAFE_root.findAll(
      node => node.props.children?.type === Image,
    )[0];
    expect(group.props.transform).toContain(expected);
  },
);

test('offsets text in ems', () => {
  renderLayer(LABEL_LAYER, { label: 'N512KP' });

  const { props } = screen.UNSAFE_getAllByType(Text).at(-1);
  expect(props).toMatchObject({ children: 'N512KP', textAnchor: 'start' });
  expect(props.x).toBeCloseTo(120);
});

test('reports the position of a tap', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  fireGesture('tap', Array(3).fill({ x: 295, y: 195 }));

  expect(onPress).toHaveBeenCalledWith({
    lat: expect.closeTo(0),
    lon: expect.closeTo(11),
  });
});

test('moves with a pan and reports the new centre', () => {
  const onPanEnd = jest.fn();
  renderMap({ onPanEnd });

  fireGesture(
    'pan',
    [0, 0, -40, -100, -100].map(translationX => ({ translationX })),
  );

  expect(getMarkerOffset()).toEqual([0, 0]);
  expect(onPanEnd.mock.lastCall[0].center.lon).toBeCloseTo(11);
});

test.each([
  [2, CAMERA.zoom + 1],
  [1e6, ZOOM_LIMITS.max],
])('a pinch by %d ends at zoom %d', (finalScale, expectedZoom) => {
  const onPanEnd = jest.fn();
  renderMap({ onPanEnd });

  fireGesture(
    'pinch',
    [1, 1, 1, finalScale, finalScale].map(scale => ({ scale })),
  );

  expect(onPanEnd.mock.lastCall[0].zoom).toBeCloseTo(expectedZoom);
});
