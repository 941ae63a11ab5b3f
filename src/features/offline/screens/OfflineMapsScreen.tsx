import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapViewport } from '../../../platform/map';
import { MAP_ICONS } from '../../../shared/assets/map';
import { StackHeader } from '../../../shared/components/StackHeader';
import { useLayout } from '../../../shared/hooks/useLayout';
import { useMeasuredSize } from '../../../shared/hooks/useMeasuredSize';
import { usePlatform } from '../../../shared/hooks/usePlatform';
import { createStyles } from '../../../shared/theme/createStyles';
import {
  BORDER_WIDTHS,
  RADII,
  SPACING,
  TOUCH_SIZES,
} from '../../../shared/theme/metrics';
import {
  computeFittingViewport,
  computeVisibleBounds,
} from '../../../shared/utils/mercator';
import { MapCanvas } from '../../map/components/MapCanvas';
import { StatusBarScrim } from '../../map/components/StatusBarScrim';
import { useAirportSources } from '../../map/hooks/useAirportSources';
import {
  OVERVIEW_VIEWPORT,
  useInitialCenter,
} from '../../map/hooks/useInitialCenter';
import { AreaFrame } from '../components/AreaFrame';
import { RegionPanel } from '../components/RegionPanel';
import { useRegionOutlines } from '../hooks/useRegionOutlines';

/** About 75 NM across a phone. */
const INITIAL_ZOOM = 7.25;
/** Under the frame, for the map's logo or notice. */
const FOOTER_HEIGHT = 50;

export function OfflineMapsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  const [mapSize, onMapLayout] = useMeasuredSize();
  const { hasToken } = usePlatform().offlineMaps;
  const outlines = useRegionOutlines();
  const center = useInitialCenter();
  const [chosenViewport, setChosenViewport] = useState<MapViewport | null>(
    null,
  );

  // In portrait the map continues under the rounded corners of the panel.
  const coveredHeight = isLandscape ? insets.bottom : RADII.sheet;
  const camera = useMemo(
    () => ({
      ...(chosenViewport ??
        (center
          ? { center, zoom: INITIAL_ZOOM, bearingDeg: 0 }
          : OVERVIEW_VIEWPORT)),
      padding: {
        top: insets.top + TOUCH_SIZES.flight,
        right: SPACING.lg,
        bottom: coveredHeight + FOOTER_HEIGHT,
        left: insets.left + SPACING.lg,
      },
    }),
    [chosenViewport, center, insets.top, insets.left, coveredHeight],
  );
  const { padding } = camera;
  const frameSize = mapSize && {
    width: mapSize.width - padding.left - padding.right,
    height: mapSize.height - padding.top - padding.bottom,
  };
  const bbox = frameSize && computeVisibleBounds(camera, frameSize);
  const airports = useAirportSources(
    camera,
    mapSize ? Math.max(mapSize.width, mapSize.height) / 2 : 0,
  );

  return (
    <View style={[styles.screen, isLandscape && styles.row]}>
      <View style={styles.map} onLayout={onMapLayout}>
        <MapCanvas
          camera={camera}
          sources={[...outlines, ...airports]}
          images={MAP_ICONS}
          attributionInset={{
            left: insets.left + SPACING.sm,
            bottom: coveredHeight,
          }}
          onPanEnd={setChosenViewport}
        />
        <StatusBarScrim />
        {bbox && hasToken && <AreaFrame bbox={bbox} padding={padding} />}
        <View style={{ marginTop: insets.top, marginLeft: insets.left }}>
          <StackHeader title={t('offline.title')} />
        </View>
      </View>
      <View
        style={[
          styles.panel,
          isLandscape ? styles.sidePanel : styles.bottomPanel,
          { paddingBottom: insets.bottom, paddingRight: insets.right },
          isLandscape && { paddingTop: insets.top },
        ]}
      >
        <RegionPanel
          bbox={bbox}
          onShowArea={area =>
            setChosenViewport(
              frameSize && computeFittingViewport(area, frameSize),
            )
          }
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  row: { flexDirection: 'row' },
  map: { flex: 1 },
  panel: { borderColor: colors.border, backgroundColor: colors.surface },
  bottomPanel: {
    height: '45%',
    maxHeight: 420,
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: BORDER_WIDTHS.passive,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  sidePanel: {
    width: '50%',
    maxWidth: 440,
    borderLeftWidth: BORDER_WIDTHS.passive,
  },
}));
