import {
  buildSampleLogbook,
  generateFlights,
} from '../../../dev/standins/sampleFlights';

test('the sample logbook has one flight of each kind', () => {
  expect(
    buildSampleLogbook().map(flight => [
      flight.depLabel,
      flight.arrLabel,
      flight.state,
      flight.landingCount,
    ]),
  ).toEqual([
    ['KHAF', 'KAPC', 'complete', 1],
    ['KPAO', 'KPAO', 'complete', 8],
    ['', '', 'complete', 1],
    ['KLVK', '', 'interrupted', 0],
    ['KSQL', 'KAWO', 'complete', 1],
  ]);
});

test('generated flights are deterministic and have distinct ids', () => {
  const flights = [...generateFlights(10)];
  expect(new Set(flights.map(({ id }) => id)).size).toBe(10);
  expect([...generateFlights(1)]).toEqual([flights[0]]);
});
