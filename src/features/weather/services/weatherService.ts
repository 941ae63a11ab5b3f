import { Mutex } from 'async-mutex';

import type { ServicePlatform } from '../../../platform/platform';
import type { Database } from '../../../shared/database/database';
import type { Service } from '../../../shared/types';
import type { Ticker } from '../../../shared/utils/ticker';
import {
  useWeatherStore,
  type WeatherReport,
} from '../../../store/weatherStore';
import type { ReceiverService } from '../../receiver/services/receiverService';
import { ReportCache } from './reportCache';
import { RECORDS_PER_TICK, UplinkQueue } from './uplinkQueue';
import { saveReports, selectReports } from './weatherRepository';

/** Uplinks arrive several times a second, which is faster than a list can be read. */
const MIN_PUBLISH_INTERVAL_MS = 2000;
/** Reports are rebroadcast within minutes, so a batch lost with the process is no harm. */
const MIN_SAVE_INTERVAL_MS = 10_000;
const EXPIRY_INTERVAL_MS = 10_000;

interface WeatherService extends Service {
  /** Decodes and saves all that is pending, then resolves with every row of the database. */
  readStoredReports(): Promise<WeatherReport[]>;
}

interface WeatherDependencies {
  platform: ServicePlatform;
  ticker: Ticker;
  database: Database;
  receiver: ReceiverService;
}

/** Screens are served from memory; the database only carries reports across restarts. */
export function startWeatherService({
  platform: { clock },
  ticker,
  database,
  receiver,
}: WeatherDependencies): WeatherService {
  const uplinks = new UplinkQueue();
  const cache = new ReportCache();
  const storageLock = new Mutex();
  /** Compared by identity, so a report that is received again is saved again. */
  const savedReports = new WeakSet<WeatherReport>();
  let isRestored = false;
  let isPublishPending = false;
  let isSavePending = false;
  let nextPublishMs = 0;
  let nextSaveMs = 0;
  let nextExpiryMs = 0;

  function markChanged() {
    isPublishPending = true;
    isSavePending = true;
  }

  function handleUplink(payload: Uint8Array) {
    uplinks.enqueueUplink(payload, clock.getEpochMs());
  }

  function decodeUplinks(recordBudget: number) {
    for (const { rawText, receivedAt } of uplinks.takeRecords(recordBudget)) {
      if (cache.addRecord(rawText, receivedAt)) {
        markChanged();
      }
    }
  }

  function removeExpiredReports() {
    if (cache.removeExpiredReports(clock.getEpochMs())) {
      markChanged();
    }
  }

  function publishReports() {
    isPublishPending = false;
    const reports = cache.listReports();
    const stationCount = new Set(reports.map(report => report.station)).size;
    useWeatherStore.setState({ reports, stationCount });
  }

  async function restoreReports() {
    const restored = cache.restoreReports(await selectReports(database));
    restored.forEach(report => savedReports.add(report));
    isRestored = true;
    removeExpiredReports();
    publishReports();
  }

  async function savePendingReports() {
    isSavePending = false;
    const reports = cache.listReports().filter(row => !savedReports.has(row));
    await saveReports(database, reports, clock.getEpochMs());
    reports.forEach(report => savedReports.add(report));
  }

  function setStorageStatus(storageStatus: 'ready' | 'failed') {
    if (useWeatherStore.getState().storageStatus !== storageStatus) {
      useWeatherStore.setState({ storageStatus });
    }
  }

  function synchronizeStorage(): Promise<void> {
    return storageLock.runExclusive(async () => {
      try {
        if (!isRestored) {
          await restoreReports();
        }
        if (isSavePending) {
          await savePendingReports();
        }
        setStorageStatus('ready');
      } catch {
        isSavePending = true;
        setStorageStatus('failed');
      }
    });
  }

  const stopTicks = ticker.onTick(nowMs => {
    decodeUplinks(RECORDS_PER_TICK);
    if (nowMs >= nextExpiryMs) {
      nextExpiryMs = nowMs + EXPIRY_INTERVAL_MS;
      removeExpiredReports();
    }
    if (isPublishPending && nowMs >= nextPublishMs) {
      nextPublishMs = nowMs + MIN_PUBLISH_INTERVAL_MS;
      publishReports();
    }
    if (isSavePending && nowMs >= nextSaveMs) {
      nextSaveMs = nowMs + MIN_SAVE_INTERVAL_MS;
      void synchronizeStorage();
    }
  });
  receiver.events.on('uplink', handleUplink);
  void synchronizeStorage();

  return {
    async readStoredReports() {
      decodeUplinks(Infinity);
      removeExpiredReports();
      await synchronizeStorage();
      return selectReports(database);
    },
    stopService() {
      stopTicks();
      receiver.events.off('uplink', handleUplink);
    },
  };
}
