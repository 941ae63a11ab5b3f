import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { useSettingsStore } from '../../../store/settingsStore';
import { AppIdentity } from '../../legal/components/AppIdentity';
import { DisclaimerFacts } from '../../legal/components/DisclaimerFacts';

export function DisclaimerStep({ onAccept }: { onAccept(): void }) {
  const { t } = useTranslation();
  const hasResetSettings = useSettingsStore(
    state => state.resetFields.length > 0,
  );
  return (
    <ScrollContent
      footer={<Button label={t('onboarding.accept')} onPress={onAccept} />}
    >
      <AppIdentity caption={t('legal.tagline')} />
      {hasResetSettings && (
        <Notice
          icon="cog-refresh-outline"
          {...t('onboarding.settingsLost', { returnObjects: true })}
        />
      )}
      <DisclaimerFacts />
    </ScrollContent>
  );
}
