import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { useTheme } from '../theme/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar
        progress={fraction}
        width={null}
        height={6}
        borderWidth={0}
        color={colors.accent}
        unfilledColor={colors.raised}
        animated={false}
      />
    </View>
  );
}
