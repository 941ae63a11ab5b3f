import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SettingsButton } from '../../../shared/components/SettingsButton';
import { StatusChip } from '../../../shared/components/StatusChip';
import { useMeasuredSize } from '../../../shared/hooks/useMeasuredSize';
import { SPACING } from '../../../shared/theme/metrics';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useOwnShipStore } from '../../../store/ownShipStore';
import { ConnectionChip } from './ConnectionChip';

/** The width that the longest two chips and the gear need at full size. */
const FULL_SIZE_WIDTH = 368;

/** The first row of each flight screen: connection state, position source and the gear. */
export function StatusRow() {
  const { t } = useTranslation();
  const [size, onLayout] = useMeasuredSize();
  const source = useFocusedStore(
    useOwnShipStore,
    state => state.ownShip?.source ?? 'none',
  );
  const isCompact = size !== null && size.width < FULL_SIZE_WIDTH;
  return (
    <View style={styles.row} onLayout={onLayout}>
      <View style={styles.chips}>
        <ConnectionChip isCompact={isCompact} />
        <StatusChip
          text={t(`hud.source.${source}`)}
          icon={source === 'none' ? 'crosshairs-off' : 'crosshairs-gps'}
          isCompact={isCompact}
        />
      </View>
      <SettingsButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingLeft: SPACING.md,
    pointerEvents: 'box-none',
  },
  chips: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
