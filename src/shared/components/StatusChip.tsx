import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { BORDER_WIDTHS, RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusChipProps {
  text: string;
  textTone?: ColorName;
  dotTone?: ColorName;
  icon?: IconName;
}

export function StatusChip({ text, textTone, dotTone, icon }: StatusChipProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.chip}>
      {dotTone && (
        <View style={[styles.dot, { backgroundColor: colors[dotTone] }]} />
      )}
      {icon && <Icon name={icon} size="small" tone="textSecondary" />}
      <AppText
        variant="caption"
        weight="bold"
        tone={textTone}
        numberOfLines={1}
        isNumeric
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
    borderWidth: BORDER_WIDTHS.passive,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  dot: { width: 9, height: 9, borderRadius: RADII.full },
  text: { flexShrink: 1 },
}));
