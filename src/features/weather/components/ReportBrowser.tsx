import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Notice } from '../../../shared/components/Notice';
import { CONTENT_COLUMN } from '../../../shared/theme/metrics';
import type { DatedReport } from '../../../store/weatherStore';
import { useSampledOwnShip } from '../hooks/useSampledOwnShip';
import {
  buildReportRows,
  filterReportRows,
  type ReportFilter,
} from '../utils/reportRows';
import { ReportFilterBar } from './ReportFilterBar';
import { ReportList } from './ReportList';

const EMPTY_FILTER: ReportFilter = { stationText: '', kind: 'all' };

interface ReportBrowserProps {
  reports: DatedReport[];
  hasStorageFailed: boolean;
}

/** The filter, and the reports that match it. */
export function ReportBrowser({
  reports,
  hasStorageFailed,
}: ReportBrowserProps) {
  const { t } = useTranslation();
  const { nowEpochMs, position } = useSampledOwnShip();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const allRows = useMemo(
    () => buildReportRows(reports, position),
    [reports, position],
  );
  const rows = useMemo(
    () => filterReportRows(allRows, filter),
    [allRows, filter],
  );
  const storageNotice = hasStorageFailed ? (
    <Notice
      icon="database-alert-outline"
      title={t('weather.storageFailed.title')}
      message={t('weather.storageFailed.message')}
    />
  ) : null;

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={styles.column}
    >
      <ReportFilterBar filter={filter} onChange={setFilter} />
      {rows.length > 0 ? (
        <ReportList
          // A new filter starts a new list, at its first row.
          key={`${filter.kind} ${filter.stationText}`}
          rows={rows}
          nowEpochMs={nowEpochMs}
          header={storageNotice}
        />
      ) : (
        <EmptyState
          icon="magnify-close"
          title={t('weather.noMatch.title')}
          message={t('weather.noMatch.message')}
        >
          <Button
            kind="secondary"
            label={t('weather.noMatch.action')}
            onPress={() => setFilter(EMPTY_FILTER)}
          />
        </EmptyState>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    ...CONTENT_COLUMN,
  },
});
