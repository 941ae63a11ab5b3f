import { areOverlapping } from '../../../src/features/traffic/utils/screenGeometry';
import { findTappedTarget } from '../../../src/features/traffic/utils/findTappedTarget';
import { placeLabels } from '../../../src/features/traffic/utils/placeLabels';

const LAYOUT = {
  bounds: { x: 0, y: 0, width: 400, height: 400 },
  obstacles: [],
  measureLabel: (_target, hasName) =>
    hasName ? { width: 70, height: 36 } : { width: 36, height: 20 },
};

function buildPlotted(
  icaoHex,
  x,
  y,
  { alertLevel = 'none', rotationDeg = 0 } = {},
) {
  return {
    x,
    y,
    rotationDeg,
    vectorLength: 60,
    target: { icaoHex, alertLevel, kind: 'airborne', emergencyCode: 0 },
  };
}

function buildGrid(count, spacing) {
  return Array.from({ length: count }, (_, index) =>
    buildPlotted(
      `T${index}`,
      (index % 4) * spacing - 150,
      Math.floor(index / 4) * spacing - 150,
    ),
  );
}

function placeFirstLabel(plottedTargets, previous = new Map()) {
  return placeLabels(plottedTargets, LAYOUT, previous).get(
    plottedTargets[0].target.icaoHex,
  );
}

test('puts a label to the right of its symbol', () => {
  expect(placeFirstLabel([buildPlotted('A', 0, 0)]).side).toEqual({
    x: 1,
    y: 0,
  });
});

test('keeps a label off its own vector', () => {
  expect(
    placeFirstLabel([buildPlotted('A', 0, 0, { rotationDeg: 90 })]).side,
  ).toEqual({ x: -1, y: 0 });
});

test('keeps a label inside the display', () => {
  expect(placeFirstLabel([buildPlotted('A', 180, 0)]).side).toEqual({
    x: -1,
    y: 0,
  });
});

test('keeps the previous side while it is free', () => {
  const previous = placeLabels([buildPlotted('A', 180, 0)], LAYOUT, new Map());

  expect(placeFirstLabel([buildPlotted('A', 0, 0)], previous).side).toEqual({
    x: -1,
    y: 0,
  });
});

test('places no label over another', () => {
  const boxes = [
    ...placeLabels(buildGrid(10, 45), LAYOUT, new Map()).values(),
  ].map(({ box }) => box);

  expect(boxes.length).toBeGreaterThan(4);
  expect(
    boxes.filter(box =>
      boxes.some(other => other !== box && areOverlapping(box, other)),
    ),
  ).toEqual([]);
});

test('drops the names before any altitude when crowded', () => {
  const labels = placeLabels(buildGrid(12, 90), LAYOUT, new Map());

  expect([...labels.values()].map(({ hasName }) => hasName)).toEqual(
    Array(12).fill(false),
  );
});

test('keeps the names of the same targets on a larger display', () => {
  const bounds = { x: 0, y: 0, width: 800, height: 800 };

  const labels = placeLabels(
    buildGrid(12, 120),
    { ...LAYOUT, bounds },
    new Map(),
  );

  expect([...labels.values()].map(({ hasName }) => hasName)).toEqual(
    Array(12).fill(true),
  );
});

test('keeps a label off an obstacle', () => {
  const obstacles = [{ x: 50, y: 0, width: 56, height: 56 }];

  const labels = placeLabels(
    [buildPlotted('A', 0, 0)],
    { ...LAYOUT, obstacles },
    new Map(),
  );

  expect(labels.get('A').side).toEqual({ x: -1, y: 0 });
});

test('labels a threat across its own vector rather than over an obstacle', () => {
  const threat = buildPlotted('A', 0, 0, {
    alertLevel: 'warning',
    rotationDeg: 270,
  });
  const bounds = { x: 0, y: 0, width: 400, height: 40 };
  const obstacles = [{ x: 50, y: 0, width: 56, height: 56 }];

  const labels = placeLabels(
    [threat],
    { ...LAYOUT, bounds, obstacles },
    new Map(),
  );

  expect(labels.get('A').side).toEqual({ x: -1, y: 0 });
});

test('names a threat that other symbols surround', () => {
  const threat = buildPlotted('A', -105, -105, { alertLevel: 'warning' });

  expect(placeFirstLabel([threat, ...buildGrid(16, 30)]).hasName).toBe(true);
});

test.each([
  [{ x: 4, y: 0 }, 'A'],
  [{ x: 16, y: 0 }, 'B'],
  [{ x: 120, y: 0 }, null],
])('a tap at %j selects %s', (tap, expectedIcaoHex) => {
  expect(
    findTappedTarget(
      tap,
      [buildPlotted('A', 0, 0), buildPlotted('B', 20, 0)],
      new Map(),
    ),
  ).toBe(expectedIcaoHex);
});
