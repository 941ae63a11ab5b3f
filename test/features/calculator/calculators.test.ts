import fc from 'fast-check';

import { TROPOPAUSE_FT } from '../../../src/features/calculator/utils/atmosphere';
import { CALCULATOR_FACTORIES } from '../../../src/features/calculator/utils/calculators';
import { parseNumberText } from '../../../src/shared/utils/parseNumberText';
import { useCalculatorStore } from '../../../src/store/calculatorStore';

const SELECTION = useCalculatorStore.getInitialState();

/** `texts` are in the order of the form. */
function solveTexts(name, texts, selection = SELECTION) {
  const calculator = CALCULATOR_FACTORIES[name](selection);
  const entries = Object.keys(calculator.fields).map((fieldName, index) => [
    fieldName,
    texts[index] ?? '',
  ]);
  const solution = calculator.solveTexts(Object.fromEntries(entries));
  return { ...solution, values: solution.answers.map(({ value }) => value) };
}

test.each([
  ['time', ['150', '100', ''], ['1 h 30 min'], /^150.0 NM at 100 kt/],
  ['time', ['25', '120', ''], ['12 min 30 s'], /takes 12 min 30 s$/],
  ['time', ['119.9', '60', ''], ['2 h 0 min'], /takes/],
  ['time', ['150', '', '1:30'], ['100'], /takes/],
  ['time', ['', '100', '90'], ['150.0'], /takes/],
  ['time', ['150', '', ''], ['– –'], /any two/],
  ['time', ['150', '100', '60'], ['– –'], /^Empty the field/],
  ['fuel', ['8,5', '2:00', ''], ['17.0', '– –'], /No allowance/],
  ['fuel', ['9', '', '40'], ['– –', '4:26'], /No allowance/],
  ['fuel', ['8', '2:30', '40'], ['20.0', '5:00'], /20.0 gal \(2:30\)/],
  ['fuel', ['8.5', '2:30', '40'], ['21.3', '4:42'], /18.7 gal \(2:12\)/],
  [
    'fuel',
    ['8.2', '1:00', '12.3'],
    ['8.2', '1:30'],
    /^Reserve.*4.1 gal \(0:30\)/,
  ],
  ['fuel', ['10', '1:00', '14.9'], ['10.0', '1:29'], /^Low reserve.*\(0:29\)/],
  ['fuel', ['8.2', '3:00', '24.6'], ['24.6', '3:00'], /^Low reserve.* 0.0 gal/],
  ['fuel', ['10', '1:00', '9.97'], ['10.0', '0:59'], /0.1 gal short/],
  ['fuel', ['8', '2:30', '18'], ['20.0', '2:15'], /2.0 gal short/],
  [
    'wind',
    ['090', '120', '045', '40'],
    ['076°', '88'],
    /^Correct 14° left · 28 kt headwind$/,
  ],
  [
    'wind',
    ['0', '100', '180', '20'],
    ['360°', '120'],
    /^No correction · 20 kt tailwind$/,
  ],
  ['wind', ['0', '40', '90', '50'], ['– –', '– –'], /^No solution/],
  [
    'density',
    ['8000', '', '18'],
    ['10,145', '8,000'],
    /taken as pressure altitude/,
  ],
  ['density', ['5,883', '30.10', ''], ['– –', '5,718'], /^Enter/],
  ['density', ['0', '', '-20'], ['−4,494', '0'], /taken as/],
  ['density', ['8000', '2992', '18'], ['– –', '– –'], /^Finish or correct/],
  ['crosswind', ['03', '060', '20'], ['10', '17'], /^From the right$/],
  [
    'crosswind',
    ['17', '140', '25', '36'],
    ['13', '22'],
    /^From the left · 18 kt in gusts/,
  ],
  [
    'crosswind',
    ['17', '140', '25', '20'],
    ['– –', '– –'],
    /^Finish or correct/,
  ],
  ['airspeed', ['110', '8,000', '18'], ['128', '0.19'], /^ISA \+19 °C/],
  ['conversion', ['100'], ['115.08', '185.20'], /^From 100 NM$/],
])('%s solves %j as %j', (name, texts, expectedValues, expectedNote) => {
  const { values, note } = solveTexts(name, texts);
  expect(values).toEqual(expectedValues);
  expect(note).toMatch(expectedNote);
});

test('a wind from behind is labelled as a tailwind', () => {
  expect(solveTexts('crosswind', ['09', '270', '10']).answers[1]).toMatchObject(
    { label: 'Tailwind', value: '10' },
  );
});

test('the wind direction for a runway is labelled as magnetic', () => {
  const { fields } = CALCULATOR_FACTORIES.crosswind(SELECTION);
  expect(fields.windFromDeg.unit).toBe('°M');
});

test('the highest valid density altitude is below the tropopause', () => {
  const { fields } = CALCULATOR_FACTORIES.density(SELECTION);
  const limits = [
    fields.elevationFt.max,
    fields.altimeter.min,
    fields.temperature.max,
  ];
  const [densityAltitude] = solveTexts('density', limits.map(String)).values;
  expect(parseNumberText(densityAltitude)).toBeLessThan(TROPOPAUSE_FT);
});

test('density altitude takes hectopascals and Fahrenheit', () => {
  const units = {
    ...SELECTION.units,
    pressure: 'hPa',
    temperature: 'fahrenheit',
  };
  expect(
    solveTexts('density', ['5883', '1019.3', '70'], { ...SELECTION, units })
      .values,
  ).toEqual(['7,710', '5,718']);
});

test.each(Object.keys(CALCULATOR_FACTORIES))(
  '%s shows no NaN or Infinity at the limits of its fields',
  name => {
    const fields = Object.values(CALCULATOR_FACTORIES[name](SELECTION).fields);
    const texts = fields.map(({ min, max }) =>
      fc.constantFrom('', '0', '90', '1e999', String(min), String(max)),
    );
    fc.assert(
      fc.property(fc.tuple(...texts), fieldTexts => {
        const { values, note } = solveTexts(name, fieldTexts);
        expect([...values, note].join()).not.toMatch(
          /NaN|Infinity|e\+|undefined/,
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  },
);
