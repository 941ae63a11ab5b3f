import { View } from 'react-native';

import type { MapPadding } from '../../../platform/map';
import { AppText } from '../../../shared/components/AppText';
import { createStyles } from '../../../shared/theme/createStyles';
import { BORDER_WIDTHS, RADII, SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import type { BoundingBox } from '../../../shared/types';
import { findAreaRefusal } from '../utils/regionArea';
import { describeArea } from '../utils/regionText';

interface AreaFrameProps {
  bbox: BoundingBox;
  /** From the edges of the map. */
  padding: MapPadding;
}

/** Outlines the area to download, with its size or the reason that it is refused. */
export function AreaFrame({ bbox, padding }: AreaFrameProps) {
  const styles = useStyles();
  const { colors, getGlow } = useTheme();
  const isRefused = findAreaRefusal(bbox) !== null;
  const color = isRefused ? colors.caution : colors.accent;
  return (
    <View
      style={[
        styles.frame,
        padding,
        { borderColor: color, boxShadow: getGlow(color) },
      ]}
    >
      <View role="status" style={styles.caption}>
        <AppText
          variant="chip"
          tone={isRefused ? 'caution' : 'text'}
          isCentered
        >
          {describeArea(bbox)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADII.button,
    pointerEvents: 'none',
  },
  caption: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderWidth: BORDER_WIDTHS.passive,
    borderColor: colors.border,
    borderRadius: RADII.button,
    backgroundColor: colors.panel,
  },
}));
