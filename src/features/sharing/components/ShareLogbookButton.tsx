import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../../shared/hooks/usePlatform';
import type { FlightSummary } from '../../logbook/utils/flight';
import { shareLogbook } from '../services/shareExports';
import { ShareButton } from './ShareButton';

interface ShareLogbookButtonProps {
  /** Resolves with all flights, not only those that the list has loaded. */
  readLogbook(): Promise<{ flights: FlightSummary[] }>;
}

export function ShareLogbookButton({ readLogbook }: ShareLogbookButtonProps) {
  const { t } = useTranslation();
  const platform = usePlatform();
  return (
    <ShareButton
      label={t('backup.share.logbook')}
      message={t('backup.share.logbookMessage')}
      formats={['csv']}
      onShare={async () =>
        shareLogbook(platform, (await readLogbook()).flights)
      }
    />
  );
}
