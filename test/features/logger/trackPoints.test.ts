import { logSegments, startTestLogger } from './startTestLogger';

test.each([
  [10, [0, 2, 4]],
  [349, [0, 2, 4, 5]],
])(
  'a turn from 0 to %d degrees gives points at %j s',
  async (trackDeg, expectedTimes) => {
    const { sendFixes, readFlights, convertToSec } = await logSegments([5, 90]);
    await sendFixes(1, { trackDeg });

    const [{ points }] = await readFlights();
    expect(points.map(({ t }) => convertToSec(t))).toEqual(expectedTimes);
  },
);

test.each([
  [2800, 2800],
  [null, null],
])(
  'without mslAltFt, altFt=%s is logged as %s',
  async (altFt, expectedAltFt) => {
    const { sendFixes, readFlights } = await startTestLogger();
    await sendFixes(5, { gsKt: 90, mslAltFt: null, altFt });

    const [{ maxAltFt, points }] = await readFlights();
    expect([maxAltFt, points[0].altFt]).toEqual([expectedAltFt, expectedAltFt]);
  },
);

test('a position jump is ignored', async () => {
  const { sendFix, sendFixes, readFlights } = await logSegments([10, 90]);
  sendFix({ lat: 36, gsKt: 900 });
  await sendFixes(11);

  const [{ distanceNm, peakGsKt }] = await readFlights();
  expect([distanceNm, peakGsKt]).toEqual([expect.closeTo(0.5, 6), 90]);
});

test('a jump that lasts 30 s resumes the track and adds no distance', async () => {
  const { sendFixes, readFlights } = await logSegments([11, 90]);
  await sendFixes(41, { lat: 37 });

  const [{ distanceNm, points }] = await readFlights();
  expect(points.at(-1).lat).toBeGreaterThan(37);
  expect(distanceNm).toBeCloseTo(0.5, 6);
});

test.each([
  [999, 1998],
  [200, 2000],
  [100, 2000],
])(
  'fixes every %i ms give a point every %i ms',
  async (fixIntervalMs, expectedIntervalMs) => {
    const { sendFix, advanceClock, emittedPoints } = await startTestLogger();
    while (emittedPoints.length < 5) {
      sendFix({ gsKt: 60 });
      await advanceClock(fixIntervalMs);
    }
    expect(emittedPoints[4].t - emittedPoints[0].t).toBe(
      4 * expectedIntervalMs,
    );
  },
);

test('a speed that no aircraft can fly is unknown', async () => {
  const { sendFix, sendFixes, readFlights } = await startTestLogger();
  await sendFixes(6, { gsKt: 90 });
  sendFix({ gsKt: 4094 });
  await sendFixes(2);
  expect(await readFlights()).toMatchObject([{ peakGsKt: 90 }]);
});
