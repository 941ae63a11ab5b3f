import {
  computeFlightCategory,
  findMissingElement,
} from '../../../src/features/weather/utils/conditions';
import { decodeMetar } from '../../../src/features/weather/utils/decodeMetar';
import {
  formatAirData,
  formatCeiling,
  formatPhenomena,
  formatVisibility,
  formatWind,
} from '../../../src/features/weather/utils/formatConditions';
import { UNKNOWN_VALUE } from '../../../src/shared/utils/format';

function decodeGroups(groups) {
  return decodeMetar(`METAR KSFO 101756Z ${groups} 14/09 A3004=`);
}

test.each([
  ['1/2SM FG CLR', 'LIFR'],
  ['1 1/2SM BR SCT005', 'IFR'],
  ['10SM BKN030', 'MVFR'],
  ['29015KT', null],
  ['10SM BKN031', 'VFR'],
  ['10SM OVC010', 'MVFR'],
  ['10SM OVC009', 'IFR'],
  ['10SM OVC005', 'IFR'],
  ['10SM OVC004', 'LIFR'],
  ['10SM OVC000', 'LIFR'],
  ['10SM VV003', 'LIFR'],
  ['10SM FEW002 SCT004 BKN040', 'VFR'],
  ['6SM CLR', 'VFR'],
  ['5SM CLR', 'MVFR'],
  ['3SM CLR', 'MVFR'],
  ['2 3/4SM CLR', 'IFR'],
  ['1SM CLR', 'IFR'],
  ['M1SM CLR', 'LIFR'],
  ['1/16SM CLR', 'LIFR'],
  ['1 \n     1/2SM CLR', 'IFR'],
  ['4800 HZ SKC', 'MVFR'],
  ['11/2SM BR CLR', 'IFR'],
  ['21/4SM BR CLR', 'IFR'],
  ['10 SM CLR', 'VFR'],
  ['10SM BKN/// OVC008', 'IFR'],
  ['CAVOK', 'VFR'],
  ['10SM CLR RMK OVC002 1/2SM', 'VFR'],
])('the flight category of %j is %s', (groups, expectedCategory) => {
  expect(computeFlightCategory(decodeGroups(groups))).toBe(expectedCategory);
});

test.each([
  ['31012KT', '310° 12 kt'],
  ['28009G17KT 250V310', '280° 9G17'],
  ['VRB04KT', 'VRB 4 kt'],
  ['00000KT', 'Calm'],
  ['09010MPS', '090° 19 kt'],
  ['012005KT', UNKNOWN_VALUE],
])('the wind %s is shown as "%s"', (groups, expectedText) => {
  expect(formatWind(decodeGroups(groups).wind)).toBe(expectedText);
});

test.each([
  ['10SM', '10 SM'],
  ['P6SM', '6+ SM'],
  ['1 1/2SM', '1½ SM'],
  ['M1/4SM', '<¼ SM'],
  ['0SM', '0 SM'],
  ['9999', '6+ SM'],
  ['CLR', UNKNOWN_VALUE],
])('the visibility of %s is shown as "%s"', (groups, expectedText) => {
  expect(formatVisibility(decodeGroups(groups).visibility)).toBe(expectedText);
});

test.each([
  ['SCT010 BKN022 OVC040', '2,200 ft'],
  ['CLR', 'None'],
  ['BKN008CB', '800 ft'],
  ['BKN004///', '400 ft'],
  ['BKN040 OVC///', '4,000 ft'],
  ['BKN///', UNKNOWN_VALUE],
  ['BKN/// OVC050', UNKNOWN_VALUE],
  ['SCT004 VV///', UNKNOWN_VALUE],
  ['FEW002 OVC04', UNKNOWN_VALUE],
  ['FEW002 OVC0400', UNKNOWN_VALUE],
  ['10SM', UNKNOWN_VALUE],
])('the ceiling of %s is shown as "%s"', (groups, expectedText) => {
  expect(formatCeiling(decodeGroups(groups).ceilingFt)).toBe(expectedText);
});

test.each([
  ['10SM', 'ceiling'],
  ['BKN029', 'visibility'],
  ['10SM CLR', null],
  ['1/2SM', null],
  ['29015KT', null],
])(
  'the missing element that could lower the category of %s is %s',
  (groups, expectedElement) => {
    expect(findMissingElement(decodeGroups(groups))).toBe(expectedElement);
  },
);

test.each([
  ['05/', 5],
  ['M07/', -7],
  ['11///', 11],
])(
  'reads the temperature of %s, which has no dew point',
  (group, temperatureC) => {
    expect(
      decodeMetar(`METAR KSFO 101756Z 10SM CLR ${group} A3021=`),
    ).toMatchObject({ temperatureC, dewPointC: null });
  },
);

test('weather codes are shown as words', () => {
  expect(formatPhenomena(decodeGroups('-SHRA FZFG +TSGR'))).toBe(
    'Light rain showers, freezing fog, thunderstorm, heavy hail',
  );
});

test.each(['A2992=', 'Q1013='])(
  'decodes negative temperatures and a final %s',
  group => {
    const text = formatAirData(
      decodeMetar(`SPECI KSFO 101756Z M03/M10 ${group}`),
    );
    expect(text.replace(/\s/g, ' ')).toMatch(
      /^−3 °C · dew −10 °C · 29\.9[12] inHg$/,
    );
  },
);

test.each(['METAR KSFO NIL=', 'METAR KSFO 101756Z #?! ////'])(
  'returns null for "%s"',
  rawText => {
    expect(decodeMetar(rawText)).toBeNull();
  },
);
