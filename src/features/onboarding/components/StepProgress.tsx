import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../shared/components/IconButton';
import { createStyles } from '../../../shared/theme/createStyles';
import {
  CONTENT_COLUMN,
  RADII,
  SPACING,
  TOUCH_SIZES,
} from '../../../shared/theme/metrics';

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
  onBack(): void;
}

export function StepProgress({
  stepIndex,
  stepCount,
  onBack,
}: StepProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {stepIndex > 0 && (
          <IconButton
            label={t('common.back')}
            icon="arrow-left"
            onPress={onBack}
          />
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', {
          step: stepIndex + 1,
          count: stepCount,
        })}
        style={styles.bars}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[styles.bar, index <= stepIndex && styles.reached]}
          />
        ))}
      </View>
      <View style={styles.side} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  side: { width: TOUCH_SIZES.standard, height: TOUCH_SIZES.standard },
  bars: { flex: 1, flexDirection: 'row', gap: SPACING.xs },
  bar: {
    flex: 1,
    height: 4,
    borderRadius: RADII.full,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.accent },
}));
