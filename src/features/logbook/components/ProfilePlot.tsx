import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { SPEED_COLORS } from '../../../shared/theme/chartColors';
import { createStyles } from '../../../shared/theme/createStyles';
import { RADII, SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { useCursorSample } from '../hooks/usePlayback';
import type { Playback } from '../services/playback';
import { buildPlotGeometry, type ChartScale } from '../utils/chartGeometry';
import {
  describeAltitude,
  describeSpeed,
  describeVerticalSpeed,
} from '../utils/flightText';
import { computeVerticalSpeedFpm } from '../utils/interpolateTrack';
import type { ProfileField } from '../utils/reduceTrack';
import { PlotDrawing } from './PlotDrawing';

/** Vertical speed is averaged over this on each side of the cursor, since altitude comes in steps. */
const SMOOTHING_RADIUS_MS = 8000;
const CURSOR_WIDTH = 1.5;
const DOT_SIZE = 11;

interface ProfilePlotProps {
  field: ProfileField;
  playback: Playback;
  timeScale: ChartScale;
}

/** One line of the chart, with its value at the cursor. The cursor is a view above the drawing. */
export function ProfilePlot({ field, playback, timeScale }: ProfilePlotProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, palette } = useTheme();
  const { track } = playback;
  const geometry = useMemo(
    () => buildPlotGeometry(track, field, timeScale),
    [track, field, timeScale],
  );
  const sample = useCursorSample(playback);
  const value = sample[field];
  const isAltitude = field === 'altFt';
  const translateX = timeScale(sample.t);

  return (
    <View>
      <View style={styles.header}>
        <AppText
          variant="fixed"
          tone="textSecondary"
          numberOfLines={1}
          style={styles.title}
        >
          {t(`debrief.chart.title.${field}`)}
        </AppText>
        {isAltitude && (
          <AppText variant="fixed" tone="textSecondary" isNumeric>
            {describeVerticalSpeed(
              computeVerticalSpeedFpm(
                track.points,
                sample.t - SMOOTHING_RADIUS_MS,
                sample.t + SMOOTHING_RADIUS_MS,
              ),
            )}
          </AppText>
        )}
        <AppText weight="heavy" isNumeric>
          {isAltitude ? describeAltitude(value) : describeSpeed(value)}
        </AppText>
      </View>
      <View style={styles.plot}>
        <PlotDrawing
          field={field}
          geometry={geometry}
          timeScale={timeScale}
          color={isAltitude ? colors.accent : SPEED_COLORS[palette]}
          events={isAltitude ? track.events : undefined}
        />
        {geometry.linePath === '' && (
          <AppText variant="fixed" tone="textSecondary" style={styles.remark}>
            {t('debrief.chart.notRecorded')}
          </AppText>
        )}
        <View style={[styles.cursor, { transform: [{ translateX }] }]} />
        {value !== null && (
          <View
            style={[
              styles.dot,
              {
                transform: [
                  { translateX },
                  { translateY: geometry.valueScale(value) },
                ],
              },
            ]}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  title: { flex: 1, letterSpacing: 0.8, textTransform: 'uppercase' },
  plot: { justifyContent: 'center' },
  remark: { position: 'absolute', alignSelf: 'center' },
  cursor: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: -CURSOR_WIDTH / 2,
    width: CURSOR_WIDTH,
    backgroundColor: colors.text,
  },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.text,
  },
}));
