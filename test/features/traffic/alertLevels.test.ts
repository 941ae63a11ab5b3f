import fc from 'fast-check';

import { computeAlertLevel } from '../../../src/features/traffic/utils/alertLevel';
import { DEFAULT_SETTINGS } from '../../../src/store/settingsSchema';
import {
  buildHeadOnTarget,
  CAUTION_TARGET,
  getTarget,
  getTraffic,
  startFlight,
  WARNING_TARGET,
} from '../../support/startFlight';

describe('computeAlertLevel', () => {
  test.each([
    [1, 500, 'none', 'warning'],
    [1.01, 500, 'none', 'caution'],
    [1, -525, 'none', 'caution'],
    [2, -1000, 'none', 'caution'],
    [2.01, 0, 'none', 'none'],
    [0.5, 2000, 'none', 'none'],
    [0.5, null, 'none', 'warning'],
    [1.04, 0, 'caution', 'caution'],
    [1.04, 525, 'warning', 'warning'],
    [1.05, 0, 'warning', 'caution'],
    [0.5, 550, 'warning', 'caution'],
    [2.04, 1025, 'caution', 'caution'],
    [2.04, 0, 'warning', 'caution'],
    [2.05, 0, 'caution', 'none'],
    [1, 1050, 'caution', 'none'],
  ])(
    'distanceNm=%p and relAltFt=%p after %s is %s',
    (distanceNm, relAltFt, previousLevel, expected) => {
      expect(
        computeAlertLevel(
          distanceNm,
          relAltFt,
          DEFAULT_SETTINGS,
          previousLevel,
        ),
      ).toBe(expected);
    },
  );
});

describe('rings', () => {
  test('the first level of an airborne target follows the ring formula', async () => {
    const flight = await startFlight();
    const geometry = fc.record({
      distanceNm: fc.double({ min: 0.06, max: 3, noNaN: true }),
      bearingDeg: fc.integer({ min: 0, max: 359 }),
      altFt: fc.option(
        fc.integer({ min: 60, max: 180 }).map(step => step * 25),
      ),
    });
    let address = 0xb00000;
    fc.assert(
      fc.property(geometry, fields => {
        flight.publishReports({ ...fields, address: ++address });
        const { distanceNm, alertLevel } = getTarget(
          address.toString(16).toUpperCase(),
        );
        const separationFt = Math.abs((fields.altFt ?? 3000) - 3000);
        const outerLevel =
          distanceNm <= 2 && separationFt <= 1000 ? 'caution' : 'none';
        expect(alertLevel).toBe(
          distanceNm <= 1 && separationFt <= 500 ? 'warning' : outerLevel,
        );
      }),
      { seed: 90, numRuns: 200 },
    );
  });

  test('a level holds within the hysteresis between reports', async () => {
    (await startFlight()).publishReports(WARNING_TARGET, { distanceNm: 1.03 });
    expect(getTarget().alertLevel).toBe('warning');
  });

  test('a projected position raises the level without a report', async () => {
    const flight = await startFlight();
    flight.sendReports(buildHeadOnTarget(21)(0));
    expect(flight.listTones()).toEqual([]);
    await flight.advanceClock(1500);
    expect(flight.listTones()).toEqual(['caution']);
  });

  test('changed rings apply to tracked targets', async () => {
    const flight = await startFlight();
    flight.sendReports(CAUTION_TARGET);
    await flight.services.settings.saveSettings({ warningNm: 2 });
    expect(getTarget().alertLevel).toBe('warning');
  });

  test.each([
    [3700, 'warning'],
    [4500, 'caution'],
    [4525, 'none'],
  ])(
    'an approximate own altitude widens the bands, so altFt=%i is %s',
    async (altFt, alertLevel) => {
      const flight = await startFlight();
      flight.deliverDeviceFix();
      flight.sendTargets({ distanceNm: 0.8, altFt });
      await flight.advanceClock(500);
      expect(getTarget()).toMatchObject({ relAltFt: altFt - 3000, alertLevel });
    },
  );

  test('only the distance counts without own altitude', async () => {
    const flight = await startFlight();
    flight.deliverDeviceFix({ mslAltFt: null });
    flight.sendTargets({ distanceNm: 0.8, altFt: 30_000 });
    expect(getTarget()).toMatchObject({
      relAltFt: null,
      alertLevel: 'warning',
    });
  });

  test('alerts pause when own position is lost', async () => {
    const flight = await startFlight();
    flight.sendReports(WARNING_TARGET);
    await flight.advanceClock(3500);
    expect(getTraffic().alert).toBeNull();
  });

  test('the alert names the nearest target of the highest level and counts the others', async () => {
    (await startFlight()).sendReports(
      { address: 0xb00001, distanceNm: 0.2, altFt: 5000 },
      { address: 0xb00002, distanceNm: 0.3, altFt: 3800 },
      { address: 0xb00003, distanceNm: 0.9 },
      { address: 0xb00004, distanceNm: 0.7 },
    );
    const { alert, targets } = getTraffic();
    expect(alert).toMatchObject({
      level: 'warning',
      target: { icaoHex: 'B00004' },
      otherCount: 2,
    });
    expect(targets.map(({ icaoHex }) => icaoHex)).toEqual([
      'B00004',
      'B00003',
      'B00002',
      'B00001',
    ]);
  });
});

describe('closest approach', () => {
  test('gives time, distance and height', async () => {
    const flight = await startFlight({ ownShip: { gsKt: 120 } });
    // The target is 4 NM ahead of own-ship and 3 NM to the right of its track.
    flight.publishReports({
      distanceNm: 5,
      bearingDeg: 36.87,
      trackDeg: 180,
      altFt: 4000,
      vsFpm: -640,
    });
    expect(getTarget().closestApproach).toEqual({
      timeSec: expect.closeTo(60, 0),
      distanceNm: expect.closeTo(3, 1),
      relAltFt: expect.closeTo(360, -1),
    });
  });

  test.each([
    { trackDeg: 90 },
    { trackDeg: null },
    { gsKt: null, trackDeg: 270 },
  ])('is null for a target to the east with %p', async fields => {
    (await startFlight()).publishReports(fields);
    expect(getTarget().closestApproach).toBeNull();
  });

  test('is known for a parked own-ship that has no track', async () => {
    const flight = await startFlight({ ownShip: { gsKt: 2, trackDeg: null } });
    flight.publishReports({ distanceNm: 3, gsKt: 180, trackDeg: 270 });
    expect(getTarget().closestApproach.timeSec).toBeCloseTo(60, 0);
  });
});

describe('converging', () => {
  test('is set 3 s after the closest approach comes within 65 s', async () => {
    const flight = await startFlight();
    await flight.flySeconds(7, buildHeadOnTarget(69.8));
    expect(getTraffic().alert).toBeNull();
    await flight.flySeconds(1, buildHeadOnTarget(69.8));
    expect(getTraffic().alert).toMatchObject({
      level: 'converging',
      target: { converging: true, alertLevel: 'none' },
    });
  });

  test.each([
    ['voiceOn=false', { voiceOn: false }, true],
    ['no installed voice', {}, false],
  ])(
    'gives one caution tone with %s',
    async (_, settings, isVoiceInstalled) => {
      const flight = await startFlight({ settings });
      flight.platform.audio.isVoiceInstalled = isVoiceInstalled;
      await flight.flySeconds(20, buildHeadOnTarget(60));
      expect(flight.platform.audio.sounds).toEqual([
        { t: 3000, kind: 'tone', level: 'caution' },
      ]);
    },
  );

  test('is spoken without a tone', async () => {
    const flight = await startFlight();
    await flight.flySeconds(20, buildHeadOnTarget(60));
    expect(flight.platform.audio.sounds).toEqual([
      {
        t: 3000,
        kind: 'speech',
        text: "Traffic, twelve o'clock, six miles, same altitude",
      },
    ]);
  });

  test.each([
    ['a miss of 0.4 NM', true, {}, { bearingDeg: 4 }],
    ['a miss of 0.7 NM', false, {}, { bearingDeg: 7 }],
    [
      'a miss of 0.4 NM with warningNm=0.3',
      false,
      { settings: { warningNm: 0.3 } },
      { bearingDeg: 4 },
    ],
    ['500 ft of separation', true, {}, { altFt: 3500 }],
    ['525 ft of separation', false, {}, { altFt: 3525 }],
    ['a climb out of the band', false, {}, { vsFpm: 1000 }],
    ['an unknown altitude', true, {}, { altFt: null }],
    ['own-ship at 35 kt', false, { ownShip: { gsKt: 35 } }, { gsKt: 325 }],
    [
      'earlyWarningOn=false',
      false,
      { settings: { earlyWarningOn: false } },
      {},
    ],
  ])('for %s is %p', async (_, expected, options, fields) => {
    const flight = await startFlight(options);
    await flight.flySeconds(4, buildHeadOnTarget(60, fields));
    expect(getTarget().converging).toBe(expected);
  });

  test('is displayed for a descending target outside the altitude filter', async () => {
    const flight = await startFlight({
      settings: { trafficFilter: 'nearAltitude' },
    });
    await flight.flySeconds(
      4,
      buildHeadOnTarget(60, { altFt: 7000, vsFpm: -4096 }),
    );
    expect(getTraffic().displayedTargets).toMatchObject([
      { converging: true, relAltFt: 4000 },
    ]);
  });

  test('is never set for ground traffic', async () => {
    const flight = await startFlight();
    await flight.flySeconds(5, { bearingDeg: 0, gsKt: 0, isAirborne: false });
    expect(getTarget().converging).toBe(false);
  });

  test('ends when the target turns stale', async () => {
    const flight = await startFlight();
    await flight.flySeconds(4, buildHeadOnTarget(60));
    await flight.flySeconds(10);
    expect(getTarget()).toMatchObject({ stale: true, converging: false });
  });

  test('restarts its 3 s after an interruption', async () => {
    const flight = await startFlight();
    await flight.flySeconds(2, buildHeadOnTarget(60));
    await flight.flySeconds(1, buildHeadOnTarget(60, { trackDeg: 90 }));
    await flight.flySeconds(2, buildHeadOnTarget(60));
    expect(getTarget().converging).toBe(false);
  });

  test('ranks below caution', async () => {
    const flight = await startFlight();
    await flight.flySeconds(
      4,
      buildHeadOnTarget(60, { address: 11 }),
      CAUTION_TARGET,
    );
    expect(getTraffic().alert).toMatchObject({
      level: 'caution',
      otherCount: 1,
    });
  });
});
