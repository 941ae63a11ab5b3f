import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import type { Size } from '../../../shared/types';
import type { Target } from '../../../store/trafficStore';
import { useOwnShipReference } from '../../traffic/hooks/useOwnShipReference';
import { useTargetLayout } from '../../traffic/hooks/useTargetLayout';
import type { Box } from '../../traffic/utils/screenGeometry';
import { plotTarget, type RadarView } from '../utils/radarGeometry';
import { RadarDots } from './RadarDots';
import { RadarTarget } from './RadarTarget';

interface RadarTargetsProps {
  /** In order of urgency. */
  targets: Target[];
  view: RadarView;
  size: Size;
  /** What labels must not cover. */
  obstacles: Box[];
  selectedIcaoHex: string | null;
  /** Null for a tap on no target. */
  onSelect(icaoHex: string | null): void;
}

export function RadarTargets({
  targets,
  view,
  size,
  obstacles,
  selectedIcaoHex,
  onSelect,
}: RadarTargetsProps) {
  const ownShip = useOwnShipReference();
  const { symbols, dots, labels, findTargetAt } = useTargetLayout(
    targets.map(target => plotTarget(target, view)),
    {
      bounds: { x: 0, y: 0, ...size },
      obstacles,
      selectedIcaoHex,
      isAltitudeApproximate: ownShip.isAltitudeApproximate,
    },
  );

  const tap = useTapGesture({
    testID: 'radar-tap',
    disableReanimated: true,
    onActivate: ({ x, y }) =>
      onSelect(findTargetAt({ x: x - size.width / 2, y: y - size.height / 2 })),
  });

  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false} style={[styles.layer, size]}>
        {dots.length > 0 && <RadarDots dots={dots} size={size} />}
        {/* The most urgent target is drawn last, on top. */}
        {[...symbols].reverse().map(plotted => (
          <RadarTarget
            key={plotted.target.icaoHex}
            plotted={plotted}
            placement={labels.get(plotted.target.icaoHex)}
            ownShip={ownShip}
            isSelected={plotted.target.icaoHex === selectedIcaoHex}
            onActivate={onSelect}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center' },
});
