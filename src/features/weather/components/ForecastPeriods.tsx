import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { createStyles } from '../../../shared/theme/createStyles';
import { BORDER_WIDTHS, SPACING } from '../../../shared/theme/metrics';
import type { DatedReport } from '../../../store/weatherStore';
import {
  decodeTaf,
  findPrevailingPeriod,
  type ForecastPeriod,
} from '../utils/decodeTaf';
import { formatPeriodRange, joinDetails } from '../utils/formatReport';
import { isReportCurrent } from '../utils/reportAge';
import { CategoryBadge } from './CategoryBadge';
import { ConditionReadouts } from './ConditionReadouts';

interface PeriodProps {
  period: ForecastPeriod;
  isPrevailing: boolean;
  isCurrent: boolean;
}

function Period({ period, isPrevailing, isCurrent }: PeriodProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { change, probabilityPercent, conditions } = period;
  const qualifier = joinDetails([
    isPrevailing && t('weather.forecast.now'),
    change !== 'FM' && t(`weather.forecast.${change}`),
    probabilityPercent !== null &&
      t('weather.forecast.probability', { probability: probabilityPercent }),
  ]);
  return (
    <View style={[styles.period, isPrevailing && styles.prevailing]}>
      {qualifier !== '' && (
        <AppText variant="label" tone={isPrevailing ? 'accent' : 'text'}>
          {qualifier}
        </AppText>
      )}
      <View style={styles.header}>
        <AppText weight="heavy" style={styles.range}>
          {formatPeriodRange(period)}
        </AppText>
        <CategoryBadge conditions={conditions} isCurrent={isCurrent} />
      </View>
      <ConditionReadouts conditions={conditions} />
    </View>
  );
}

interface ForecastPeriodsProps {
  report: DatedReport;
  nowEpochMs: number;
}

export function ForecastPeriods({ report, nowEpochMs }: ForecastPeriodsProps) {
  const periods = useMemo(() => decodeTaf(report), [report]);
  if (periods === null) {
    return null;
  }
  const isCurrent = isReportCurrent(report, nowEpochMs);
  const hasStarted = periods[0].startsAt <= nowEpochMs;
  const prevailingPeriod = findPrevailingPeriod(periods, nowEpochMs);
  return periods.map((period, index) => (
    <Period
      key={index}
      period={period}
      isPrevailing={isCurrent && hasStarted && period === prevailingPeriod}
      isCurrent={isCurrent}
    />
  ));
}

const useStyles = createStyles(({ colors }) => ({
  period: {
    gap: SPACING.xs,
    marginHorizontal: -SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    borderTopWidth: BORDER_WIDTHS.passive,
    borderColor: colors.border,
  },
  prevailing: {
    marginBottom: -SPACING.sm,
    paddingBottom: SPACING.md,
    backgroundColor: colors.raised,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  range: { flex: 1 },
}));
