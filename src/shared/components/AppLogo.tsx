import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { useTheme } from '../theme/theme';

export function AppLogo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Defs>
        <LinearGradient id="logoSweep" x1="0" y1="0" x2="0.9" y2="0.7">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0.55} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} rx={22} fill={colors.surface} />
      <Path
        d="M50 50 L56.3 14.5 A36 36 0 0 1 83.8 37.7Z"
        fill="url(#logoSweep)"
      />
      <Circle
        cx={50}
        cy={50}
        r={36}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
      />
      <Circle
        cx={50}
        cy={50}
        r={21}
        fill="none"
        stroke={colors.accent}
        strokeOpacity={0.45}
        strokeWidth={2}
      />
      <Path d="M50 38 L59 60 L50 55 L41 60Z" fill={colors.text} />
      <Circle cx={67} cy={30} r={5} fill={colors.caution} />
    </Svg>
  );
}
