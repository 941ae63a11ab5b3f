import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import {
  FONT_FAMILIES,
  type FontWeight,
  type TextVariant,
} from '../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Equal-width digits, so that a changing value does not shift. */
  isNumeric?: boolean;
}

/** Sized by the app's own font scale, which replaces the system's. */
export function AppText({
  variant = 'body',
  tone = 'text',
  weight,
  isCentered,
  isNumeric,
  style,
  ...textProps
}: AppTextProps) {
  const { colors, typography } = useTheme();
  return (
    <Text
      allowFontScaling={false}
      style={[
        typography[variant],
        { color: colors[tone] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
