import { computeVariationDeg } from '../../../src/shared/utils/magneticVariation';
import {
  getTarget,
  getTraffic,
  startFlight,
  WARNING_TARGET,
} from '../../support/startFlight';

let flight;
beforeEach(async () => {
  flight = await startFlight();
});

describe('identity', () => {
  test('merges the address types of one address', () => {
    flight.publishReports({ addressType: 0 }, { addressType: 2 });
    expect(getTraffic().targets).toHaveLength(1);
  });

  test('creates no target from a report without a position', () => {
    flight.publishReports({ lat: 0, lon: 0, nic: 0 });
    expect(getTraffic().targets).toEqual([]);
  });

  test('keeps the last callsign when a report has none', () => {
    flight.publishReports({ callsign: 'SKW42' }, { callsign: null });
    expect(getTarget()).toMatchObject({ callsign: 'SKW42', label: 'SKW42' });
  });

  test.each([
    ['eaN456CD', 'N456CD'],
    ['urN456CD', 'N456CD'],
    ['e N456CD', 'N456CD'],
    ['ut', null],
    ['EAGLE1', 'EAGLE1'],
    ['eagle1', 'EAGLE1'],
    ['--------', null],
  ])('reads the callsign field "%s" as %p', (callsign, expected) => {
    flight.publishReports({ callsign });
    expect(getTarget().callsign).toBe(expected);
  });

  test.each([
    [0xab4549, 'N825V'],
    [0x0c01fe, '0C01FE'],
  ])('labels address %i as %s without a callsign', (address, label) => {
    flight.publishReports({ address });
    expect(getTraffic().targets[0]).toMatchObject({ callsign: null, label });
  });

  test('publishes the emergency code', () => {
    flight.publishReports({ emergencyCode: 4 });
    expect(getTarget().emergencyCode).toBe(4);
  });
});

describe('geometry', () => {
  test('publishes distance, bearing and relative altitude', () => {
    flight.publishReports({ distanceNm: 4, bearingDeg: 250, altFt: 2400 });
    expect(getTarget()).toMatchObject({
      distanceNm: expect.closeTo(4),
      bearingDeg: expect.closeTo(250, 1),
      relAltFt: -600,
    });
  });

  test('tracks a target without geometry or alert while own position is unknown', async () => {
    flight.sendTargets(WARNING_TARGET);
    await flight.advanceClock(500);
    expect(getTarget()).toMatchObject({
      distanceNm: null,
      bearingDeg: null,
      relAltFt: null,
      alertLevel: 'none',
    });
  });

  test('projects both aircraft between reports', async () => {
    flight.sendReports({
      distanceNm: 9,
      bearingDeg: 0,
      gsKt: 260,
      trackDeg: 180,
    });
    await flight.advanceClock(2000);
    expect(getTarget().distanceNm).toBeCloseTo(8.8);
  });

  test('converts a magnetic heading to true', () => {
    flight.publishReports({
      lat: 47,
      lon: -122,
      trackDeg: 90,
      trackType: 'magneticHeading',
    });
    const variationDeg = computeVariationDeg(
      getTarget(),
      flight.platform.clock.getEpochMs(),
    );
    expect(variationDeg).toBeGreaterThan(10);
    expect(getTarget().trackDeg).toBeCloseTo(90 + variationDeg);
  });

  test('alerts on a target with an invalid track, and publishes no velocity', () => {
    flight.publishReports({ ...WARNING_TARGET, gsKt: 0, trackDeg: null });
    expect(getTarget()).toMatchObject({
      trackDeg: null,
      gsKt: null,
      alertLevel: 'warning',
    });
  });
});

describe('staleness', () => {
  test('marks a target stale at staleSec and ends its alert', async () => {
    flight.sendReports(WARNING_TARGET);
    await flight.flySeconds(9);
    expect(getTarget()).toMatchObject({ stale: false, alertLevel: 'warning' });
    await flight.flySeconds(1);
    expect(getTarget()).toMatchObject({ stale: true, alertLevel: 'none' });
  });

  test('leaves a stale target where it turned stale', async () => {
    flight.sendReports({});
    await flight.flySeconds(10);
    const { lat, lon } = getTarget();
    await flight.flySeconds(5);
    expect(getTarget()).toMatchObject({ lat, lon });
  });

  test('removes a target at three times staleSec', async () => {
    await flight.services.settings.saveSettings({ staleSec: 5 });
    flight.sendReports({});
    await flight.flySeconds(14);
    expect(getTarget()).toBeDefined();
    await flight.flySeconds(1);
    expect(getTarget()).toBeUndefined();
  });

  test.each([3_600_000, -3_600_000])(
    'ignores a wall clock change of %i ms',
    async offsetMs => {
      flight.sendReports(WARNING_TARGET);
      flight.platform.clock.shiftEpoch(offsetMs);
      await flight.flySeconds(2);
      expect(getTarget().alertLevel).toBe('warning');
    },
  );
});

describe('ground traffic', () => {
  const PARKED_TARGET = {
    distanceNm: 0.5,
    altFt: 2600,
    isAirborne: false,
    gsKt: 0,
  };

  test('is silent over 20 parked aircraft', () => {
    flight.publishReports(
      ...Array.from({ length: 20 }, (_, index) => ({
        ...PARKED_TARGET,
        address: 100 + index,
      })),
    );
    expect(getTraffic().targets.map(({ kind }) => kind)).toEqual(
      Array(20).fill('ground'),
    );
    expect(flight.listTones()).toEqual([]);
  });

  test.each([
    [null, 'ground'],
    [34, 'ground'],
    [35, 'airborne'],
  ])('classifies the ground state at gsKt=%p as %s', (gsKt, kind) => {
    flight.publishReports({ ...PARKED_TARGET, gsKt });
    expect(getTarget().kind).toBe(kind);
  });

  test('alerts once alertOnGroundTraffic is set', async () => {
    flight.sendReports(PARKED_TARGET);
    await flight.services.settings.saveSettings({ alertOnGroundTraffic: true });
    expect(getTarget()).toMatchObject({
      kind: 'ground',
      alertLevel: 'warning',
    });
  });
});

describe('Mode S ring', () => {
  const RING_POINTS = Array.from({ length: 8 }, (_, address) => ({
    address,
    callsign: 'MODE S',
    distanceNm: 0.8,
    bearingDeg: address * 45,
    gsKt: 0,
  }));

  test('becomes one target without a bearing, whose radius holds between reports', async () => {
    await flight.flySeconds(1, ...RING_POINTS);
    expect(getTraffic().targets).toMatchObject([
      {
        kind: 'bearingless',
        bearingDeg: null,
        distanceNm: expect.closeTo(0.8),
        closestApproach: null,
      },
    ]);
  });

  test('gives one alert without a clock position', async () => {
    await flight.flySeconds(5, ...RING_POINTS);
    expect(flight.listTones()).toEqual(['warning']);
    expect(flight.listUtterances()).toEqual([
      'Traffic, one mile, same altitude',
    ]);
  });
});

describe('altitude filter', () => {
  const listDisplayedAltitudes = () =>
    getTraffic().displayedTargets.map(({ relAltFt }) => relAltFt);

  test('hides only targets known to be more than 3,500 ft away', async () => {
    flight.sendReports(
      { address: 11, distanceNm: 3, altFt: 6500 },
      { address: 12, distanceNm: 4, altFt: 6525 },
      { address: 13, distanceNm: 5, altFt: null },
    );
    await flight.services.settings.saveSettings({
      trafficFilter: 'nearAltitude',
    });
    expect(listDisplayedAltitudes()).toEqual([3500, null]);
    expect(getTraffic().targets).toHaveLength(3);
  });

  test('never hides an alerting target', async () => {
    await flight.services.settings.saveSettings({
      trafficFilter: 'nearAltitude',
      cautionFt: 5000,
    });
    flight.publishReports({ altFt: 7000 });
    expect(listDisplayedAltitudes()).toEqual([4000]);
  });
});
