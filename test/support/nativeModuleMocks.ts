/**
 * Mocks of the native side of the device libraries, so that tests run each
 * library's real JavaScript. Callbacks and events are asynchronous, as on a phone.
 */
import { SqlJsDriver } from '../../dev/standins/sqlJsDriver';

function respondLater(callback, ...args) {
  void Promise.resolve().then(() => callback(...args));
}

function createEmitterMethods() {
  return { addListener: jest.fn(), removeListeners: jest.fn() };
}

/** A TurboModule event: a subscribe function, here with an `emitEvent` control. */
function createModuleEvent() {
  const listeners = [];
  return Object.assign(listener => listeners.push(listener), {
    emitEvent: event => listeners.forEach(listener => listener(event)),
  });
}

function createUdpMock() {
  return {
    createSocket: jest.fn(),
    bind: jest.fn((_id, port, address, _options, callback) =>
      respondLater(callback, null, { address, port }),
    ),
    addMembership: jest.fn(),
    send: jest.fn(),
    close: jest.fn((_id, callback) => respondLater(callback)),
  };
}

function createSoundMock() {
  return {
    ...createEmitterMethods(),
    getDirectories: () => ({ MainBundlePath: '/Tallyho.app' }),
    setCategory: jest.fn(),
    prepare: jest.fn((_path, _key, _options, callback) =>
      respondLater(callback, null, { duration: 0.6 }),
    ),
    stop: jest.fn(),
    play: jest.fn(),
  };
}

function createSpeechMock() {
  let utteranceCount = 0;
  return {
    getConstants: () => ({}),
    getAvailableVoices: jest.fn(async () => [
      { identifier: 'en-gb-x-gba-local', language: 'en-GB' },
      { identifier: 'en-us-x-iob-local', language: 'en-US' },
    ]),
    speakWithOptions: jest.fn(async () => `utterance-${++utteranceCount}`),
    stop: jest.fn(async () => {}),
    onFinish: createModuleEvent(),
    onStopped: createModuleEvent(),
    onError: createModuleEvent(),
  };
}

/** Maps each requested permission to `status`. */
function createStatusMock(status) {
  return jest.fn(async names =>
    Object.fromEntries(names.map(name => [name, status])),
  );
}

function createPermissionsMock() {
  return {
    check: jest.fn(async () => 'granted'),
    request: jest.fn(async () => 'granted'),
    checkMultiple: createStatusMock('granted'),
    requestMultiple: createStatusMock('granted'),
    checkLocationAccuracy: jest.fn(async () => 'full'),
    openSettings: jest.fn(async () => {}),
  };
}

function createStorageMock() {
  const items = new Map();
  return {
    items,
    legacy_multiGet: async keys =>
      keys.map(key => [key, items.get(key) ?? null]),
    legacy_multiSet: async entries =>
      entries.forEach(([key, value]) => items.set(key, value)),
  };
}

/** op-sqlite installs a JSI object; this one runs statements in sql.js. */
function createSqliteMock() {
  const driver = new SqlJsDriver();
  const open = jest.fn(() => {
    const connection = driver.openConnection();
    return {
      execute: async (sql, parameters) => ({
        rows: await (await connection).executeStatement(sql, parameters),
      }),
      close: jest.fn(),
    };
  });
  global.__OPSQLiteProxy = { open };
  return { getConstants: () => ({}), open };
}

function createNativeModules() {
  return {
    OPSQLite: createSqliteMock(),
    ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    RNAsyncStorage: createStorageMock(),
    RNBackgroundActions: {
      ...createEmitterMethods(),
      start: jest.fn(async () => {}),
      stop: jest.fn(async () => {}),
      updateNotification: jest.fn(async () => {}),
    },
    RNCConfigModule: { getConfig: jest.fn(() => ({ config: {} })) },
    RNCGeolocation: {
      ...createEmitterMethods(),
      setConfiguration: jest.fn(),
      startObserving: jest.fn(),
      stopObserving: jest.fn(),
    },
    RNCNetInfo: {
      ...createEmitterMethods(),
      configure: jest.fn(),
      getCurrentState: jest.fn(async () => ({
        type: 'wifi',
        isConnected: true,
        details: { ipAddress: '192.168.10.10' },
      })),
    },
    RNDocumentPicker: {},
    RNFSManager: {
      ...createEmitterMethods(),
      RNFSCachesDirectoryPath: '/Library/Caches',
      RNFSLibraryDirectoryPath: '/Library',
      exists: jest.fn(async () => false),
      mkdir: jest.fn(async () => {}),
    },
    RNGetRandomValues: {
      getRandomBase64: byteCount =>
        require('node:crypto').randomBytes(byteCount).toString('base64'),
    },
    RNPermissions: createPermissionsMock(),
    RNShare: { getConstants: () => ({}) },
    RNSound: createSoundMock(),
    RNSpeech: createSpeechMock(),
    UdpSockets: createUdpMock(),
  };
}

/**
 * Empties the module registry and installs new mocks for `os`. Load the code
 * under test with `require` afterwards.
 */
export function installNativeModules(os) {
  jest.resetModules();
  const reactNative = require('react-native');
  const nativeModules = createNativeModules();
  reactNative.Platform.OS = os;
  Object.assign(reactNative.NativeModules, nativeModules);
  // Jest resolves platform-specific files as iOS, so Android's are substituted.
  for (const fileName of ['methods', 'permissions']) {
    const basePath = `../../node_modules/react-native-permissions/dist/commonjs/${fileName}`;
    jest.doMock(basePath, () => jest.requireActual(`${basePath}.${os}.js`));
  }
  return {
    ...nativeModules,
    reactNative,
    emitDeviceEvent: (name, event) =>
      reactNative.DeviceEventEmitter.emit(name, event),
  };
}
