import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { createStyles } from '../../../shared/theme/createStyles';
import { AltitudeTag } from '../../traffic/components/AltitudeTag';
import {
  getLabelLineHeight,
  type LabelContent,
} from '../../traffic/utils/targetLabel';

/** Text hugs the symbol, by the side that the label is on: left, centre, right. */
const ALIGNMENTS = ['flex-end', 'center', 'flex-start'] as const;

/** Lets a line that is wider than its estimate overflow instead of wrapping. */
const OVERFLOW_WIDTH = 40;

interface TargetLabelProps extends LabelContent {
  /** The top left corner, from the centre of the parent, which is the centre of the symbol. */
  left: number;
  top: number;
  width: number;
  /** −1 left of the symbol, 0 above or below it, 1 right of it. */
  sideX: number;
  hasName: boolean;
}

function Label({
  left,
  top,
  width,
  sideX,
  hasName,
  name,
  nameTone,
  ...altitudeTag
}: TargetLabelProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.label,
        {
          width: width + OVERFLOW_WIDTH,
          marginLeft: left + ((sideX - 1) * OVERFLOW_WIDTH) / 2,
          marginTop: top,
          alignItems: ALIGNMENTS[sideX + 1],
        },
      ]}
    >
      <AltitudeTag
        {...altitudeTag}
        textStyle={[styles.halo, styles.altitude]}
      />
      {hasName && (
        <AppText
          weight="bold"
          tone={nameTone}
          style={[styles.halo, styles.name]}
        >
          {name}
        </AppText>
      )}
    </View>
  );
}

export const TargetLabel = memo(Label);

const useStyles = createStyles(({ colors, typography }) => ({
  label: { position: 'absolute', left: '50%', top: '50%' },
  halo: { textShadowColor: colors.background, textShadowRadius: 3 },
  altitude: { lineHeight: getLabelLineHeight(typography.body) },
  name: {
    fontSize: typography.label.fontSize,
    lineHeight: getLabelLineHeight(typography.label),
  },
}));
