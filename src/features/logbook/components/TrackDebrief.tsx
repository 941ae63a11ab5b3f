import { useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../../shared/hooks/useLayout';
import { applyOpacity } from '../../../shared/theme/colors';
import { createStyles } from '../../../shared/theme/createStyles';
import { RADII, SPACING, TOUCH_SIZES } from '../../../shared/theme/metrics';
import { usePlayback } from '../hooks/usePlayback';
import type { DebriefTrack } from '../utils/debriefTrack';
import type { FlightEvent } from '../utils/flightEvents';
import { EventList } from './EventList';
import { FlightMap } from './FlightMap';
import { ProfileCard } from './ProfileCard';

const SIDE_PANEL_WIDTH = 400;

interface TrackDebriefProps {
  track: DebriefTrack;
  /** Lies over the map. */
  header: ReactNode;
  /** Above the chart. */
  heading: ReactNode;
  /** Below the chart. */
  facts: ReactNode;
}

/** The map stays in view, above or beside a panel that scrolls. */
export function TrackDebrief({
  track,
  header,
  heading,
  facts,
}: TrackDebriefProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, isLandscape, isWide } = useLayout();
  const isSideBySide = isLandscape || isWide;
  const playback = usePlayback(track);
  const scrollRef = useRef<ScrollView>(null);

  const { top, right, bottom, left } = insets;
  const mapInsets = useMemo(
    () => ({
      top: top + TOUCH_SIZES.flight,
      left,
      right: isSideBySide ? 0 : right,
      // The panel's rounded corners overlap the map.
      bottom: isSideBySide ? bottom : RADII.sheet,
    }),
    [top, right, bottom, left, isSideBySide],
  );
  const panelStyle = isSideBySide
    ? [
        styles.sidePanel,
        {
          width: Math.min(SIDE_PANEL_WIDTH + right, width * 0.55),
          paddingTop: top,
        },
      ]
    : [styles.bottomPanel, { paddingLeft: left }];

  function showEvent(event: FlightEvent) {
    playback.moveCursor(event.t);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <View style={[styles.screen, isSideBySide && styles.row]}>
      <View style={styles.map}>
        <FlightMap playback={playback} insets={mapInsets} />
        <View
          style={[
            styles.header,
            {
              paddingTop: top,
              paddingLeft: left,
              paddingRight: mapInsets.right,
            },
          ]}
        >
          {header}
        </View>
      </View>
      <View style={[styles.panel, panelStyle, { paddingRight: right }]}>
        <ScrollView
          ref={scrollRef}
          indicatorStyle="white"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: bottom + SPACING.lg },
          ]}
        >
          {heading}
          <ProfileCard playback={playback} />
          {facts}
          <EventList
            section="alerts"
            events={track.alerts}
            onSelect={showEvent}
          />
          <EventList
            section="landings"
            events={track.landings}
            onSelect={showEvent}
          />
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  row: { flexDirection: 'row' },
  map: { flex: 1, overflow: 'hidden' },
  header: { backgroundColor: applyOpacity(colors.background, 0.85) },
  // At night the map is as dark as the panel, so only the border separates them.
  panel: { backgroundColor: colors.background, borderColor: colors.border },
  sidePanel: { borderLeftWidth: 1 },
  bottomPanel: {
    height: '56%',
    marginTop: -RADII.sheet,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
  content: { padding: SPACING.lg, gap: SPACING.md },
}));
