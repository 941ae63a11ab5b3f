import { screen, within } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import { startFlight } from './startFlight';

/** `startFlight` with the whole app rendered. */
export function renderFlight(options = {}) {
  return startFlight({ ...options, startApp: renderApp });
}

export function queryRadarTarget(icaoHex = 'ABC123') {
  return screen.queryByTestId(`radar-target-${icaoHex}`);
}

/** The colours in which the symbol of a target is filled or outlined. */
export function listSymbolColors(icaoHex = 'ABC123') {
  return queryRadarTarget(icaoHex)
    .findAll(node => node.props.d && typeof node.props.fill === 'string')
    .flatMap(({ props }) => [props.fill, props.stroke]);
}

export function withinBanner() {
  return within(screen.getByTestId('banner'));
}
