import {
  getTraffic,
  startFlight,
  WARNING_TARGET,
} from '../../support/startFlight';

let flight;
beforeEach(async () => {
  flight = await startFlight();
});

async function repeatEachSecond(secondCount, action) {
  for (let index = 0; index < secondCount; index++) {
    action();
    await flight.advanceClock(1000);
  }
}

test.each(['sendTargets', 'deliverDeviceFix'])(
  'stays waiting and silent after %s alone',
  async action => {
    await repeatEachSecond(3, flight[action]);
    await flight.advanceClock(20_000);
    expect(getTraffic().availability).toBe('waiting');
    expect(flight.listUtterances()).toEqual([]);
  },
);

test('becomes available silently with frames and own position', async () => {
  await flight.flySeconds(1);
  expect(getTraffic().availability).toBe('available');
  expect(flight.listUtterances()).toEqual([]);
});

test('is lost after 5 s without a valid frame, even with a device fix', async () => {
  flight.sendReports();
  await repeatEachSecond(4, flight.deliverDeviceFix);
  expect(getTraffic().availability).toBe('available');
  await repeatEachSecond(1, flight.deliverDeviceFix);
  expect(getTraffic().availability).toBe('lost');
});

test('is lost after 5 s without own position, even with frames', async () => {
  flight.sendReports();
  // The last own-ship report is valid for 3 s.
  await repeatEachSecond(7, flight.sendTargets);
  expect(getTraffic().availability).toBe('available');
  await repeatEachSecond(1, flight.sendTargets);
  expect(getTraffic().availability).toBe('lost');
  expect(flight.platform.audio.sounds).toMatchObject([{ t: 8000 }]);
});

test('speaks a loss that has waited more than 3 s behind a call-out', async () => {
  let endCallOut;
  jest
    .spyOn(flight.platform.speech, 'speakText')
    .mockReturnValueOnce(new Promise(resolve => (endCallOut = resolve)));
  await flight.flySeconds(1, WARNING_TARGET);
  await flight.advanceClock(8000);
  endCallOut();
  await flight.advanceClock(500);
  expect(flight.listUtterances()).toEqual(['Traffic unavailable']);
});

test('speaks a loss of 90 s and the recovery once each', async () => {
  await flight.flySeconds(2);
  await flight.advanceClock(90_000);
  await flight.flySeconds(20);
  expect(flight.listUtterances()).toEqual([
    'Traffic unavailable',
    'Traffic restored',
  ]);
});

test('shows restored for 5 s', async () => {
  await flight.flySeconds(2);
  await flight.advanceClock(10_000);
  await flight.flySeconds(5);
  expect(getTraffic().availability).toBe('restored');
  await flight.flySeconds(1);
  expect(getTraffic().availability).toBe('available');
});

test('shows a loss without speech while muted', async () => {
  await flight.flySeconds(2);
  flight.services.traffic.toggleMute();
  await flight.advanceClock(10_000);
  expect(getTraffic().availability).toBe('lost');
  expect(flight.listUtterances()).toEqual([]);
});
