import {
  getTarget,
  getTraffic,
  startFlight,
  WARNING_TARGET,
} from '../../support/startFlight';

describe('own identity', () => {
  test.each([
    ['the saved address', { icaoHex: 'a1b2c3' }, { address: 0xa1b2c3 }],
    ['the address of the N-number', {}, { address: 0xa05ed9 }],
    ['the callsign padded with spaces', {}, { callsign: 'N123AB' }],
    ['the callsign padded with NUL', {}, { callsign: 'N123AB\0\0' }],
    ['the callsign with a source prefix', {}, { callsign: 'eaN123AB' }],
    [
      'the callsign with a dash',
      { tailNumber: 'DEABC' },
      { callsign: 'D-EABC' },
    ],
  ])('discards a report with %s', async (_, settings, fields) => {
    const flight = await startFlight({ settings });
    flight.publishReports({ ...WARNING_TARGET, ...fields });
    expect(getTraffic().targets).toEqual([]);
    expect(flight.listTones()).toEqual([]);
  });

  test('matches only the address when one is saved', async () => {
    const flight = await startFlight({ settings: { icaoHex: 'A1B2C3' } });
    flight.publishReports({ address: 0xa05ed9, callsign: 'N123AB' });
    expect(getTraffic().targets).toHaveLength(1);
  });

  test('removes and then discards an address that has carried the own callsign', async () => {
    const flight = await startFlight();
    flight.publishReports({}, { callsign: 'N123AB' }, { callsign: null });
    expect(getTraffic().targets).toEqual([]);
  });

  test('does not announce a target that is identified as own-ship in the same datagram', async () => {
    const flight = await startFlight();
    await flight.flySeconds(2, WARNING_TARGET, {
      ...WARNING_TARGET,
      callsign: 'N123AB',
    });
    expect(flight.platform.audio.sounds).toEqual([]);
  });

  test('clears learned addresses when the tail number changes', async () => {
    const flight = await startFlight();
    flight.sendReports({ callsign: 'N123AB' });
    await flight.services.settings.saveSettings({ tailNumber: 'N456CD' });
    flight.publishReports({});
    expect(getTarget()).toBeDefined();
  });

  test.each([{ tailNumber: 'N456CD' }, { icaoHex: 'ABC123' }])(
    'removes a tracked target when %p is saved',
    async changes => {
      const flight = await startFlight();
      flight.sendReports({ callsign: 'N456CD' });
      await flight.services.settings.saveSettings(changes);
      expect(getTraffic()).toMatchObject({ targets: [], alert: null });
    },
  );
});

describe('own position', () => {
  const COINCIDENT_TARGET = { distanceNm: 0.04, altFt: 3100 };

  test('discards a report within 0.05 NM and 100 ft', async () => {
    (await startFlight()).publishReports(COINCIDENT_TARGET);
    expect(getTraffic().targets).toEqual([]);
  });

  test.each([{ distanceNm: 0.06 }, { altFt: 3125 }, { altFt: null }])(
    'keeps a report with %p',
    async fields => {
      (await startFlight()).publishReports({ ...COINCIDENT_TARGET, ...fields });
      expect(getTarget().alertLevel).toBe('warning');
    },
  );

  test('keeps the report while own-ship comes from the device', async () => {
    const flight = await startFlight();
    flight.deliverDeviceFix();
    flight.sendTargets(COINCIDENT_TARGET);
    expect(getTarget().alertLevel).toBe('warning');
  });

  test('keeps warning of a target that has closed in from beyond 0.1 NM', async () => {
    const flight = await startFlight();
    await flight.flySeconds(1, { distanceNm: 0.11 });
    await flight.flySeconds(40, COINCIDENT_TARGET);
    expect(getTarget()).toMatchObject({ alertLevel: 'warning', stale: false });
  });

  test('keeps a target that was never beyond 0.1 NM, and lets it turn stale', async () => {
    const flight = await startFlight();
    await flight.flySeconds(1, { distanceNm: 0.08 });
    await flight.flySeconds(40, COINCIDENT_TARGET);
    expect(getTarget()).toMatchObject({ alertLevel: 'none', lastSeen: 0 });
  });

  test('is silent about a report at own position that preceded own position', async () => {
    const flight = await startFlight();
    flight.sendTargets(COINCIDENT_TARGET);
    await flight.flySeconds(12, COINCIDENT_TARGET);
    expect(flight.platform.audio.sounds).toEqual([]);

    flight.sendReports({ distanceNm: 0.06 });
    expect(flight.listTones()).toEqual(['warning']);
  });
});

describe('shadow', () => {
  const SHADOW = {
    addressType: 3,
    distanceNm: 0.1,
    bearingDeg: 180,
    altFt: 3100,
  };

  test('is shown and silent', async () => {
    const flight = await startFlight();
    await flight.flySeconds(5, SHADOW);
    expect(getTarget()).toMatchObject({ kind: 'shadow', alertLevel: 'none' });
    expect(flight.platform.audio.sounds).toEqual([]);
  });

  test.each([
    { addressType: 0 },
    { callsign: 'N456CD' },
    { distanceNm: 0.32 },
    { altFt: 3225 },
    { altFt: null },
    { gsKt: 121 },
    { trackDeg: 328 },
    { trackDeg: null },
  ])('is traffic if its first report has %p', async fields => {
    (await startFlight()).publishReports({ ...SHADOW, ...fields }, SHADOW);
    expect(getTarget()).toMatchObject({
      kind: 'airborne',
      alertLevel: 'warning',
    });
  });

  test('persists within 0.4 NM and 300 ft at any velocity', async () => {
    (await startFlight()).publishReports(SHADOW, {
      ...SHADOW,
      distanceNm: 0.39,
      altFt: 3300,
      trackDeg: 90,
    });
    expect(getTarget().kind).toBe('shadow');
  });

  test.each([{ distanceNm: 0.42 }, { altFt: 3325 }])(
    'becomes traffic permanently after a report with %p',
    async fields => {
      (await startFlight()).publishReports(
        SHADOW,
        { ...SHADOW, ...fields },
        SHADOW,
      );
      expect(getTarget()).toMatchObject({
        kind: 'airborne',
        alertLevel: 'warning',
      });
    },
  );

  test('persists when only its projection leaves the limits', async () => {
    const flight = await startFlight();
    flight.sendReports(SHADOW, { ...SHADOW, distanceNm: 0.3, trackDeg: 180 });
    await flight.flySeconds(8);
    expect(getTarget().distanceNm).toBeGreaterThan(0.4);
    expect(getTarget().kind).toBe('shadow');
  });

  test('is recognised when its first report precedes own position', async () => {
    const flight = await startFlight();
    flight.sendTargets(SHADOW);
    await flight.flySeconds(2);
    expect(getTarget().kind).toBe('shadow');
    expect(flight.listTones()).toEqual([]);
  });
});

describe('aircraft mismatch', () => {
  const DISTANT_OWN_REPORT = { callsign: 'N123AB', distanceNm: 4 };

  async function startMismatchedFlight() {
    const flight = await startFlight();
    await flight.flySeconds(11, DISTANT_OWN_REPORT);
    return flight;
  }

  test('is set after the saved identity has been over 1 NM away for 10 s', async () => {
    const flight = await startFlight();
    await flight.flySeconds(10, DISTANT_OWN_REPORT);
    expect(getTraffic().isAircraftMismatch).toBe(false);
    await flight.flySeconds(1, DISTANT_OWN_REPORT);
    expect(getTraffic().isAircraftMismatch).toBe(true);
  });

  test.each([
    ['a near report', 1, [{ ...DISTANT_OWN_REPORT, distanceNm: 0.9 }]],
    ['a gap', 10, []],
  ])('restarts the 10 s after %s', async (_, secondCount, targets) => {
    const flight = await startFlight();
    await flight.flySeconds(8, DISTANT_OWN_REPORT);
    await flight.flySeconds(secondCount, ...targets);
    await flight.flySeconds(8, DISTANT_OWN_REPORT);
    expect(getTraffic().isAircraftMismatch).toBe(false);
  });

  test('ignores own reports without a position', async () => {
    await (
      await startFlight()
    ).flySeconds(15, { callsign: 'N123AB', lat: 0, lon: 0, nic: 0 });
    expect(getTraffic().isAircraftMismatch).toBe(false);
  });

  test('stays set when the other aircraft comes near', async () => {
    const flight = await startMismatchedFlight();
    await flight.flySeconds(2, { ...DISTANT_OWN_REPORT, distanceNm: 0.5 });
    expect(getTraffic().isAircraftMismatch).toBe(true);
  });

  test('stays dismissed', async () => {
    const flight = await startMismatchedFlight();
    flight.services.traffic.dismissAircraftMismatch();
    await flight.flySeconds(15, DISTANT_OWN_REPORT);
    expect(getTraffic().isAircraftMismatch).toBe(false);
  });

  test('is cleared by a new identity', async () => {
    const flight = await startMismatchedFlight();
    await flight.services.settings.saveSettings({ tailNumber: 'N456CD' });
    expect(getTraffic().isAircraftMismatch).toBe(false);
  });
});

test('counts the discarded reports of the last minute by reason', async () => {
  const flight = await startFlight();
  await flight.flySeconds(2, { address: 0xa05ed9 }, { distanceNm: 0 });
  await flight.flySeconds(1, { lat: 0, lon: 0, nic: 0 });
  expect(getTraffic().discardedCounts).toEqual({
    ownIdentity: 2,
    ownPosition: 2,
    noPosition: 1,
  });
  await flight.flySeconds(58);
  expect(getTraffic().discardedCounts).toEqual({
    ownIdentity: 0,
    ownPosition: 0,
    noPosition: 1,
  });
});
