import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../../shared/theme/theme';

/** The red cross of a failed instrument. It fills its parent. */
export function FailureFlag() {
  const stroke = { stroke: useTheme().colors.warning, strokeWidth: 2.5 };
  return (
    <View testID="failure-flag" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Line x1="0" y1="0" x2="100%" y2="100%" {...stroke} />
        <Line x1="0" y1="100%" x2="100%" y2="0" {...stroke} />
      </Svg>
    </View>
  );
}
