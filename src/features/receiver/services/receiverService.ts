import type { EventEmitter } from 'eventemitter3';

import type { ServicePlatform } from '../../../platform/platform';
import type { Service } from '../../../shared/types';
import { IsolatedEmitter } from '../../../shared/utils/isolation';
import type { Ticker } from '../../../shared/utils/ticker';
import { publishChanges } from '../../../store/publishChanges';
import {
  type ReceiverProfile,
  useReceiverStore,
} from '../../../store/receiverStore';
import {
  computeConnectionState,
  type LinkState,
} from '../utils/connectionState';
import { createFrameCounts, decodeDatagram } from '../utils/decodeDatagram';
import { createActivityMeter } from '../utils/linkActivity';
import type {
  AircraftReport,
  AttitudeMessage,
  MessageHandler,
} from '../utils/messages';
import {
  buildReceiverProfile,
  correctHeadingScale,
  type StatusMessages,
} from '../utils/receiverProfile';
import { startSocketSupervisor } from './socketSupervisor';

/** After this long without a valid frame, the next one may come from another receiver. */
const PROFILE_TIMEOUT_MS = 10_000;
/** Shorter than the heartbeat timeout, so that a lost link never looks like one without heartbeats. */
const RECEIVING_TIMEOUT_MS = 3000;

/** `nowMs` is the monotonic arrival time of the datagram. */
export interface ReceiverEvents {
  ownShipReport: [report: AircraftReport, nowMs: number];
  /** Its datum is in `ReceiverProfile.isGeometricAltitudeMsl`. */
  geometricAltitude: [altFt: number, nowMs: number];
  trafficReport: [report: AircraftReport, nowMs: number];
  attitude: [message: AttitudeMessage, nowMs: number];
  /** The 432 bytes of UAT header and application data, valid only during the call. */
  uplink: [payload: Uint8Array, nowMs: number];
  /** Follows the messages of a datagram that held at least one valid frame. */
  datagramDecoded: [nowMs: number];
}

export interface ReceiverService extends Service {
  events: EventEmitter<ReceiverEvents>;
  /** Current as of the last message, unlike the store's copy. */
  getProfile(): ReceiverProfile;
  restartSocket(): void;
}

export function startReceiverService({
  platform,
  ticker,
}: {
  platform: ServicePlatform;
  ticker: Ticker;
}): ReceiverService {
  const { clock, lifecycle, network } = platform;
  const events = new IsolatedEmitter<ReceiverEvents>();
  const counts = createFrameCounts();
  const activityMeter = createActivityMeter(counts, clock.getMonotonicMs());
  const link: LinkState = {
    isNetworkConnected: true,
    lastFrameMs: -Infinity,
    lastHeartbeatMs: null,
  };
  let statusMessages: StatusMessages = {};
  let profile = buildReceiverProfile(statusMessages);
  let datagramCount = 0;
  let arrivalMs = 0;
  let hasNetworkState = false;

  function setStatusMessages(messages: StatusMessages) {
    statusMessages = messages;
    profile = buildReceiverProfile(messages);
  }

  const handler: MessageHandler = {
    onHeartbeat(heartbeat) {
      link.lastHeartbeatMs = arrivalMs;
      setStatusMessages({ ...statusMessages, heartbeat });
    },
    onDeviceId: deviceId => setStatusMessages({ ...statusMessages, deviceId }),
    onStratuxStatus: stratuxStatus =>
      setStatusMessages({ ...statusMessages, stratuxStatus }),
    onUplink: payload => events.emit('uplink', payload, arrivalMs),
    onOwnShipReport: report => events.emit('ownShipReport', report, arrivalMs),
    onGeometricAltitude: altFt =>
      events.emit('geometricAltitude', altFt, arrivalMs),
    onTrafficReport: report => events.emit('trafficReport', report, arrivalMs),
    onAttitude: message =>
      events.emit(
        'attitude',
        correctHeadingScale(message, statusMessages.stratuxStatus),
        arrivalMs,
      ),
  };

  function publishConnection(nowMs: number) {
    const connection = computeConnectionState(link, nowMs);
    if (connection !== useReceiverStore.getState().connection) {
      useReceiverStore.setState({ connection });
    }
  }

  function handleDatagram(bytes: Uint8Array, nowMs: number) {
    const previousValidCount = counts.validFrameCount;
    arrivalMs = nowMs;
    datagramCount++;
    decodeDatagram(bytes, handler, counts);
    if (counts.validFrameCount > previousValidCount) {
      link.lastFrameMs = nowMs;
      link.lastHeartbeatMs ??= nowMs;
      publishConnection(nowMs);
      events.emit('datagramDecoded', nowMs);
    }
    ticker.runTickIfOverdue(nowMs);
  }

  function handleTick(nowMs: number) {
    if (nowMs - link.lastFrameMs >= PROFILE_TIMEOUT_MS) {
      setStatusMessages({});
    }
    publishConnection(nowMs);
    publishChanges(useReceiverStore, {
      isReceiving: nowMs - link.lastFrameMs < RECEIVING_TIMEOUT_MS,
      profile,
      activity: activityMeter.measureActivity(datagramCount, nowMs),
    });
  }

  const socket = startSocketSupervisor(platform, ticker, handleDatagram);
  const subscriptions = [
    socket.stopService,
    ticker.onTick(handleTick),
    lifecycle.watchForeground(isForeground => {
      // iOS invalidates sockets during suspension and reports no error.
      if (isForeground) {
        socket.restartSocket();
      }
    }),
    network.watchNetwork(isConnected => {
      link.isNetworkConnected = isConnected;
      publishConnection(clock.getMonotonicMs());
      if (hasNetworkState) {
        socket.restartSocket();
      }
      hasNetworkState = true;
    }),
  ];

  return {
    events,
    getProfile: () => profile,
    restartSocket: socket.restartSocket,
    stopService: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
