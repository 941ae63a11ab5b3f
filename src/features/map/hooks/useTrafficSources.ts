import { useMemo } from 'react';

import type { MapViewport } from '../../../platform/map';
import { useTheme } from '../../../shared/theme/theme';
import type { LatLon } from '../../../shared/types';
import { projectPosition } from '../../../shared/utils/mercator';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import type { OwnShip } from '../../../store/ownShipStore';
import { useSettingsStore } from '../../../store/settingsStore';
import { useTrafficStore } from '../../../store/trafficStore';
import { useTargetLayout } from '../../traffic/hooks/useTargetLayout';
import { buildSquare } from '../../traffic/utils/screenGeometry';
import { SYMBOL_SIZE } from '../../traffic/utils/targetAppearance';
import { buildLabelData, buildLabelLayers } from '../utils/labelSource';
import type { MapLayout } from '../utils/mapLayout';
import { buildOwnShipSource, buildRingSources } from '../utils/ownShipSources';
import { plotTargets } from '../utils/plotTargets';
import { buildDotSource, buildTargetSources } from '../utils/targetSources';

interface TrafficView {
  ownShip: OwnShip | null;
  viewport: MapViewport;
  layout: MapLayout;
  selectedIcaoHex: string | null;
}

/** Rings, own-ship and targets, laid out by the same rules as on the radar. */
export function useTrafficSources({
  ownShip,
  viewport,
  layout: { viewBox, coveredBoxes },
  selectedIcaoHex,
}: TrafficView) {
  const theme = useTheme();
  const settings = useSettingsStore(state => state.settings);
  const targets = useFocusedStore(
    useTrafficStore,
    state => state.displayedTargets,
  );
  const labelLayers = useMemo(
    () => buildLabelLayers(theme.typography),
    [theme],
  );

  const isAltitudeApproximate = ownShip?.isAltitudeApproximate ?? false;
  const obstacles = ownShip
    ? [
        ...coveredBoxes,
        buildSquare(projectPosition(viewport, ownShip), SYMBOL_SIZE),
      ]
    : coveredBoxes;
  const { symbols, dots, labels, findTargetAt } = useTargetLayout(
    plotTargets(targets, ownShip, viewport, viewBox),
    {
      bounds: viewBox,
      obstacles,
      selectedIcaoHex,
      isAltitudeApproximate,
    },
  );

  const drawnTargets = symbols.map(({ target }) => target);
  return {
    symbols,
    sources: [
      buildDotSource(dots, theme),
      ...buildRingSources(ownShip, drawnTargets, settings, theme),
      buildOwnShipSource(ownShip, theme),
      ...buildTargetSources(symbols, selectedIcaoHex, theme),
      {
        id: 'labels',
        data: buildLabelData(symbols, labels, isAltitudeApproximate, theme),
        layers: labelLayers,
      },
    ],
    findTargetAt: (position: LatLon) =>
      findTargetAt(projectPosition(viewport, position)),
  };
}
