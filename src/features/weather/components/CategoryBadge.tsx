import { Badge } from '../../../shared/components/Badge';
import { useTheme } from '../../../shared/theme/theme';
import { WEATHER_COLORS } from '../../../shared/theme/weatherColors';
import { computeFlightCategory, type Conditions } from '../utils/conditions';

interface CategoryBadgeProps {
  conditions: Conditions;
  /** An outdated category is grey, so that it is not taken for the present one. */
  isCurrent: boolean;
}

export function CategoryBadge({ conditions, isCurrent }: CategoryBadgeProps) {
  const { palette, colors } = useTheme();
  const category = computeFlightCategory(conditions);
  return (
    category && (
      <Badge
        text={category}
        color={isCurrent ? WEATHER_COLORS[palette][category] : colors.stale}
      />
    )
  );
}
