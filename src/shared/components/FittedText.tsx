import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useTheme } from '../theme/theme';
import { estimateTextWidth } from '../utils/estimateTextWidth';
import { clampNumber } from '../utils/math';
import { AppText, type AppTextProps } from './AppText';

interface FittedTextProps extends AppTextProps {
  children: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** One line that shrinks to fit its width, down to the smallest size, and keeps its height. */
export function FittedText({
  variant = 'body',
  containerStyle,
  style,
  ...props
}: FittedTextProps) {
  const { typography } = useTheme();
  const [size, onLayout] = useMeasuredSize();
  const fontSize = clampNumber(
    size ? size.width / estimateTextWidth(props.children, 1) : Infinity,
    typography.fixed.fontSize,
    typography[variant].fontSize,
  );
  return (
    <View style={containerStyle} onLayout={onLayout}>
      <AppText
        variant={variant}
        numberOfLines={1}
        style={[{ fontSize }, style]}
        {...props}
      />
    </View>
  );
}
