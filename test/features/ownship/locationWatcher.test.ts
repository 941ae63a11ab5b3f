import { startLocationWatcher } from '../../../src/features/ownship/services/locationWatcher';
import { useBackgroundStore } from '../../../src/store/backgroundStore';
import { useOwnShipStore } from '../../../src/store/ownShipStore';
import { resetStores } from '../../support/resetStores';
import {
  createTestPlatform,
  flushPromises,
} from '../../support/startTestServices';

const getPermission = () => useOwnShipStore.getState().locationPermission;

let platform;
let watcher;

async function startWatcher(permission) {
  resetStores();
  platform = createTestPlatform();
  platform.permissions.locationPermission = permission;
  watcher = startLocationWatcher(platform, () => {});
  await flushPromises();
}

async function returnToForeground(permission) {
  platform.lifecycle.setForeground(false);
  platform.permissions.locationPermission = permission;
  platform.lifecycle.setForeground(true);
  await flushPromises();
}

afterEach(() => watcher.stopService());

test.each([
  ['granted', true],
  ['approximate', false],
  ['denied', false],
  ['blocked', false],
])('permission %s gives isWatching=%s', async (permission, isExpected) => {
  await startWatcher(permission);
  expect(getPermission()).toBe(permission);
  expect(platform.location.isWatching).toBe(isExpected);
});

test('starts when a request is granted', async () => {
  await startWatcher('denied');
  await expect(watcher.requestLocationPermission()).resolves.toBe('granted');
  expect(platform.location.isWatching).toBe(true);
});

test('runs in the background only while background execution is active', async () => {
  await startWatcher('granted');
  useBackgroundStore.setState({ isActive: true });
  platform.lifecycle.setForeground(false);
  expect(platform.location.isWatching).toBe(true);
  useBackgroundStore.setState({ isActive: false });
  expect(platform.location.isWatching).toBe(false);
});

test('starts a new watch on return to the foreground', async () => {
  await startWatcher('granted');
  useBackgroundStore.setState({ isActive: true });
  const watchLocation = jest.spyOn(platform.location, 'watchLocation');
  await returnToForeground('granted');
  expect(watchLocation).toHaveBeenCalledTimes(1);
  expect(platform.location.isWatching).toBe(true);
});

test('stops when permission was withdrawn in the system settings', async () => {
  await startWatcher('granted');
  await returnToForeground('denied');
  expect(getPermission()).toBe('denied');
  expect(platform.location.isWatching).toBe(false);
});

test('blocked survives a check that returns denied, but not one that returns granted', async () => {
  await startWatcher('denied');
  platform.permissions.promptResult = 'blocked';
  await watcher.requestLocationPermission();
  await returnToForeground('denied');
  expect(getPermission()).toBe('blocked');
  await returnToForeground('granted');
  expect(getPermission()).toBe('granted');
});

test('a failed check keeps the last permission and the watch', async () => {
  await startWatcher('granted');
  jest
    .spyOn(platform.permissions, 'checkLocationPermission')
    .mockRejectedValue(new Error('activity is null'));
  await returnToForeground('granted');
  expect(platform.location.isWatching).toBe(true);
});

test('starts no watch when a check answers after the service stops', async () => {
  await startWatcher('granted');
  platform.lifecycle.setForeground(true);
  watcher.stopService();
  await flushPromises();
  expect(platform.location.isWatching).toBe(false);
});
