import { createSocket } from 'node:dgram';

import type { DeviceFix } from '../../src/platform/location';
import { systemClock } from '../../src/platform/native/systemClock';
import { startPlayback } from '../capture/startPlayback';
import type { EventSource } from './eventSource';

export const LOOPBACK_HOST = '127.0.0.1';
export const DEFAULT_UDP_PORT = '4000';

/** Stratux sends datagrams of up to 43 KB; the default buffer of macOS refuses those above 9 KB. */
export const SOCKET_BUFFER_BYTES = 1024 * 1024;

export function parsePort(optionName: string, text: string): number {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(
      `${optionName} must be an integer from 1 to 65535: ${text}`,
    );
  }
  return port;
}

interface Destination {
  host: string;
  port: number;
  /** A device fix is not a datagram, so it needs another channel. */
  onFix?(fix: DeviceFix): void;
}

/** Sends `source` in real time. Resolves at the end of a capture, and rejects when a send fails. */
export async function sendEvents(
  source: EventSource,
  { host, port, onFix }: Destination,
): Promise<void> {
  const socket = createSocket({
    type: 'udp4',
    sendBufferSize: SOCKET_BUFFER_BYTES,
  });
  let stopPlayback = () => {};
  let lastSend = Promise.resolve();

  await new Promise<void>((resolve, reject) => {
    function sendDatagram(datagram: Uint8Array) {
      lastSend = new Promise(resolveSend =>
        socket.send(datagram, port, host, error =>
          error
            ? reject(
                new Error(`Cannot send to ${host}:${port}: ${error.message}`),
              )
            : resolveSend(),
        ),
      );
    }

    stopPlayback = startPlayback(
      systemClock,
      source.createEvents(systemClock.getEpochMs()),
      ({ datagram, fix }) => {
        if (datagram) {
          sendDatagram(datagram);
        }
        if (fix) {
          onFix?.(fix);
        }
      },
      () => lastSend.then(resolve),
    );
  }).finally(() => {
    stopPlayback();
    socket.close();
  });
}
