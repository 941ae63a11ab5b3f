import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { RoundButton } from '../../../shared/components/RoundButton';
import { Touchable } from '../../../shared/components/Touchable';
import { SPACING } from '../../../shared/theme/metrics';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useOwnShipStore } from '../../../store/ownShipStore';
import { useSetting } from '../../../store/settingsStore';
import { MuteButton } from '../../traffic/components/MuteButton';
import { getNextRangeNm } from '../utils/radarGeometry';
import { CORNER_INSET } from '../utils/radarLayout';

interface RadarControlsProps {
  rangeNm: number;
  onRangeChange(rangeNm: number): void;
}

function CornerControls({ rangeNm, onRangeChange }: RadarControlsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tailNumber = useSetting('tailNumber');
  const isNorthUp = useFocusedStore(
    useOwnShipStore,
    state => state.ownShip?.trackDeg === null,
  );
  return (
    <>
      <Touchable
        label={t('radar.aircraft', { tailNumber })}
        touchSize="flight"
        style={[styles.top, styles.left]}
        onPress={() => navigation.navigate('Aircraft')}
      >
        <AppText variant="chip" tone="accent">
          {tailNumber}
        </AppText>
      </Touchable>
      {isNorthUp && (
        <AppText
          variant="chip"
          tone="textSecondary"
          style={[styles.top, styles.right]}
        >
          {t('radar.northUp')}
        </AppText>
      )}
      <View style={[styles.bottom, styles.left]}>
        <RoundButton
          label={t('radar.range', { range: rangeNm })}
          onPress={() => onRangeChange(getNextRangeNm(rangeNm))}
        >
          <AppText weight="heavy" tone="accent" style={styles.range}>
            {rangeNm}
          </AppText>
          <AppText variant="fixed" weight="heavy" tone="accent">
            {t('common.units.nm')}
          </AppText>
        </RoundButton>
      </View>
      <View style={[styles.bottom, styles.right]}>
        <MuteButton />
      </View>
    </>
  );
}

/** The four corners of the display: tail number, orientation, range and mute. */
export const RadarControls = memo(CornerControls);

const styles = StyleSheet.create({
  top: {
    position: 'absolute',
    top: 0,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  bottom: { position: 'absolute', bottom: 0 },
  left: { left: CORNER_INSET },
  right: { right: CORNER_INSET },
  range: { fontSize: 20, lineHeight: 21 },
});
