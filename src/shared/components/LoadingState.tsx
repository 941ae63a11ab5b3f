import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { ICON_SIZES, SPACING } from '../theme/metrics';
import { AppText } from './AppText';

export function LoadingState({ message }: { message: string }) {
  return (
    <View style={styles.container}>
      <ActivityIndicator size={ICON_SIZES.large} aria-label={message} />
      <AppText tone="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});
