import { act, screen } from '@testing-library/react-native';

import { AlertEncounters } from '../../src/features/logger/utils/alertEncounters';
import { ReportCache } from '../../src/features/weather/services/reportCache';
import { useTrafficStore } from '../../src/store/trafficStore';
import { pressControl } from '../support/renderApp';
import { renderFlight } from '../support/renderFlight';
import { getTraffic, WARNING_TARGET } from '../support/startFlight';
import { listPointIntervalsMs, startCruise } from './support';

const FAULT = new Error('Injected fault');

function throwFault() {
  throw FAULT;
}

function injectFault(object, methodName) {
  return jest.spyOn(object, methodName).mockImplementation(throwFault);
}

let logError;
beforeEach(() => {
  logError = jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

test.each([
  [
    'an earlier tick listener',
    () => injectFault(ReportCache.prototype, 'removeExpiredReports'),
  ],
  [
    'a listener of the logger',
    ({ services }) => services.logger.events.on('point', throwFault),
  ],
  [
    'a listener of the receiver',
    ({ services }) => services.receiver.events.on('ownShipReport', throwFault),
  ],
  [
    'a listener of own-ship',
    ({ services }) => services.ownShip.events.on('fix', throwFault),
  ],
  [
    'the logging of alerts',
    () => injectFault(AlertEncounters.prototype, 'recordTargets'),
  ],
  [
    'the vibrator',
    ({ platform }) => injectFault(platform.vibrator, 'vibrateWarning'),
  ],
])('an exception in %s stops neither alerts nor the log', async (_, inject) => {
  const flight = await startCruise();
  inject(flight);
  await flight.flySeconds(21, WARNING_TARGET);

  expect(logError).toHaveBeenCalledWith(FAULT);
  expect(flight.listToneTimes()).toEqual([70_000, 80_000, 90_000]);
  expect(getTraffic().alert.level).toBe('warning');
  const [stored] = await flight.readFlights();
  expect(listPointIntervalsMs(stored)).toEqual([2000]);
  expect(stored.points).toHaveLength(46);
});

test('an exception in the tone player leaves the banner, vibration and call-out', async () => {
  const flight = await startCruise();
  injectFault(flight.platform.tones, 'playTone');
  await flight.flySeconds(1, WARNING_TARGET);

  expect(getTraffic().alert.level).toBe('warning');
  expect(flight.platform.audio.vibrationCount).toBe(1);
  expect(flight.listUtterances()).toHaveLength(1);
});

test('an exception in the evaluation of targets is announced as a loss of traffic', async () => {
  const flight = await startCruise();
  const getOwnShip = injectFault(flight.services.ownShip, 'getOwnShip');
  await flight.advanceClock(1000);
  expect(getTraffic().availability).toBe('lost');

  getOwnShip.mockRestore();
  await flight.flySeconds(2);
  expect(flight.listUtterances()).toEqual([
    'Traffic unavailable',
    'Traffic restored',
  ]);
});

test('a render error is shown while alerts and the log continue', async () => {
  const flight = await startCruise({}, renderFlight);
  act(() => useTrafficStore.setState({ displayedTargets: [null] }));
  expect(screen.getByText('This screen stopped working')).toBeVisible();

  await flight.flySeconds(10);
  expect(flight.sendNewWarning()).toEqual(['warning']);
  expect((await flight.readFlights())[0].points).toHaveLength(41);

  await pressControl('Try again');
  expect(screen.getByTestId('banner')).toBeVisible();
});
