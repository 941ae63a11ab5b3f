import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  tone?: ColorName;
  title: string;
  /** One sentence that says what to do. */
  message: string;
  /** The button that does it. */
  children?: ReactNode;
}

/** Fills its parent with an empty, error or permission-denied state. */
export function EmptyState({
  icon,
  tone = 'textSecondary',
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Icon name={icon} tone={tone} size="hero" />
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText tone="textSecondary" isCentered>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    maxWidth: 440,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
