import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/metrics';
import { AppText } from './AppText';

/** Dark text on a bright fill. `color` comes from the theme. */
export function Badge({ text, color }: { text: string; color: string }) {
  return (
    <View style={[styles.badge, { backgroundColor: color }]}>
      <AppText variant="caption" weight="heavy" tone="textOnFill">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.badge,
  },
});
