import { installNativeModules } from '../../support/nativeModuleMocks';

const RECEIVER_WIFI = {
  type: 'wifi',
  isConnected: true,
  details: { ipAddress: '192.168.10.10' },
};

async function watchNetwork() {
  jest.useFakeTimers();
  global.fetch = jest.fn(() => new Promise(() => {}));
  const { emitDeviceEvent } = installNativeModules('ios');
  const {
    createNetworkMonitor,
  } = require('../../../src/platform/native/createNetworkMonitor');
  const reports = [];
  createNetworkMonitor().watchNetwork(isConnected => reports.push(isConnected));
  await jest.advanceTimersByTimeAsync(0);
  const changeNetwork = state =>
    emitDeviceEvent('netInfo.networkStatusDidChange', state);
  return { reports, changeNetwork };
}

test('sends no reachability probe', async () => {
  await watchNetwork();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(global.fetch).not.toHaveBeenCalled();
});

test.each([
  ['no network', { type: 'none', isConnected: false }, [true, false]],
  ['an unknown network', { type: 'unknown', isConnected: false }, [true, true]],
  ['mobile data', { type: 'cellular', isConnected: true }, [true, true]],
  [
    'another Wi-Fi network',
    { ...RECEIVER_WIFI, details: { ipAddress: '10.0.0.2' } },
    [true, true],
  ],
  [
    'the same network without internet',
    { ...RECEIVER_WIFI, isInternetReachable: false },
    [true],
  ],
])('reports a change to %s', async (_name, state, expectedReports) => {
  const { reports, changeNetwork } = await watchNetwork();
  changeNetwork(state);

  expect(reports).toEqual(expectedReports);
});
