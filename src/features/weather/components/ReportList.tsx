import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../../shared/components/Touchable';
import { SPACING } from '../../../shared/theme/metrics';
import { computeFlightCategory } from '../utils/conditions';
import { formatAge } from '../utils/formatReport';
import { computeAgeMs } from '../utils/reportAge';
import type { ReportRow } from '../utils/reportRows';
import { summarizeReport } from '../utils/summarizeReport';
import { ReportCard } from './ReportCard';

/** At the top, a new nearest station is shown; further down, the visible rows stay in place. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: SPACING.xl };

type ReportButtonProps = Omit<ReportRow, 'key'> & { nowEpochMs: number };

const ReportButton = memo((props: ReportButtonProps) => {
  const navigation = useNavigation();
  const { report, nowEpochMs } = props;
  const { station, kind } = report;
  const summary = summarizeReport(report, nowEpochMs);
  const labelParts = [
    `${station} ${kind}`,
    summary && computeFlightCategory(summary.conditions),
    formatAge(computeAgeMs(report, nowEpochMs)),
  ];
  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() => navigation.navigate('WeatherStation', { station })}
    >
      <ReportCard {...props} summary={summary} />
    </Touchable>
  );
});

interface ReportListProps {
  rows: ReportRow[];
  nowEpochMs: number;
  header: ReactElement | null;
}

export function ReportList({ rows, nowEpochMs, header }: ReportListProps) {
  return (
    <FlashList
      data={rows}
      extraData={nowEpochMs}
      keyExtractor={row => row.key}
      getItemType={row => row.report.kind}
      renderItem={({ item }) => (
        <ReportButton
          report={item.report}
          stationName={item.stationName}
          distanceNm={item.distanceNm}
          nowEpochMs={nowEpochMs}
        />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header ? styles.row : undefined}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
