import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '../../../shared/components/AppLogo';
import { AppText } from '../../../shared/components/AppText';
import { useLayout } from '../../../shared/hooks/useLayout';
import { SPACING } from '../../../shared/theme/metrics';

/** On a shorter screen the logo sits beside the name, so that the text below it stays in view. */
const STACKED_MIN_HEIGHT = 720;

export function AppIdentity({ caption }: { caption: string }) {
  const { t } = useTranslation();
  const isStacked = useLayout().height >= STACKED_MIN_HEIGHT;
  return (
    <View style={[styles.identity, isStacked ? styles.stacked : styles.inline]}>
      <AppLogo size={isStacked ? 112 : 64} />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={isStacked ? 'display' : 'value'}
          isCentered={isStacked}
        >
          {t('common.appName')}
        </AppText>
        <AppText
          variant={isStacked ? 'body' : 'caption'}
          tone="textSecondary"
          isCentered={isStacked}
        >
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.md },
  stacked: { paddingVertical: SPACING.md },
  inline: { flexDirection: 'row' },
  text: { flexShrink: 1 },
});
