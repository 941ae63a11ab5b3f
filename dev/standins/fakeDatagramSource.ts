import type {
  DatagramListener,
  DatagramSource,
} from '../../src/platform/datagramSource';

export class FakeDatagramSource implements DatagramSource {
  /** While set, each new socket fails to bind with this error. */
  bindError: Error | null = null;
  openCount = 0;
  private listener: DatagramListener | null = null;

  openSocket(_port: number, listener: DatagramListener) {
    this.openCount++;
    const { bindError } = this;
    this.listener = bindError ? null : listener;
    // A real socket never answers before `openSocket` returns.
    void Promise.resolve().then(() =>
      bindError ? listener.onError(bindError) : listener.onListening(),
    );
    return {
      closeSocket: async () => {
        if (this.listener === listener) {
          this.listener = null;
        }
      },
    };
  }

  /** The datagram is lost if no socket is open. */
  deliverDatagram(bytes: Uint8Array) {
    this.listener?.onDatagram(bytes);
  }

  failSocket(error: Error) {
    const { listener } = this;
    this.listener = null;
    listener?.onError(error);
  }
}
