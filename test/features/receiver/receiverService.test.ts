import {
  encodeDeviceId,
  encodeFrame,
  encodeHeartbeat,
  encodeStratuxStatus,
  encodeTrafficReport,
} from '../../../dev/simulator/gdl90';
import { useReceiverStore } from '../../../src/store/receiverStore';
import { parseHex } from '../../support/decodeMessages';
import {
  createTestPlatform,
  flushPromises,
  startTestServices,
} from '../../support/startTestServices';

const TRAFFIC_FRAME = encodeTrafficReport({ lat: 39, lon: -98 });
const CORRUPT_FRAME = parseHex('7e008141dbd00802b38c7e');

const getConnection = () => useReceiverStore.getState().connection;

describe('connection state', () => {
  test('is listening until the first valid frame, then connected at once', async () => {
    const { advanceClock, sendFrames } = await startTestServices();
    sendFrames(CORRUPT_FRAME, encodeFrame([0x26, 1, 2]));
    await advanceClock(6000);
    expect(getConnection()).toBe('listening');
    sendFrames(TRAFFIC_FRAME);
    expect(getConnection()).toBe('connected');
  });

  test('is stale from 5 s after the last heartbeat, although traffic arrives', async () => {
    const { advanceClock, sendFrames } = await startTestServices();
    sendFrames(encodeHeartbeat());
    await advanceClock(4500);
    sendFrames(TRAFFIC_FRAME);
    expect(getConnection()).toBe('connected');
    await advanceClock(500);
    expect(getConnection()).toBe('stale');
  });

  test('recovers after 90 s of silence with no action', async () => {
    const { advanceClock, sendFrames } = await startTestServices();
    sendFrames(encodeHeartbeat());
    await advanceClock(90_000);
    sendFrames(encodeHeartbeat());
    expect(getConnection()).toBe('connected');
  });

  test('is disconnected only with no network and no recent frame', async () => {
    const { platform, advanceClock, sendFrames } = await startTestServices();
    platform.network.setConnected(false);
    expect(getConnection()).toBe('disconnected');
    await flushPromises();
    sendFrames(encodeHeartbeat());
    expect(getConnection()).toBe('connected');
    await advanceClock(5000);
    expect(getConnection()).toBe('disconnected');
  });

  test('ignores a change of the wall clock', async () => {
    const { platform, advanceClock, sendFrames } = await startTestServices();
    sendFrames(encodeHeartbeat());
    platform.clock.shiftEpoch(3_600_000);
    await advanceClock(1000);
    expect(getConnection()).toBe('connected');
  });

  test('a datagram runs the tick while timers are suspended', async () => {
    const { platform, services, sendFrames } = await startTestServices();
    const onTick = jest.fn();
    services.ticker.onTick(onTick);
    platform.clock.advanceWithoutTimers(1000);
    sendFrames(CORRUPT_FRAME);
    expect(onTick).toHaveBeenCalledWith(1000);
  });
});

describe('socket recovery', () => {
  test('reopens 2 s after a socket error', async () => {
    const { platform, advanceClock, sendFrames } = await startTestServices();
    platform.datagrams.failSocket(new Error('ENETDOWN'));
    expect(useReceiverStore.getState().isPortUnavailable).toBe(false);
    await advanceClock(2000);
    sendFrames(encodeHeartbeat());
    expect(getConnection()).toBe('connected');
  });

  test('reports an unavailable port until a retry binds it', async () => {
    const platform = createTestPlatform();
    platform.datagrams.bindError = new Error('EADDRINUSE');
    const { advanceClock } = await startTestServices({ platform });
    await advanceClock(5000);
    expect(useReceiverStore.getState().isPortUnavailable).toBe(true);
    platform.datagrams.bindError = null;
    await advanceClock(2000);
    expect(useReceiverStore.getState().isPortUnavailable).toBe(false);
  });

  test('reopens every 10 s in silence', async () => {
    const { platform, advanceClock } = await startTestServices();
    await advanceClock(30_000);
    expect(platform.datagrams.openCount).toBe(4);
  });

  test('keeps the socket while datagrams arrive', async () => {
    const { platform, advanceClock, sendFrames } = await startTestServices();
    for (let index = 0; index < 4; index++) {
      await advanceClock(8000);
      sendFrames(encodeHeartbeat());
    }
    expect(platform.datagrams.openCount).toBe(1);
  });

  test.each([
    [
      'return to the foreground',
      ({ lifecycle }) => lifecycle.setForeground(true),
    ],
    ['a change of network', ({ network }) => network.setConnected(true)],
  ])('reopens on %s', async (_, triggerRestart) => {
    const { platform } = await startTestServices();
    triggerRestart(platform);
    await flushPromises();
    expect(platform.datagrams.openCount).toBe(2);
  });

  test('merges restarts that are requested while a socket closes', async () => {
    const { platform, services } = await startTestServices();
    services.receiver.restartSocket();
    platform.network.setConnected(true);
    expect(platform.datagrams.openCount).toBe(1);
    await flushPromises();
    expect(platform.datagrams.openCount).toBe(2);
  });

  test('opens no socket after the service stops during a restart', async () => {
    const { platform, services } = await startTestServices();
    services.receiver.restartSocket();
    services.receiver.stopService();
    await flushPromises();
    expect(platform.datagrams.openCount).toBe(1);
  });
});

describe('status', () => {
  test('publishes the profile, and clears it after 10 s of silence', async () => {
    const { advanceClock, sendFrames } = await startTestServices();
    sendFrames(
      encodeHeartbeat(),
      encodeDeviceId({ longName: 'Stratux 1.6r1' }),
      encodeStratuxStatus({ satelliteCount: 9 }),
    );
    await advanceClock(500);
    expect(useReceiverStore.getState().profile).toMatchObject({
      name: 'Stratux 1.6r1',
      isGpsValid: true,
      satelliteCount: 9,
    });
    await advanceClock(9500);
    expect(useReceiverStore.getState().profile.name).toBeNull();
  });

  test('counts frames over the last 10 s', async () => {
    const { advanceClock, sendFrames } = await startTestServices();
    for (let second = 0; second < 30; second++) {
      sendFrames(encodeHeartbeat(), TRAFFIC_FRAME, CORRUPT_FRAME);
      await advanceClock(1000);
    }
    expect(useReceiverStore.getState().activity).toEqual({
      datagramCount: 10,
      validFrameCount: 20,
      dataFrameCount: 10,
      rejectedFrameCount: 10,
      encryptedFrameCount: 0,
      framesPerSecond: 2,
    });
  });

  test('publishes nothing while idle', async () => {
    const { advanceClock } = await startTestServices();
    const state = useReceiverStore.getState();
    await advanceClock(30_000);
    expect(useReceiverStore.getState()).toBe(state);
  });
});
