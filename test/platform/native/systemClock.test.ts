let clock;

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetModules();
  clock = require('../../../src/platform/native/systemClock').systemClock;
});

/** Moves `Date.now()` but not `performance.now()`, as device sleep does. */
function shiftWallClock(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
}

function measureElapsedMs(runSteps) {
  const startMs = clock.getMonotonicMs();
  runSteps();
  return clock.getMonotonicMs() - startMs;
}

test('counts running time once', () => {
  expect(measureElapsedMs(() => jest.advanceTimersByTime(5000))).toBe(5000);
});

test('counts time in which the device slept', () => {
  const elapsedMs = measureElapsedMs(() => {
    jest.advanceTimersByTime(500);
    shiftWallClock(600_000);
  });

  expect(elapsedMs).toBe(600_500);
});

test('ignores a wall clock that is set back', () => {
  const elapsedMs = measureElapsedMs(() => {
    jest.advanceTimersByTime(500);
    shiftWallClock(-3_600_000);
  });

  expect(elapsedMs).toBe(500);
});

test('counts sleep after the wall clock was set back', () => {
  shiftWallClock(-3_600_000);

  expect(measureElapsedMs(() => shiftWallClock(60_000))).toBe(60_000);
});

test('does not accumulate jitter between the two clocks', () => {
  const elapsedMs = measureElapsedMs(() => {
    for (const offsetMs of [1, -1, 1, -1]) {
      shiftWallClock(offsetMs);
      clock.getMonotonicMs();
    }
  });

  expect(elapsedMs).toBe(0);
});
