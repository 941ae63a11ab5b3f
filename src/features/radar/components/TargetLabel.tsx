import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { createStyles } from '../../../shared/theme/createStyles';
import { AltitudeTag } from '../../traffic/components/AltitudeTag';
import { getLabelLineHeight } from '../../traffic/utils/measureLabel';
import type { LabelPlacement } from '../../traffic/utils/placeLabels';
import type { PlottedTarget } from '../../traffic/utils/targetAppearance';
import { formatTargetName, getNameTone } from '../../traffic/utils/targetText';

/** Text hugs the symbol, by the side that the label is on: left, centre, right. */
const ALIGNMENTS = ['flex-end', 'center', 'flex-start'] as const;

/** Lets a line that is wider than its estimate overflow in place of wrapping. */
const OVERFLOW_WIDTH = 40;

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
  altitude: { lineHeight: getLabelLineHeight(typography.body) },
  name: {
    fontSize: typography.label.fontSize,
    lineHeight: getLabelLineHeight(typography.label),
  },
}));
