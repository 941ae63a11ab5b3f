import { installNativeModules } from '../../support/nativeModuleMocks';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

function loadPermissions(os) {
  const { RNPermissions: nativeModule } = installNativeModules(os);
  const {
    nativePermissions: permissions,
  } = require('../../../src/platform/native/nativePermissions');
  return { nativeModule, permissions };
}

test.each([
  ['granted', 'full', 'granted'],
  ['granted', 'reduced', 'approximate'],
  ['denied', null, 'denied'],
  ['blocked', null, 'blocked'],
  ['unavailable', null, 'blocked'],
])(
  'maps iOS status=%s accuracy=%s to %s',
  async (status, accuracy, expected) => {
    const { nativeModule, permissions } = loadPermissions('ios');
    nativeModule.check.mockResolvedValue(status);
    nativeModule.request.mockResolvedValue(status);
    // The native accuracy check rejects without the permission.
    nativeModule.checkLocationAccuracy.mockImplementation(
      async () => accuracy ?? Promise.reject(new Error('Not authorized')),
    );

    expect(await permissions.checkLocationPermission()).toBe(expected);
    expect(await permissions.requestLocationPermission()).toBe(expected);
  },
);

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'approximate'],
  ['blocked', 'granted', 'approximate'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
])('maps Android fine=%s coarse=%s to %s', async (fine, coarse, expected) => {
  const { nativeModule, permissions } = loadPermissions('android');
  nativeModule.requestMultiple.mockResolvedValue({
    [FINE]: fine,
    [COARSE]: coarse,
  });

  expect(await permissions.requestLocationPermission()).toBe(expected);
  expect(nativeModule.requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
});

test('checks on Android without a prompt', async () => {
  const { nativeModule, permissions } = loadPermissions('android');

  expect(await permissions.checkLocationPermission()).toBe('granted');
  expect(nativeModule.requestMultiple).not.toHaveBeenCalled();
});

test("opens the app's page of the system settings", async () => {
  const { nativeModule, permissions } = loadPermissions('ios');
  await permissions.openSystemSettings();

  expect(nativeModule.openSettings).toHaveBeenCalledWith('application');
});
