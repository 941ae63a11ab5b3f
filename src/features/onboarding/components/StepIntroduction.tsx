import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { SPACING } from '../../../shared/theme/metrics';

export function StepIntroduction({
  title,
  explanation,
}: {
  title: string;
  explanation: string;
}) {
  return (
    <View style={styles.introduction}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText tone="textSecondary">{explanation}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, marginBottom: SPACING.xs },
});
