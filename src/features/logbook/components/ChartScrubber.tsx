import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { formatLocalTime } from '../../../shared/utils/formatLocalTime';
import { joinPhrases } from '../../traffic/utils/targetText';
import type { Playback } from '../services/playback';
import type { ChartScale } from '../utils/chartGeometry';
import { describeAltitude, describeSpeed } from '../utils/flightText';
import { interpolateTrack } from '../utils/interpolateTrack';

/** A drag scrubs if it passes this sideways first, and scrolls the panel otherwise. */
const DRAG_THRESHOLD_DP = 8;
/** A screen reader crosses the flight in this many steps. */
const ADJUSTMENT_STEP_COUNT = 40;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartScrubberProps {
  playback: Playback;
  timeScale: ChartScale;
  children: ReactNode;
}

/** The chart as a screen reader sees it. Its value is not announced during playback. */
function AdjustableChart({
  playback: { store, track, moveCursor },
  children,
}: Omit<ChartScrubberProps, 'timeScale'>) {
  const { t } = useTranslation();
  const pausedAt = useStore(store, state =>
    state.isPlaying ? null : state.cursorAt,
  );
  const sample =
    pausedAt === null ? null : interpolateTrack(track.points, pausedAt);

  function adjustCursor({ nativeEvent }: AccessibilityActionEvent) {
    const stepMs = (track.endAt - track.startAt) / ADJUSTMENT_STEP_COUNT;
    const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
    moveCursor(store.getState().cursorAt + sign * stepMs);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('debrief.chart.label')}
      aria-valuetext={
        sample
          ? joinPhrases(
              formatLocalTime(sample.t, 'second'),
              describeAltitude(sample.altFt),
              describeSpeed(sample.gsKt),
            )
          : undefined
      }
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={adjustCursor}
    >
      {children}
    </View>
  );
}

/** Moves the cursor by a tap, a sideways drag or a screen reader's adjustment. */
export function ChartScrubber({
  playback,
  timeScale,
  children,
}: ChartScrubberProps) {
  function moveCursorToTouch({ x }: { x: number }) {
    playback.moveCursor(timeScale.invert(x));
  }

  const pan = usePanGesture({
    testID: 'chart-pan',
    disableReanimated: true,
    activeOffsetX: [-DRAG_THRESHOLD_DP, DRAG_THRESHOLD_DP],
    failOffsetY: [-DRAG_THRESHOLD_DP, DRAG_THRESHOLD_DP],
    onActivate: moveCursorToTouch,
    onUpdate: moveCursorToTouch,
  });
  const tap = useTapGesture({
    testID: 'chart-tap',
    disableReanimated: true,
    maxDistance: DRAG_THRESHOLD_DP,
    onActivate: moveCursorToTouch,
  });
  return (
    <GestureDetector gesture={useCompetingGestures(pan, tap)}>
      <View>
        <AdjustableChart playback={playback}>{children}</AdjustableChart>
      </View>
    </GestureDetector>
  );
}
