import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '../../../shared/theme/colors';
import { useTheme } from '../../../shared/theme/theme';
import type { Size } from '../../../shared/types';
import {
  DOT_DIAMETER,
  getTargetTone,
  type PlottedTarget,
} from '../../traffic/utils/targetAppearance';

/** One path for each colour. A dot is a very short line with round caps. */
function buildDotPaths(dots: PlottedTarget[]): Map<ColorName, string> {
  const paths = new Map<ColorName, string>();
  for (const { target, x, y } of dots) {
    const tone = getTargetTone(target);
    paths.set(
      tone,
      `${paths.get(tone) ?? ''}M${Math.round(x)} ${Math.round(y)}h0.1`,
    );
  }
  return paths;
}

/** The targets that have no room for a symbol, in one native view whatever their number. */
export function RadarDots({
  dots,
  size,
}: {
  dots: PlottedTarget[];
  size: Size;
}) {
  const { colors } = useTheme();
  const { width, height } = size;
  return (
    <Svg
      {...size}
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      style={styles.dots}
    >
      {Array.from(buildDotPaths(dots), ([tone, path]) => (
        <Path
          key={tone}
          testID="radar-dots"
          d={path}
          stroke={colors[tone]}
          strokeOpacity={0.5}
          strokeWidth={DOT_DIAMETER}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({ dots: { position: 'absolute' } });
