import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { usePlatform } from '../../../shared/hooks/usePlatform';
import { useBackgroundStore } from '../../../store/backgroundStore';
import { useOwnShipStore } from '../../../store/ownShipStore';
import { useOwnShipService } from '../../ownship/hooks/useOwnShipService';
import { useBackgroundService } from '../hooks/useBackgroundService';

/** Says why the app cannot run in the background. Renders nothing when it can. */
export function BackgroundNotice() {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const ownShip = useOwnShipService();
  const background = useBackgroundService();
  const reason = useBackgroundStore(state => state.unavailableReason);
  const canPrompt = useOwnShipStore(
    state => state.locationPermission === 'denied',
  );

  function getButtonProps() {
    if (reason === 'startFailed') {
      return { label: t('common.retry'), onPress: background.retryStart };
    }
    return canPrompt
      ? {
          label: t('background.notice.allowLocation'),
          onPress: ownShip.requestLocationPermission,
        }
      : {
          label: t('common.openSystemSettings'),
          onPress: () => permissions.openSystemSettings(),
        };
  }

  if (reason === null) {
    return null;
  }
  return (
    <Notice
      icon="cellphone-lock"
      title={t('background.notice.title')}
      message={t(`background.notice.${reason}`)}
    >
      <Button kind="secondary" {...getButtonProps()} />
    </Notice>
  );
}
