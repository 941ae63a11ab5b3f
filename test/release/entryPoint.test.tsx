import { Buffer } from 'node:buffer';

import { name as appName } from '../../app.json';
import missingHermesApis from '../../dev/release/missingHermesApis.json';
import {
  concatFrames,
  encodeHeartbeat,
  encodeOwnShipReport,
  encodeTrafficReport,
} from '../../dev/simulator/gdl90';
import { storeOnboardedSettings } from '../../dev/standins/onboardedSettings';
import { SqlJsDriver } from '../../dev/standins/sqlJsDriver';
import { installNativeModules } from '../support/nativeModuleMocks';
import { flushPromises } from '../support/startTestServices';
import { listProjectFiles } from './projectFiles';

const OWN_SHIP = { lat: 39, lon: -98, altFt: 3000, gsKt: 100, trackDeg: 0 };
const WARNING_DATAGRAM = concatFrames([
  encodeHeartbeat(),
  encodeOwnShipReport({ ...OWN_SHIP, address: 0xa00001 }),
  encodeTrafficReport({ ...OWN_SHIP, lat: 39.01, callsign: 'N512KP' }),
]);

/** Makes this file's globals those of Hermes. */
function deleteMissingApis() {
  for (const name of missingHermesApis.globals) {
    global[name] = undefined;
  }
  for (const { object, property } of missingHermesApis.properties) {
    delete (object ? global[object] : Array.prototype)[property];
  }
}

/** Evaluates index.js with the real adapters, for a pilot who has finished onboarding. */
async function startEntryPoint(os) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  jest.spyOn(console, 'log').mockImplementation(() => {});
  const native = installNativeModules(os);
  await storeOnboardedSettings({
    setItem: async (key, value) => native.RNAsyncStorage.items.set(key, value),
  });
  require('@rnmapbox/maps/setup-jest');
  const registerComponent = jest.spyOn(
    native.reactNative.AppRegistry,
    'registerComponent',
  );
  deleteMissingApis();
  require('../../index');
  await flushPromises();

  async function receiveWarning() {
    const [socketId] = native.UdpSockets.bind.mock.lastCall;
    native.emitDeviceEvent(`udp-${socketId}-data`, {
      data: Buffer.from(WARNING_DATAGRAM).toString('base64'),
    });
    await jest.advanceTimersByTimeAsync(1500);
  }
  return { native, registerComponent, receiveWarning };
}

// sql.js, which backs the SQLite mock, must load while WebAssembly exists.
beforeAll(() => new SqlJsDriver().openConnection());

afterEach(() => jest.clearAllTimers());

test.each(['android', 'ios'])(
  'sounds, speaks and vibrates for a warning datagram on %s',
  async os => {
    const { native, receiveWarning } = await startEntryPoint(os);
    await receiveWarning();

    const [, warningKey] = native.RNSound.prepare.mock.calls.find(([path]) =>
      path.endsWith('tone_warning.wav'),
    );
    expect(native.RNSound.play.mock.calls.map(([key]) => key)).toEqual([
      warningKey,
    ]);
    expect(native.RNSpeech.speakWithOptions.mock.lastCall[0]).toMatch(
      /^Traffic/,
    );
    expect(native.reactNative.Vibration.vibrate).toHaveBeenCalledTimes(1);
    expect(native.UdpSockets.send).not.toHaveBeenCalled();
  },
);

test('starts the foreground service when a receiver connects on Android', async () => {
  const { native, receiveWarning } = await startEntryPoint('android');
  expect(native.RNBackgroundActions.start).not.toHaveBeenCalled();
  await receiveWarning();

  expect(native.RNBackgroundActions.start).toHaveBeenCalledTimes(1);
});

test('registers a root component that renders the tabs', async () => {
  const { registerComponent } = await startEntryPoint('ios');
  const { act, render } = require('@testing-library/react-native/pure');
  const [componentName, getComponent] = registerComponent.mock.lastCall;
  const Root = getComponent();
  const view = render(<Root />);
  await act(flushPromises);

  expect(componentName).toBe(appName);
  expect(view.getByLabelText('Logbook')).toBeTruthy();
  view.unmount();
});

test('generates ids without a crypto global of the engine', async () => {
  await startEntryPoint('ios');
  // Without this hook the polyfill assumes a remote debugger and uses Math.random.
  global.nativeCallSyncHook = jest.fn();

  expect(require('uuid').v4()).toMatch(/^[0-9a-f-]{36}$/);
});

test('evaluates each module of src/ without the APIs that Hermes lacks', async () => {
  await startEntryPoint('ios');

  for (const filePath of listProjectFiles('src', /(?<!\.d)\.tsx?$/)) {
    expect(() => require(`../../src/${filePath}`)).not.toThrow();
  }
});
