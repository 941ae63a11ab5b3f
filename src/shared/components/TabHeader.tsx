import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { SettingsButton } from './SettingsButton';

interface TabHeaderProps {
  title: string;
  /** Buttons before the gear. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
      <SettingsButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1 },
});
