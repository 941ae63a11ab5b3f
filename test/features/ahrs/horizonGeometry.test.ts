import {
  BANK_TICK_LENGTH,
  computeBoundaryOffset,
  computeHorizonGeometry,
} from '../../../src/features/ahrs/utils/horizonGeometry';

describe.each([
  [390, 430, 73],
  [360, 300, 83],
  [350, 325, 8],
  [820, 750, 73],
])('a panel of %i by %i with topInset=%i', (width, height, topInset) => {
  const geometry = computeHorizonGeometry(width, height, topInset);

  test('the bank scale lies below the banner', () => {
    expect(
      geometry.centerY - geometry.bankRadius - BANK_TICK_LENGTH,
    ).toBeGreaterThanOrEqual(topInset - 1e-9);
  });

  test('the boundary of sky and ground is in view, on the correct side, at every attitude', () => {
    const failures = [];
    for (let pitchDeg = -90; pitchDeg <= 90; pitchDeg += 5) {
      for (let rollDeg = -180; rollDeg <= 180; rollDeg += 5) {
        const offset = computeBoundaryOffset(geometry, pitchDeg, rollDeg);
        const x = width / 2 + offset * Math.sin((rollDeg * Math.PI) / 180);
        const y =
          geometry.centerY + offset * Math.cos((rollDeg * Math.PI) / 180);
        if (
          x <= 0 ||
          x >= width ||
          y <= topInset ||
          y >= height ||
          Math.sign(offset) !== Math.sign(pitchDeg)
        ) {
          failures.push({ pitchDeg, rollDeg });
        }
      }
    }
    expect(failures).toEqual([]);
  });
});

test('a panel shorter than its insets has no negative radius', () => {
  expect(computeHorizonGeometry(390, 47, 8).bankRadius).toBe(0);
});
