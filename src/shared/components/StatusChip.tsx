import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { BORDER_WIDTHS, RADII } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusChipProps {
  text: string;
  textTone?: ColorName;
  dotTone?: ColorName;
  icon?: IconName;
  isCompact?: boolean;
}

export function StatusChip({
  text,
  textTone,
  dotTone,
  icon,
  isCompact,
}: StatusChipProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.chip}>
      {dotTone && (
        <View style={[styles.dot, { backgroundColor: colors[dotTone] }]} />
      )}
      {icon && <Icon name={icon} size="small" tone="textSecondary" />}
      <AppText
        variant={isCompact ? 'fixed' : 'chip'}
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
    paddingHorizontal: 10,
    borderRadius: RADII.full,
    borderWidth: BORDER_WIDTHS.passive,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  dot: { width: 9, height: 9, borderRadius: RADII.full },
  text: { flexShrink: 1 },
}));
