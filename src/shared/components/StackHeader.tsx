import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title?: string;
  /** Buttons at the right. */
  children?: ReactNode;
}

export function StackHeader({ title, children }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        label={t('common.back')}
        icon="arrow-left"
        touchSize="flight"
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="title" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
});
