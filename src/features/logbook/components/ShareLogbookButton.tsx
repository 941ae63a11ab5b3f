import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../../shared/hooks/usePlatform';
import { useLogbookService } from '../hooks/useLogbookService';
import { shareLogbook } from '../services/shareExports';
import { ShareButton } from './ShareButton';

/** Shares all flights, not only those that the list has loaded. */
export function ShareLogbookButton() {
  const { t } = useTranslation();
  const platform = usePlatform();
  const logbook = useLogbookService();
  return (
    <ShareButton
      label={t('logbook.share.logbook')}
      message={t('logbook.share.logbookMessage')}
      formats={['csv']}
      onShare={async () =>
        shareLogbook(platform, (await logbook.readLogbook()).flights)
      }
    />
  );
}
