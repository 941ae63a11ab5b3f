import { startAttitudeService } from '../features/ahrs/services/attitudeService';
import { startBackgroundService } from '../features/background/services/backgroundService';
import { startBackupService } from '../features/backup/services/backupService';
import { startLogbookService } from '../features/logbook/services/logbookService';
import { startLoggerService } from '../features/logger/services/loggerService';
import { startTrailService } from '../features/map/services/trailService';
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
  const core = { platform, ticker, database, settings };

  const receiver = startReceiverService(core);
  const link = { ...core, receiver };
  const attitude = startAttitudeService(link);
  const weather = startWeatherService(link);
  const ownShip = startOwnShipService(link);

  const position = { ...link, ownShip };
  const traffic = startTrafficService(position);
  const logbook = startLogbookService(core);

  const flights = { ...position, logbook };
  const logger = startLoggerService(flights);

  const logging = { ...flights, logger };
  const trail = startTrailService(logging);
  const backup = startBackupService(logging);
  const background = startBackgroundService(logging);
  const regions = startRegionService(core);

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
