import { encodeHeartbeat } from '../../../dev/simulator/gdl90';
import { BACKGROUND_IDLE_TIMEOUT_MS } from '../../../src/features/background/services/backgroundService';
import { useBackgroundStore } from '../../../src/store/backgroundStore';
import { useLoggerStore } from '../../../src/store/loggerStore';
import {
  createTestPlatform,
  startTestServices,
} from '../../support/startTestServices';

async function startApp({
  settings = {},
  locationPermission = 'granted',
  background = {},
} = {}) {
  const platform = createTestPlatform();
  platform.permissions.locationPermission = locationPermission;
  Object.assign(platform.background, background);
  const app = await startTestServices({ settings, platform });

  async function connectReceiver() {
    app.sendFrames(encodeHeartbeat());
    await app.advanceClock(2000);
  }
  return { ...app, background: platform.background, connectReceiver };
}

const getState = useBackgroundStore.getState;

test('stays inactive without a receiver or a flight', async () => {
  const { background, advanceClock } = await startApp();
  await advanceClock(5000);

  expect(background.startCount).toBe(0);
  expect(getState()).toEqual({ isActive: false, unavailableReason: null });
});

test('starts once when a receiver connects', async () => {
  const { background, connectReceiver } = await startApp();
  await connectReceiver();
  await connectReceiver();

  expect(background).toMatchObject({ startCount: 1, hasLocation: true });
  expect(getState().isActive).toBe(true);
});

test('runs throughout a flight on device GPS alone', async () => {
  const { platform, background, advanceClock } = await startApp();
  for (let second = 0; second < 660; second++) {
    platform.location.deliverFix({
      lat: 39 + second / 2400,
      lon: -98,
      mslAltFt: 3000,
      gsKt: 90,
      trackDeg: 0,
    });
    await advanceClock(1000);
  }

  expect(useLoggerStore.getState().activeFlight).not.toBeNull();
  expect(background).toMatchObject({ isRunning: true, startCount: 1 });
});

test('defers the start until the app is visible', async () => {
  const { platform, background, connectReceiver } = await startApp();
  platform.lifecycle.setForeground(false);
  await connectReceiver();
  expect(background.startCount).toBe(0);

  platform.lifecycle.setForeground(true);
  await connectReceiver();
  expect(background.isRunning).toBe(true);
});

test('stops execution and the location watch after the idle timeout', async () => {
  const { platform, background, connectReceiver, advanceClock } =
    await startApp();
  await connectReceiver();
  platform.lifecycle.setForeground(false);
  await advanceClock(BACKGROUND_IDLE_TIMEOUT_MS - 5000);
  expect(background.isRunning).toBe(true);
  expect(platform.location.isWatching).toBe(true);

  await advanceClock(15_000);
  expect(background.isRunning).toBe(false);
  expect(platform.location.isWatching).toBe(false);
});

test('stops when the setting is switched off', async () => {
  const { services, background, connectReceiver } = await startApp();
  await connectReceiver();
  await services.settings.saveSettings({ backgroundOn: false });
  await connectReceiver();

  expect(background).toMatchObject({ isRunning: false, startCount: 1 });
  expect(getState().isActive).toBe(false);
});

test.each(['denied', 'blocked', 'approximate'])(
  'reports location permission %s where execution requires location',
  async locationPermission => {
    const { background, connectReceiver } = await startApp({
      locationPermission,
      background: { requiresLocation: true },
    });
    await connectReceiver();

    expect(background.startCount).toBe(0);
    expect(getState().unavailableReason).toBe('locationPermission');
  },
);

test('reports no reason while the setting is off', async () => {
  const { connectReceiver } = await startApp({
    settings: { backgroundOn: false },
    locationPermission: 'blocked',
    background: { requiresLocation: true },
  });
  await connectReceiver();

  expect(getState().unavailableReason).toBeNull();
});

test('starts without location, and restarts with it after a grant', async () => {
  const { services, background, connectReceiver } = await startApp({
    locationPermission: 'denied',
  });
  await connectReceiver();
  expect(background).toMatchObject({ isRunning: true, hasLocation: false });

  await services.ownShip.requestLocationPermission();
  await connectReceiver();
  expect(background).toMatchObject({ isRunning: true, hasLocation: true });
});

test('reports a failed start, and retries on return to the foreground', async () => {
  const { platform, background, connectReceiver } = await startApp({
    background: { startError: new Error('Start not allowed') },
  });
  await connectReceiver();
  expect(background.startCount).toBe(1);
  expect(getState().unavailableReason).toBe('startFailed');

  background.startError = null;
  platform.lifecycle.setForeground(false);
  platform.lifecycle.setForeground(true);
  await connectReceiver();
  expect(getState()).toEqual({ isActive: true, unavailableReason: null });
});
