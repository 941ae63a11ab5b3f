import { runRecording } from './support';

let services;
let startEpochMs;

async function logRecording(name) {
  const session = await runRecording(name);
  const { clock } = session.platform;
  services = session.services;
  startEpochMs = clock.getEpochMs() - clock.getMonotonicMs();
  await services.logger.flushWrites();
  return services.logbook.readAllFlights();
}

function convertToCaptureSec(epochMs) {
  return Math.round((epochMs - startEpochMs) / 1000);
}

afterEach(() => services.stopServices());

test('cessna-touch-and-goes is one flight from KGFK to KGFK with 20 landings', async () => {
  const flights = await logRecording('cessna-touch-and-goes');

  expect(flights).toHaveLength(1);
  const { flight, landingTimes } = await services.logbook.readFlightDetail(
    flights[0].id,
  );
  expect(flight).toMatchObject({
    state: 'complete',
    depLabel: 'KGFK',
    arrLabel: 'KGFK',
    landingCount: 20,
    peakGsKt: 110,
  });
  expect(convertToCaptureSec(flight.takeoffAt)).toBe(670);
  expect(convertToCaptureSec(flight.landingAt)).toBe(5931);
  expect(landingTimes).toHaveLength(20);
});

test('cessna-stop-and-goes is four flights that join into one', async () => {
  const flights = await logRecording('cessna-stop-and-goes');
  expect(
    flights.map(({ takeoffAt }) => convertToCaptureSec(takeoffAt)),
  ).toEqual([880, 1537, 2118, 2470]);

  const { id, landingAt } = flights[3];
  while (await services.logbook.findJoinablePreviousFlight(id)) {
    await services.logbook.joinWithPreviousFlight(id);
  }

  const joinedFlights = await services.logbook.readAllFlights();
  expect(joinedFlights).toHaveLength(1);
  expect(joinedFlights[0]).toMatchObject({
    takeoffAt: flights[0].takeoffAt,
    landingAt,
    landingCount: flights.reduce((sum, flight) => sum + flight.landingCount, 0),
    points: flights.flatMap(({ points }) =>
      points.map(point => ({ ...point, flightId: id })),
    ),
  });
  const { landingTimes } = await services.logbook.readFlightDetail(id);
  expect(landingTimes).toHaveLength(joinedFlights[0].landingCount);
});

test('stratux-departure takes off at 829 s and stays airborne', async () => {
  const flights = await logRecording('stratux-departure');

  expect(flights.map(({ state }) => state)).toEqual(['airborne']);
  expect(convertToCaptureSec(flights[0].takeoffAt)).toBe(829);
});

test('stratux-ground logs no flight', async () => {
  expect(await logRecording('stratux-ground')).toEqual([]);
});
