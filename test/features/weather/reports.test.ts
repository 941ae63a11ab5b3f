import { DEFAULT_START_EPOCH_MS as NOW } from '../../../dev/standins/simulatedClock';
import {
  formatAge,
  formatRawText,
} from '../../../src/features/weather/utils/formatReport';
import { parseReportHeader } from '../../../src/features/weather/utils/parseReportHeader';
import {
  computeAgeMs,
  isReportCurrent,
} from '../../../src/features/weather/utils/reportAge';
import { selectNewestReports } from '../../../src/features/weather/utils/reportOrder';
import {
  buildReportRows,
  filterReportRows,
} from '../../../src/features/weather/utils/reportRows';
import { MS_PER_MINUTE } from '../../../src/shared/utils/units';
import { buildReport } from './buildReport';

describe('parseReportHeader', () => {
  test.each([
    ['METAR KSFO 101756Z 29015KT', 'METAR', false],
    ['SPECI KSFO 101756Z 29015KT', 'METAR', true],
    ['METAR KSFO 101756Z COR 29015KT', 'METAR', true],
    ['TAF KSFO 101756Z 1018/1124 29015KT', 'TAF', false],
    ['TAF.AMD KSFO 101756Z 1018/1124 29015KT', 'TAF', true],
    ['TAF COR KSFO 101756Z 1018/1124 29015KT', 'TAF', true],
    ['TAF.COR KSFO 101756Z 1018/1124 29015KT', 'TAF', true],
    ['TAF KSFO 101756ZAM 101818 29015KT', 'TAF', true],
  ])('reads "%s"', (rawText, kind, isRevision) => {
    expect(parseReportHeader(rawText, NOW)).toMatchObject({
      station: 'KSFO',
      kind,
      isRevision,
      issuedAt: Date.parse('2027-01-10T17:56Z'),
    });
  });

  test('reads a validity that ends at hour 24, with no issue time', () => {
    expect(parseReportHeader('TAF KNID 1018/1124 11008KT', NOW)).toMatchObject({
      issuedAt: null,
      validity: { startsAt: NOW, endsAt: Date.parse('2027-01-12T00:00Z') },
    });
  });

  test.each([
    ['312355', '2027-01-01T00:05Z', '2026-12-31T23:55Z'],
    ['010000', '2027-02-28T23:58Z', '2027-03-01T00:00Z'],
    ['311200', '2027-03-01T00:00Z', '2027-03-31T12:00Z'],
  ])('dates %sZ, received at %s, to %s', (time, received, expected) => {
    const header = parseReportHeader(
      `METAR KSFO ${time}Z`,
      Date.parse(received),
    );
    expect(header.issuedAt).toBe(Date.parse(expected));
  });

  test.each(['321200', '001200', '102500', '101260'])(
    'rejects the time %sZ',
    time => {
      expect(parseReportHeader(`METAR KSFO ${time}Z`, NOW).issuedAt).toBeNull();
    },
  );

  test.each([
    'PIREP KFAT 101725Z FAT UA',
    'WINDS BCE 110000Z FT',
    'METAR NIL=',
    'TAF',
  ])('returns null for "%s"', rawText =>
    expect(parseReportHeader(rawText, NOW)).toBeNull(),
  );
});

describe('selectNewestReports', () => {
  test.each([
    ['METAR KSFO 101656Z 10SM', 'SPECI KSFO 101712Z 2SM'],
    ['TAF KSFO 101720Z 1018/1124 P6SM', 'TAF.AMD KSFO 101745Z 1018/1124 2SM'],
    ['METAR KSFO 101756Z 10SM', 'METAR KSFO 101756Z COR 1SM'],
    ['TAF KNID 1015/1115 9999', 'TAF.AMD KNID 1017/1115 4800'],
  ])(
    'prefers to "%s" the later "%s", in either order of reception',
    (older, newer) => {
      for (const texts of [
        [older, newer],
        [newer, older],
      ]) {
        const reports = texts.map((text, index) =>
          buildReport(text, NOW + index),
        );
        expect(selectNewestReports(reports).map(row => row.rawText)).toEqual([
          newer,
        ]);
      }
    },
  );
});

describe('age', () => {
  test.each([
    ['METAR KSFO 101753Z', '7 min old', true],
    ['METAR KSFO 101645Z', '1 h 15 min old', true],
    ['METAR KSFO 101644Z', '1 h 16 min old', false],
    ['METAR KSFO 101802Z', '0 min old', true],
    ['METAR KSFO 102000Z', 'Age unknown', false],
    ['METAR KSFO 081800Z', 'Over a day old', false],
    ['TAF KSFO 101120Z 1012/1118', '6 h 40 min old', true],
    ['TAF KSFO 101120Z 1012/1018', '6 h 40 min old', false],
  ])('"%s" is "%s"; current: %s', (rawText, expectedAge, isCurrent) => {
    const report = buildReport(rawText);
    expect(formatAge(computeAgeMs(report, NOW))).toBe(expectedAge);
    expect(isReportCurrent(report, NOW)).toBe(isCurrent);
  });

  test('runs from reception where the report has no time', () => {
    const report = buildReport('TAF KNID 1015/1115', NOW - MS_PER_MINUTE);
    expect(computeAgeMs(report, NOW)).toBe(MS_PER_MINUTE);
  });
});

describe('rows', () => {
  const reports = [
    'TAF KSFO',
    'METAR QQQQ',
    'METAR KOAK',
    'METAR KSFO',
    'METAR KSQL',
  ].map(prefix => buildReport(`${prefix} 101756Z`));
  const listKeys = rows => rows.map(row => row.key);

  test('are nearest first, with unknown stations last', () => {
    const rows = buildReportRows(reports, { lat: 37.51, lon: -122.25 });
    expect(listKeys(rows)).toEqual([
      'KSQL METAR',
      'KSFO METAR',
      'KSFO TAF',
      'KOAK METAR',
      'QQQQ METAR',
    ]);
    expect(rows[1].stationName).toMatch(/San Francisco/);
    expect(rows[1].distanceNm).toBeCloseTo(8.8, 0);
  });

  test('are alphabetical with no position', () => {
    expect(listKeys(buildReportRows(reports, null))).toEqual([
      'KOAK METAR',
      'KSFO METAR',
      'KSFO TAF',
      'KSQL METAR',
      'QQQQ METAR',
    ]);
  });

  test.each([
    [' sfo ', 'all', ['KSFO METAR', 'KSFO TAF']],
    ['', 'TAF', ['KSFO TAF']],
    ['oak', 'TAF', []],
    ['.*', 'all', []],
  ])('are filtered by "%s" and kind %s', (stationText, kind, expectedKeys) => {
    const rows = buildReportRows(reports, null);
    expect(listKeys(filterReportRows(rows, { stationText, kind }))).toEqual(
      expectedKeys,
    );
  });
});

test('formatRawText puts each forecast period on its own line', () => {
  expect(
    formatRawText(
      'TAF KSFO P6SM\n     SKC FM110100 5SM PROB30 TEMPO 1102/1104 1SM=',
    ),
  ).toBe('TAF KSFO P6SM SKC\nFM110100 5SM\nPROB30 TEMPO 1102/1104 1SM=');
});
