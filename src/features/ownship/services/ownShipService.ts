import { EventEmitter } from 'eventemitter3';

import type { LocationPermission } from '../../../platform/permissions';
import type { ServicePlatform } from '../../../platform/platform';
import type { Service } from '../../../shared/types';
import type { OwnShip } from '../../../store/ownShipStore';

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
}: {
  platform: ServicePlatform;
}): OwnShipService {
  return {
    events: new EventEmitter(),
    getOwnShip: () => null,
    requestLocationPermission: () =>
      platform.permissions.requestLocationPermission(),
    stopService() {},
  };
}
