import type { EventEmitter } from 'eventemitter3';

import type { LocationPermission } from '../../../platform/permissions';
import type { ServicePlatform } from '../../../platform/platform';
import type { Service } from '../../../shared/types';
import { IsolatedEmitter } from '../../../shared/utils/isolation';
import type { Ticker } from '../../../shared/utils/ticker';
import { type OwnShip, useOwnShipStore } from '../../../store/ownShipStore';
import { publishChanges } from '../../../store/publishChanges';
import type { ReceiverService } from '../../receiver/services/receiverService';
import type {
  AircraftReport,
  AttitudeMessage,
} from '../../receiver/utils/messages';
import { createOwnShipTracker } from '../utils/ownShipTracker';
import { startLocationWatcher } from './locationWatcher';

export interface OwnShipEvents {
  /** Each new position from the selected source, not projected. */
  fix: [ownShip: OwnShip];
}

export interface OwnShipService extends Service {
  events: EventEmitter<OwnShipEvents>;
  /** Own-ship projected along its track to `nowMs`, or null with no position. */
  getOwnShip(nowMs: number): OwnShip | null;
  /** Shows the system prompt if the system still allows one. */
  requestLocationPermission(): Promise<LocationPermission>;
}

export function startOwnShipService({
  platform,
  ticker,
  receiver,
}: {
  platform: ServicePlatform;
  ticker: Ticker;
  receiver: ReceiverService;
}): OwnShipService {
  const { clock } = platform;
  const events = new IsolatedEmitter<OwnShipEvents>();
  const tracker = createOwnShipTracker(receiver.getProfile);

  function handleReport(report: AircraftReport, nowMs: number) {
    tracker.addReport(report, nowMs, clock.getEpochMs());
  }

  function handleAttitude({ pressureAltFt }: AttitudeMessage, nowMs: number) {
    if (pressureAltFt !== null) {
      tracker.addPressureAltitude(pressureAltFt, nowMs);
    }
  }

  function completeUpdate(nowMs: number) {
    const ownShip = tracker.completeUpdate(nowMs);
    if (ownShip === null) {
      return;
    }
    if (useOwnShipStore.getState().ownShip === null) {
      useOwnShipStore.setState({ ownShip });
    }
    events.emit('fix', ownShip);
  }

  receiver.events
    .on('ownShipReport', handleReport)
    .on('geometricAltitude', tracker.addGeometricAltitude)
    .on('attitude', handleAttitude)
    .on('datagramDecoded', completeUpdate);
  const unsubscribeTick = ticker.onTick(nowMs =>
    publishChanges(useOwnShipStore, { ownShip: tracker.getOwnShip(nowMs) }),
  );
  const locationWatcher = startLocationWatcher(platform, fix => {
    const nowMs = clock.getMonotonicMs();
    tracker.addDeviceFix(fix, nowMs);
    completeUpdate(nowMs);
    ticker.runTickIfOverdue(nowMs);
  });

  return {
    events,
    getOwnShip: tracker.getOwnShip,
    requestLocationPermission: locationWatcher.requestLocationPermission,
    stopService() {
      receiver.events
        .off('ownShipReport', handleReport)
        .off('geometricAltitude', tracker.addGeometricAltitude)
        .off('attitude', handleAttitude)
        .off('datagramDecoded', completeUpdate);
      unsubscribeTick();
      locationWatcher.stopService();
    },
  };
}
