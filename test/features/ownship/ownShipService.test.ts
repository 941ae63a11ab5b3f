import { computeDistanceNm } from '../../../src/shared/utils/geodesy';
import { computeVariationDeg } from '../../../src/shared/utils/magneticVariation';
import { useOwnShipStore } from '../../../src/store/ownShipStore';
import { POSITION, startOwnShipTest } from './support';

const getStoredOwnShip = () => useOwnShipStore.getState().ownShip;

describe('source', () => {
  test('publishes at once when it appears, and later on the tick', async () => {
    const { advanceClock, sendReport } = await startOwnShipTest();
    sendReport({ gsKt: 100 });
    sendReport({ gsKt: 110 });
    expect(getStoredOwnShip().gsKt).toBe(100);
    await advanceClock(500);
    expect(getStoredOwnShip().gsKt).toBe(110);
  });

  test('falls back to the device 3 s after the last report, and returns at once', async () => {
    const { advanceClock, getOwnShip, sendDeviceFix, sendReport } =
      await startOwnShipTest();
    sendReport();
    await advanceClock(2500);
    sendDeviceFix();
    expect(getOwnShip().source).toBe('receiver');
    await advanceClock(500);
    expect(getStoredOwnShip().source).toBe('device');
    sendReport();
    expect(getOwnShip().source).toBe('receiver');
  });

  test('a report without a position does not delay the fallback', async () => {
    const { advanceClock, getOwnShip, sendDeviceFix, sendReport } =
      await startOwnShipTest();
    sendReport();
    await advanceClock(2000);
    sendReport({ lat: 0, lon: 0, nic: 0 });
    sendDeviceFix();
    await advanceClock(1000);
    expect(getOwnShip().source).toBe('device');
  });

  test.each([
    ['sendReport', 3000],
    ['sendDeviceFix', 5000],
  ])('a position from %s expires after %d ms', async (sender, timeoutMs) => {
    const context = await startOwnShipTest();
    context[sender]();
    await context.advanceClock(timeoutMs - 500);
    expect(getStoredOwnShip()).not.toBeNull();
    await context.advanceClock(500);
    expect(getStoredOwnShip()).toBeNull();
  });

  test('emits one fix for each position of the selected source', async () => {
    const { advanceClock, fixes, sendDeviceFix, sendReport } =
      await startOwnShipTest();
    sendReport();
    sendDeviceFix();
    await advanceClock(3000);
    sendDeviceFix();
    expect(fixes).toMatchObject([
      { source: 'receiver', updatedAt: 0 },
      { source: 'device', updatedAt: 3000 },
    ]);
  });

  test('a device fix runs the tick while timers are suspended', async () => {
    const { platform, sendDeviceFix } = await startOwnShipTest();
    sendDeviceFix({ gsKt: 100 });
    platform.clock.advanceWithoutTimers(1000);
    sendDeviceFix({ gsKt: 110 });
    expect(getStoredOwnShip().gsKt).toBe(110);
  });
});

describe('motion', () => {
  test('projects the position along the track', async () => {
    const { advanceClock, fixes, sendReport } = await startOwnShipTest();
    sendReport({ gsKt: 180, trackDeg: 90 });
    await advanceClock(2000);
    expect(computeDistanceNm(fixes[0], getStoredOwnShip())).toBeCloseTo(0.1, 5);
    expect(getStoredOwnShip().lon).toBeGreaterThan(fixes[0].lon);
  });

  test.each([
    ['has no track before the first movement', [[0, 90]], null],
    [
      'holds the last track below 5 kt',
      [
        [20, 90],
        [4, 180],
      ],
      90,
    ],
    [
      'follows the track from 5 kt',
      [
        [20, 90],
        [5, 180],
      ],
      180,
    ],
    [
      'has no track at speed without a valid one',
      [
        [20, 90],
        [20, null],
      ],
      null,
    ],
  ])('%s', async (_, reports, expectedTrackDeg) => {
    const { getOwnShip, sendReport } = await startOwnShipTest();
    reports.forEach(([gsKt, trackDeg]) => sendReport({ gsKt, trackDeg }));
    expect(getOwnShip().trackDeg).toBe(expectedTrackDeg);
  });

  test('converts a magnetic heading to true', async () => {
    const { platform, getOwnShip, sendReport } = await startOwnShipTest();
    sendReport({ trackDeg: 90, trackType: 'magneticHeading' });
    const variationDeg = computeVariationDeg(
      POSITION,
      platform.clock.getEpochMs(),
    );
    expect(variationDeg).toBeGreaterThan(1);
    expect(getOwnShip().trackDeg).toBeCloseTo(90 + variationDeg);
  });

  test('a drop from cruise to 0 kt with no track is unknown speed until the track is valid', async () => {
    const { fixes, sendReport } = await startOwnShipTest();
    sendReport({ gsKt: 100, trackDeg: 90 });
    sendReport({ gsKt: 0, trackDeg: null });
    sendReport({ gsKt: 0, trackDeg: null });
    sendReport({ gsKt: 0, trackDeg: 0 });
    expect(fixes.map(fix => fix.gsKt)).toEqual([100, null, null, 0]);
    expect(fixes[2].trackDeg).toBe(90);
  });

  test('a drop from 50 kt to 0 kt with no track is a stop', async () => {
    const { getOwnShip, sendReport } = await startOwnShipTest();
    sendReport({ gsKt: 50 });
    sendReport({ gsKt: 0, trackDeg: null });
    expect(getOwnShip().gsKt).toBe(0);
  });
});

describe('vertical speed', () => {
  test('is the reported one where the receiver sends it', async () => {
    const { getOwnShip, sendReport } = await startOwnShipTest();
    sendReport({ vsFpm: -640 });
    expect(getOwnShip().vsFpm).toBe(-640);
  });

  test('is otherwise derived from the last 10 s of altitude', async () => {
    const { advanceClock, fixes, sendReport } = await startOwnShipTest();
    for (let second = 0; second <= 30; second++) {
      sendReport({ vsFpm: null, altFt: 3000 + Math.min(second, 20) * 10 });
      await advanceClock(1000);
    }
    expect(fixes[2].vsFpm).toBeNull();
    expect(Math.abs(fixes[20].vsFpm - 600)).toBeLessThan(50);
    expect(fixes[30].vsFpm).toBe(0);
  });

  test('does not read a change of altitude source as a climb', async () => {
    const { advanceClock, fixes, sendDeviceFix, sendReport } =
      await startOwnShipTest();
    for (let second = 0; second < 10; second++) {
      if (second < 5) {
        sendDeviceFix({ mslAltFt: 3000 });
      } else {
        sendReport({ altFt: 3600, vsFpm: null });
      }
      await advanceClock(1000);
    }
    expect(new Set(fixes.map(fix => fix.vsFpm))).toEqual(new Set([null, 0]));
  });
});
