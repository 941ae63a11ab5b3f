import { EventEmitter } from 'eventemitter3';

import type { ServicePlatform } from '../../../platform/platform';
import type { Service } from '../../../shared/types';
import type { AircraftReport, AttitudeMessage } from '../utils/messages';

/** `nowMs` is the monotonic arrival time of the datagram. */
export interface ReceiverEvents {
  ownShipReport: [report: AircraftReport, nowMs: number];
  trafficReport: [report: AircraftReport, nowMs: number];
  attitude: [message: AttitudeMessage, nowMs: number];
  /** The 432 bytes of UAT header and application data, valid only during the call. */
  uplink: [payload: Uint8Array, nowMs: number];
  /** Follows the messages of a datagram that held at least one valid frame. */
  datagramDecoded: [nowMs: number];
}

export interface ReceiverService extends Service {
  events: EventEmitter<ReceiverEvents>;
  restartSocket(): void;
}

export function startReceiverService(_dependencies: {
  platform: ServicePlatform;
}): ReceiverService {
  return { events: new EventEmitter(), restartSocket() {}, stopService() {} };
}
