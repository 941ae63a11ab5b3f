import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { ICON_SIZES } from '../../../shared/theme/metrics';
import type { Target } from '../../../store/trafficStore';
import { TREND_ARROW_WIDTH } from '../utils/measureLabel';
import { getTargetTone } from '../utils/targetAppearance';
import { formatAltitudeTag, getVerticalTrend } from '../utils/targetText';

interface AltitudeTagProps {
  target: Target;
  isApproximate: boolean;
  textStyle?: StyleProp<TextStyle>;
}

/** Relative altitude in hundreds of feet, with a climb or descent arrow. */
export function AltitudeTag({
  target,
  isApproximate,
  textStyle,
}: AltitudeTagProps) {
  const tone = getTargetTone(target);
  const trend = getVerticalTrend(target);
  return (
    <View style={styles.tag}>
      <AppText weight="heavy" tone={tone} isNumeric style={textStyle}>
        {formatAltitudeTag(target, isApproximate)}
      </AppText>
      {trend && (
        <View testID={`trend-${trend}`} style={styles.arrow}>
          <Icon name={`arrow-${trend}-thick`} tone={tone} size="small" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center' },
  arrow: { marginHorizontal: (TREND_ARROW_WIDTH - ICON_SIZES.small) / 2 },
});
