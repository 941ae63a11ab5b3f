import { formatCallOut } from '../../../src/features/traffic/utils/callOut';

test.each([
  [60, 1.1, 400, "Traffic, two o'clock, one mile, 400 feet high"],
  [355, 6.2, -1175, "Traffic, twelve o'clock, six miles, 1200 feet low"],
  [180, 0.5, 25, "Traffic, six o'clock, half a mile, same altitude"],
  [
    270,
    0.1,
    null,
    "Traffic, nine o'clock, less than half a mile, altitude unknown",
  ],
  [30, 13, 0, "Traffic, one o'clock, 13 miles, same altitude"],
])(
  'formats bearingDeg=%p, distanceNm=%p, relAltFt=%p',
  (bearingDeg, distanceNm, relAltFt, expected) => {
    expect(formatCallOut({ bearingDeg, distanceNm, relAltFt }, 0)).toBe(
      expected,
    );
  },
);

const GEOMETRY = { bearingDeg: 0, distanceNm: 1, relAltFt: 0 };

test('measures the clock position from own track', () => {
  expect(formatCallOut(GEOMETRY, 90)).toContain("nine o'clock");
});

test('omits the clock position without own track', () => {
  expect(formatCallOut(GEOMETRY, null)).toBe(
    'Traffic, one mile, same altitude',
  );
});
