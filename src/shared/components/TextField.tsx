import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { BORDER_WIDTHS, RADII, SPACING, TOUCH_SIZES } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { FieldError } from './FieldError';

export interface TextFieldProps extends BareTextInputProps {
  /** Shown under the field while there is no error. */
  hint?: string;
  errorMessage?: string;
  /** Shows the typed value in heavy type. */
  isProminent?: boolean;
  /** Shown inside the frame after the input: a unit, an icon or a button. */
  accessory?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  hint,
  errorMessage,
  isProminent,
  accessory,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, getGlow } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const stateColor =
    errorMessage === undefined ? colors.accent : colors.warning;
  return (
    <View style={[styles.container, containerStyle]}>
      <AppText variant="label" tone="textSecondary" aria-hidden>
        {inputProps.label}
      </AppText>
      <View
        style={[
          styles.frame,
          (isFocused || errorMessage !== undefined) && {
            borderColor: stateColor,
          },
          isFocused && { boxShadow: getGlow(stateColor) },
        ]}
      >
        <BareTextInput
          style={[
            isProminent && Boolean(inputProps.value) && styles.prominent,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {accessory}
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="caption" tone="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  container: { gap: SPACING.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_SIZES.flight,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: BORDER_WIDTHS.interactive,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  prominent: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
  },
  multiline: {
    minHeight: 120,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
}));
