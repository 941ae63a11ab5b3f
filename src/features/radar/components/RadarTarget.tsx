import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, TOUCH_SIZES } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { TargetSymbol } from '../../traffic/components/TargetSymbol';
import type { OwnShipReference } from '../../traffic/hooks/useOwnShipReference';
import type { LabelPlacement } from '../../traffic/utils/placeLabels';
import { buildScreenReaderButtonProps } from '../../traffic/utils/screenReaderButton';
import {
  getSymbolKind,
  getTargetTone,
  getVectorOpacity,
  type PlottedTarget,
} from '../../traffic/utils/targetAppearance';
import { buildLabelContent } from '../../traffic/utils/targetLabel';
import { describeTarget } from '../../traffic/utils/targetText';
import { GlidingView } from './GlidingView';
import { TargetLabel } from './TargetLabel';
import { TrackVector } from './TrackVector';

interface RadarTargetProps {
  plotted: PlottedTarget;
  placement: LabelPlacement | undefined;
  ownShip: OwnShipReference;
  isSelected: boolean;
  /** Called by a screen reader. */
  onActivate(icaoHex: string): void;
}

/** Its parts are memoised and get whole dp and degrees, so that most ticks only move it. */
export function RadarTarget({
  plotted,
  placement,
  ownShip,
  isSelected,
  onActivate,
}: RadarTargetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { target, x, y } = plotted;
  const rotationDeg =
    plotted.rotationDeg === null ? null : Math.round(plotted.rotationDeg);
  const color = colors[getTargetTone(target)];
  const ringSize = 2 * Math.hypot(x, y);

  return (
    <>
      {target.kind === 'bearingless' && (
        <View
          testID="bearingless-ring"
          style={[
            styles.ring,
            { width: ringSize, height: ringSize, borderColor: color },
          ]}
        />
      )}
      <GlidingView
        x={x}
        y={y}
        size={TOUCH_SIZES.flight}
        testID={`radar-target-${target.icaoHex}`}
        {...buildScreenReaderButtonProps(
          t('radar.symbol', { description: describeTarget(target, ownShip) }),
          () => onActivate(target.icaoHex),
        )}
      >
        {isSelected && (
          <View style={[styles.selection, { borderColor: colors.text }]} />
        )}
        {rotationDeg !== null && plotted.vectorLength > 0 && (
          <TrackVector
            length={Math.ceil(plotted.vectorLength)}
            rotationDeg={rotationDeg}
            color={color}
            opacity={getVectorOpacity(target)}
          />
        )}
        {target.kind !== 'bearingless' && (
          <TargetSymbol
            kind={getSymbolKind(target)}
            rotationDeg={rotationDeg}
          />
        )}
        {placement && (
          <TargetLabel
            {...buildLabelContent(target, ownShip.isAltitudeApproximate)}
            left={Math.round(placement.box.x - x - placement.box.width / 2)}
            top={Math.round(placement.box.y - y - placement.box.height / 2)}
            width={placement.box.width}
            sideX={placement.side.x}
            hasName={placement.hasName}
          />
        )}
      </GlidingView>
    </>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderRadius: RADII.full, borderWidth: 4 },
  selection: {
    position: 'absolute',
    width: 48,
    height: 48,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
