import { useTranslation } from 'react-i18next';

import { AppText } from '../../../shared/components/AppText';
import { Screen } from '../../../shared/components/Screen';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { StackHeader } from '../../../shared/components/StackHeader';
import { formatLocalTime } from '../../../shared/utils/formatLocalTime';
import { useSetting } from '../../../store/settingsStore';
import { DisclaimerFacts } from '../components/DisclaimerFacts';

export function DisclaimerScreen() {
  const { t } = useTranslation();
  const acceptedAt = useSetting('disclaimerAcceptedAt');
  return (
    <Screen>
      <StackHeader title={t('legal.disclaimer.title')} />
      <ScrollContent>
        <DisclaimerFacts />
        {acceptedAt && (
          <AppText variant="caption" tone="textSecondary" isCentered>
            {t('legal.disclaimer.accepted', {
              date: formatLocalTime(acceptedAt, 'date'),
            })}
          </AppText>
        )}
      </ScrollContent>
    </Screen>
  );
}
