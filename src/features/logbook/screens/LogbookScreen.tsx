import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { TabHeader } from '../../../shared/components/TabHeader';
import { FlightList } from '../components/FlightList';
import {
  QueryPlaceholder,
  RefreshErrorNotice,
} from '../components/QueryStates';
import { ShareLogbookButton } from '../components/ShareLogbookButton';
import { TotalsRow } from '../components/TotalsRow';
import { WriteErrorNotice } from '../components/WriteErrorNotice';
import { useLogbookQuery } from '../hooks/useFocusedQuery';
import { useLogbookService } from '../hooks/useLogbookService';
import { FIRST_PAGE_SIZE } from '../utils/logbookItems';

export function LogbookScreen() {
  const { t } = useTranslation();
  const logbook = useLogbookService();
  const [maxCount, setMaxCount] = useState(FIRST_PAGE_SIZE);
  const query = useLogbookQuery(
    useCallback(() => logbook.readLogbook(maxCount), [logbook, maxCount]),
  );
  const { data } = query;
  const hasFlights = data !== undefined && data.flights.length > 0;

  /** Each read starts at the newest flight, so doubling keeps the total work linear. */
  function loadMoreFlights() {
    if (data && data.flights.length < data.totals.flightCount) {
      setMaxCount(2 * data.flights.length);
    }
  }

  return (
    <Screen>
      <TabHeader title={t('logbook.title')}>
        {hasFlights && <ShareLogbookButton />}
      </TabHeader>
      {data ? (
        <FlightList
          flights={data.flights}
          header={
            <>
              <WriteErrorNotice />
              <RefreshErrorNotice query={query} />
              {hasFlights && <TotalsRow totals={data.totals} />}
            </>
          }
          emptyState={
            <EmptyState
              icon="airplane-takeoff"
              title={t('logbook.empty.title')}
              message={t('logbook.empty.message')}
            />
          }
          onEndReached={loadMoreFlights}
        />
      ) : (
        <QueryPlaceholder query={query} loadingMessage={t('logbook.loading')} />
      )}
    </Screen>
  );
}
