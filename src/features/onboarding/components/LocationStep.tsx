import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { FactList } from '../../../shared/components/FactList';
import { Notice } from '../../../shared/components/Notice';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { usePlatform } from '../../../shared/hooks/usePlatform';
import { useOwnShipStore } from '../../../store/ownShipStore';
import { useOwnShipService } from '../../ownship/hooks/useOwnShipService';
import { StepIntroduction } from './StepIntroduction';

const FACTS = [
  { key: 'fallback', icon: 'crosshairs-gps' },
  { key: 'background', icon: 'cellphone-lock' },
  { key: 'privacy', icon: 'lock-outline' },
] as const;

export function LocationStep({ onContinue }: { onContinue(): void }) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const ownShip = useOwnShipService();
  const permission =
    useOwnShipStore(state => state.locationPermission) ?? 'denied';

  async function requestPermission() {
    if ((await ownShip.requestLocationPermission()) === 'granted') {
      onContinue();
    }
  }

  const footer =
    permission === 'denied' ? (
      <>
        <Button
          label={t('onboarding.location.allow')}
          onPress={requestPermission}
        />
        <Button
          label={t('onboarding.location.skip')}
          kind="secondary"
          onPress={onContinue}
        />
      </>
    ) : (
      <Button label={t('common.continue')} onPress={onContinue} />
    );

  return (
    <ScrollContent footer={footer}>
      <StepIntroduction
        title={t('onboarding.location.title')}
        explanation={t('onboarding.location.explanation')}
      />
      {permission === 'granted' && (
        <Notice
          icon="check-circle"
          tone="success"
          title={t('onboarding.location.granted')}
        />
      )}
      {(permission === 'blocked' || permission === 'approximate') && (
        <Notice
          icon="map-marker-off-outline"
          {...t(`onboarding.location.${permission}`, { returnObjects: true })}
        >
          <Button
            label={t('common.openSystemSettings')}
            kind="secondary"
            onPress={() => permissions.openSystemSettings()}
          />
        </Notice>
      )}
      <FactList
        facts={FACTS.map(({ key, icon }) => ({
          icon,
          ...t(`onboarding.location.${key}`, { returnObjects: true }),
        }))}
      />
    </ScrollContent>
  );
}
