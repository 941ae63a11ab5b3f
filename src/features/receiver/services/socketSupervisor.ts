import type { DatagramSocket } from '../../../platform/datagramSource';
import type { ServicePlatform } from '../../../platform/platform';
import type { Service } from '../../../shared/types';
import type { Ticker } from '../../../shared/utils/ticker';
import { publishChanges } from '../../../store/publishChanges';
import { useReceiverStore } from '../../../store/receiverStore';

const GDL90_PORT = 4000;
const ERROR_RETRY_DELAY_MS = 2000;
/** A socket can die without an error, which only silence reveals. */
const SILENCE_TIMEOUT_MS = 10_000;

interface SocketSupervisor extends Service {
  restartSocket(): void;
}

/** Keeps one socket bound to the GDL90 port, and replaces it after an error or silence. */
export function startSocketSupervisor(
  { clock, datagrams }: ServicePlatform,
  ticker: Ticker,
  onDatagram: (bytes: Uint8Array, nowMs: number) => void,
): SocketSupervisor {
  /** Null while a socket is closing, so that restarts never overlap. */
  let currentSocket: DatagramSocket | null = null;
  let restartDueMs = 0;
  let isStopped = false;

  function openSocket() {
    let isBound = false;
    restartDueMs = clock.getMonotonicMs() + SILENCE_TIMEOUT_MS;
    const socket = datagrams.openSocket(GDL90_PORT, {
      onListening() {
        isBound = true;
        publishChanges(useReceiverStore, { isPortUnavailable: false });
      },
      onDatagram(bytes) {
        if (!isStopped) {
          const nowMs = clock.getMonotonicMs();
          restartDueMs = nowMs + SILENCE_TIMEOUT_MS;
          onDatagram(bytes, nowMs);
        }
      },
      onError() {
        if (socket === currentSocket) {
          restartDueMs = clock.getMonotonicMs() + ERROR_RETRY_DELAY_MS;
          publishChanges(useReceiverStore, { isPortUnavailable: !isBound });
        }
      },
    });
    currentSocket = socket;
  }

  function restartSocket() {
    const socket = currentSocket;
    currentSocket = null;
    void socket?.closeSocket().then(() => {
      if (!isStopped) {
        openSocket();
      }
    });
  }

  openSocket();
  const unsubscribeTick = ticker.onTick(nowMs => {
    if (nowMs >= restartDueMs) {
      restartSocket();
    }
  });

  return {
    restartSocket,
    stopService() {
      isStopped = true;
      unsubscribeTick();
      void currentSocket?.closeSocket();
      currentSocket = null;
    },
  };
}
