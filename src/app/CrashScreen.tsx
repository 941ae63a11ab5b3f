import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { AppText } from '../shared/components/AppText';
import { Button } from '../shared/components/Button';
import { EmptyState } from '../shared/components/EmptyState';
import { Screen } from '../shared/components/Screen';
import { getErrorMessage } from '../shared/utils/getErrorMessage';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <AppText variant="mono" tone="textSecondary" isCentered selectable>
          {getErrorMessage(error)}
        </AppText>
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
