import { useTranslation } from 'react-i18next';

import { FieldError } from '../../../shared/components/FieldError';
import type { SaveStatus } from '../hooks/useSaveSettings';

export function SaveError({ status }: { status: SaveStatus }) {
  const { t } = useTranslation();
  return (
    status === 'failed' && <FieldError message={t('settings.saveFailed')} />
  );
}
