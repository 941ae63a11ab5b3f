import { act, screen } from '@testing-library/react-native';

import { storeReadyRegion } from '../../../dev/standins/map/storeReadyRegion';
import {
  getOwnShip,
  openMap,
  PANNED_VIEWPORT,
  TARGET_AHEAD,
} from '../../support/openMap';
import { pressControl } from '../../support/renderApp';
import { renderFlight } from '../../support/renderFlight';
import { WARNING_TARGET } from '../../support/startFlight';

test('draws the airports of the viewed area, and none on a continental view', async () => {
  const { panTo, listProperties } = await openMap();

  panTo(PANNED_VIEWPORT);
  expect(listProperties('airport-labels')).toContainEqual({ label: 'KSFO' });
  panTo({ ...PANNED_VIEWPORT, zoom: 3 });

  expect(listProperties('airports')).toEqual([]);
});

test('draws the trail from before the tab was opened up to own-ship', async () => {
  const { flySeconds, platform } = await renderFlight();
  await flySeconds(20);

  await pressControl('Map');

  const { coordinates } = platform.map.listFeatures('trail-recent')[0].geometry;
  expect(coordinates[0][1]).toBeCloseTo(39, 3);
  expect(coordinates.at(-1)[1]).toBe(getOwnShip().lat);
});

test.each([
  [
    'No map in this build',
    ({ platform }) => (platform.offlineMaps.hasToken = false),
  ],
  ['Map not downloaded', () => {}],
  ['Area not downloaded', storeReadyRegion],
])('says "%s" offline and still plots traffic', async (notice, prepareApp) => {
  const flight = await openMap();
  await act(async () => prepareApp(flight));
  act(() => flight.platform.offlineMaps.setOnline(false));

  await flight.flySeconds(1, TARGET_AHEAD);

  expect(screen.getByText(notice)).toBeOnTheScreen();
  expect(flight.listProperties('chevrons')).toHaveLength(1);
});

describe('work', () => {
  test('renders once a tick, without sending the airports or the history again', async () => {
    const { flySeconds, sendReports, advanceClock, map } = await openMap();
    await flySeconds(10, TARGET_AHEAD);
    map.records.length = 0;

    for (let index = 0; index < 10; index++) {
      sendReports(TARGET_AHEAD);
      await advanceClock(500);
    }

    expect(map.records).toHaveLength(10);
    expect(map.countSourceUpdates('airports')).toBe(1);
    expect(map.countSourceUpdates('trail-history')).toBe(1);
  });

  test('does not render while another tab is focused', async () => {
    const { flySeconds, map } = await openMap();
    await pressControl('Calc');
    const recordCount = map.records.length;

    await flySeconds(10, WARNING_TARGET);

    expect(map.records).toHaveLength(recordCount);
    expect(map.getLastRecord().isPaused).toBe(true);
  });
});
