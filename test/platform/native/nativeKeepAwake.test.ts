import { installNativeModules } from '../../support/nativeModuleMocks';

test.each([
  [true, 'activate', 'deactivate'],
  [false, 'deactivate', 'activate'],
])('setKeepAwake(%s) calls %s', (isEnabled, expectedMethod, otherMethod) => {
  const { ReactNativeKCKeepAwake: nativeModule } = installNativeModules('ios');
  const {
    nativeKeepAwake,
  } = require('../../../src/platform/native/nativeKeepAwake');
  nativeKeepAwake.setKeepAwake(isEnabled);

  expect(nativeModule[expectedMethod]).toHaveBeenCalledTimes(1);
  expect(nativeModule[otherMethod]).not.toHaveBeenCalled();
});
