import {
  createElevationCache,
  MAX_NODE_COUNT,
  MAX_QUERIES_PER_SECOND,
  RETRY_DELAY_MS,
} from '../../../src/features/terrain/services/elevationCache';
import { listSurroundingNodes } from '../../../src/features/terrain/utils/elevationGrid';

const WORLD = [{ status: 'ready', bbox: [-180, -85, 180, 85] }];
const [FIRST_KEY] = listSurroundingNodes(39, -98);

function listKeys(count, startIndex = 0) {
  return Array.from(
    { length: count },
    (_, index) => FIRST_KEY + startIndex + index,
  );
}

function createCache(getElevationFt = () => 500) {
  const getElevations = jest.fn(async points => points.map(getElevationFt));
  const countQueries = () => getElevations.mock.calls.flat(2).length;
  return { ...createElevationCache({ getElevations }), countQueries };
}

test('the query rate is bounded however often nodes are requested', async () => {
  const { loadNodes, countQueries } = createCache();
  await loadNodes([], WORLD, 0);
  for (let nowMs = 20; nowMs <= 1000; nowMs += 20) {
    await loadNodes(listKeys(2000), WORLD, nowMs);
  }
  expect(countQueries()).toBe(MAX_QUERIES_PER_SECOND);
});

test('an unknown node is queried again after the retry delay, not before', async () => {
  const { loadNodes, countQueries, elevationsFtByNode } = createCache(
    jest.fn(() => 0).mockReturnValueOnce(null),
  );
  await loadNodes([FIRST_KEY], WORLD, 0);
  await loadNodes([FIRST_KEY], WORLD, RETRY_DELAY_MS - 500);
  expect([countQueries(), elevationsFtByNode.size]).toEqual([1, 0]);
  await loadNodes([FIRST_KEY], WORLD, RETRY_DELAY_MS);
  expect(elevationsFtByNode.get(FIRST_KEY)).toBe(0);
});

test('a coarse elevation is replaced when the node is queried again', async () => {
  const { loadNodes, elevationsFtByNode } = createCache(
    jest.fn(() => 2400).mockReturnValueOnce(1100),
  );
  await loadNodes([FIRST_KEY], WORLD, 0);
  expect(elevationsFtByNode.get(FIRST_KEY)).toBe(1100);
  await loadNodes(listKeys(2000, 1), WORLD, RETRY_DELAY_MS);
  expect(elevationsFtByNode.get(FIRST_KEY)).toBe(2400);
});

test('a node is queried until two consecutive results agree', async () => {
  const { loadNodes, countQueries } = createCache(
    jest.fn(() => 2400).mockReturnValueOnce(1100),
  );
  await loadNodes([FIRST_KEY], WORLD, 0);
  for (let retryCount = 1; retryCount <= 5; retryCount++) {
    await loadNodes([], WORLD, retryCount * RETRY_DELAY_MS);
  }
  expect(countQueries()).toBe(3);
});

test('an elevation that cannot be confirmed is removed', async () => {
  const { loadNodes, elevationsFtByNode } = createCache(
    jest.fn(() => null).mockReturnValueOnce(1100),
  );
  await loadNodes([FIRST_KEY], WORLD, 0);
  await loadNodes([], WORLD, RETRY_DELAY_MS);
  expect(elevationsFtByNode.size).toBe(0);
});

test('a node outside every ready region is not queried', async () => {
  const { loadNodes, countQueries } = createCache();
  const regions = [
    { ...WORLD[0], status: 'downloading' },
    { status: 'ready', bbox: [0, 0, 1, 1] },
  ];
  await loadNodes([FIRST_KEY], regions, 0);
  expect(countQueries()).toBe(0);
});

test('a full cache drops its oldest nodes', async () => {
  const { loadNodes, elevationsFtByNode } = createCache();
  for (let count = 0; count <= MAX_NODE_COUNT; count += 50) {
    await loadNodes(listKeys(50, count), WORLD, count * 10);
  }
  expect(elevationsFtByNode.size).toBe(MAX_NODE_COUNT);
  expect(elevationsFtByNode.has(FIRST_KEY)).toBe(false);
  expect(elevationsFtByNode.has(FIRST_KEY + MAX_NODE_COUNT)).toBe(true);
});
