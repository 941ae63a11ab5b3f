import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { TOUCH_SIZES } from '../theme/metrics';
import { useTheme } from '../theme/theme';

export interface BareTextInputProps extends TextInputProps {
  /** What a screen reader says. */
  label: string;
  ref?: Ref<TextInput>;
}

/** A themed input with no frame and no visible label. */
export function BareTextInput({ label, style, ...props }: BareTextInputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      autoCorrect={false}
      disableFullscreenUI
      keyboardAppearance="dark"
      placeholderTextColor={colors.stale}
      selectionColor={colors.accent}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZES.standard,
    padding: 0,
    color: colors.text,
    // A line height shifts the text of a single-line input on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
}));
