import type { ServicePlatform } from '../../../platform/platform';
import type { Service } from '../../../shared/types';
import type { Ticker } from '../../../shared/utils/ticker';
import { useSettingsStore } from '../../../store/settingsStore';
import type { OwnShipService } from '../../ownship/services/ownShipService';
import type { ReceiverService } from '../../receiver/services/receiverService';
import type { AircraftReport } from '../../receiver/utils/messages';
import { TrafficMonitor } from './trafficMonitor';

export interface TrafficService extends Service {
  /** Silences tones and speech for 2 min, or ends a running mute. */
  toggleMute(): void;
  /** Keeps the target shown, and silent until its level rises. */
  acknowledgeTarget(icaoHex: string): void;
  /** Plays a tone and a sample call-out, even when muted or switched off. */
  playTestSound(): void;
  /** Clears `isAircraftMismatch` until the saved identity changes or the app restarts. */
  dismissAircraftMismatch(): void;
}

interface TrafficDependencies {
  platform: ServicePlatform;
  ticker: Ticker;
  receiver: ReceiverService;
  ownShip: OwnShipService;
}

export function startTrafficService({
  platform,
  ticker,
  receiver,
  ownShip,
}: TrafficDependencies): TrafficService {
  const monitor = new TrafficMonitor(platform, ownShip);

  function handleTrafficReport(report: AircraftReport, nowMs: number) {
    // Until the saved identity is known, the own transponder would raise a warning.
    if (useSettingsStore.getState().isLoaded) {
      monitor.processTrafficReport(report, nowMs);
    }
  }

  function updateTraffic() {
    if (useSettingsStore.getState().isLoaded) {
      monitor.updateTraffic(platform.clock.getMonotonicMs());
    }
  }

  const handleOwnShipReport = () => monitor.recordOwnShipReport();
  const handleDatagram = (nowMs: number) => monitor.completeDatagram(nowMs);

  receiver.events
    .on('trafficReport', handleTrafficReport)
    .on('ownShipReport', handleOwnShipReport)
    .on('datagramDecoded', handleDatagram);
  const unsubscribeTicker = ticker.onTick(updateTraffic);
  const unsubscribeSettings = useSettingsStore.subscribe(({ settings }) => {
    monitor.applySettings(settings);
    updateTraffic();
  });

  return {
    toggleMute() {
      monitor.announcer.toggleMute();
      updateTraffic();
    },
    acknowledgeTarget(icaoHex) {
      monitor.acknowledgeTarget(icaoHex);
      updateTraffic();
    },
    playTestSound() {
      monitor.announcer.playTestSound();
    },
    dismissAircraftMismatch() {
      monitor.intake.identity.dismissMismatch();
      updateTraffic();
    },
    stopService() {
      receiver.events
        .off('trafficReport', handleTrafficReport)
        .off('ownShipReport', handleOwnShipReport)
        .off('datagramDecoded', handleDatagram);
      unsubscribeTicker();
      unsubscribeSettings();
      monitor.announcer.stopSpeech();
    },
  };
}
