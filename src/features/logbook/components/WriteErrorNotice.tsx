import { useTranslation } from 'react-i18next';

import { Notice } from '../../../shared/components/Notice';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useLoggerStore } from '../../../store/loggerStore';

/** Renders nothing while the logger's writes succeed. */
export function WriteErrorNotice() {
  const { t } = useTranslation();
  const hasWriteError = useFocusedStore(
    useLoggerStore,
    state => state.hasWriteError,
  );
  return (
    hasWriteError && (
      <Notice
        icon="content-save-alert-outline"
        title={t('logbook.writeError.title')}
        message={t('logbook.writeError.message')}
      />
    )
  );
}
