import { act, screen } from '@testing-library/react-native';

import { FAKE_DOWNLOAD_DURATION_MS } from '../../../dev/standins/fakeOfflineMaps';
import { storeReadyRegion } from '../../../dev/standins/map/storeReadyRegion';
import { MS_PER_DAY } from '../../../src/shared/utils/units';
import { isPositionCovered } from '../../../src/store/regionCoverage';
import { useRegionStore } from '../../../src/store/regionStore';
import { fillField, pressControl, renderApp } from '../../support/renderApp';

const getRegions = () => useRegionStore.getState().regions;

async function openScreen(prepareApp = _app => {}) {
  const app = await renderApp();
  await act(async () => prepareApp(app));
  await pressControl('Map');
  await pressControl('Offline maps');
  const panTo = (center, zoom = 8) =>
    act(() =>
      app.platform.map
        .getLastRecord()
        .onPanEnd({ center, zoom, bearingDeg: 0 }),
    );
  return { ...app, panTo };
}

async function startDownload({ panTo }, name = 'Home') {
  panTo({ lat: 37.5, lon: -122.2 });
  await pressControl('Download this area');
  await fillField('Name', name);
  await pressControl('Download');
}

test('shows the empty state, and the size of the framed area', async () => {
  const { panTo } = await openScreen();

  panTo({ lat: 37.5, lon: -122.2 });

  expect(screen.getByText('No areas yet')).toBeOnTheScreen();
  expect(screen.getByText('47 × 34 NM · about 85 MB')).toBeOnTheScreen();
});

test('draws the airports of the framed area', async () => {
  const { panTo, platform } = await openScreen();

  panTo({ lat: 37.5, lon: -122.2 });

  expect(platform.map.listFeatures('airport-labels')).toContainEqual(
    expect.objectContaining({ properties: { label: 'KSFO' } }),
  );
});

test.each([
  [{ lat: 39, lon: -98 }, 3, /Too large/],
  [{ lat: 39, lon: -98 }, 15, /Too small/],
  [{ lat: 52, lon: 179.9 }, 8, /crosses 180°/],
])(
  'refuses the frame at %j and zoom %i with its reason',
  async (center, zoom, reason) => {
    const { panTo } = await openScreen();

    panTo(center, zoom);

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByLabelText('Download this area')).toBeDisabled();
  },
);

test('downloads the framed area with progress, and lists its size and date', async () => {
  const app = await openScreen();

  await startDownload(app, ' Home ');
  await app.advanceClock(3000);
  expect(screen.getByLabelText('Download of Home')).toHaveAccessibilityValue({
    now: 38,
  });
  await app.advanceClock(FAKE_DOWNLOAD_DURATION_MS);

  expect(screen.getByText(/Ready · 85 MB · 1[01].Jan/)).toBeOnTheScreen();
  expect(isPositionCovered(getRegions(), { lat: 37.5, lon: -122.2 })).toBe(
    true,
  );
});

test('requires a name', async () => {
  await startDownload(await openScreen(), '  ');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(getRegions()).toEqual([]);
});

test('cancels a download', async () => {
  const app = await openScreen();
  await startDownload(app);

  await pressControl('Cancel download of Home');

  expect(screen.getByText('No areas yet')).toBeOnTheScreen();
  expect(await app.platform.offlineMaps.listRegions()).toEqual([]);
});

test('retries a failed download', async () => {
  const app = await openScreen(({ platform }) =>
    platform.offlineMaps.setOnline(false),
  );
  await startDownload(app);
  await app.advanceClock(1000);
  expect(screen.getByText('Failed · check your connection')).toBeOnTheScreen();

  act(() => app.platform.offlineMaps.setOnline(true));
  await pressControl('Retry Home');
  await app.advanceClock(FAKE_DOWNLOAD_DURATION_MS);

  expect(getRegions()).toMatchObject([{ name: 'Home', status: 'ready' }]);
});

test('deletes a ready region only after confirmation', async () => {
  await openScreen(storeReadyRegion);

  await pressControl('Delete San Francisco Bay');
  expect(getRegions()).toHaveLength(1);
  await pressControl('Delete');

  expect(getRegions()).toEqual([]);
});

test('marks a region for an update after 30 days', async () => {
  await openScreen(async app => {
    await storeReadyRegion(app);
    app.platform.clock.shiftEpoch(30 * MS_PER_DAY);
  });

  expect(screen.getByText('Update due')).toBeOnTheScreen();
});

test('offers no download without a token', async () => {
  await openScreen(({ platform }) => (platform.offlineMaps.hasToken = false));

  expect(screen.getByText('Downloads are unavailable')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Download this area')).toBeNull();
});

test('shows no size estimate without a token', async () => {
  const { panTo } = await openScreen(
    ({ platform }) => (platform.offlineMaps.hasToken = false),
  );

  panTo({ lat: 37.5, lon: -122.2 });

  expect(screen.queryByText(/about 85 MB/)).toBeNull();
});

test('shows a failed write and starts no download', async () => {
  const app = await openScreen();
  await app.services.database.executeSql('PRAGMA query_only = ON');

  await startDownload(app);

  expect(screen.getByText('That was not saved')).toBeOnTheScreen();
  expect(await app.platform.offlineMaps.listRegions()).toEqual([]);
});
