import {
  buildBayTour,
  buildSplitLesson,
} from '../../../dev/standins/sampleFlights';
import { MAX_TEXT_LENGTH } from '../../../src/features/logbook/utils/flight';
import { startLogbook } from './startLogbook';

const [earlier, later] = buildSplitLesson();
const { alerts } = buildBayTour();

test.each([
  ['a gap of 30 min', {}, { takeoffAt: earlier.landingAt + 1_800_000 }, true],
  ['a longer gap', {}, { takeoffAt: earlier.landingAt + 1_800_001 }, false],
  ['an overlap', {}, { takeoffAt: earlier.landingAt - 1 }, false],
  ['another aircraft', { tailNumber: 'N5XY' }, {}, false],
  ['an unknown aircraft', { tailNumber: null }, {}, true],
  ['an airborne flight', {}, { state: 'airborne' }, false],
  [
    'notes too long for a backup',
    { notes: 'x'.repeat(MAX_TEXT_LENGTH) },
    { notes: 'y' },
    false,
  ],
])(
  'decides whether a join is offered with %s',
  async (_title, earlierChanges, laterChanges, isOffered) => {
    const { logbook } = await startLogbook([
      { ...earlier, ...earlierChanges },
      { ...later, ...laterChanges },
    ]);
    expect((await logbook.findJoinablePreviousFlight(later.id))?.id).toBe(
      isOffered ? earlier.id : undefined,
    );
  },
);

test('rejects the first flight', async () => {
  const { logbook } = await startLogbook([earlier, later]);
  await expect(logbook.joinWithPreviousFlight(earlier.id)).rejects.toThrow(
    'no joinable predecessor',
  );
});

test('keeps every point, alert, label and note', async () => {
  const { logbook } = await startLogbook([
    {
      ...earlier,
      depLabel: 'KHAF',
      arrLabel: 'Fuel',
      notes: 'First',
      peakGsKt: 140,
      alerts: alerts.slice(0, 2),
    },
    {
      ...later,
      depLabel: 'KSQL',
      notes: 'Second',
      maxAltFt: null,
      alerts: alerts.slice(2),
    },
  ]);
  await logbook.joinWithPreviousFlight(later.id);

  expect(await logbook.readAllFlights()).toEqual([
    {
      ...later,
      takeoffAt: earlier.takeoffAt,
      depLabel: 'KHAF',
      notes: 'First\n\nSecond\n\nKHAF → Fuel → KSQL → KPAO',
      peakGsKt: 140,
      maxAltFt: earlier.maxAltFt,
      distanceNm: expect.closeTo(earlier.distanceNm + 0.23 + later.distanceNm),
      landingCount: 5,
      points: [...earlier.points, ...later.points].map(point => ({
        ...point,
        flightId: later.id,
      })),
      alerts,
    },
  ]);
});

test('adds no note when the stop has the label of an end', async () => {
  const { logbook } = await startLogbook([earlier, later]);
  await logbook.joinWithPreviousFlight(later.id);
  expect((await logbook.readFlightSummary(later.id)).notes).toBe('');
});

test('changes nothing when any one statement fails', async () => {
  const { driver, logbook } = await startLogbook([earlier, later]);
  let isJoined = false;
  let faultIndex = 0;
  while (!isJoined) {
    expect(await logbook.readAllFlights()).toEqual([earlier, later]);
    let remainingCount = faultIndex++;
    driver.onStatement = () => {
      if (remainingCount-- === 0) {
        throw new Error('disk I/O error');
      }
    };
    const [{ status }] = await Promise.allSettled([
      logbook.joinWithPreviousFlight(later.id),
    ]);
    isJoined = status === 'fulfilled';
    driver.onStatement = null;
  }
  expect(faultIndex).toBeGreaterThan(10);
  expect(await logbook.readAllFlights()).toHaveLength(1);
});
