import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Stop,
  Text,
} from 'react-native-svg';

import { useTheme } from '../../../shared/theme/theme';
import { formatNumber } from '../../../shared/utils/format';
import {
  PLOT_LAYOUTS,
  type ChartScale,
  type PlotGeometry,
} from '../utils/chartGeometry';
import { getEventTone, type FlightEvent } from '../utils/flightEvents';
import type { ProfileField } from '../utils/reduceTrack';

const LABEL_GAP = 6;
/** From a grid line down to its label's baseline. */
const LABEL_BASELINE_OFFSET = 4.5;
const ALERT_RADIUS = 5;

interface EventMarkProps {
  event: FlightEvent;
  x: number;
  baselineY: number;
}

/** A landing is a triangle under the plot, and an alert a flag above it. */
function EventMark({ event, x, baselineY }: EventMarkProps) {
  const color = useTheme().colors[getEventTone(event)];
  return event.kind === 'landing' ? (
    <Path
      testID="landing-mark"
      d={`M${x} ${baselineY + 3} l4.5 8 h-9Z`}
      fill={color}
    />
  ) : (
    <G testID="alert-mark">
      <Line
        x1={x}
        x2={x}
        y1={2 * ALERT_RADIUS}
        y2={baselineY}
        stroke={color}
        strokeDasharray={[2, 3]}
      />
      <Circle cx={x} cy={ALERT_RADIUS + 3} r={ALERT_RADIUS} fill={color} />
    </G>
  );
}

interface PlotDrawingProps {
  field: ProfileField;
  geometry: PlotGeometry;
  timeScale: ChartScale;
  color: string;
  events?: FlightEvent[];
}

function PlotSvg({
  field,
  geometry: { valueScale, ticks, linePath, areaPath },
  timeScale,
  color,
  events,
}: PlotDrawingProps) {
  const { t } = useTranslation();
  const { colors, typography } = useTheme();
  const [left, right] = timeScale.range();
  const gradientId = `profile-fill-${field}`;
  const formatTick = (value: number) =>
    Math.abs(value) >= 1000
      ? t('debrief.chart.thousands', { value: value / 1000 })
      : formatNumber(value);
  return (
    <Svg width="100%" height={PLOT_LAYOUTS[field].height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.35} />
          <Stop offset="1" stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {ticks.map(value => (
        <G key={value} transform={`translate(0 ${valueScale(value)})`}>
          <Line x1={left} x2={right} stroke={colors.border} />
          <Text
            x={left - LABEL_GAP}
            y={LABEL_BASELINE_OFFSET}
            textAnchor="end"
            fill={colors.textSecondary}
            fontFamily={typography.fixed.fontFamily}
            fontSize={typography.fixed.fontSize}
          >
            {formatTick(value)}
          </Text>
        </G>
      ))}
      <Path d={areaPath} fill={`url(#${gradientId})`} />
      <Path
        testID={`profile-line-${field}`}
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {events?.map((event, index) => (
        <EventMark
          key={index}
          event={event}
          x={timeScale(event.t)}
          baselineY={valueScale.range()[0]}
        />
      ))}
    </Svg>
  );
}

/** Memoised and free of the cursor, because any changed property redraws an SVG on the CPU. */
export const PlotDrawing = memo(PlotSvg);
