import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, TOUCH_SIZES } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { TargetSymbol } from '../../traffic/components/TargetSymbol';
import type { OwnShipReference } from '../../traffic/hooks/useOwnShipReference';
import type { LabelPlacement } from '../../traffic/utils/placeLabels';
import {
  getSymbolKind,
  getTargetTone,
  type PlottedTarget,
} from '../../traffic/utils/targetAppearance';
import { describeTarget } from '../../traffic/utils/targetText';
import { GlidingView } from './GlidingView';
import { TargetLabel } from './TargetLabel';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

interface RadarTargetProps {
  plotted: PlottedTarget;
  placement: LabelPlacement | undefined;
  ownShip: OwnShipReference;
  isSelected: boolean;
  /** Called by a screen reader. The display handles touches, to pick the nearest target. */
  onActivate(icaoHex: string): void;
}

export function RadarTarget({
  plotted,
  placement,
  ownShip,
  isSelected,
  onActivate,
}: RadarTargetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { target, x, y, rotationDeg, vectorLength } = plotted;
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
        accessible
        role="button"
        aria-label={t('radar.symbol', {
          description: describeTarget(target, ownShip),
        })}
        accessibilityActions={ACTIVATE_ACTIONS}
        onAccessibilityAction={() => onActivate(target.icaoHex)}
      >
        {isSelected && (
          <View style={[styles.selection, { borderColor: colors.text }]} />
        )}
        {vectorLength > 0 && (
          <View
            testID="track-vector"
            style={[
              styles.vector,
              {
                height: vectorLength,
                backgroundColor: color,
                transform: [
                  { rotate: `${rotationDeg}deg` },
                  { translateY: -vectorLength / 2 },
                ],
              },
            ]}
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
            plotted={plotted}
            placement={placement}
            isApproximate={ownShip.isAltitudeApproximate}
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
  vector: { position: 'absolute', width: 2, borderRadius: 1 },
});
