import { computeMapLayout } from '../../../src/features/map/utils/mapLayout';

const INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const PORTRAIT_LAYOUT = computeMapLayout(
  { width: 400, height: 800 },
  { width: 400, height: 180 },
  INSETS,
  false,
);

test('in portrait centres the camera under the top bar', () => {
  expect(PORTRAIT_LAYOUT).toMatchObject({
    padding: { top: 200, left: 0 },
    viewBox: { x: expect.closeTo(0), y: -100, width: 400, height: 800 },
  });
});

test('in landscape centres the camera beside the top bar', () => {
  expect(
    computeMapLayout(
      { width: 800, height: 400 },
      { width: 300, height: 120 },
      INSETS,
      true,
    ),
  ).toMatchObject({
    padding: { top: 20, left: 300 },
    viewBox: { x: -150, y: -10 },
  });
});

test('lists the top bar, the button column and the zoom control as covered', () => {
  expect(PORTRAIT_LAYOUT.coveredBoxes).toEqual([
    { x: expect.closeTo(0), y: -400, width: 400, height: 200 },
    { x: 160, y: 188, width: 56, height: 192 },
    { x: -160, y: 160, width: 56, height: 112 },
  ]);
});
