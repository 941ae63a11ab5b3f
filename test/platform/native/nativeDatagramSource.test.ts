import { installNativeModules } from '../../support/nativeModuleMocks';

beforeEach(() => {
  jest.useFakeTimers();
  // The library logs each step in development builds.
  jest.spyOn(console, 'log').mockImplementation(() => {});
});

function openSocket(os, prepareMock = _udp => {}) {
  const { UdpSockets: udp, emitDeviceEvent } = installNativeModules(os);
  prepareMock(udp);
  const listener = {
    onListening: jest.fn(),
    onDatagram: jest.fn(),
    onError: jest.fn(),
  };
  const {
    nativeDatagramSource,
  } = require('../../../src/platform/native/nativeDatagramSource');
  const socket = nativeDatagramSource.openSocket(4000, listener);
  const receiveBase64 = data => emitDeviceEvent('udp-0-data', { data });
  return { udp, socket, listener, receiveBase64 };
}

test('binds the wildcard address with port reuse', async () => {
  const { udp, listener } = openSocket('ios');
  await jest.advanceTimersByTimeAsync(0);

  expect(udp.bind.mock.calls[0].slice(1, 4)).toEqual([
    4000,
    '0.0.0.0',
    { reusePort: true },
  ]);
  expect(listener.onListening).toHaveBeenCalledTimes(1);
});

test('delivers a datagram as a plain Uint8Array, decoded once', () => {
  const { listener, receiveBase64 } = openSocket('ios');
  receiveBase64('fgCB/34=');

  expect(listener.onDatagram.mock.calls[0][0]).toStrictEqual(
    Uint8Array.of(0x7e, 0x00, 0x81, 0xff, 0x7e),
  );
});

test.each([
  ['android', [[0, '224.0.0.1']]],
  ['ios', []],
])('joins a multicast group only on Android: %s', async (os, expectedCalls) => {
  const { udp } = openSocket(os);
  await jest.advanceTimersByTimeAsync(0);

  expect(udp.addMembership.mock.calls).toEqual(expectedCalls);
});

test.each([
  ['ios', 'EADDRINUSE'],
  ['android', { code: 'socketAlreadyBoundError', message: 'EADDRINUSE' }],
])('reports a bind failure as an Error on %s', async (os, nativeError) => {
  const { udp, socket, listener } = openSocket(os, ({ bind }) =>
    bind.mockImplementation((...args) => args.at(-1)(nativeError)),
  );
  await socket.closeSocket();

  expect(listener.onError.mock.calls).toEqual([
    [new Error('UDP port=4000 failed: EADDRINUSE')],
  ]);
  expect(listener.onListening).not.toHaveBeenCalled();
  expect(udp.close).toHaveBeenCalledTimes(1);
});

test('ignores a bind that completes after a close', async () => {
  const { udp, socket, listener } = openSocket('android', ({ bind }) =>
    bind.mockImplementation(() => {}),
  );
  const closed = socket.closeSocket();

  udp.bind.mock.calls[0].at(-1)(null, { address: '0.0.0.0', port: 4000 });
  await closed;
  expect(udp.close).toHaveBeenCalledTimes(1);
  expect(listener.onListening).not.toHaveBeenCalled();
});

test('resolves a failed close after the timeout, without an error event', async () => {
  const { socket, listener } = openSocket('ios', ({ close }) =>
    close.mockImplementation((_id, callback) => callback('no client found')),
  );
  const closed = socket.closeSocket();
  await jest.advanceTimersByTimeAsync(1000);

  await expect(closed).resolves.toBeUndefined();
  expect(listener.onError).not.toHaveBeenCalled();
});

test('delivers no datagram after a close', async () => {
  const { socket, listener, receiveBase64 } = openSocket('ios');
  await socket.closeSocket();
  receiveBase64('fn4=');

  expect(listener.onDatagram).not.toHaveBeenCalled();
});
