import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  tone?: ColorName;
}

export function IconButton({ icon, tone, style, ...props }: IconButtonProps) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} tone={props.disabled ? 'stale' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
