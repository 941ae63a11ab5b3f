import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../shared/components/IconButton';
import { formatLocalTime } from '../../../shared/utils/formatLocalTime';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useLoggerStore } from '../../../store/loggerStore';
import { useLogbookService } from '../hooks/useLogbookService';
import type { Flight, TrackSample } from '../utils/flight';
import { describeRoute } from '../utils/flightText';
import { ConfirmChangeDialog } from './ConfirmChangeDialog';
import { ShareFlightButton } from './ShareFlightButton';

interface FlightActionsProps {
  flight: Flight;
  points: TrackSample[];
}

/** The header's buttons: edit, share and delete. */
export function FlightActions({ flight, points }: FlightActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logbook = useLogbookService();
  const [isConfirming, setIsConfirming] = useState(false);
  const isBeingLogged = useFocusedStore(
    useLoggerStore,
    ({ activeFlight }) => activeFlight?.id === flight.id,
  );

  async function deleteFlight() {
    await logbook.deleteFlight(flight.id);
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('logbook.edit.title')}
        onPress={() =>
          navigation.navigate('FlightEdit', { flightId: flight.id })
        }
      />
      {points.length > 0 && (
        <ShareFlightButton flight={flight} points={points} />
      )}
      <IconButton
        icon="trash-can-outline"
        label={t('debrief.delete.action')}
        disabled={isBeingLogged}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmChangeDialog
          title={t('debrief.delete.title')}
          message={t('debrief.delete.message', {
            route: describeRoute(flight),
            date: formatLocalTime(flight.takeoffAt, 'date'),
          })}
          confirmLabel={t('common.delete')}
          confirmKind="destructive"
          failureTitle={t('debrief.delete.failed')}
          applyChange={deleteFlight}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
