import { DEFAULT_START_EPOCH_MS as NOW } from '../../../dev/standins/simulatedClock';
import { computeFlightCategory } from '../../../src/features/weather/utils/conditions';
import {
  decodeTaf,
  findDeterioration,
  findPrevailingPeriod,
} from '../../../src/features/weather/utils/decodeTaf';
import { MS_PER_HOUR } from '../../../src/shared/utils/units';
import { buildReport } from './buildReport';

const PERIODS = decodeTaf(
  buildReport(`TAF.AMD KSFO 101745Z 1018/1118 29014KT P6SM BKN040
     TEMPO 1019/1021 2SM -RA
     FM110000 27008KT 5SM BR SCT020
     BECMG 1104/1106 OVC008
     PROB30 1110/1112 1/2SM FG=`),
);

function getCategory(period) {
  return period && computeFlightCategory(period.conditions);
}

test('gives each period its change type, times and category', () => {
  expect(
    PERIODS.map(period => [
      period.change,
      (period.startsAt - NOW) / MS_PER_HOUR,
      (period.endsAt - NOW) / MS_PER_HOUR,
      getCategory(period),
    ]),
  ).toEqual([
    ['FM', 0, 6, 'VFR'],
    ['TEMPO', 1, 3, 'IFR'],
    ['FM', 6, 24, 'MVFR'],
    ['BECMG', 10, 12, 'IFR'],
    ['PROB', 16, 18, 'LIFR'],
  ]);
});

test('a change group inherits the prevailing elements that it omits', () => {
  expect(PERIODS[4]).toMatchObject({
    probabilityPercent: 30,
    conditions: { ceilingFt: 800, wind: { directionDeg: 270, speedKt: 8 } },
  });
});

test.each([
  [-0.2, 'VFR', null],
  [2, 'VFR', 'IFR'],
  [3, 'VFR', null],
  [11, 'MVFR', 'IFR'],
  [12, 'IFR', null],
  [17, 'IFR', 'LIFR'],
])(
  '%d h after the start, %s prevails and the deterioration is %s',
  (hours, prevailing, deterioration) => {
    const epochMs = NOW + hours * MS_PER_HOUR;
    expect(getCategory(findPrevailingPeriod(PERIODS, epochMs))).toBe(
      prevailing,
    );
    expect(getCategory(findDeterioration(PERIODS, epochMs))).toBe(
      deterioration,
    );
  },
);

test('the remarks of a military TAF are not read as wind or visibility', () => {
  const periods = decodeTaf(
    buildReport(`TAF KNID 1018/1118 11008KT 9999 SKC QNH3022INS WND 29030KT AFT 1022
     TEMPO 1102/1104 BKN040 LAST NO AMDS AFT 1102 NEXT 1112=`),
  );
  expect(periods[0].conditions.wind.speedKt).toBe(8);
  expect(periods.map(getCategory)).toEqual(['VFR', 'VFR']);
});

test.each([
  'TAF KSFO NIL=',
  'TAF KSFO 101720Z 1018/1118 P6SM SKC FM999999 1SM=',
])('returns null for "%s"', rawText => {
  expect(decodeTaf(buildReport(rawText))).toBeNull();
});
