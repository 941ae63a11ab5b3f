import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { createStyles } from '../../../shared/theme/createStyles';
import type { Typography } from '../../../shared/theme/typography';
import type { Size } from '../../../shared/hooks/useMeasuredSize';
import { estimateTextWidth } from '../../../shared/utils/estimateTextWidth';
import type { Target } from '../../../store/trafficStore';
import {
  AltitudeTag,
  TREND_ARROW_WIDTH,
} from '../../traffic/components/AltitudeTag';
import {
  formatAltitudeTag,
  formatTargetName,
  getNameTone,
  getVerticalTrend,
} from '../../traffic/utils/targetText';
import type { LabelPlacement } from '../utils/placeLabels';
import type { PlottedTarget } from '../utils/radarGeometry';

/** Text hugs the symbol, by the side that the label is on: left, centre, right. */
const ALIGNMENTS = ['flex-end', 'center', 'flex-start'] as const;

/** Lets a line that is wider than its estimate overflow in place of wrapping. */
const OVERFLOW_WIDTH = 40;

function getLineHeight({ fontSize }: { fontSize: number }): number {
  return Math.ceil(fontSize * 1.1);
}

export function measureLabel(
  target: Target,
  hasName: boolean,
  isApproximate: boolean,
  { body, label }: Typography,
): Size {
  const tagWidth =
    estimateTextWidth(formatAltitudeTag(target, isApproximate), body.fontSize) +
    (getVerticalTrend(target) ? TREND_ARROW_WIDTH : 0);
  if (!hasName) {
    return { width: tagWidth, height: getLineHeight(body) };
  }
  return {
    width: Math.max(
      tagWidth,
      estimateTextWidth(formatTargetName(target), label.fontSize),
    ),
    height: getLineHeight(body) + getLineHeight(label),
  };
}

interface TargetLabelProps {
  plotted: PlottedTarget;
  placement: LabelPlacement;
  isApproximate: boolean;
}

/** Positioned from the centre of its parent, which is the centre of the symbol. */
export function TargetLabel({
  plotted,
  placement,
  isApproximate,
}: TargetLabelProps) {
  const styles = useStyles();
  const { target } = plotted;
  const { box, side, hasName } = placement;
  const width = box.width + OVERFLOW_WIDTH;
  return (
    <View
      style={[
        styles.label,
        {
          width,
          marginLeft: Math.round(
            box.x - plotted.x - width / 2 + (side.x * OVERFLOW_WIDTH) / 2,
          ),
          marginTop: Math.round(box.y - plotted.y - box.height / 2),
          alignItems: ALIGNMENTS[side.x + 1],
        },
      ]}
    >
      <AltitudeTag
        target={target}
        isApproximate={isApproximate}
        textStyle={[styles.halo, styles.altitude]}
      />
      {hasName && (
        <AppText
          weight="bold"
          tone={getNameTone(target)}
          style={[styles.halo, styles.name]}
        >
          {formatTargetName(target)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  label: { position: 'absolute', left: '50%', top: '50%' },
  halo: { textShadowColor: colors.background, textShadowRadius: 3 },
  altitude: { lineHeight: getLineHeight(typography.body) },
  name: {
    fontSize: typography.label.fontSize,
    lineHeight: getLineHeight(typography.label),
  },
}));
