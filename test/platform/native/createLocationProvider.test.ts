import { installNativeModules } from '../../support/nativeModuleMocks';

/** The EGM96 geoid is about 34 m below the ellipsoid here. */
const COORDINATES = {
  latitude: 40,
  longitude: -83,
  accuracy: 5,
  altitude: 304.8,
  altitudeAccuracy: 8,
  speed: 51.4444,
  heading: 270,
};

beforeEach(() => jest.useFakeTimers());

function watchLocation(os) {
  const { RNCGeolocation: geolocation, emitDeviceEvent } =
    installNativeModules(os);
  const {
    createLocationProvider,
  } = require('../../../src/platform/native/createLocationProvider');
  const fixes = [];
  const stopWatch = createLocationProvider().watchLocation(fix =>
    fixes.push(fix),
  );
  return {
    geolocation,
    stopWatch,
    emitError: () => emitDeviceEvent('geolocationError', { code: 2 }),
    /** Returns the resulting fix, or undefined if the position was discarded. */
    emitPosition(overrides = {}, ageMs = 0) {
      emitDeviceEvent('geolocationDidChange', {
        coords: { ...COORDINATES, ...overrides },
        timestamp: Date.now() - ageMs,
      });
      return fixes.pop();
    },
  };
}

test('watches the GPS without a distance filter or a prompt of its own', () => {
  const { geolocation } = watchLocation('ios');

  expect(geolocation.setConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: true,
    locationProvider: 'android',
  });
  expect(geolocation.startObserving).toHaveBeenCalledWith(
    expect.objectContaining({ enableHighAccuracy: true, distanceFilter: 0 }),
  );
});

test('converts an iOS position to feet and knots', () => {
  expect(watchLocation('ios').emitPosition()).toEqual({
    lat: 40,
    lon: -83,
    mslAltFt: expect.closeTo(1000),
    gsKt: expect.closeTo(100),
    trackDeg: 270,
  });
});

test('converts an Android ellipsoid height to altitude above sea level', () => {
  const { mslAltFt } = watchLocation('android').emitPosition();

  expect(mslAltFt).toBeGreaterThan(1105);
  expect(mslAltFt).toBeLessThan(1120);
});

test.each([
  ['ios', { altitudeAccuracy: -1, speed: -1, heading: -1 }],
  ['android', { altitude: 0, speed: 0, heading: 0 }],
])('maps the unknown values of %s to null', (os, overrides) => {
  expect(watchLocation(os).emitPosition(overrides)).toMatchObject({
    mslAltFt: null,
    gsKt: null,
    trackDeg: null,
  });
});

test('keeps 0 kt in a stationary Android fix that has an altitude', () => {
  expect(
    watchLocation('android').emitPosition({ speed: 0, heading: 0 }),
  ).toMatchObject({ gsKt: 0, trackDeg: null });
});

test('keeps the position but not the velocity of a marginal fix', () => {
  expect(
    watchLocation('ios').emitPosition({ accuracy: 80, speed: 0 }),
  ).toMatchObject({ lat: 40, gsKt: null, trackDeg: null });
});

test.each([-1, 0, 151])('discards a position with accuracy=%d', accuracy => {
  expect(watchLocation('ios').emitPosition({ accuracy })).toBeUndefined();
});

test('discards the cached position that starts an iOS watch', () => {
  expect(watchLocation('ios').emitPosition({}, 60_000)).toBeUndefined();
});

test('accepts an Android position whose time differs from the phone clock', () => {
  expect(watchLocation('android').emitPosition({}, 60_000)).toBeDefined();
});

test.each([
  ['android', 2],
  ['ios', 1],
])('delivers fixes after an error on %s', (os, expectedStartCount) => {
  const { geolocation, emitError, emitPosition } = watchLocation(os);
  emitError();
  jest.advanceTimersByTime(5000);

  expect(geolocation.startObserving).toHaveBeenCalledTimes(expectedStartCount);
  expect(emitPosition()).toBeDefined();
});

test('cancels a pending restart when the watch stops', () => {
  const { geolocation, emitError, stopWatch } = watchLocation('android');
  emitError();
  stopWatch();
  jest.advanceTimersByTime(5000);

  expect(geolocation.startObserving).toHaveBeenCalledTimes(1);
  expect(geolocation.stopObserving).toHaveBeenCalledTimes(1);
});
