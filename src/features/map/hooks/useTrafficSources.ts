import { useMemo } from 'react';

import type { MapViewport } from '../../../platform/map';
import { useTheme } from '../../../shared/theme/theme';
import type { LatLon } from '../../../shared/types';
import { projectPosition } from '../../../shared/utils/mercator';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import type { OwnShip } from '../../../store/ownShipStore';
import { useSettingsStore } from '../../../store/settingsStore';
import { useTrafficStore } from '../../../store/trafficStore';
import { useLabelPlacements } from '../../traffic/hooks/useLabelPlacements';
import { findTappedTarget } from '../../traffic/utils/findTappedTarget';
import { buildSquare, type Box } from '../../traffic/utils/screenGeometry';
import { SYMBOL_SIZE } from '../../traffic/utils/targetAppearance';
import { buildLabelData, buildLabelLayers } from '../utils/labelSource';
import { buildOwnShipSource, buildRingSources } from '../utils/ownShipSources';
import { plotTargets } from '../utils/plotTargets';
import { buildTargetSources } from '../utils/targetSources';

interface TrafficView {
  ownShip: OwnShip | null;
  viewport: MapViewport;
  /** The visible area, from the centre of `viewport`. */
  viewBox: Box;
  selectedIcaoHex: string | null;
}

/** Rings, own-ship and targets, labelled and picked by the radar's rules. */
export function useTrafficSources({
  ownShip,
  viewport,
  viewBox,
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

  const isApproximate = ownShip?.isAltitudeApproximate ?? false;
  const mappedTargets = plotTargets(targets, ownShip, viewport, viewBox);
  const obstacles = ownShip
    ? [buildSquare(projectPosition(viewport, ownShip), SYMBOL_SIZE)]
    : [];
  const labels = useLabelPlacements(
    mappedTargets,
    { bounds: viewBox, obstacles },
    isApproximate,
  );

  const drawnTargets = mappedTargets.map(({ target }) => target);
  return {
    sources: [
      ...buildRingSources(ownShip, drawnTargets, settings, theme),
      buildOwnShipSource(ownShip, theme),
      ...buildTargetSources(mappedTargets, selectedIcaoHex, theme),
      {
        id: 'labels',
        data: buildLabelData(mappedTargets, labels, isApproximate, theme),
        layers: labelLayers,
      },
    ],
    findTargetAt: (position: LatLon) =>
      findTappedTarget(
        projectPosition(viewport, position),
        mappedTargets,
        labels,
      ),
  };
}
