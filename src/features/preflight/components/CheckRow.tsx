import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { SPACING } from '../../../shared/theme/metrics';
import type { CheckResult } from '../utils/check';
import { CheckActionButton } from './CheckActionButton';

const STATUS_ICONS = {
  passed: { name: 'check-circle', tone: 'success' },
  neutral: { name: 'minus-circle-outline', tone: 'textSecondary' },
  failed: { name: 'alert', tone: 'caution' },
} as const;

interface CheckRowProps {
  label: string;
  result: CheckResult;
}

export function CheckRow({ label, result }: CheckRowProps) {
  const { t } = useTranslation();
  const { status, value, detail, action } = result;
  const summary = `${label}: ${value}. ${t(`receiver.status.${status}`)}.`;
  return (
    <View style={styles.row}>
      <View
        accessible
        aria-label={detail ? `${summary} ${detail}` : summary}
        style={styles.result}
      >
        <Icon {...STATUS_ICONS[status]} />
        <View style={styles.text}>
          <View style={styles.headline}>
            <AppText weight="heavy">{label}</AppText>
            <AppText
              weight="bold"
              tone={status === 'passed' ? 'text' : STATUS_ICONS[status].tone}
              isNumeric
            >
              {value}
            </AppText>
          </View>
          {detail !== undefined && (
            <AppText variant="caption" tone="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {action && <CheckActionButton key={action} action={action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  result: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
