import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapPadding, MapViewport } from '../../../platform/map';
import { resolveCamera } from '../../../platform/mapCamera';
import { MAP_ICONS } from '../../../shared/assets/map';
import { Icon } from '../../../shared/components/Icon';
import { RoundButton } from '../../../shared/components/RoundButton';
import { useMeasuredSize } from '../../../shared/hooks/useMeasuredSize';
import { SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import type { Size } from '../../../shared/types';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { isPositionCovered } from '../../../store/regionCoverage';
import { useRegionStore } from '../../../store/regionStore';
import { MapCanvas } from '../../map/components/MapCanvas';
import { useAirportSources } from '../../map/hooks/useAirportSources';
import { buildOwnShipSource } from '../../map/utils/ownShipSources';
import { useCursorSample } from '../hooks/usePlayback';
import type { Playback } from '../services/playback';
import {
  buildHighlightSource,
  buildTrackSources,
  computePathBounds,
} from '../utils/debriefSources';

/** Between the path and the map's edges. The bottom one also clears the attribution and the map's notice. */
const PATH_MARGINS = { top: 16, side: 32, bottom: 52 };

interface FlightMapProps {
  playback: Playback;
  /** What the header, the panel and the system cover. Memoise it. */
  insets: MapPadding;
}

/** Shows the whole path until the user pans or zooms. */
function MeasuredFlightMap({
  playback,
  insets,
  size,
}: FlightMapProps & { size: Size }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { track } = playback;
  const [isPanned, setIsPanned] = useState(false);
  const [pannedViewport, setPannedViewport] = useState<MapViewport>();
  const fittingCamera = useMemo(
    () =>
      resolveCamera(
        {
          bounds: computePathBounds(track.path),
          padding: {
            top: insets.top + PATH_MARGINS.top,
            right: insets.right + PATH_MARGINS.side,
            bottom: insets.bottom + PATH_MARGINS.bottom,
            left: insets.left + PATH_MARGINS.side,
          },
        },
        size,
      ),
    [track, insets, size],
  );
  const viewport = (isPanned && pannedViewport) || fittingCamera;
  const isAreaStored = useFocusedStore(useRegionStore, ({ regions }) =>
    isPositionCovered(regions, viewport.center),
  );

  const radiusDp = Math.max(size.width, size.height) / 2;
  const airportSources = useAirportSources(viewport, radiusDp);
  const { pathSource, markerSource } = useMemo(
    () => buildTrackSources(track, theme),
    [track, theme],
  );
  const aircraft = useCursorSample(playback);

  return (
    <>
      <MapCanvas
        camera={isPanned ? null : fittingCamera}
        sources={[
          ...airportSources,
          pathSource,
          buildHighlightSource(track, aircraft.t, theme),
          markerSource,
          buildOwnShipSource(aircraft, theme),
        ]}
        images={MAP_ICONS}
        isAreaStored={isAreaStored}
        attributionInset={{ left: insets.left, bottom: insets.bottom }}
        onPanStart={() => setIsPanned(true)}
        onPanEnd={setPannedViewport}
      />
      {isPanned && (
        <View style={[styles.button, { right: insets.right, top: insets.top }]}>
          <RoundButton
            label={t('debrief.showWholeFlight')}
            onPress={() => setIsPanned(false)}
          >
            <Icon name="fit-to-screen-outline" tone="accent" />
          </RoundButton>
        </View>
      )}
    </>
  );
}

/** Fills its parent. A move of the cursor changes only the aircraft and the highlight behind it. */
export function FlightMap(props: FlightMapProps) {
  const [size, onLayout] = useMeasuredSize();
  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      {size && <MeasuredFlightMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', margin: SPACING.md },
});
