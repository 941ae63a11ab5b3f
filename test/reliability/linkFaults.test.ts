import {
  encodeHeartbeat,
  encodeOwnShipReport,
} from '../../dev/simulator/gdl90';
import { MAX_ALERT_COUNT } from '../../src/features/logger/utils/alertEncounters';
import { MAX_TARGET_COUNT } from '../../src/features/traffic/services/targetTable';
import { useReceiverStore } from '../../src/store/receiverStore';
import { getTarget, getTraffic, WARNING_TARGET } from '../support/startFlight';
import { listPointIntervalsMs, startCruise } from './support';

const OUTAGE_NOTICES = ['Traffic unavailable', 'Traffic restored'];

let flight;
beforeEach(async () => {
  flight = await startCruise();
});

test('a socket error costs about 2 s of reports', async () => {
  flight.platform.datagrams.failSocket(new Error('ENETDOWN'));
  await flight.flySeconds(2);

  expect(flight.sendNewWarning()).toEqual(['warning']);
  expect(await flight.readFlights()).toMatchObject([{ state: 'airborne' }]);
});

test('a port that stays unavailable is announced, and recovers without input', async () => {
  const { datagrams } = flight.platform;
  datagrams.bindError = new Error('EADDRINUSE');
  datagrams.failSocket(new Error('ENETDOWN'));
  await flight.flySeconds(20);
  expect(useReceiverStore.getState().isPortUnavailable).toBe(true);

  datagrams.bindError = null;
  await flight.flySeconds(5);
  expect(flight.listUtterances()).toEqual(OUTAGE_NOTICES);
  expect(flight.sendNewWarning()).toEqual(['warning']);
});

test('a receiver restart is announced once and leaves one flight', async () => {
  flight.platform.network.setConnected(false);
  await flight.advanceClock(60_000);
  expect(useReceiverStore.getState().connection).toBe('disconnected');

  flight.platform.network.setConnected(true);
  for (let second = 0; second < 30; second++) {
    flight.sendFrames(
      encodeHeartbeat({ isGpsValid: false }),
      encodeOwnShipReport({ lat: 0, lon: 0, nic: 0 }),
    );
    await flight.advanceClock(1000);
  }
  expect(getTraffic().availability).toBe('lost');

  await flight.flySeconds(5);
  expect(flight.listUtterances()).toEqual(OUTAGE_NOTICES);
  expect(flight.sendNewWarning()).toEqual(['warning']);
  const flights = await flight.readFlights();
  expect(flights).toMatchObject([{ state: 'airborne' }]);
  expect(flights[0].distanceNm).toBeCloseTo((164 * 100) / 3600, 2);
});

test('reordered and duplicated datagrams give one alert and an ordered track', async () => {
  const { datagrams } = flight.platform;
  const deliverDatagram = datagrams.deliverDatagram.bind(datagrams);
  let delayed = null;
  datagrams.deliverDatagram = bytes => {
    [bytes, bytes, delayed ?? bytes].forEach(deliverDatagram);
    delayed = bytes;
  };
  await flight.flySeconds(9, WARNING_TARGET);

  expect(flight.listTones()).toEqual(['warning']);
  expect(flight.listUtterances()).toHaveLength(1);
  const flights = await flight.readFlights();
  expect(flights.map(listPointIntervalsMs)).toEqual([[2000]]);
  expect(flights[0].distanceNm).toBeCloseTo((78 * 100) / 3600, 2);
});

test('a flood of 100,000 alerting addresses bounds each table and hides no warning', async () => {
  for (let second = 0; second < 25; second++) {
    const targets = Array.from({ length: 4000 }, (_, index) => ({
      address: 0x100000 + second * 4000 + index,
    }));
    await flight.flySeconds(1, ...targets);
  }

  expect(flight.sendNewWarning()).toEqual(['warning']);
  expect(getTarget('C0FFEE')).toBe(getTraffic().alert.target);
  expect(getTraffic().targets.length).toBeLessThanOrEqual(MAX_TARGET_COUNT);
  const [stored] = await flight.readFlights();
  expect(listPointIntervalsMs(stored)).toEqual([2000]);
  const { alerts } = await flight.services.logbook.readFlightDetail(stored.id);
  expect(alerts).toHaveLength(MAX_ALERT_COUNT);
});
