import type { ReactNode } from 'react';

import { AttitudeServiceContext } from '../features/ahrs/hooks/useAttitudeService';
import { BackgroundServiceContext } from '../features/background/hooks/useBackgroundService';
import { BackupServiceContext } from '../features/backup/hooks/useBackupService';
import { LogbookServiceContext } from '../features/logbook/hooks/useLogbookService';
import { RegionServiceContext } from '../features/offline/hooks/useRegionService';
import { OwnShipServiceContext } from '../features/ownship/hooks/useOwnShipService';
import { ReceiverServiceContext } from '../features/receiver/hooks/useReceiverService';
import { TrafficServiceContext } from '../features/traffic/hooks/useTrafficService';
import type { Platform } from '../platform/platform';
import { PlatformContext } from '../shared/hooks/usePlatform';
import { SettingsServiceContext } from '../store/hooks/useSettingsService';
import type { Services } from './startServices';

interface ServiceProvidersProps {
  platform: Platform;
  services: Services;
  children: ReactNode;
}

/** Each feature declares the context of its own service, so that none imports `app`. */
export function ServiceProviders({
  platform,
  services,
  children,
}: ServiceProvidersProps) {
  return (
    <PlatformContext value={platform}>
      <SettingsServiceContext value={services.settings}>
        <AttitudeServiceContext value={services.attitude}>
          <BackgroundServiceContext value={services.background}>
            <BackupServiceContext value={services.backup}>
              <LogbookServiceContext value={services.logbook}>
                <RegionServiceContext value={services.regions}>
                  <OwnShipServiceContext value={services.ownShip}>
                    <ReceiverServiceContext value={services.receiver}>
                      <TrafficServiceContext value={services.traffic}>
                        {children}
                      </TrafficServiceContext>
                    </ReceiverServiceContext>
                  </OwnShipServiceContext>
                </RegionServiceContext>
              </LogbookServiceContext>
            </BackupServiceContext>
          </BackgroundServiceContext>
        </AttitudeServiceContext>
      </SettingsServiceContext>
    </PlatformContext>
  );
}
