import { installNativeModules } from '../../support/nativeModuleMocks';

test.each([
  ['android', [0, 400, 150, 400]],
  ['ios', [0, 550]],
])('vibrates twice in the pattern format of %s', (os, expectedPattern) => {
  const { reactNative } = installNativeModules(os);
  const {
    nativeVibrator,
  } = require('../../../src/platform/native/nativeVibrator');
  nativeVibrator.vibrateWarning();

  expect(reactNative.Vibration.vibrate).toHaveBeenCalledWith(expectedPattern);
});
