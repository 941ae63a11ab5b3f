import { findAirportByIdentifier } from '../../../src/features/airports/utils/airportLookup';
import {
  advanceLandingTally,
  createLandingTally,
  listLandingTimes,
} from '../../../src/features/logbook/utils/landings';

const HALF_MOON_BAY = findAirportByIdentifier('KHAF');
const LIVERMORE = findAirportByIdentifier('KLVK');
const UNLISTED_FIELD = { lat: 35, lon: -130 };
const EN_ROUTE = { lat: 36, lon: -130 };

/** Each step is an altitude at KHAF or `[position, altFt]`; its index is its time. */
function findLandingTimes(steps, isComplete) {
  const points = steps.map((step, t) => {
    const [{ lat, lon }, altFt] = Array.isArray(step)
      ? step
      : [HALF_MOON_BAY, step];
    return { t, lat, lon, altFt, gsKt: 60 };
  });
  const tally = points.reduce(
    advanceLandingTally,
    createLandingTally(points[0]),
  );
  return listLandingTimes(tally, isComplete ? points.length - 1 : null);
}

test.each([
  [
    'a descent from 300 ft to 50 ft above the takeoff altitude counts',
    [500, 800, 550],
    false,
    [2],
  ],
  ['a climb to 299 ft does not arm the count', [500, 799, 500], false, []],
  ['a go-around at 51 ft does not count', [500, 800, 551, 800], false, []],
  ['a bounce counts once', [500, 800, 500, 600, 500], false, [2]],
  [
    'the final landing counts once',
    [500, 800, 500, 800, 500, 500],
    true,
    [2, 4],
  ],
  [
    'the final landing counts above the field',
    [500, 800, 500, 800, 700],
    true,
    [2, 4],
  ],
  ['the final landing counts without a climb', [500, 500], true, [1]],
  ['the final landing counts without any altitude', [null, null], true, [1]],
  [
    'an unknown takeoff altitude falls back to the airport',
    [null, 1000, 70],
    false,
    [2],
  ],
  [
    'another airport uses its own elevation',
    [66, 2000, [LIVERMORE, 420], 2000, 66],
    true,
    [2, 4],
  ],
  [
    'a descent to the takeoff altitude counts at an unlisted field',
    [500, 2000, [EN_ROUTE, 520], [EN_ROUTE, 2000]],
    false,
    [2],
  ],
  [
    'a descent through the takeoff altitude towards a lower airport does not count',
    [5000, 7000, [EN_ROUTE, 5000], [LIVERMORE, 1400], [LIVERMORE, 420]],
    true,
    [4],
  ],
  [
    'leaving an airport area below the takeoff altitude does not count',
    [5000, [LIVERMORE, 3000], [EN_ROUTE, 3000]],
    false,
    [],
  ],
  [
    'the final landing at a lower unlisted field counts once',
    [5000, 7000, [EN_ROUTE, 5000], [EN_ROUTE, 1000]],
    true,
    [3],
  ],
  [
    'circuits at an unlisted departure field count in a flight to lower terrain',
    [
      [UNLISTED_FIELD, 5000],
      [UNLISTED_FIELD, 6000],
      [UNLISTED_FIELD, 5000],
      [EN_ROUTE, 1000],
    ],
    false,
    [2],
  ],
  [
    'passing more than 200 ft below an airport does not count',
    [66, 2000, [LIVERMORE, LIVERMORE.elevationFt - 201]],
    false,
    [],
  ],
])('%s', (_title, steps, isComplete, expectedTimes) => {
  expect(findLandingTimes(steps, isComplete)).toEqual(expectedTimes);
});
