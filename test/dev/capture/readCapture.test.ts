import { gzipSync } from 'node:zlib';

import { parseCapture } from '../../../dev/capture/parseCapture';
import { readCapture } from '../../../dev/capture/readCapture';
import { writeTemporaryFile } from '../temporaryFiles';

const LINES = [
  '# start 2027-03-04T05:06:07Z',
  '0\t7eCC0707cc7e',
  '# A comment',
  '500\t{"lat":39.0,"lon":-98.0,"altFt":3000,"gsKt":95}',
  '30000\t',
  '',
];

const EXPECTED_CAPTURE = {
  startEpochMs: Date.parse('2027-03-04T05:06:07Z'),
  events: [
    { t: 0, datagram: Uint8Array.of(0x7e, 0xcc, 7, 7, 0xcc, 0x7e) },
    {
      t: 500,
      fix: { lat: 39, lon: -98, mslAltFt: 3000, gsKt: 95, trackDeg: null },
    },
    { t: 30_000 },
  ],
};

test.each([
  ['plain text', LINES.join('\n')],
  ['gzip', gzipSync(LINES.join('\n'))],
  ['CRLF line ends and a byte order mark', `\uFEFF${LINES.join('\r\n')}`],
])('reads a capture with %s', (_title, content) => {
  expect(readCapture(writeTemporaryFile('capture', content))).toEqual(
    EXPECTED_CAPTURE,
  );
});

test.each([
  ['7e00', 'expected milliseconds'],
  ['-5\t7e', 'expected milliseconds'],
  ['200\t7e0', 'payload is neither'],
  ['200\t7ezz', 'payload is neither'],
  ['200\t{"lat":91,"lon":0}', 'fix field lat'],
  ['200\t{"lat":', 'JSON'],
  ['99\t7e', 'time decreases: t=99, previous t=100'],
  ['# start yesterday', 'start is not an ISO 8601 date'],
])('the error for %j has its line number and cause', (line, expectedCause) => {
  expect(() => parseCapture(`100\t\n\n${line}`, 'a.tsv')).toThrow(
    new RegExp(`^a.tsv, line 3: .*${expectedCause}`),
  );
});

test('the error for a truncated gzip file has its path', () => {
  const filePath = writeTemporaryFile(
    'cut.gz',
    gzipSync(LINES.join('\n')).subarray(0, 30),
  );
  expect(() => readCapture(filePath)).toThrow(`Cannot read ${filePath}`);
});
