import {
  convertHeadingDeg,
  getOrientation,
} from '../../../src/features/ahrs/utils/attitudeFields';

test.each([
  [90, 10, 90, 10],
  [100, 10, 80, -170],
  [-170, -30, -10, 150],
  [180, 0, 0, -180],
])(
  'pitch %i with roll %i is pitch %i with roll %i',
  (pitchDeg, rollDeg, expectedPitchDeg, expectedRollDeg) => {
    expect(getOrientation({ pitchDeg, rollDeg })).toEqual({
      pitchDeg: expectedPitchDeg,
      rollDeg: expectedRollDeg,
    });
  },
);

test.each([
  ['true', 'true', 100],
  ['true', 'magnetic', 87],
  ['magnetic', 'true', 113],
  ['magnetic', 'magnetic', 100],
])(
  'at 13° east, a %s heading of 100 shown as %s is %i',
  (source, reference, expectedDeg) => {
    const attitude = {
      pitchDeg: 0,
      headingDeg: 100,
      isHeadingMagnetic: source === 'magnetic',
    };
    const display = {
      variationDeg: 13,
      offsetDeg: reference === 'magnetic' ? 13 : 0,
    };
    expect(convertHeadingDeg(attitude, display)).toBe(expectedDeg);
  },
);

test('pitch beyond 90 reverses the heading', () => {
  const attitude = { pitchDeg: 120, headingDeg: 40 };
  expect(convertHeadingDeg(attitude, { offsetDeg: 0 })).toBe(220);
});
