import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../../shared/components/StatusChip';
import { formatHoursMinutes } from '../../../shared/utils/format';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useLoggerStore } from '../../../store/loggerStore';

/** Renders nothing unless a flight is being logged or cannot be written. */
export function LoggingChip() {
  const { t } = useTranslation();
  const { activeFlight, hasWriteError } = useFocusedStore(
    useLoggerStore,
    state => state,
  );
  if (hasWriteError) {
    return (
      <StatusChip
        text={t('hud.notSaved')}
        textTone="caution"
        dotTone="caution"
      />
    );
  }
  return (
    activeFlight && (
      <StatusChip
        text={t('hud.logging', {
          duration: formatHoursMinutes(activeFlight.durationMs),
        })}
        dotTone="success"
      />
    )
  );
}
