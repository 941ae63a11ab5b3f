import { MAX_TARGET_COUNT } from '../../../src/features/traffic/services/targetTable';
import { useSettingsStore } from '../../../src/store/settingsStore';
import { useTrafficStore } from '../../../src/store/trafficStore';
import {
  buildHeadOnTarget,
  CAUTION_TARGET,
  getTarget,
  getTraffic,
  startFlight,
  WARNING_TARGET,
} from '../../support/startFlight';

let flight;
let publicationTimesMs;
let unsubscribe;

beforeEach(async () => {
  flight = await startFlight();
  await flight.flySeconds(1);
  publicationTimesMs = [];
  unsubscribe = useTrafficStore.subscribe(({ publishedAt }) =>
    publicationTimesMs.push(publishedAt),
  );
});
afterEach(() => unsubscribe());

function buildTargets(targetCount, fields, firstAddress = 0x100000) {
  return Array.from({ length: targetCount }, (_, index) => ({
    ...fields,
    address: firstAddress + index,
  }));
}

test('publishes nothing while there are no targets', async () => {
  await flight.flySeconds(5);
  expect(publicationTimesMs).toEqual([]);
});

test('publishes targets without a rise on ticks only', async () => {
  await flight.flySeconds(1, ...buildTargets(300, { distanceNm: 8 }));
  expect(publicationTimesMs).toEqual([1500, 2000]);
});

test('publishes the rises of a datagram at once, in one update', () => {
  flight.sendReports(...buildTargets(20, CAUTION_TARGET));
  expect(publicationTimesMs).toEqual([1000]);
  expect(getTraffic().alert.otherCount).toBe(19);
});

test('publishes at most five times in any second during a flood of rises', async () => {
  for (const target of buildTargets(150, CAUTION_TARGET)) {
    flight.sendReports(target);
    await flight.advanceClock(20);
  }
  const spansMs = publicationTimesMs
    .slice(5)
    .map((timeMs, index) => timeMs - publicationTimesMs[index]);
  expect(Math.min(...spansMs)).toBeGreaterThanOrEqual(1000);
  expect(getTraffic().targets).toHaveLength(150);
});

test('sounds a rise at once when its publication must wait', () => {
  buildTargets(3, CAUTION_TARGET).forEach(target => flight.sendReports(target));
  flight.sendReports(WARNING_TARGET);
  expect(publicationTimesMs).toHaveLength(3);
  expect(flight.listTones()).toEqual(['caution', 'warning']);
});

test('ignores reports until the settings are loaded', async () => {
  useSettingsStore.setState({ isLoaded: false });
  await flight.flySeconds(1, WARNING_TARGET);
  useSettingsStore.setState({ isLoaded: true });
  expect(getTraffic().targets).toEqual([]);
  expect(flight.listTones()).toEqual([]);
});

test('ignores reports after stopService', async () => {
  flight.services.traffic.stopService();
  await flight.flySeconds(1, WARNING_TARGET);
  expect(publicationTimesMs).toEqual([]);
});

test('bounds the table in a flood of 100,000 addresses, and keeps threats and near targets', async () => {
  const collisionTarget = buildHeadOnTarget(60, { address: 0xb00001 });
  flight.sendReports(WARNING_TARGET, collisionTarget(1), {
    address: 0xb00002,
    distanceNm: 3,
  });
  for (let index = 0; index < 100; index++) {
    flight.sendReports(
      ...buildTargets(1000, { distanceNm: 4 }, 0x100000 + index * 1000),
    );
  }
  flight.sendReports({ ...CAUTION_TARGET, address: 0xb00003 });
  await flight.flySeconds(3);

  expect(getTraffic().targets.length).toBeLessThanOrEqual(MAX_TARGET_COUNT);
  expect(getTarget().alertLevel).toBe('warning');
  expect(getTarget('B00001').converging).toBe(true);
  expect(getTarget('B00002')).toBeDefined();
  expect(getTarget('B00003').alertLevel).toBe('caution');
});
