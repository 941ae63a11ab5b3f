import {
  encodeDeviceId,
  encodeGeometricAltitude,
  encodeLevilAttitude,
  encodeStratuxStatus,
} from '../../../dev/simulator/gdl90';
import { startOwnShipTest } from './support';

const MSL_DEVICE_ID = encodeDeviceId({ isAltitudeMsl: true });
const NO_PRESSURE_STATUS = encodeStratuxStatus({
  isPressureAltitudeValid: false,
});

describe('on the receiver', () => {
  test('keeps pressure altitude and altitude above sea level apart', async () => {
    const { fixes, sendReport } = await startOwnShipTest();
    sendReport(
      { altFt: 700 },
      encodeGeometricAltitude({ altFt: 350 }),
      MSL_DEVICE_ID,
    );
    expect(fixes).toMatchObject([
      { altFt: 700, mslAltFt: 350, isAltitudeApproximate: false },
    ]);
  });

  test('converts an ellipsoid height where the geoid is 150 ft above it', async () => {
    const { getOwnShip, sendReport } = await startOwnShipTest();
    const london = { lat: 51.5, lon: -0.1 };
    sendReport(london, encodeGeometricAltitude({ altFt: 1150 }));
    expect(getOwnShip().mslAltFt).toBeCloseTo(1000, -1);
  });

  test('takes message 11 of Stratux 1.4 as above sea level', async () => {
    const { getOwnShip, sendReport } = await startOwnShipTest();
    sendReport(
      {},
      encodeGeometricAltitude({ altFt: 710 }),
      encodeStratuxStatus({ firmwareVersion: [1, 4, 2, 4] }),
    );
    expect(getOwnShip().mslAltFt).toBe(710);
  });

  test("uses the device's altitude above sea level once message 11 stops", async () => {
    const { advanceClock, getOwnShip, sendDeviceFix, sendReport } =
      await startOwnShipTest();
    sendReport({}, MSL_DEVICE_ID, encodeGeometricAltitude({ altFt: 3400 }));
    await advanceClock(3000);
    sendReport();
    expect(getOwnShip().mslAltFt).toBeNull();
    sendDeviceFix({ mslAltFt: 3420 });
    expect(getOwnShip()).toMatchObject({ altFt: 3000, mslAltFt: 3420 });
  });

  test('is approximate when Stratux has no pressure altitude', async () => {
    const { getOwnShip, sendReport } = await startOwnShipTest();
    sendReport({ altFt: 3000 }, NO_PRESSURE_STATUS);
    expect(getOwnShip()).toMatchObject({
      altFt: 3000,
      isAltitudeApproximate: true,
    });
  });

  test('falls back to message 11 when the report has no altitude', async () => {
    const { getOwnShip, sendReport } = await startOwnShipTest();
    sendReport(
      { altFt: null },
      MSL_DEVICE_ID,
      encodeGeometricAltitude({ altFt: 3400 }),
    );
    expect(getOwnShip()).toMatchObject({
      altFt: 3400,
      isAltitudeApproximate: true,
    });
  });
});

describe('on the device', () => {
  test('GPS altitude alone is approximate', async () => {
    const { getOwnShip, sendDeviceFix } = await startOwnShipTest();
    sendDeviceFix({ mslAltFt: 3000 });
    expect(getOwnShip()).toMatchObject({
      altFt: 3000,
      mslAltFt: 3000,
      isAltitudeApproximate: true,
    });
  });

  test('an unknown altitude is null', async () => {
    const { getOwnShip, sendDeviceFix } = await startOwnShipTest();
    sendDeviceFix({ mslAltFt: null });
    expect(getOwnShip()).toMatchObject({ altFt: null, mslAltFt: null });
  });

  test('prefers a current AHRS pressure altitude', async () => {
    const { getOwnShip, sendDeviceFix, sendFrames } = await startOwnShipTest();
    sendDeviceFix({ mslAltFt: 3000 });
    sendFrames(encodeLevilAttitude({ pressureAltFt: 2400 }));
    expect(getOwnShip()).toMatchObject({
      altFt: 2400,
      mslAltFt: 3000,
      isAltitudeApproximate: false,
    });
  });

  test.each([
    ["the device's altitude", 3500, 3500],
    ['message 11 with no device altitude', null, 3600],
  ])(
    'adds the offset measured against %s',
    async (_, mslAltFt, expectedAltFt) => {
      const { advanceClock, getOwnShip, sendDeviceFix, sendReport } =
        await startOwnShipTest();
      sendDeviceFix({ mslAltFt });
      sendReport(
        { altFt: 3000 },
        MSL_DEVICE_ID,
        encodeGeometricAltitude({ altFt: 3400 }),
      );
      await advanceClock(3000);
      sendDeviceFix({ mslAltFt: 4000 });
      expect(getOwnShip()).toMatchObject({
        altFt: expectedAltFt,
        isAltitudeApproximate: false,
      });
    },
  );

  test('a climb after the last report does not change the offset', async () => {
    const { advanceClock, getOwnShip, sendDeviceFix, sendReport } =
      await startOwnShipTest();
    sendReport({ altFt: 3000 });
    for (const mslAltFt of [3500, 3600, 3700, 3800]) {
      sendDeviceFix({ mslAltFt });
      await advanceClock(1000);
    }
    expect(getOwnShip().altFt).toBe(3300);
  });

  test('the offset expires after 30 min', async () => {
    const { platform, getOwnShip, sendDeviceFix, sendReport } =
      await startOwnShipTest();
    sendDeviceFix({ mslAltFt: 3500 });
    sendReport({ altFt: 3000 });
    platform.clock.advanceWithoutTimers(30 * 60_000 - 1000);
    sendDeviceFix({ mslAltFt: 3500 });
    expect(getOwnShip().altFt).toBe(3000);
    platform.clock.advanceWithoutTimers(1000);
    expect(getOwnShip()).toMatchObject({
      altFt: 3500,
      isAltitudeApproximate: true,
    });
  });

  test('measures no offset against a report that holds GPS altitude', async () => {
    const { advanceClock, getOwnShip, sendDeviceFix, sendReport } =
      await startOwnShipTest();
    sendDeviceFix({ mslAltFt: 3050 });
    sendReport({ altFt: 3000 }, NO_PRESSURE_STATUS);
    await advanceClock(3000);
    expect(getOwnShip()).toMatchObject({
      altFt: 3050,
      isAltitudeApproximate: true,
    });
  });

  test('discards an offset measured before Stratux reported no pressure altitude', async () => {
    const { advanceClock, getOwnShip, sendDeviceFix, sendFrames, sendReport } =
      await startOwnShipTest();
    sendDeviceFix({ mslAltFt: 3050 });
    sendReport({ altFt: 3000 });
    sendFrames(NO_PRESSURE_STATUS);
    await advanceClock(3000);
    expect(getOwnShip()).toMatchObject({
      altFt: 3050,
      isAltitudeApproximate: true,
    });
  });
});
