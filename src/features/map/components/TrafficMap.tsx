import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapPadding } from '../../../platform/map';
import { MAP_ICONS } from '../../../shared/assets/map';
import { StatusChip } from '../../../shared/components/StatusChip';
import { SPACING } from '../../../shared/theme/metrics';
import type { Size } from '../../../shared/hooks/useMeasuredSize';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useOwnShipStore } from '../../../store/ownShipStore';
import { isPositionCovered } from '../../../store/regionCoverage';
import { useRegionStore } from '../../../store/regionStore';
import { useAirportSources } from '../hooks/useAirportSources';
import { useMapCamera } from '../hooks/useMapCamera';
import { useTrafficSources } from '../hooks/useTrafficSources';
import { useTrailSources } from '../hooks/useTrailSources';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';

interface TrafficMapProps {
  size: Size;
  /** What the top bar and the system cover. */
  padding: MapPadding;
  selectedIcaoHex: string | null;
  /** Null for a tap on no target. */
  onSelect(icaoHex: string | null): void;
}

export function TrafficMap({
  size,
  padding,
  selectedIcaoHex,
  onSelect,
}: TrafficMapProps) {
  const { t } = useTranslation();
  const ownShip = useFocusedStore(useOwnShipStore, state => state.ownShip);
  const control = useMapCamera(ownShip, padding);
  const { viewport } = control;
  const isAreaStored = useFocusedStore(useRegionStore, ({ regions }) =>
    isPositionCovered(regions, viewport.center),
  );

  const viewBox = {
    ...size,
    x: (padding.right - padding.left) / 2,
    y: (padding.bottom - padding.top) / 2,
  };
  // Reaches the farthest corner at any bearing.
  const radiusDp =
    Math.hypot(size.width + padding.left, size.height + padding.top) / 2;
  const airports = useAirportSources(viewport, radiusDp);
  const trail = useTrailSources(ownShip);
  const traffic = useTrafficSources({
    ownShip,
    viewport,
    viewBox,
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
