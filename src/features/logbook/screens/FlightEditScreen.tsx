import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../shared/components/Screen';
import { StackHeader } from '../../../shared/components/StackHeader';
import type { RootScreenProps } from '../../../shared/routes';
import { FlightForm } from '../components/FlightForm';
import { QueryPlaceholder } from '../components/QueryStates';
import { useFocusedQuery } from '../hooks/useFocusedQuery';
import { useLogbookService } from '../hooks/useLogbookService';

/** Reads the flight once, so that no later change to the logbook can discard typed text. */
export function FlightEditScreen({ route }: RootScreenProps<'FlightEdit'>) {
  const { t } = useTranslation();
  const logbook = useLogbookService();
  const { flightId } = route.params;
  const query = useFocusedQuery(
    useCallback(() => logbook.readFlightSummary(flightId), [logbook, flightId]),
  );
  return (
    <Screen>
      <StackHeader title={t('logbook.edit.title')} />
      {query.data ? (
        <FlightForm flight={query.data} />
      ) : (
        <QueryPlaceholder query={query} loadingMessage={t('debrief.loading')} />
      )}
    </Screen>
  );
}
