import { startAttitudeService } from '../features/ahrs/services/attitudeService';
import { startBackgroundService } from '../features/background/services/backgroundService';
import { startBackupService } from '../features/backup/services/backupService';
import { startLogbookService } from '../features/logbook/services/logbookService';
import { startLoggerService } from '../features/logger/services/loggerService';
import { startTrailService } from '../features/logger/services/trailService';
import { startRegionService } from '../features/offline/services/regionService';
import { startOwnShipService } from '../features/ownship/services/ownShipService';
import { startReceiverService } from '../features/receiver/services/receiverService';
import { startTrafficService } from '../features/traffic/services/trafficService';
import { startWeatherService } from '../features/weather/services/weatherService';
import type { ServicePlatform } from '../platform/platform';
import { createDatabase } from '../shared/database/database';
import { startTicker } from '../shared/utils/ticker';
import { startSettingsService } from '../store/settingsService';

export type Services = ReturnType<typeof startServices>;

/**
 * Starts everything that runs outside the component tree, so that a render
 * error stops neither alerts nor logging. Services tick in the order of this
 * function: each sees the stores that earlier ones have just published.
 */
export function startServices(platform: ServicePlatform) {
  const ticker = startTicker(platform.clock);
  const database = createDatabase(platform.sql);
  const settings = startSettingsService(platform.storage);

  const receiver = startReceiverService({ platform, ticker });
  const attitude = startAttitudeService({ ticker, receiver });
  const weather = startWeatherService({ platform, ticker, database, receiver });
  const ownShip = startOwnShipService({ platform, ticker, receiver });
  const traffic = startTrafficService({ platform, ticker, receiver, ownShip });
  const logbook = startLogbookService({ database });
  const logger = startLoggerService({ platform, ticker, database, ownShip });
  const trail = startTrailService({ ticker, logger });
  const backup = startBackupService({ platform, database, settings, logger });
  const background = startBackgroundService({ platform, ticker });
  const regions = startRegionService({ platform, ticker, database });

  const services = {
    ticker,
    database,
    receiver,
    attitude,
    weather,
    ownShip,
    traffic,
    logbook,
    logger,
    trail,
    backup,
    background,
    regions,
  };

  function stopServices() {
    for (const service of Object.values(services).reverse()) {
      service.stopService();
    }
  }

  return { ...services, settings, stopServices };
}
