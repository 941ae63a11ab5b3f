import {
  buildAltitudeField,
  buildSpeedField,
  buildTemperatureField,
  buildTimeField,
} from '../../../src/features/calculator/utils/calculators/commonFields';
import { buildFieldSchema } from '../../../src/features/calculator/utils/fieldSchema';

const FIELDS = {
  speed: buildSpeedField('Speed'),
  feet: buildAltitudeField('Elevation', 25_000),
  celsius: buildTemperatureField({ temperature: 'celsius' }),
  time: buildTimeField(),
  gallons: { min: 0, max: 9999 },
  runway: { min: 1, max: 36, format: 'integer' },
};

function parseText(fieldName, text) {
  return buildFieldSchema(FIELDS[fieldName]).safeParse(text);
}

test.each([
  ['speed', '1,5', 1.5],
  ['speed', '1.5', 1.5],
  ['speed', ' 90 ', 90],
  ['speed', '090', 90],
  ['speed', ' ', null],
  ['feet', '5,500', 5500],
  ['feet', '5 500', 5500],
  ['feet', '-210', -210],
  ['feet', '5.5120', 5.512],
  ['gallons', '1.250', 1.25],
  ['celsius', '-12', -12],
  ['celsius', '−12,5', -12.5],
  ['time', '90', 90],
  ['time', '1:30', 90],
  ['time', ':45', 45],
  ['time', '0:12:30', 12.5],
])('a %s field reads "%s" as %s', (fieldName, text, expectedValue) => {
  expect(parseText(fieldName, text)).toEqual({
    success: true,
    data: expectedValue,
  });
});

test.each([
  'abc',
  '1e2',
  '0x10',
  'Infinity',
  'NaN',
  '1..5',
  '1,2,3',
  '9 0',
  '1:30',
  '-',
  '0',
  '-5',
  '1001',
])('a speed field rejects "%s" and gives its range', text => {
  expect(parseText('speed', text).error.issues).toMatchObject([
    { message: 'Enter a number from 1 to 1,000.' },
  ]);
});

test.each([
  ['feet', '5.500', 'Write 5500 or 5.5, whichever you mean.'],
  ['feet', '5.512', 'Write 5512 or 5.5120, whichever you mean.'],
  ['feet', '10.000', 'Write 10000 or 10, whichever you mean.'],
  ['gallons', '1,250', 'Write 1250 or 1.25, whichever you mean.'],
  ['runway', '9.5', 'Enter a whole number from 1 to 36.'],
  ['time', '1:75', /up to 24:00/],
  ['time', '1:3', /up to 24:00/],
  ['time', '0:00', /above 0/],
])('a %s field rejects "%s"', (fieldName, text, expectedMessage) => {
  expect(parseText(fieldName, text).error.issues[0].message).toMatch(
    expectedMessage,
  );
});
