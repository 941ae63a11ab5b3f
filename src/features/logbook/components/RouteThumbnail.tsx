import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { Icon } from '../../../shared/components/Icon';
import { createStyles } from '../../../shared/theme/createStyles';
import { RADII } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { THUMBNAIL_SIZE } from '../utils/routeThumbnail';

const SIDE_DP = 76;
const MARGIN = THUMBNAIL_SIZE * 0.18;
const VIEW_BOX_SIDE = THUMBNAIL_SIZE + 2 * MARGIN;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${VIEW_BOX_SIDE} ${VIEW_BOX_SIDE}`;

export function RouteThumbnail({ points }: { points: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasLine = points.includes(' ');
  return (
    <View style={styles.frame}>
      {hasLine ? (
        <Svg width={SIDE_DP} height={SIDE_DP} viewBox={VIEW_BOX}>
          <Polyline
            points={points}
            fill="none"
            stroke={colors.accent}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name="airplane" tone="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    width: SIDE_DP,
    height: SIDE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.background,
  },
}));
