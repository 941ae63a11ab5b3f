import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../../shared/hooks/useLayout';
import { useMeasuredSize } from '../../../shared/hooks/useMeasuredSize';
import { SPACING } from '../../../shared/theme/metrics';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useSetting } from '../../../store/settingsStore';
import { useTrafficStore } from '../../../store/trafficStore';
import { getInitialRangeNm, selectRadarTargets } from '../utils/radarGeometry';
import {
  computeLandscapeDisplaySize,
  computePortraitDisplaySize,
} from '../utils/radarLayout';
import { RadarControls } from './RadarControls';
import { RadarDisplay } from './RadarDisplay';
import { TrafficList } from './TrafficList';

interface RadarWithListProps {
  /** Shown above the list. */
  listHeader: ReactNode;
  selectedIcaoHex: string | null;
  onSelect(icaoHex: string | null): void;
}

/** The display, with the list below it or, in landscape, beside it. */
export function RadarWithList({
  listHeader,
  selectedIcaoHex,
  onSelect,
}: RadarWithListProps) {
  const { isLandscape } = useLayout();
  const [area, onLayout] = useMeasuredSize();
  const cautionNm = useSetting('cautionNm');
  const [rangeNm, setRangeNm] = useState(getInitialRangeNm(cautionNm));
  const displayedTargets = useFocusedStore(
    useTrafficStore,
    state => state.displayedTargets,
  );
  const targets = useMemo(
    () => selectRadarTargets(displayedTargets, rangeNm),
    [displayedTargets, rangeNm],
  );
  const size =
    area &&
    (isLandscape
      ? computeLandscapeDisplaySize(area)
      : computePortraitDisplaySize(area));

  return (
    <View
      style={[styles.fill, isLandscape && styles.landscape]}
      onLayout={onLayout}
    >
      {size && (
        <View style={size}>
          <RadarDisplay
            size={size}
            rangeNm={rangeNm}
            targets={targets}
            selectedIcaoHex={selectedIcaoHex}
            onSelect={onSelect}
          />
          <RadarControls rangeNm={rangeNm} onRangeChange={setRangeNm} />
        </View>
      )}
      <View style={styles.fill}>
        {listHeader}
        <TrafficList targets={targets} rangeNm={rangeNm} onSelect={onSelect} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscape: { flexDirection: 'row', marginBottom: SPACING.sm },
});
