import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import type { TextVariant } from '../theme/typography';
import { AppText } from './AppText';

interface ReadoutProps {
  label: string;
  value: string;
  unit?: string;
  variant?: TextVariant;
  tone?: ColorName;
  align?: 'flex-start' | 'center' | 'flex-end';
  style?: StyleProp<ViewStyle>;
}

/** A heavy value with a small unit, under a label. */
export function Readout({
  label,
  value,
  unit = '',
  variant = 'value',
  tone,
  align = 'flex-start',
  style,
}: ReadoutProps) {
  return (
    <View
      accessible
      aria-label={`${label} ${value} ${unit}`.trim()}
      style={[{ alignItems: align }, style]}
    >
      <AppText variant="label" tone="textSecondary" numberOfLines={1}>
        {label}
      </AppText>
      <View style={styles.valueRow}>
        <AppText variant={variant} weight="heavy" tone={tone} isNumeric>
          {value}
        </AppText>
        {unit !== '' && (
          <AppText variant="caption" weight="bold" tone="textSecondary">
            {unit}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
