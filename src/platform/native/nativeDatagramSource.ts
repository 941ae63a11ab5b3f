import { Platform } from 'react-native';
import UdpSockets from 'react-native-udp';

import type { DatagramSource } from '../datagramSource';

const CLOSE_TIMEOUT_MS = 1000;

/**
 * Some Android phones drop broadcast unless the app holds a multicast lock,
 * which the library takes only when a group is joined. Every host is already
 * a member of this group, so joining it sends no packet.
 */
const ALL_HOSTS_GROUP = '224.0.0.1';

export const nativeDatagramSource: DatagramSource = {
  openSocket(port, listener) {
    const socket = UdpSockets.createSocket({ type: 'udp4', reusePort: true });
    let isClosing = false;

    socket.on('message', (buffer: Uint8Array) => {
      // A plain view, because `Buffer.slice` shares memory and `Uint8Array.slice` copies.
      listener.onDatagram(
        new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length),
      );
    });
    socket.on('listening', () => {
      if (isClosing) {
        return;
      }
      if (Platform.OS === 'android') {
        socket.addMembership(ALL_HOSTS_GROUP);
      }
      listener.onListening();
    });
    // Android reports a plain object, not an Error.
    socket.on('error', ({ message }: { message: string }) => {
      if (!isClosing) {
        listener.onError(new Error(`UDP port=${port} failed: ${message}`));
      }
    });

    socket.bind(port);

    return {
      closeSocket() {
        isClosing = true;
        return new Promise(resolve => {
          const timer = setTimeout(resolve, CLOSE_TIMEOUT_MS);
          // The patched library runs calls in order, so this cannot overtake the bind.
          socket.close(() => {
            clearTimeout(timer);
            resolve();
          });
        });
      },
    };
  },
};
