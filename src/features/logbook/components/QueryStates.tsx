import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Notice } from '../../../shared/components/Notice';
import type { Query } from '../hooks/useFocusedQuery';

interface QueryProps {
  query: Query<unknown>;
}

/** Fills a screen whose query has no data: it is loading, has failed, or found no flight. */
export function QueryPlaceholder({
  query,
  loadingMessage,
}: QueryProps & { loadingMessage: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (query.hasFailed) {
    return (
      <EmptyState
        icon="database-alert-outline"
        tone="warning"
        title={t('logbook.readError.title')}
        message={t('logbook.readError.message')}
      >
        <Button label={t('common.retry')} onPress={query.retryQuery} />
      </EmptyState>
    );
  }
  if (query.data === undefined) {
    return <LoadingState message={loadingMessage} />;
  }
  return (
    <EmptyState
      icon="airplane-off"
      title={t('logbook.missing.title')}
      message={t('logbook.missing.message')}
    >
      <Button
        label={t('logbook.missing.action')}
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  );
}

/** Shown above data that could not be read again after a change. */
export function RefreshErrorNotice({ query }: QueryProps) {
  const { t } = useTranslation();
  return (
    query.hasFailed && (
      <Notice
        icon="database-alert-outline"
        tone="warning"
        title={t('logbook.refreshError')}
      >
        <Button
          label={t('common.retry')}
          kind="secondary"
          onPress={query.retryQuery}
        />
      </Notice>
    )
  );
}
