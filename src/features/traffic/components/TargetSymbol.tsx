import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { useTheme } from '../../../shared/theme/theme';
import {
  CHEVRON_PATH,
  DIAMOND_PATH,
  FRAME_PATHS,
  SYMBOL_SIZE,
  SYMBOL_STYLES,
  type SymbolKind,
} from '../utils/targetAppearance';

const VIEW_BOX = [
  -SYMBOL_SIZE / 2,
  -SYMBOL_SIZE / 2,
  SYMBOL_SIZE,
  SYMBOL_SIZE,
].join(' ');

function PathSvg(pathProps: PathProps) {
  return (
    <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE} viewBox={VIEW_BOX}>
      <Path strokeLinejoin="round" {...pathProps} />
    </Svg>
  );
}

/** Memoised, because any changed property redraws an SVG on the CPU. */
export const SymbolPath = memo(PathSvg);

interface TargetSymbolProps {
  kind: SymbolKind;
  /** Clockwise from up. Null draws a diamond. */
  rotationDeg: number | null;
}

function LayeredSymbol({ kind, rotationDeg }: TargetSymbolProps) {
  const { colors } = useTheme();
  const { tone, isOutline, frame, scale } = SYMBOL_STYLES[kind];
  const color = colors[tone];
  return (
    <View style={styles.symbol}>
      {frame && (
        <SymbolPath
          d={FRAME_PATHS[frame]}
          fill={color}
          fillOpacity={0.2}
          stroke={color}
          strokeWidth={2}
        />
      )}
      <View
        style={[
          StyleSheet.absoluteFill,
          { transform: [{ rotate: `${rotationDeg ?? 0}deg` }, { scale }] },
        ]}
      >
        <SymbolPath
          d={rotationDeg === null ? DIAMOND_PATH : CHEVRON_PATH}
          fill={isOutline ? colors.background : color}
          fillOpacity={isOutline ? 0.5 : 1}
          stroke={isOutline ? color : colors.background}
          strokeWidth={isOutline ? 1.8 : 1}
        />
      </View>
    </View>
  );
}

export const TargetSymbol = memo(LayeredSymbol);

const styles = StyleSheet.create({
  symbol: { width: SYMBOL_SIZE, height: SYMBOL_SIZE },
});
