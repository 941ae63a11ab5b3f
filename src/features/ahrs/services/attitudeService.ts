import type { EventEmitter } from 'eventemitter3';

import type { Service } from '../../../shared/types';
import { IsolatedEmitter } from '../../../shared/utils/isolation';
import type { Ticker } from '../../../shared/utils/ticker';
import { type Attitude, useAttitudeStore } from '../../../store/attitudeStore';
import { publishChanges } from '../../../store/publishChanges';
import type { ReceiverService } from '../../receiver/services/receiverService';
import type { AttitudeMessage } from '../../receiver/utils/messages';
import { createAttitudeMerger } from '../utils/attitudeMerger';

interface AttitudeEvents {
  /**
   * The merged attitude after each message with a valid field (up to 25 Hz),
   * for motion without React commits. Expiry is published only in the store.
   */
  attitude: [attitude: Attitude];
}

export interface AttitudeService extends Service {
  events: EventEmitter<AttitudeEvents>;
  /** Null once every field has expired. */
  getAttitude(nowMs: number): Attitude | null;
  getNextExpiryMs(nowMs: number): number | null;
  /** Updates the store, as each tick does. */
  publishAttitude(nowMs: number): void;
}

export function startAttitudeService({
  ticker,
  receiver,
}: {
  ticker: Ticker;
  receiver: ReceiverService;
}): AttitudeService {
  const events = new IsolatedEmitter<AttitudeEvents>();
  const { addMessage, getAttitude, getNextExpiryMs } = createAttitudeMerger();

  function handleMessage(message: AttitudeMessage, nowMs: number) {
    addMessage(message, nowMs);
    const attitude = getAttitude(nowMs);
    if (attitude?.updatedAt === nowMs) {
      events.emit('attitude', attitude);
    }
  }

  function publishAttitude(nowMs: number) {
    publishChanges(useAttitudeStore, { attitude: getAttitude(nowMs) });
  }

  receiver.events.on('attitude', handleMessage);
  const unsubscribeTick = ticker.onTick(publishAttitude);

  return {
    events,
    getAttitude,
    getNextExpiryMs,
    publishAttitude,
    stopService() {
      receiver.events.off('attitude', handleMessage);
      unsubscribeTick();
    },
  };
}
