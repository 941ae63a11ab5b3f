import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '../../../shared/components/AppText';
import { IconButton } from '../../../shared/components/IconButton';
import { Readout } from '../../../shared/components/Readout';
import { createStyles } from '../../../shared/theme/createStyles';
import { SPACING } from '../../../shared/theme/metrics';
import type { Solution } from '../utils/calculator';

const MAX_ANSWER_COUNT = 2;

/**
 * Covers the screen's title while the keyboard is open, because the result
 * card can then be scrolled out of view. Its button closes the keyboard, which
 * the decimal pad of iOS cannot do.
 */
export function PinnedResult({ solution }: { solution: Solution }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  if (!isKeyboardVisible) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <View style={styles.answers}>
        {solution.isWarning ? (
          <AppText variant="caption" tone="caution" numberOfLines={2}>
            {solution.note}
          </AppText>
        ) : (
          solution.answers
            .slice(0, MAX_ANSWER_COUNT)
            .map((answer, index) => (
              <Readout
                key={index}
                {...answer}
                variant="title"
                tone="accent"
                style={styles.answer}
              />
            ))
        )}
      </View>
      <IconButton
        label={t('calculator.keys.hideKeyboard')}
        icon="keyboard-close"
        touchSize="flight"
        onPress={Keyboard.dismiss}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    backgroundColor: colors.background,
  },
  answers: { flex: 1, flexDirection: 'row', gap: SPACING.lg },
  answer: { flexShrink: 1 },
}));
