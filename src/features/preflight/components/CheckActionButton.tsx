import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { FieldError } from '../../../shared/components/FieldError';
import { usePlatform } from '../../../shared/hooks/usePlatform';
import { useSettingsService } from '../../../store/hooks/useSettingsService';
import { useOwnShipService } from '../../ownship/hooks/useOwnShipService';
import { useTrafficService } from '../../traffic/hooks/useTrafficService';
import type { CheckAction } from '../utils/check';

export function CheckActionButton({ action }: { action: CheckAction }) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const settings = useSettingsService();
  const ownShip = useOwnShipService();
  const traffic = useTrafficService();
  const [hasFailed, setHasFailed] = useState(false);

  const handlers: Record<CheckAction, () => unknown> = {
    turnSoundOn: () => settings.saveSettings({ soundOn: true }),
    unmute: () => traffic.toggleMute(),
    allowLocation: () => ownShip.requestLocationPermission(),
    openSystemSettings: () => permissions.openSystemSettings(),
  };

  async function runAction() {
    setHasFailed(false);
    try {
      await handlers[action]();
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <>
      <Button
        kind="secondary"
        label={
          action === 'openSystemSettings'
            ? t('common.openSystemSettings')
            : t(`receiver.actions.${action}`)
        }
        onPress={runAction}
      />
      {hasFailed && <FieldError message={t('receiver.actions.failed')} />}
    </>
  );
}
