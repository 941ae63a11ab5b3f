import { MS_PER_HOUR } from '../../src/shared/utils/units';
import { useLoggerStore } from '../../src/store/loggerStore';
import { useOwnShipStore } from '../../src/store/ownShipStore';
import {
  buildHeadOnTarget,
  CAUTION_TARGET,
  getTarget,
  getTraffic,
  WARNING_TARGET,
} from '../support/startFlight';
import { flushPromises } from '../support/startTestServices';
import { CRUISE_SEC, listPointIntervalsMs, startCruise } from './support';

let flight;
beforeEach(async () => {
  flight = await startCruise();
});

test.each([MS_PER_HOUR, -MS_PER_HOUR])(
  'a wall clock change of %i ms moves neither a repeat nor a point',
  async offsetMs => {
    await flight.flySeconds(5, CAUTION_TARGET);
    flight.platform.clock.shiftEpoch(offsetMs);
    await flight.flySeconds(10, CAUTION_TARGET);

    expect(flight.listToneTimes()).toEqual([70_000, 80_000]);
    expect((await flight.readFlights()).map(listPointIntervalsMs)).toEqual([
      [2000],
    ]);
  },
);

describe('withdrawal of the location permission', () => {
  async function withdrawPermission() {
    flight.platform.permissions.locationPermission = 'blocked';
    flight.platform.lifecycle.setForeground(true);
    await flushPromises();
  }

  async function flyOnDeviceGps(secondCount) {
    for (let second = 0; second < secondCount; second++) {
      flight.deliverDeviceFix();
      flight.sendTargets();
      await flight.advanceClock(1000);
    }
  }

  test('changes nothing while the receiver has a position', async () => {
    await withdrawPermission();
    await flight.flySeconds(15);

    expect(flight.listUtterances()).toEqual([]);
    expect(flight.sendNewWarning()).toEqual(['warning']);
  });

  test('is announced on device GPS, and keeps the flight', async () => {
    await flyOnDeviceGps(10);
    await withdrawPermission();
    await flyOnDeviceGps(10);

    expect(useOwnShipStore.getState()).toEqual({
      ownShip: null,
      locationPermission: 'blocked',
    });
    expect(flight.listUtterances()).toEqual(['Traffic unavailable']);
    const [{ takeoffAt, points }] = await flight.readFlights();
    expect(points.at(-1).t - takeoffAt).toBe(78_000);
  });
});

describe('suspension', () => {
  async function suspendApp(durationMs) {
    const { lifecycle, clock } = flight.platform;
    lifecycle.setForeground(false);
    clock.advanceWithoutTimers(durationMs);
    lifecycle.setForeground(true);
    await flushPromises();
  }

  test('of 2 min drops old targets, alerts at once and continues the flight', async () => {
    await flight.flySeconds(1, WARNING_TARGET);
    await suspendApp(120_000);

    expect(flight.sendNewWarning()).toEqual(['warning']);
    expect(getTarget()).toBeUndefined();
    expect(await flight.readFlights()).toMatchObject([{ state: 'airborne' }]);
  });

  test('of 2 min announces a target that is still there as a new one', async () => {
    await flight.flySeconds(1, WARNING_TARGET);
    flight.services.traffic.acknowledgeTarget('ABC123');
    await suspendApp(120_000);
    await flight.flySeconds(1, WARNING_TARGET);

    expect(flight.listTones()).toEqual(['warning', 'warning']);
  });

  // The phone's clock cannot tell a wall clock set forward from a sleep.
  test('of 1 h interrupts the flight with its points, and logs the rest', async () => {
    const [{ points }] = await flight.readFlights();
    await suspendApp(MS_PER_HOUR);
    await flight.flySeconds(5);

    expect(flight.sendNewWarning()).toEqual(['warning']);
    expect(await flight.readFlights()).toMatchObject([
      { state: 'interrupted', points },
      { state: 'airborne' },
    ]);
  });
});

describe('stopped timers with events still arriving', () => {
  async function repeatWithoutTimers(secondCount, sendEvents) {
    for (let second = 0; second < secondCount; second++) {
      sendEvents(second);
      await flushPromises();
      flight.platform.clock.advanceWithoutTimers(1000);
    }
  }

  test('datagrams drive converging, rises, repeats and the log', async () => {
    const buildTarget = buildHeadOnTarget(60);
    await repeatWithoutTimers(58, second =>
      flight.sendReports(buildTarget(second)),
    );

    expect(flight.listUtterances()).toHaveLength(3);
    expect(new Set(flight.listTones())).toEqual(
      new Set(['caution', 'warning']),
    );
    expect((await flight.readFlights()).map(listPointIntervalsMs)).toEqual([
      [2000],
    ]);
  });

  test('device fixes drive the notice of a silent receiver', async () => {
    await repeatWithoutTimers(6, () => flight.deliverDeviceFix());
    expect(flight.listUtterances()).toEqual(['Traffic unavailable']);
  });
});

test('a full disk is shown, stops no alert, and loses no point once there is space', async () => {
  const { database, logbook } = flight.services;
  const [{ page_count: pageCount }] = await database.executeSql(
    'PRAGMA page_count',
  );
  await database.executeSql(`PRAGMA max_page_count = ${pageCount}`);
  await flight.flySeconds(300);

  expect(useLoggerStore.getState().hasWriteError).toBe(true);
  expect(flight.sendNewWarning()).toEqual(['warning']);
  expect(getTraffic().alert.level).toBe('warning');

  await database.executeSql('PRAGMA max_page_count = 1000000');
  await flight.flySeconds(4);
  expect(useLoggerStore.getState().hasWriteError).toBe(false);
  const [{ points }] = await logbook.readAllFlights();
  expect(points).toHaveLength((CRUISE_SEC + 304) / 2);
});
