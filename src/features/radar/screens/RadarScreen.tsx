import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../../shared/components/Screen';
import { useLayout } from '../../../shared/hooks/useLayout';
import { SPACING } from '../../../shared/theme/metrics';
import { OwnShipReadouts } from '../../hud/components/OwnShipReadouts';
import { StatusRow } from '../../hud/components/StatusRow';
import { TargetSheet } from '../../traffic/components/TargetSheet';
import { BannerSlot } from '../components/BannerSlot';
import { RadarWithList } from '../components/RadarWithList';

export function RadarScreen() {
  const { isLandscape } = useLayout();
  const [selectedIcaoHex, setSelectedIcaoHex] = useState<string | null>(null);
  const closeSheet = useCallback(() => setSelectedIcaoHex(null), []);

  // In landscape the banner comes before the readouts, where the target sheet does not reach it.
  const header = (
    <>
      <StatusRow />
      <View style={[styles.instruments, isLandscape && styles.reversed]}>
        <View style={styles.readouts}>
          <OwnShipReadouts />
        </View>
        <BannerSlot />
      </View>
    </>
  );

  return (
    <Screen>
      {!isLandscape && header}
      <RadarWithList
        listHeader={isLandscape && header}
        selectedIcaoHex={selectedIcaoHex}
        onSelect={setSelectedIcaoHex}
      />
      {selectedIcaoHex && (
        <TargetSheet icaoHex={selectedIcaoHex} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  instruments: { gap: SPACING.xs },
  reversed: { flexDirection: 'column-reverse', gap: SPACING.sm },
  readouts: { paddingHorizontal: SPACING.lg },
});
