import { act, fireEvent, screen } from '@testing-library/react-native';

import { useOwnShipStore } from '../../src/store/ownShipStore';
import { pressControl } from './renderApp';
import { renderFlight } from './renderFlight';

export const TARGET_AHEAD = {
  distanceNm: 3,
  bearingDeg: 0,
  callsign: 'N512KP',
};
export const PANNED_VIEWPORT = {
  center: { lat: 37.62, lon: -122.38 },
  zoom: 10,
  bearingDeg: 0,
};

export const getOwnShip = () => useOwnShipStore.getState().ownShip;

/** A flight with the Map tab open, and accessors for what the map was given. */
export async function openMap(options = {}) {
  const flight = await renderFlight(options);
  await flight.flySeconds(1);
  await pressControl('Map');
  const { map } = flight.platform;
  // The uniform test layout would let the top bar cover the whole map.
  fireEvent(screen.getByTestId('map-top-bar'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 10 } },
  });
  return {
    ...flight,
    map,
    getCamera: () => map.getLastRecord().camera,
    listProperties: sourceId =>
      map.listFeatures(sourceId).map(({ properties }) => properties),
    panTo(viewport) {
      act(() => map.getLastRecord().onPanStart());
      act(() => map.getLastRecord().onPanEnd(viewport));
    },
  };
}
