import * as format from '../../../src/shared/utils/format';

test.each([
  ['formatNumber', 1234567.4, '1,234,567'],
  ['formatNumber', -1200, '−1,200'],
  ['formatNumber', -0.2, '0'],
  ['formatNumber', null, '– –'],
  ['formatSignedNumber', 400, '+400'],
  ['formatSignedNumber', 0.2, '0'],
  ['formatAltitudeHundreds', 500, '+05'],
  ['formatAltitudeHundreds', -1250, '−13'],
  ['formatAltitudeHundreds', -25, '00'],
  ['formatDistanceNm', 9.94, '9.9'],
  ['formatDistanceNm', 9.96, '10'],
  ['formatDegrees', 42, '042°'],
  ['formatDegrees', -0.3, '360°'],
  ['formatHoursMinutes', 3_999_000, '1:06'],
  ['formatMinutesSeconds', 101_500, '1:42'],
  ['formatCoordinates', { lat: -33.946, lon: 151.177 }, '33.95S 151.18E'],
])('%s(%j) is "%s"', (functionName, value, expectedText) => {
  expect(format[functionName](value)).toBe(expectedText);
});
