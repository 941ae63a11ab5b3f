import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import type { ColorName } from '../theme/colors';
import { ICON_SIZES } from '../theme/metrics';
import { useTheme } from '../theme/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  tone?: ColorName;
  size?: keyof typeof ICON_SIZES;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, tone = 'text', size = 'medium' }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={colors[tone]}
      size={ICON_SIZES[size]}
    />
  );
}
