import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Divider } from '../../../shared/components/Divider';
import { Notice } from '../../../shared/components/Notice';
import type { Flight, FlightSummary } from '../utils/flight';
import {
  describeMissingEndpoint,
  formatEndpointPosition,
  type Endpoint,
} from '../utils/flightText';
import { FlightStatistics } from './FlightStatistics';
import { JoinOffer } from './JoinOffer';
import { WriteErrorNotice } from './WriteErrorNotice';

const STATE_NOTICES = {
  airborne: { icon: 'record-circle-outline', tone: 'success' },
  interrupted: { icon: 'alert-outline', tone: 'caution' },
} as const;

function EndpointFacts({
  flight,
  endpoint,
}: {
  flight: Flight;
  endpoint: Endpoint;
}) {
  const { t } = useTranslation();
  const label = flight[`${endpoint}Label`];
  const position = formatEndpointPosition(flight, endpoint);
  return (
    <View accessible>
      <AppText variant="label" tone="textSecondary">
        {t(`logbook.endpoint.${endpoint}`)}
      </AppText>
      <AppText weight="heavy">
        {label || (position ?? describeMissingEndpoint(flight, endpoint))}
      </AppText>
      {label !== '' && position !== undefined && (
        <AppText variant="caption" tone="textSecondary">
          {position}
        </AppText>
      )}
    </View>
  );
}

function FlightNotes({ flight }: { flight: Flight }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return flight.notes === '' ? (
    <Button
      label={t('debrief.notes.add')}
      kind="secondary"
      icon="note-edit-outline"
      onPress={() => navigation.navigate('FlightEdit', { flightId: flight.id })}
    />
  ) : (
    <Card>
      <AppText variant="label" tone="textSecondary">
        {t('debrief.notes.title')}
      </AppText>
      <AppText selectable>{flight.notes}</AppText>
    </Card>
  );
}

interface FlightFactsProps {
  flight: FlightSummary;
  joinableFlight: FlightSummary | null;
}

/** What is known about a flight without its track. */
export function FlightFacts({ flight, joinableFlight }: FlightFactsProps) {
  const { t } = useTranslation();
  const { state } = flight;
  return (
    <>
      {state === 'airborne' && <WriteErrorNotice />}
      {state !== 'complete' && (
        <Notice
          {...STATE_NOTICES[state]}
          title={t(`debrief.${state}.title`)}
          message={t(`debrief.${state}.message`)}
        />
      )}
      {joinableFlight && <JoinOffer earlier={joinableFlight} later={flight} />}
      <FlightStatistics flight={flight} />
      <FlightNotes flight={flight} />
      <Card>
        <EndpointFacts flight={flight} endpoint="dep" />
        <Divider />
        <EndpointFacts flight={flight} endpoint="arr" />
      </Card>
    </>
  );
}
