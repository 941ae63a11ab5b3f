import { act, screen } from '@testing-library/react-native';

import { storeReadyRegion } from '../../../dev/standins/map/storeReadyRegion';
import { MAP_ICONS } from '../../../src/shared/assets/map';
import { COLORS } from '../../../src/shared/theme/colors';
import { computeDistanceNm } from '../../../src/shared/utils/geodesy';
import { convertToLatLon } from '../../../src/shared/utils/geoJson';
import { useOwnShipStore } from '../../../src/store/ownShipStore';
import { pressControl } from '../../support/renderApp';
import { renderFlight } from '../../support/renderFlight';
import {
  CAUTION_TARGET,
  getTarget,
  WARNING_TARGET,
} from '../../support/startFlight';

/** The top bar fills Jest's uniform layout, so the visible area lies ahead of own-ship. */
const TARGET_AHEAD = { distanceNm: 4, bearingDeg: 0, callsign: 'N512KP' };
const PANNED_VIEWPORT = {
  center: { lat: 37.62, lon: -122.38 },
  zoom: 10,
  bearingDeg: 0,
};

const getOwnShip = () => useOwnShipStore.getState().ownShip;

async function openMap(options = {}) {
  const flight = await renderFlight(options);
  await flight.flySeconds(1);
  await pressControl('Map');
  const { map } = flight.platform;
  return {
    ...flight,
    map,
    getCamera: () => map.getLastRecord().camera,
    listProperties: sourceId =>
      map.listFeatures(sourceId).map(({ properties }) => properties),
    panTo(viewport) {
      act(() => map.getLastRecord().onPanStart());
      act(() => map.getLastRecord().onPanEnd(viewport));
    },
  };
}

function listRingRadiiNm(features) {
  return features.map(({ geometry }) =>
    Number(
      computeDistanceNm(
        getOwnShip(),
        convertToLatLon(geometry.coordinates[7]),
      ).toFixed(1),
    ),
  );
}

describe('targets', () => {
  test.each([
    ['traffic', TARGET_AHEAD, ['day_traffic_chevron']],
    ['a caution', CAUTION_TARGET, ['day_caution_frame', 'day_caution_chevron']],
    ['a warning', WARNING_TARGET, ['day_warning_frame', 'day_warning_chevron']],
    [
      'a target without a track',
      { ...TARGET_AHEAD, trackDeg: null },
      ['day_traffic_diamond'],
    ],
    [
      'ground traffic',
      { ...TARGET_AHEAD, isAirborne: false, gsKt: 10 },
      ['day_ground_chevron'],
    ],
  ])(
    'draws %s with its bundled symbol',
    async (_name, target, expectedIcons) => {
      const { flySeconds, listProperties } = await openMap();

      await flySeconds(1, target);

      const icons = [
        ...listProperties('upright-icons'),
        ...listProperties('chevrons'),
      ].map(({ icon }) => icon);
      expect(icons).toEqual(expectedIcons);
      expect(Object.keys(MAP_ICONS)).toEqual(expect.arrayContaining(icons));
    },
  );

  test('labels a target and draws its 60 s vector', async () => {
    const { flySeconds, listProperties, map } = await openMap();

    await flySeconds(1, {
      ...TARGET_AHEAD,
      altFt: 3500,
      vsFpm: -700,
      gsKt: 120,
    });

    expect(listProperties('labels')).toMatchObject([
      { altitude: '+05↓', name: 'N512KP', altitudeColor: COLORS.day.accent },
    ]);
    const [start, end] = map
      .listFeatures('vectors')[0]
      .geometry.coordinates.map(convertToLatLon);
    expect(computeDistanceNm(start, end)).toBeCloseTo(2);
  });

  test('draws a stale target grey and without a vector', async () => {
    const { flySeconds, listProperties } = await openMap();
    await flySeconds(1, TARGET_AHEAD);

    await flySeconds(10);

    expect(listProperties('chevrons')).toMatchObject([
      { icon: 'day_inactive_chevron' },
    ]);
    expect(listProperties('vectors')).toEqual([]);
  });

  test('draws at most 40 targets, with the threat on top', async () => {
    const { flySeconds, listProperties } = await openMap();
    const crowd = Array.from({ length: 60 }, (_, index) => ({
      ...TARGET_AHEAD,
      address: 0xa00000 + index,
      bearingDeg: index - 30,
    }));

    await flySeconds(1, WARNING_TARGET, ...crowd);

    expect(listProperties('chevrons')).toHaveLength(40);
    expect(listProperties('chevrons').at(-1).icon).toBe('day_warning_chevron');
  });

  test('draws the alert rings, and a bearingless target as a ring only', async () => {
    const { flySeconds, map } = await openMap();
    const ring = Array.from({ length: 8 }, (_, address) => ({
      address,
      bearingDeg: 45 * address,
      callsign: 'MODE S',
    }));

    await flySeconds(1, ...ring);

    expect(listRingRadiiNm(map.listFeatures('dashed-rings'))).toEqual([2]);
    expect(listRingRadiiNm(map.listFeatures('solid-rings'))).toEqual([1, 1.5]);
    expect(map.listFeatures('chevrons')).toEqual([]);
  });

  test('opens the sheet of a pressed target, and closes it on a press elsewhere', async () => {
    const { flySeconds, map } = await openMap();
    await flySeconds(1, TARGET_AHEAD);

    act(() => map.getLastRecord().onPress(getTarget()));
    expect(screen.getByRole('heading', { name: 'N512KP' })).toBeOnTheScreen();
    act(() => map.getLastRecord().onPress(getOwnShip()));

    expect(screen.queryByRole('heading', { name: 'N512KP' })).toBeNull();
  });

  test('centres on traffic when there has been no own position', async () => {
    const { sendTargets, advanceClock, platform } = await renderFlight();
    await pressControl('Map');

    sendTargets(TARGET_AHEAD);
    await advanceClock(500);

    expect(platform.map.listFeatures('chevrons')).toHaveLength(1);
    expect(screen.getByText('No own position')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('follows own-ship track up, and north up on request', async () => {
    const { flySeconds, getCamera } = await openMap({
      ownShip: { trackDeg: 90 },
    });
    await flySeconds(5);
    expect(getCamera()).toMatchObject({
      center: { lon: getOwnShip().lon },
      bearingDeg: 90,
    });

    await pressControl(/^Track up/);

    expect(getCamera().bearingDeg).toBe(0);
  });

  test('says that it is north up while there is no track', async () => {
    await openMap({ ownShip: { trackDeg: null, gsKt: 0 } });

    expect(screen.getByText('North up · no track yet')).toBeOnTheScreen();
  });

  test('sends no camera during a gesture', async () => {
    const { flySeconds, getCamera, map } = await openMap();

    act(() => map.getLastRecord().onPanStart());
    await flySeconds(1);

    expect(getCamera()).toBeNull();
  });

  test('stays where it was panned until it is recentred', async () => {
    const { flySeconds, getCamera, panTo } = await openMap();
    panTo(PANNED_VIEWPORT);
    await flySeconds(2);
    expect(getCamera()).toMatchObject(PANNED_VIEWPORT);

    await pressControl('Centre on my position');

    expect(getCamera().center.lat).toBe(getOwnShip().lat);
  });

  test('keeps following after a pinch and after the zoom buttons', async () => {
    const { flySeconds, getCamera, panTo } = await openMap();

    panTo({ ...getCamera(), zoom: 8 });
    await pressControl('Zoom in');
    await flySeconds(2);

    expect(getCamera()).toMatchObject({
      zoom: 9,
      center: { lat: getOwnShip().lat },
    });
  });

  test('stays at the last position when own-ship is lost', async () => {
    const { flySeconds, advanceClock, getCamera, map } = await openMap();
    await flySeconds(60);

    for (let index = 0; index < 10; index++) {
      await advanceClock(1000);
    }

    expect(map.listFeatures('own-ship')).toEqual([]);
    expect(getCamera().center.lat).toBeCloseTo(39.029, 2);
  });
});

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
