import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../../shared/hooks/useLayout';
import { useMeasuredSize } from '../../../shared/hooks/useMeasuredSize';
import { createStyles } from '../../../shared/theme/createStyles';
import { BORDER_WIDTHS, RADII, SPACING } from '../../../shared/theme/metrics';
import { LoggingChip } from '../../hud/components/LoggingChip';
import { OwnShipReadouts } from '../../hud/components/OwnShipReadouts';
import { StatusRow } from '../../hud/components/StatusRow';
import { AlertBanner } from '../../traffic/components/AlertBanner';
import { TargetSheet } from '../../traffic/components/TargetSheet';
import { StatusBarScrim } from '../components/StatusBarScrim';
import { TrafficMap } from '../components/TrafficMap';
import { computeMapLayout } from '../utils/mapLayout';

const SIDE_BAR_WIDTH = 344;
/** On a tablet the readouts stay together and leave the rest of the row to the map. */
const MAX_READOUTS_WIDTH = 420;

export function MovingMapScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  const [size, onLayout] = useMeasuredSize();
  const [barSize, onBarLayout] = useMeasuredSize();
  const [selectedIcaoHex, setSelectedIcaoHex] = useState<string | null>(null);
  const closeSheet = useCallback(() => setSelectedIcaoHex(null), []);

  const layout = useMemo(
    () =>
      size && barSize && computeMapLayout(size, barSize, insets, isLandscape),
    [size, barSize, insets, isLandscape],
  );

  return (
    <View style={styles.screen} onLayout={onLayout}>
      {layout && (
        <TrafficMap
          layout={layout}
          selectedIcaoHex={selectedIcaoHex}
          onSelect={setSelectedIcaoHex}
        />
      )}
      {!isLandscape && <StatusBarScrim />}
      <View
        style={[
          styles.touchThrough,
          isLandscape && styles.sideBar,
          { marginTop: insets.top, marginLeft: insets.left },
        ]}
      >
        <View
          testID="map-top-bar"
          style={styles.touchThrough}
          onLayout={onBarLayout}
        >
          <StatusRow />
          <View style={styles.readouts}>
            <OwnShipReadouts />
          </View>
        </View>
        <View style={[styles.notices, styles.touchThrough]}>
          <AlertBanner
            fallback={
              <View style={styles.chipRow}>
                <LoggingChip />
              </View>
            }
          />
        </View>
      </View>
      {selectedIcaoHex && (
        <TargetSheet icaoHex={selectedIcaoHex} onClose={closeSheet} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  touchThrough: { pointerEvents: 'box-none' },
  sideBar: { width: SIDE_BAR_WIDTH, maxWidth: '55%' },
  readouts: {
    maxWidth: MAX_READOUTS_WIDTH,
    marginHorizontal: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTHS.passive,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  notices: {
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  chipRow: { flexDirection: 'row', pointerEvents: 'none' },
}));
