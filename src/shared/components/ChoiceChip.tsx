import { getTint } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { BORDER_WIDTHS, RADII, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceChipProps extends Omit<TouchableProps, 'children'> {
  isSelected: boolean;
}

export function ChoiceChip({ isSelected, style, ...props }: ChoiceChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      <AppText
        variant="caption"
        weight="bold"
        tone={isSelected ? 'accent' : 'textSecondary'}
      >
        {props.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.full,
    borderWidth: BORDER_WIDTHS.interactive,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: getTint(colors.accent),
  },
}));
