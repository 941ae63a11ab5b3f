import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { OPACITIES, TOUCH_SIZES } from '../theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  touchSize?: keyof typeof TOUCH_SIZES;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a label, a role, a minimum size and press feedback. */
export function Touchable({
  label,
  touchSize = 'standard',
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps) {
  const minSize = TOUCH_SIZES[touchSize];
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        { minWidth: minSize, minHeight: minSize },
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITIES.pressed },
});
