import { AppState } from 'react-native';

import { nativeAppLifecycle } from '../../../src/platform/native/nativeAppLifecycle';

function listReports(initialState, laterStates) {
  AppState.currentState = initialState;
  const reports = [];
  nativeAppLifecycle.watchForeground(value => reports.push(value));
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  for (const state of laterStates) {
    AppState.currentState = state;
    handleChange(state);
  }
  return reports;
}

test('treats the inactive state of iOS as foreground', () => {
  expect(listReports('active', ['inactive', 'active'])).toEqual([]);
});

test('reports each transition to and from the background once', () => {
  expect(
    listReports('active', ['inactive', 'background', 'background', 'active']),
  ).toEqual([false, true]);
});

test('reports the first resume of an Android activity', () => {
  expect(listReports('background', ['active'])).toEqual([true]);
});
