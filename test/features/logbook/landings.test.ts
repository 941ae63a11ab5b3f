import { findAirportByIdentifier } from '../../../src/features/airports/utils/airportLookup';
import {
  advanceLandingTally,
  createLandingTally,
  listLandingTimes,
} from '../../../src/features/logbook/utils/landings';

const HALF_MOON_BAY = findAirportByIdentifier('KHAF');
const LIVERMORE = findAirportByIdentifier('KLVK');

/** Each step is an altitude at KHAF or `[airport, altFt]`; its index is its time. */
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
])('%s', (_title, steps, isComplete, expectedTimes) => {
  expect(findLandingTimes(steps, isComplete)).toEqual(expectedTimes);
});
