import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { createStyles } from '../../../shared/theme/createStyles';
import { BORDER_WIDTHS, RADII, SPACING } from '../../../shared/theme/metrics';

const STEP_NAMES = ['network', 'data', 'position', 'sound'] as const;
const CIRCLE_SIZE = 34;

interface StepIndicatorProps {
  completion: Record<(typeof STEP_NAMES)[number], boolean>;
}

export function StepIndicator({ completion }: StepIndicatorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentName = STEP_NAMES.find(name => !completion[name]);
  return (
    <View style={styles.steps}>
      {STEP_NAMES.map((name, index) => {
        const isComplete = completion[name];
        const text = { number: index + 1, name: t(`receiver.steps.${name}`) };
        const tone = name === currentName ? 'accent' : 'textSecondary';
        return (
          <View
            key={name}
            accessible
            aria-label={t(
              `receiver.steps.${isComplete ? 'complete' : 'incomplete'}`,
              text,
            )}
            style={styles.step}
          >
            <View style={styles.track}>
              <View style={[styles.spacer, index > 0 && styles.line]} />
              <View
                style={[
                  styles.circle,
                  isComplete && styles.completeCircle,
                  name === currentName && styles.currentCircle,
                ]}
              >
                {isComplete ? (
                  <Icon name="check-bold" tone="textOnFill" size="small" />
                ) : (
                  <AppText variant="caption" weight="heavy" tone={tone}>
                    {text.number}
                  </AppText>
                )}
              </View>
              <View
                style={[
                  styles.spacer,
                  index < STEP_NAMES.length - 1 && styles.line,
                ]}
              />
            </View>
            <AppText
              variant="caption"
              weight="bold"
              tone={isComplete ? 'text' : tone}
            >
              {text.name}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  steps: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.xs,
  },
  spacer: { flex: 1 },
  line: { height: 2, backgroundColor: colors.border },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: BORDER_WIDTHS.interactive,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  completeCircle: {
    borderColor: colors.success,
    backgroundColor: colors.success,
  },
  currentCircle: { borderColor: colors.accent },
}));
