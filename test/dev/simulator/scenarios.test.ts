import { runCapture } from '../../../dev/replay/runCapture';
import {
  readDatabaseContent,
  takeSnapshot,
} from '../../../dev/replay/snapshot';
import { playScenario } from '../../../dev/simulator/playScenario';
import { recordScenario } from '../../../dev/simulator/scenario';
import { SCENARIOS } from '../../../dev/simulator/scenarios';
import {
  FIELD_PRESSURE_ALT_FT,
  getBayFlightState,
} from '../../../dev/simulator/scenarios/bayRoute';
import { listBayTraffic } from '../../../dev/simulator/scenarios/bayTraffic';
import { useTrafficStore } from '../../../src/store/trafficStore';
import { resetStores } from '../../support/resetStores';
import { startTestServices } from '../../support/startTestServices';

/** `seconds[n]` is the state at `n` s. */
async function runScenario(name, durationSec) {
  resetStores();
  const seconds = [];
  const session = await runCapture(
    recordScenario(SCENARIOS[name], durationSec * 1000),
    {
      settings: { tailNumber: 'N123AB' },
      onSecond(t, current) {
        seconds.push(takeSnapshot(t, current));
      },
    },
  );
  const content = await readDatabaseContent(session);
  session.services.stopServices();
  return { seconds, ...content };
}

function findFirstSecond(seconds, level) {
  return seconds.find(second => second.banner?.level === level)?.t / 1000;
}

describe('default', () => {
  let result;
  beforeAll(async () => {
    result = await runScenario('default', 700);
  });

  test('has a caution within 30 s and then a warning', () => {
    expect(findFirstSecond(result.seconds, 'caution')).toBeLessThan(30);
    expect(findFirstSecond(result.seconds, 'warning')).toBeGreaterThan(30);
    expect(findFirstSecond(result.seconds, 'warning')).toBeLessThan(60);
  });

  test('banks to the right in its first turn', () => {
    const rollsDeg = result.seconds
      .slice(95, 115)
      .map(second => second.attitude.rollDeg);
    expect(Math.max(...rollsDeg)).toBeGreaterThan(10);
  });

  test('logs a complete flight that ends at Palo Alto', () => {
    expect(result.flights).toMatchObject([
      {
        state: 'complete',
        arrLat: expect.closeTo(37.46, 2),
        arrLon: expect.closeTo(-122.113, 2),
      },
    ]);
  });

  test('delivers weather reports', () => {
    expect(result.weather.map(report => report.station)).toContain('KPAO');
  });

  test('keeps about a dozen aircraft and still lands after 10 hours', () => {
    const timesSec = Array.from(
      { length: 60 },
      (_value, index) => 36_000 + index * 30,
    );
    const aircraftCounts = timesSec.map(
      timeSec => listBayTraffic(timeSec).length,
    );
    expect(Math.min(...aircraftCounts)).toBeGreaterThanOrEqual(11);
    const altitudesFt = timesSec.map(
      timeSec => getBayFlightState(timeSec).altFt,
    );
    expect(Math.min(...altitudesFt)).toBeCloseTo(FIELD_PRESSURE_ALT_FT, 0);
    expect(Math.max(...altitudesFt)).toBeGreaterThan(2900);
  });
});

test.each([
  [
    'caution',
    1,
    { banner: { level: 'caution' }, targets: [{ relAltFt: 400 }] },
  ],
  [
    'warning',
    20,
    { banner: { level: 'warning' }, targets: [{ relAltFt: 300 }] },
  ],
  ['altitude-separation', 5, { banner: null, targets: [{ relAltFt: 2000 }] }],
  ['own-ship-filter', 5, { banner: null, targets: [] }],
  ['stale-target', 16, { targets: [{ stale: true }] }],
  ['stale-target', 36, { targets: [] }],
  ['head-on', 20, { banner: { level: 'converging' } }],
  ['receiver-loss', 30, { connection: 'stale' }],
  ['receiver-loss', 36, { connection: 'connected' }],
  ['mode-s-ring', 3, { targets: [{ kind: 'bearingless' }] }],
  ['sentry', 5, { connection: 'listening', ownShip: null }],
])(
  '%s has its documented state at %i s',
  async (name, timeSec, expectedState) => {
    const { seconds } = await runScenario(name, timeSec);
    expect(seconds[timeSec]).toMatchObject(expectedState);
  },
);

test.each([
  ['flight-log', 325, [{ state: 'complete', peakGsKt: 40 }]],
  ['taxi-noise', 60, []],
])(
  '%s leaves its documented logbook after %i s',
  async (name, durationSec, expectedFlights) => {
    const { flights } = await runScenario(name, durationSec);
    expect(flights).toMatchObject(expectedFlights);
  },
);

test('playScenario delivers the 300 targets of crowded as the clock advances', async () => {
  const { platform, advanceClock } = await startTestServices();
  playScenario(platform, SCENARIOS.crowded);
  await advanceClock(1500);
  expect(useTrafficStore.getState().targets).toHaveLength(300);
});
