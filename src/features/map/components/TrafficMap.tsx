import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAP_ICONS } from '../../../shared/assets/map';
import { StatusChip } from '../../../shared/components/StatusChip';
import { SPACING } from '../../../shared/theme/metrics';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useOwnShipStore } from '../../../store/ownShipStore';
import { isPositionCovered } from '../../../store/regionCoverage';
import { useRegionStore } from '../../../store/regionStore';
import { useAirportSources } from '../hooks/useAirportSources';
import { useMapCamera } from '../hooks/useMapCamera';
import { useTrafficSources } from '../hooks/useTrafficSources';
import { useTrailSources } from '../hooks/useTrailSources';
import type { MapLayout } from '../utils/mapLayout';
import { AccessibleTargets } from './AccessibleTargets';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';

interface TrafficMapProps {
  layout: MapLayout;
  selectedIcaoHex: string | null;
  /** Null for a tap on no target. */
  onSelect(icaoHex: string | null): void;
}

export function TrafficMap({
  layout,
  selectedIcaoHex,
  onSelect,
}: TrafficMapProps) {
  const { t } = useTranslation();
  const { padding, viewBox } = layout;
  const ownShip = useFocusedStore(useOwnShipStore, state => state.ownShip);
  const control = useMapCamera(ownShip, padding);
  const { viewport } = control;
  const isAreaStored = useFocusedStore(useRegionStore, ({ regions }) =>
    isPositionCovered(regions, viewport.center),
  );

  // Reaches the farthest corner at any bearing.
  const radiusDp =
    Math.hypot(viewBox.width + padding.left, viewBox.height + padding.top) / 2;
  const airports = useAirportSources(viewport, radiusDp);
  const trail = useTrailSources(ownShip);
  const traffic = useTrafficSources({
    ownShip,
    viewport,
    layout,
    selectedIcaoHex,
  });

  return (
    <>
      <MapCanvas
        camera={control.camera}
        sources={[...trail, ...airports, ...traffic.sources]}
        images={MAP_ICONS}
        isAreaStored={isAreaStored}
        attributionInset={{ left: SPACING.xs, bottom: padding.bottom }}
        onPress={position => onSelect(traffic.findTargetAt(position))}
        onPanStart={control.onPanStart}
        onPanEnd={control.onPanEnd}
      />
      <View style={[styles.overlay, padding]}>
        <AccessibleTargets targets={traffic.symbols} onSelect={onSelect} />
        {control.isTrackUp && ownShip?.trackDeg === null && (
          <View style={styles.notice}>
            <StatusChip text={t('map.noTrack')} textTone="textSecondary" />
          </View>
        )}
        <MapControls control={control} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'box-none' },
  notice: {
    position: 'absolute',
    bottom: 56,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});
