import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { useMeasuredSize } from '../../../shared/hooks/useMeasuredSize';
import { SPACING } from '../../../shared/theme/metrics';
import type { Playback } from '../services/playback';
import { buildTimeScale } from '../utils/chartGeometry';
import { ChartScrubber } from './ChartScrubber';
import { CursorCaption } from './CursorCaption';
import { PlaybackControls } from './PlaybackControls';
import { ProfilePlot } from './ProfilePlot';
import { TimeAxis } from './TimeAxis';

/** The playback controls, and plots of altitude and ground speed on one time axis. */
export function ProfileCard({ playback }: { playback: Playback }) {
  const [size, onLayout] = useMeasuredSize();
  const { track } = playback;
  const width = size?.width;
  const timeScale = useMemo(
    () => (width === undefined ? null : buildTimeScale(track, width)),
    [track, width],
  );
  return (
    <Card style={styles.card}>
      <PlaybackControls playback={playback} />
      <CursorCaption playback={playback} />
      <View style={styles.chart} onLayout={onLayout}>
        {timeScale && (
          <ChartScrubber playback={playback} timeScale={timeScale}>
            <ProfilePlot
              field="altFt"
              playback={playback}
              timeScale={timeScale}
            />
            <ProfilePlot
              field="gsKt"
              playback={playback}
              timeScale={timeScale}
            />
            <TimeAxis timeScale={timeScale} />
          </ChartScrubber>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  // Close to the final height, so that the first layout hardly moves what follows.
  chart: { minHeight: 240 },
});
