import { act, screen } from '@testing-library/react-native';

import { MAP_ICONS } from '../../../src/shared/assets/map';
import { COLORS } from '../../../src/shared/theme/colors';
import { computeDistanceNm } from '../../../src/shared/utils/geodesy';
import { convertToLatLon } from '../../../src/shared/utils/geoJson';
import { getOwnShip, openMap, TARGET_AHEAD } from '../../support/openMap';
import { pressControl } from '../../support/renderApp';
import { renderFlight } from '../../support/renderFlight';
import {
  CAUTION_TARGET,
  getTarget,
  WARNING_TARGET,
} from '../../support/startFlight';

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
])('draws %s with its bundled symbol', async (_name, target, expectedIcons) => {
  const { flySeconds, listProperties } = await openMap();

  await flySeconds(1, target);

  const icons = [
    ...listProperties('upright-icons'),
    ...listProperties('chevrons'),
  ].map(({ icon }) => icon);
  expect(icons).toEqual(expectedIcons);
  expect(Object.keys(MAP_ICONS)).toEqual(expect.arrayContaining(icons));
});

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

test('draws a crowd partly as dots, with the threat on top', async () => {
  const { flySeconds, listProperties } = await openMap();
  const crowd = Array.from({ length: 60 }, (_, index) => ({
    ...TARGET_AHEAD,
    address: 0xa00000 + index,
    bearingDeg: index - 30,
  }));

  await flySeconds(1, WARNING_TARGET, ...crowd);

  expect(listProperties('dots').length).toBeGreaterThan(0);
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

test('opens the sheet of a target that a screen reader activates', async () => {
  const { flySeconds } = await openMap();
  await flySeconds(1, TARGET_AHEAD);

  act(() =>
    screen
      .getByLabelText(/^On the map: N512KP · 12 o’clock/)
      .props.onAccessibilityAction(),
  );

  expect(screen.getByRole('heading', { name: 'N512KP' })).toBeOnTheScreen();
});

test('centres on traffic when there has been no own position', async () => {
  const { sendTargets, advanceClock, platform } = await renderFlight();
  await pressControl('Map');

  sendTargets(TARGET_AHEAD);
  await advanceClock(500);

  expect(platform.map.listFeatures('chevrons')).toHaveLength(1);
  expect(screen.getByText('No own position')).toBeOnTheScreen();
});
