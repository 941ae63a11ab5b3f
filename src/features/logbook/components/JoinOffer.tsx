import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { MS_PER_MINUTE } from '../../../shared/utils/units';
import { useLogbookService } from '../hooks/useLogbookService';
import type { FlightSummary } from '../utils/flight';
import { describeRoute, formatTimeRange } from '../utils/flightText';
import { computeGapMs } from '../utils/joinRules';
import { ConfirmChangeDialog } from './ConfirmChangeDialog';

interface JoinOfferProps {
  earlier: FlightSummary;
  later: FlightSummary;
}

export function JoinOffer({ earlier, later }: JoinOfferProps) {
  const { t } = useTranslation();
  const logbook = useLogbookService();
  const [isConfirming, setIsConfirming] = useState(false);
  const route = describeRoute(earlier);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="call-merge"
          label={t('debrief.join.action')}
          description={t('debrief.join.description', {
            route,
            minutes: Math.ceil(computeGapMs(earlier, later) / MS_PER_MINUTE),
          })}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmChangeDialog
          title={t('debrief.join.title')}
          message={t('debrief.join.message', {
            route,
            times: formatTimeRange(earlier),
          })}
          confirmLabel={t('debrief.join.confirm')}
          confirmKind="primary"
          failureTitle={t('debrief.join.failed')}
          applyChange={() => logbook.joinWithPreviousFlight(later.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
