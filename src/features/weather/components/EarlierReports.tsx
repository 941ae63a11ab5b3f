import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { SPACING } from '../../../shared/theme/metrics';
import type { DatedReport } from '../../../store/weatherStore';
import { decodeMetar } from '../utils/decodeMetar';
import { formatAge, formatRawText } from '../utils/formatReport';
import { computeAgeMs } from '../utils/reportAge';
import { CategoryBadge } from './CategoryBadge';

interface EarlierReportProps {
  report: DatedReport;
  nowEpochMs: number;
}

const EarlierReport = memo(({ report, nowEpochMs }: EarlierReportProps) => {
  const observation = report.kind === 'METAR' && decodeMetar(report.rawText);
  return (
    <Card>
      <View style={styles.header}>
        <AppText weight="heavy" style={styles.age}>
          {formatAge(computeAgeMs(report, nowEpochMs))}
        </AppText>
        {observation && (
          <CategoryBadge conditions={observation} isCurrent={false} />
        )}
      </View>
      <AppText variant="mono" tone="textSecondary">
        {formatRawText(report.rawText)}
      </AppText>
    </Card>
  );
});

interface EarlierReportsProps {
  title: string;
  reports: DatedReport[];
  nowEpochMs: number;
}

/** Superseded reports, which show the trend. Renders nothing if there are none. */
export function EarlierReports({
  title,
  reports,
  nowEpochMs,
}: EarlierReportsProps) {
  return (
    <>
      {reports.length > 0 && <SectionHeading title={title} />}
      {reports.map(report => (
        <EarlierReport
          key={report.id}
          report={report}
          nowEpochMs={nowEpochMs}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  age: { flex: 1 },
});
