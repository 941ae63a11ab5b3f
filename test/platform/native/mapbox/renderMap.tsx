import { act, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createMapboxPlatform } from '../../../../src/platform/native/mapbox/createMapboxPlatform';
import { CAMERA, PATH_SOURCE } from '../../../support/mapSamples';
import { fireLayoutEvents } from '../../../support/renderApp';

export async function renderMap(initialProps = {}) {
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

export const getProps = type => screen.UNSAFE_getByType(type).props;
export const emitMapEvent = (name, payload?) =>
  act(() => getProps('MapView')[name](payload));
export const advanceTimers = durationMs =>
  act(async () => jest.advanceTimersByTime(durationMs));
