import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { TOUCH_SIZES } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';

/** Fades a full-screen map out under the status bar and the first row of controls. */
export function StatusBarScrim() {
  const { background } = useTheme().colors;
  const gradientId = useId();
  const height = useSafeAreaInsets().top + TOUCH_SIZES.flight;
  return (
    <View style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0.9} />
            <Stop offset="1" stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
