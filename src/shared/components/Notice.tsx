import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  icon: IconName;
  /** `caution` means that the pilot must act or wait; `warning`, that something failed. */
  tone?: ColorName;
  title: string;
  message?: string;
  /** Buttons under the text. */
  children?: ReactNode;
}

export function Notice({
  icon,
  tone = 'caution',
  title,
  message,
  children,
}: NoticeProps) {
  return (
    <Card role="alert" tone={tone}>
      <View style={styles.row}>
        <Icon name={icon} tone={tone} />
        <View style={styles.text}>
          <AppText weight="heavy">{title}</AppText>
          {message !== undefined && (
            <AppText variant="caption" tone="textSecondary">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
