import fc from 'fast-check';

import {
  applyFix,
  applyTime,
  INITIAL_MACHINE,
} from '../../../src/features/logger/utils/loggerMachine';
import { MS_PER_MINUTE } from '../../../src/shared/utils/units';
import { logSegments, OPEN_OCEAN } from './startTestLogger';

test.each([-3_600_000, 3_600_000])(
  'a wall clock change of %d ms moves no stored time',
  async offsetMs => {
    const { platform, sendFixes, readFlights } = await logSegments([40, 90]);
    platform.clock.shiftEpoch(offsetMs);
    await sendFixes(40);
    await sendFixes(16, { gsKt: 0 });

    const [{ takeoffAt, landingAt, points }] = await readFlights();
    expect([landingAt - takeoffAt, points.length]).toEqual([80_000, 41]);
  },
);

test('a wall clock change on the ground applies to the next flight', async () => {
  const { platform, sendFixes, readFlights, convertToSec } = await logSegments([
    10, 0,
  ]);
  platform.clock.shiftEpoch(-3_600_000);
  await sendFixes(5, { gsKt: 90 });

  expect(convertToSec((await readFlights())[0].takeoffAt)).toBe(-3590);
});

test('stored times increase and end at the landing for any sequence of fixes', () => {
  const segmentArbitrary = fc.record({
    fixCount: fc.integer({ min: 1, max: 40 }),
    intervalMs: fc.constantFrom(0, 0.3, 200, 1000, 4000, 7000),
    gsKt: fc.constantFrom(null, 0, 18, 18, 30, 90, 90),
    altFt: fc.constantFrom(null, 100, 3000),
    clockOffsetMs: fc.constantFrom(0, -60_000),
  });
  fc.assert(
    fc.property(
      fc.array(segmentArbitrary, { minLength: 30, maxLength: 60 }),
      segments => {
        let machine = INITIAL_MACHINE;
        let monotonicMs = 0;
        let times = [];
        for (const {
          fixCount,
          intervalMs,
          clockOffsetMs,
          ...values
        } of segments) {
          for (let index = 0; index < fixCount; index++) {
            const epochMs = monotonicMs + clockOffsetMs;
            const fix = {
              ...OPEN_OCEAN,
              ...values,
              monotonicMs,
              epochMs,
              trackDeg: index * 20,
            };
            const step = applyFix(applyTime(machine, monotonicMs).machine, fix);
            machine = step.machine;
            monotonicMs += intervalMs;
            if (step.event) {
              const { type, points, progress } = step.event;
              times = (type === 'takeoff' ? [] : times)
                .concat(points.map(({ t }) => t))
                .filter(t => t <= progress.lastPoint.t);
              expect(
                times.findIndex((t, timeIndex) => t <= times[timeIndex - 1]),
              ).toBe(-1);
              expect([times[0], times.at(-1)]).toEqual([
                progress.firstPoint.t,
                progress.lastPoint.t,
              ]);
            }
          }
        }
      },
    ),
    { seed: 1 },
  );
});

// systemClock cannot distinguish a wall clock that is set forward from device sleep.
describe('a forward jump of the monotonic clock in flight', () => {
  async function logClockJump(jumpMinutes) {
    const logger = await logSegments([120, 90]);
    logger.platform.clock.advanceWithoutTimers(jumpMinutes * MS_PER_MINUTE);
    await logger.sendFixes(120);
    await logger.sendFixes(16, { gsKt: 0 });
    return { ...logger, flights: await logger.readFlights() };
  }

  test.each([
    [9, ['complete']],
    [10, ['interrupted', 'complete']],
    [60, ['interrupted', 'complete']],
  ])(
    'of %i min keeps every point, in the flights %j',
    async (jumpMinutes, expectedStates) => {
      const { flights } = await logClockJump(jumpMinutes);

      expect(flights.map(({ state }) => state)).toEqual(expectedStates);
      expect(flights.flatMap(({ points }) => points)).toHaveLength(121);
    },
  );

  test.each([
    [10, true],
    [29, true],
    [60, false],
  ])('of %i min gives isJoinable=%s', async (jumpMinutes, isJoinable) => {
    const { services, flights } = await logClockJump(jumpMinutes);

    const earlier = await services.logbook.findJoinablePreviousFlight(
      flights[1].id,
    );

    expect(earlier !== null).toBe(isJoinable);
  });
});
