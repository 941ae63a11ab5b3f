import { FAKE_DOWNLOAD_DURATION_MS } from '../../../dev/standins/fakeOfflineMaps';
import {
  BAY_AREA_BBOX,
  storeReadyRegion,
} from '../../../dev/standins/map/storeReadyRegion';
import { STALL_TIMEOUT_MS } from '../../../src/features/offline/services/regionService';
import { isPositionCovered } from '../../../src/store/regionCoverage';
import { useRegionStore } from '../../../src/store/regionStore';
import {
  createTestPlatform,
  flushPromises,
  startTestServices,
} from '../../support/startTestServices';

const TAHOE_BBOX = [-121, 38.5, -119.5, 39.5];
const getRegions = () => useRegionStore.getState().regions;
const listOutcomes = () =>
  getRegions().map(({ name, status, failure }) => [name, failure ?? status]);

async function startRegions() {
  const started = await startTestServices();
  return {
    ...started,
    regions: started.services.regions,
    offlineMaps: started.platform.offlineMaps,
  };
}

test('publishes progress and ends ready with its size', async () => {
  const { regions, advanceClock } = await startRegions();

  await regions.downloadRegion('Tahoe', TAHOE_BBOX);
  await advanceClock(FAKE_DOWNLOAD_DURATION_MS / 2);
  expect(useRegionStore.getState().progress.fraction).toBeCloseTo(0.5, 1);
  await advanceClock(FAKE_DOWNLOAD_DURATION_MS / 2);

  expect(getRegions()).toMatchObject([
    { status: 'ready', bbox: TAHOE_BBOX, sizeBytes: 85e6 },
  ]);
});

test('keeps a ready region, with its name as text, across a restart', async () => {
  const started = await startRegions();
  await storeReadyRegion(started, TAHOE_BBOX, "'); DROP TABLE regions; --");
  const expected = getRegions();

  await startTestServices({ platform: started.platform });

  expect(getRegions()).toEqual(expected);
});

test('lists a download that a restart cut off as failed', async () => {
  const { regions, platform } = await startRegions();
  await regions.downloadRegion('Tahoe', TAHOE_BBOX);

  await startTestServices({ platform });

  expect(listOutcomes()).toEqual([['Tahoe', 'interrupted']]);
});

test('does not start the map library at launch', async () => {
  const platform = createTestPlatform();
  const listRegions = jest.spyOn(platform.offlineMaps, 'listRegions');

  await startTestServices({ platform });

  expect(listRegions).not.toHaveBeenCalled();
});

test.each([
  ['no connection', offlineMaps => offlineMaps.setOnline(false), 'refused'],
  [
    'failed resources',
    offlineMaps => (offlineMaps.hasResourceErrors = true),
    'refused',
  ],
  [
    'a rejected request',
    offlineMaps => (offlineMaps.hasToken = false),
    'refused',
  ],
  ['a stall', offlineMaps => (offlineMaps.isStalled = true), 'stalled'],
])(
  'fails on %s and harms no other region',
  async (_name, causeFailure, failure) => {
    const started = await startRegions();
    const { regions, offlineMaps, advanceClock } = started;
    await storeReadyRegion(started, BAY_AREA_BBOX, 'Bay');
    causeFailure(offlineMaps);

    await regions.downloadRegion('Tahoe', TAHOE_BBOX);
    await advanceClock(STALL_TIMEOUT_MS);

    expect(listOutcomes()).toEqual([
      ['Tahoe', failure],
      ['Bay', 'ready'],
    ]);
    expect(await offlineMaps.listRegions()).toEqual([getRegions()[1].id]);
  },
);

test('does not count time in a suspended app as a stall', async () => {
  const { regions, offlineMaps, platform, advanceClock } = await startRegions();
  offlineMaps.isStalled = true;
  await regions.downloadRegion('Tahoe', TAHOE_BBOX);

  platform.clock.advanceWithoutTimers(10 * STALL_TIMEOUT_MS);
  await advanceClock(1000);

  expect(listOutcomes()).toEqual([['Tahoe', 'downloading']]);
});

test('a retry replaces the failed region under a new pack name', async () => {
  const started = await startRegions();
  started.offlineMaps.setOnline(false);
  await started.regions.downloadRegion('Tahoe', TAHOE_BBOX);
  await started.advanceClock(1000);
  const [failed] = getRegions();

  await storeReadyRegion(started, TAHOE_BBOX, 'Tahoe');

  expect(listOutcomes()).toEqual([['Tahoe', 'ready']]);
  expect(getRegions()[0].id).not.toBe(failed.id);
});

test('keeps a ready region until its refresh completes', async () => {
  const started = await startRegions();
  await storeReadyRegion(started, TAHOE_BBOX, 'Tahoe');

  await started.regions.downloadRegion('Tahoe', TAHOE_BBOX);
  expect(listOutcomes()).toEqual([
    ['Tahoe', 'downloading'],
    ['Tahoe', 'ready'],
  ]);
  await started.advanceClock(FAKE_DOWNLOAD_DURATION_MS);

  expect(listOutcomes()).toEqual([['Tahoe', 'ready']]);
  expect(await started.offlineMaps.listRegions()).toHaveLength(1);
});

test('a cancel that races with completion leaves no row and no pack', async () => {
  const { regions, offlineMaps } = await startRegions();
  await regions.downloadRegion('Tahoe', TAHOE_BBOX);

  const deletion = regions.deleteRegion(getRegions()[0].id);
  offlineMaps.completeDownloads();
  await deletion;
  await flushPromises();

  expect(getRegions()).toEqual([]);
  expect(await offlineMaps.listRegions()).toEqual([]);
});

test('refuses a second download while one runs', async () => {
  const { regions } = await startRegions();
  await regions.downloadRegion('Tahoe', TAHOE_BBOX);

  await expect(regions.downloadRegion('Bay', BAY_AREA_BBOX)).rejects.toThrow(
    'reason=busy',
  );
});

test.each([
  ['tooLarge', [-120, 30, -100, 35]],
  ['tooLarge', [-120, 30, -119, 41]],
  ['empty', [-120, 37, -120, 38]],
  ['empty', [-120, 38, -119, 37]],
  ['empty', [NaN, 37, -119, 38]],
  ['antimeridian', [179, 50, -179, 51]],
  ['antimeridian', [179, 50, 181, 51]],
])('refuses with the reason %s the bounds %j', async (reason, bbox) => {
  const { regions, offlineMaps } = await startRegions();

  await expect(regions.downloadRegion('Area', bbox)).rejects.toThrow(
    `reason=${reason}`,
  );
  expect(await offlineMaps.listRegions()).toEqual([]);
});

test('verification fails a region without a pack and removes a pack without a region', async () => {
  const started = await startRegions();
  const { regions, offlineMaps } = started;
  await storeReadyRegion(started, TAHOE_BBOX, 'Tahoe');
  await offlineMaps.removeRegion(getRegions()[0].id);
  await offlineMaps.createRegion({ id: 'orphan', bbox: TAHOE_BBOX });

  await regions.verifyRegions();

  expect(listOutcomes()).toEqual([['Tahoe', 'missing']]);
  expect(await offlineMaps.listRegions()).toEqual([]);
});

test('verification removes no pack when the table cannot be read', async () => {
  const started = await startRegions();
  await storeReadyRegion(started);
  await started.services.database.executeSql('DROP TABLE regions');

  await started.regions.verifyRegions();

  expect(useRegionStore.getState().loadStatus).toBe('failed');
  expect(await started.offlineMaps.listRegions()).toHaveLength(1);
});

test('only a ready region covers a position and serves its terrain', async () => {
  const started = await startRegions();
  const points = [
    { lat: 37.88, lon: -121.92 },
    { lat: 39, lon: -120 },
  ];
  await storeReadyRegion(started);
  await started.regions.downloadRegion('Tahoe', TAHOE_BBOX);

  const [hillFt, unknownFt] = await started.offlineMaps.getElevations(points);

  expect(points.map(point => isPositionCovered(getRegions(), point))).toEqual([
    true,
    false,
  ]);
  expect(hillFt).toBeGreaterThan(2000);
  expect(unknownFt).toBeNull();
});
