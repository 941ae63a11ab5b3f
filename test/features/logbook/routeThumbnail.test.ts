import { buildRouteThumbnail } from '../../../src/features/logbook/utils/routeThumbnail';

test.each([
  ['no position', [], ''],
  ['one position', [[10, 10]], '50,50'],
  [
    'a straight route north',
    [
      [10, 10],
      [10.5, 10],
      [11, 10],
    ],
    '50,100 50,0',
  ],
  [
    'a degree of longitude at 60 N as half a degree of latitude',
    [
      [60, 0],
      [61, 1],
    ],
    '25,100 75,0',
  ],
  [
    'a route east across the antimeridian',
    [
      [0, 179.5],
      [0, -179.5],
    ],
    '0,50 100,50',
  ],
])('buildRouteThumbnail draws %s', (_title, positions, expectedPoints) => {
  expect(
    buildRouteThumbnail(positions.map(([lat, lon]) => ({ lat, lon }))),
  ).toBe(expectedPoints);
});
