import { useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { StackHeader } from '../../../shared/components/StackHeader';
import type { RootScreenProps } from '../../../shared/routes';
import { FlightActions } from '../components/FlightActions';
import { FlightFacts } from '../components/FlightFacts';
import { FlightHeading } from '../components/FlightHeading';
import {
  QueryPlaceholder,
  RefreshErrorNotice,
} from '../components/QueryStates';
import { TrackDebrief } from '../components/TrackDebrief';
import { useLogbookQuery } from '../hooks/useFocusedQuery';
import { useLogbookService } from '../hooks/useLogbookService';
import { createDebriefReader } from '../services/debriefReader';

export function FlightDetailScreen({
  route,
  navigation,
}: RootScreenProps<'FlightDetail'>) {
  const { t } = useTranslation();
  const logbook = useLogbookService();
  const { flightId } = route.params;
  const query = useLogbookQuery(
    useMemo(() => createDebriefReader(logbook, flightId), [logbook, flightId]),
  );
  // From iOS 26 a swipe anywhere goes back by default, which a drag on the chart must not do.
  useLayoutEffect(
    () => navigation.setOptions({ fullScreenGestureEnabled: false }),
    [navigation],
  );

  if (!query.data) {
    return (
      <Screen>
        <StackHeader />
        <QueryPlaceholder query={query} loadingMessage={t('debrief.loading')} />
      </Screen>
    );
  }

  const { flight, points, track, joinableFlight } = query.data;
  const header = (
    <StackHeader>
      <FlightActions flight={flight} points={points} />
    </StackHeader>
  );
  const heading = (
    <>
      <FlightHeading flight={flight} />
      <RefreshErrorNotice query={query} />
    </>
  );
  const facts = <FlightFacts flight={flight} joinableFlight={joinableFlight} />;

  return track ? (
    <TrackDebrief
      track={track}
      header={header}
      heading={heading}
      facts={facts}
    />
  ) : (
    <Screen>
      {header}
      <ScrollContent>
        {heading}
        <Notice
          icon="map-marker-off-outline"
          tone="textSecondary"
          title={t('debrief.noTrack.title')}
          message={t('debrief.noTrack.message')}
        />
        {facts}
      </ScrollContent>
    </Screen>
  );
}
