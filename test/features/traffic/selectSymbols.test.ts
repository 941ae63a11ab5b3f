import {
  MAX_SYMBOL_COUNT,
  selectSymbols,
} from '../../../src/features/traffic/utils/selectSymbols';

function buildPlotted(icaoHex, x, y, fields = {}) {
  return {
    x,
    y,
    target: {
      icaoHex,
      distanceNm: 5,
      relAltFt: 1000,
      alertLevel: 'none',
      kind: 'airborne',
      emergencyCode: 0,
      ...fields,
    },
  };
}

/** As many targets as there are symbols, none of which overlap. */
const CROWD = Array.from({ length: MAX_SYMBOL_COUNT }, (_, index) =>
  buildPlotted(`T${index}`, 40 * index, 100),
);

function isSymbol(plotted, { selectedIcaoHex = null, previous = [] } = {}) {
  return selectSymbols(
    [...CROWD, plotted],
    selectedIcaoHex,
    new Set(previous),
  ).symbols.includes(plotted);
}

test('gives every target a symbol up to the limit, even where they overlap', () => {
  const targets = CROWD.map(plotted => ({ ...plotted, x: 0 }));

  expect(selectSymbols(targets, null, new Set())).toEqual({
    symbols: targets,
    dots: [],
  });
});

test('draws a target beyond the limit as a dot', () => {
  const distant = buildPlotted('A', 0, 0, { distanceNm: 15 });

  expect(selectSymbols([...CROWD, distant], null, new Set())).toEqual({
    symbols: CROWD,
    dots: [distant],
  });
});

test.each([
  ['a farther target at own altitude', true, { distanceNm: 6, relAltFt: 0 }],
  ['a nearer target far above', false, { distanceNm: 1, relAltFt: 6000 }],
  ['a nearer target on the ground', false, { distanceNm: 1, kind: 'ground' }],
  ['a nearer stale target', false, { distanceNm: 1, stale: true }],
  ['a distant converging target', true, { distanceNm: 15, converging: true }],
  ['a distant emergency', true, { distanceNm: 15, emergencyCode: 1 }],
])('in a crowd, %s has a symbol: %s', (_name, expectedIsSymbol, fields) => {
  expect(isSymbol(buildPlotted('A', 0, 0, fields))).toBe(expectedIsSymbol);
});

test('gives the selected target a symbol', () => {
  const distant = buildPlotted('A', 0, 0, { distanceNm: 15 });

  expect(isSymbol(distant, { selectedIcaoHex: 'A' })).toBe(true);
});

test('keeps a symbol whose separation has become slightly greater than the others', () => {
  const plotted = buildPlotted('A', 0, 0, { distanceNm: 5.5 });

  expect(isSymbol(plotted, { previous: ['A'] })).toBe(true);
});

test('draws as a dot a target that would overlap a threat', () => {
  const threat = buildPlotted('A', 0, 0, { alertLevel: 'warning' });
  const neighbor = buildPlotted('B', 10, 0, { distanceNm: 1 });

  expect(
    selectSymbols([threat, neighbor, ...CROWD], null, new Set()).dots,
  ).toContain(neighbor);
});

test('gives every threat a symbol, beyond the limit', () => {
  const threats = Array.from({ length: 50 }, (_, index) =>
    buildPlotted(`T${index}`, 0, 0, { alertLevel: 'caution' }),
  );

  expect(selectSymbols(threats, null, new Set()).symbols).toEqual(threats);
});

test('draws coincident dots once', () => {
  const distant = ['A', 'B'].map(icaoHex =>
    buildPlotted(icaoHex, 0, 0, { distanceNm: 15 }),
  );

  expect(
    selectSymbols([...CROWD, ...distant], null, new Set()).dots,
  ).toHaveLength(1);
});
