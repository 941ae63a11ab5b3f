import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { AppText } from '../../../shared/components/AppText';
import { useMeasuredSize } from '../../../shared/hooks/useMeasuredSize';
import { SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { WEATHER_COLORS } from '../../../shared/theme/weatherColors';
import { formatDegrees, formatNumber } from '../../../shared/utils/format';
import type { WindDiagram } from '../utils/calculator';
import {
  buildArrowPath,
  isApexBelow,
  layOutWindTriangle,
} from '../utils/windDiagramLayout';

/** Fills its parent. The labels lie outside the drawing, so that no input makes them collide. */
export function WindTriangleDiagram({ diagram }: { diagram: WindDiagram }) {
  const { t } = useTranslation();
  const { colors, palette } = useTheme();
  const [size, onLayout] = useMeasuredSize();
  const windColor = WEATHER_COLORS[palette].wind;
  const vectors = size && layOutWindTriangle(diagram, size.width, size.height);

  return (
    <View
      role="img"
      aria-label={t('calculator.wind.triangle')}
      style={[
        styles.fill,
        isApexBelow(diagram.correctionDeg) && styles.reversed,
      ]}
    >
      <AppText variant="caption" weight="heavy" tone="accent" isCentered>
        {t('calculator.wind.airVector', {
          speed: formatNumber(diagram.trueAirspeedKt),
        })}
      </AppText>
      <View style={styles.fill} onLayout={onLayout}>
        {vectors && (
          <Svg {...size} style={StyleSheet.absoluteFill}>
            <G
              fill="none"
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              <Path d={buildArrowPath(vectors.air)} stroke={colors.accent} />
              <Path d={buildArrowPath(vectors.ground)} stroke={colors.text} />
              <Path d={buildArrowPath(vectors.wind)} stroke={windColor} />
            </G>
          </Svg>
        )}
      </View>
      <View style={styles.labels}>
        <AppText variant="caption" weight="heavy">
          {t('calculator.wind.groundVector', {
            course: formatDegrees(diagram.courseDeg),
          })}
        </AppText>
        <AppText variant="caption" weight="heavy" style={{ color: windColor }}>
          {t('calculator.wind.windVector', {
            speed: formatNumber(diagram.windSpeedKt),
          })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  reversed: { flexDirection: 'column-reverse' },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
