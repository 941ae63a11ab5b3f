import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BareTextInput } from '../../../shared/components/BareTextInput';
import { ChoiceChips } from '../../../shared/components/ChoiceChips';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { createStyles } from '../../../shared/theme/createStyles';
import {
  BORDER_WIDTHS,
  RADII,
  SPACING,
  TOUCH_SIZES,
} from '../../../shared/theme/metrics';
import type { ReportFilter } from '../utils/reportRows';

/** Below this width the chips move to a line of their own. */
const MIN_FIELD_WIDTH = 240;

interface ReportFilterBarProps {
  filter: ReportFilter;
  onChange(filter: ReportFilter): void;
}

export function ReportFilterBar({ filter, onChange }: ReportFilterBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <Icon name="magnify" tone="textSecondary" />
        <BareTextInput
          label={t('weather.filter.station')}
          placeholder={t('weather.filter.station')}
          autoCapitalize="characters"
          returnKeyType="search"
          value={filter.stationText}
          onChangeText={stationText => onChange({ ...filter, stationText })}
        />
        {filter.stationText !== '' && (
          <IconButton
            label={t('weather.filter.clear')}
            icon="close-circle"
            tone="textSecondary"
            onPress={() => onChange({ ...filter, stationText: '' })}
          />
        )}
      </View>
      <ChoiceChips
        label={t('weather.filter.kind')}
        choices={[
          { value: 'all', label: t('weather.filter.all') },
          { value: 'METAR', label: 'METAR' },
          { value: 'TAF', label: 'TAF' },
        ]}
        value={filter.kind}
        onChange={kind => onChange({ ...filter, kind })}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  field: {
    flexGrow: 1,
    flexBasis: MIN_FIELD_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_SIZES.flight,
    paddingLeft: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: BORDER_WIDTHS.interactive,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
