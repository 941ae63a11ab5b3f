import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Divider } from '../../../shared/components/Divider';
import { SPACING } from '../../../shared/theme/metrics';
import { formatLocalTime } from '../../../shared/utils/formatLocalTime';
import type { DatedReport } from '../../../store/weatherStore';
import {
  formatAge,
  formatRawText,
  formatStationDistance,
  joinDetails,
} from '../utils/formatReport';
import { computeAgeMs, isReportCurrent } from '../utils/reportAge';
import type { ReportSummary } from '../utils/summarizeReport';
import { CategoryBadge } from './CategoryBadge';
import { SummaryReadouts } from './SummaryReadouts';

interface ReportCardProps {
  report: DatedReport;
  /** Null if the report cannot be decoded. */
  summary: ReportSummary | null;
  nowEpochMs: number;
  stationName?: string | null;
  distanceNm?: number | null;
  /** Replaces the decoded conditions. */
  children?: ReactNode;
}

export function ReportCard({
  report,
  summary,
  nowEpochMs,
  stationName = null,
  distanceNm = null,
  children,
}: ReportCardProps) {
  const { t } = useTranslation();
  const ageMs = computeAgeMs(report, nowEpochMs);
  const isCurrent = isReportCurrent(report, nowEpochMs);

  return (
    <Card>
      <View>
        <View style={styles.header}>
          <AppText variant="title">{report.station}</AppText>
          {summary && (
            <CategoryBadge
              conditions={summary.conditions}
              isCurrent={isCurrent}
            />
          )}
          <AppText
            variant="caption"
            tone={isCurrent ? 'textSecondary' : 'caution'}
            style={styles.age}
          >
            {formatAge(ageMs)}
          </AppText>
        </View>
        {stationName !== null && (
          <AppText variant="caption" numberOfLines={1}>
            {stationName}
          </AppText>
        )}
        <AppText variant="caption" tone="textSecondary">
          {joinDetails([
            report.kind,
            distanceNm !== null && formatStationDistance(distanceNm),
            t('weather.received', {
              time: formatLocalTime(report.receivedAt, 'minute'),
            }),
          ])}
        </AppText>
      </View>
      {!isCurrent && (
        <AppText variant="caption" tone="caution">
          {t(ageMs === null ? 'weather.futureReport' : 'weather.oldReport')}
        </AppText>
      )}
      {summary ? (
        children ?? <SummaryReadouts kind={report.kind} summary={summary} />
      ) : (
        <AppText variant="caption">{t('weather.undecoded')}</AppText>
      )}
      <Divider />
      <AppText variant="mono" tone="textSecondary">
        {formatRawText(report.rawText)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginBottom: 2,
  },
  age: { marginLeft: 'auto' },
});
