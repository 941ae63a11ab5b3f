import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapViewProps, MissingMapResource } from '../../../platform/map';
import { StatusChip } from '../../../shared/components/StatusChip';
import { usePlatform } from '../../../shared/hooks/usePlatform';
import { SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';

/** Height of the logo and attribution, which the notice must not cover. */
const ATTRIBUTION_HEIGHT = 32;

interface MapCanvasProps
  extends Omit<
    MapViewProps,
    'palette' | 'isPaused' | 'onMissingResourceChange'
  > {
  /**
   * Set where a ready region holds the area. Beyond a region's highest zoom,
   * tile requests fail although the map shows enlarged tiles.
   */
  isAreaStored?: boolean;
}

/** Fills its parent with the map in the current palette, and says what is missing from it. */
export function MapCanvas({ isAreaStored, ...mapProps }: MapCanvasProps) {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const isFocused = useIsFocused();
  const { MapView } = usePlatform().map;
  const [missing, setMissing] = useState<MissingMapResource | null>(null);
  const { left = 0, bottom = 0 } = mapProps.attributionInset ?? {};
  const logoHeight = missing === 'tiles' ? ATTRIBUTION_HEIGHT : 0;

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        {...mapProps}
        palette={palette}
        isPaused={!isFocused}
        onMissingResourceChange={setMissing}
      />
      {missing !== null && !(missing === 'tiles' && isAreaStored) && (
        <View
          role="status"
          style={[styles.notice, { left, bottom: bottom + logoHeight }]}
        >
          <StatusChip
            icon="map-marker-off-outline"
            text={t(`map.missing.${missing}`)}
            textTone="textSecondary"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', margin: SPACING.sm, pointerEvents: 'none' },
});
