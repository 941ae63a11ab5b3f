import { BackHandler } from 'react-native';

import { nativeBackButton } from '../../../src/platform/native/nativeBackButton';

test('calls the handler and stops the press from reaching the navigator', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onPress = jest.fn();
  nativeBackButton.interceptPresses(onPress);

  const isHandled = addEventListener.mock.lastCall[1]();

  expect(isHandled).toBe(true);
  expect(onPress).toHaveBeenCalledTimes(1);
});
