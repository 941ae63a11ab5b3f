import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Readout } from '../../../shared/components/Readout';
import { useLayout } from '../../../shared/hooks/useLayout';
import { SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { formatNumber } from '../../../shared/utils/format';
import { MS_PER_HOUR } from '../../../shared/utils/units';
import type { LogbookTotals } from '../utils/flight';

/** The window width, divided by the font scale, from which four totals of each size fit in one row. */
const MIN_ROW_WIDTHS = { title: 310, value: 450 };

export function TotalsRow({ totals }: { totals: LogbookTotals }) {
  const { t } = useTranslation();
  const scaledWidth = useLayout().width / useTheme().fontScale;
  const isOneRow = scaledWidth >= MIN_ROW_WIDTHS.title;
  const readoutProps = {
    variant: scaledWidth >= MIN_ROW_WIDTHS.value ? 'value' : 'title',
    style: !isOneRow && styles.half,
  } as const;
  return (
    <View style={styles.row}>
      <Readout
        label={t('logbook.totals.flights')}
        value={formatNumber(totals.flightCount)}
        {...readoutProps}
      />
      <Readout
        label={t('logbook.totals.time')}
        value={formatNumber(totals.durationMs / MS_PER_HOUR, 1)}
        unit={t('logbook.totals.hoursUnit')}
        {...readoutProps}
      />
      <Readout
        label={t('logbook.totals.landings')}
        value={formatNumber(totals.landingCount)}
        {...readoutProps}
      />
      <Readout
        label={t('logbook.totals.distance')}
        value={formatNumber(totals.distanceNm)}
        unit={t('common.units.nm')}
        {...readoutProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  half: { width: '48%' },
});
