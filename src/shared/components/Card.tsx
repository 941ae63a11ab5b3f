import { View, type ViewProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { BORDER_WIDTHS, RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';

interface CardProps extends ViewProps {
  /** Colour of the outline. */
  tone?: ColorName;
  /** Removes the padding, for rows that reach the edges. */
  isFlush?: boolean;
}

export function Card({ tone = 'border', isFlush, style, ...props }: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        isFlush ? styles.flush : styles.padded,
        { borderColor: colors[tone] },
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTHS.passive,
    backgroundColor: colors.surface,
  },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
  flush: { overflow: 'hidden' },
}));
