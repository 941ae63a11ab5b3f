import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { ICON_SIZES } from '../../../shared/theme/metrics';
import { TREND_ARROW_WIDTH, type LabelContent } from '../utils/targetLabel';

interface AltitudeTagProps
  extends Pick<LabelContent, 'altitude' | 'altitudeTone' | 'trend'> {
  textStyle?: StyleProp<TextStyle>;
}

/** Relative altitude in hundreds of feet, with a climb or descent arrow. */
export function AltitudeTag({
  altitude,
  altitudeTone,
  trend,
  textStyle,
}: AltitudeTagProps) {
  return (
    <View style={styles.tag}>
      <AppText weight="heavy" tone={altitudeTone} isNumeric style={textStyle}>
        {altitude}
      </AppText>
      {trend && (
        <View testID={`trend-${trend}`} style={styles.arrow}>
          <Icon
            name={`arrow-${trend}-thick`}
            tone={altitudeTone}
            size="small"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center' },
  arrow: { marginHorizontal: (TREND_ARROW_WIDTH - ICON_SIZES.small) / 2 },
});
