import fc from 'fast-check';

import {
  encodeDlacRecord,
  encodeProductFrame,
  encodeUplinkPayload,
  packDlacCodes,
} from '../../../dev/simulator/weather/encodeUplink';
import { decodeUplink } from '../../../src/features/weather/utils/decodeUplink';

const METAR = 'METAR KSFO 101756Z 29015KT 10SM BKN022 14/09 A3004=';
const METAR_DATA = encodeDlacRecord(METAR);
const METAR_FRAME = encodeProductFrame(METAR_DATA);

function decodeFrames(...frames) {
  return decodeUplink(encodeUplinkPayload(frames.flat()));
}

test('decodes the example frame of the GDL 90 interface specification', () => {
  const frame = Buffer.from(
    '2180067441905011a02d3305832db0e70c1a04d832d71cf1d60c38c30d8b5204364cd806157c36c2008b3b1cb079c146370d30c205920b0ccb5204364cd8130d4cb5c3d79d',
    'hex',
  );
  expect(decodeFrames([...frame])).toEqual([
    'TAF KSLE 260900ZAM 251315 08006KT P6SM FEW060 BKN120\n     FM0400 VRB03KT P6SM SCT250=',
  ]);
});

test('skips frames of other products and other types', () => {
  const radarFrame = encodeProductFrame(METAR_DATA, 63);
  const statusFrame = [...METAR_FRAME];
  statusFrame[1] |= 15;
  expect(decodeFrames(radarFrame, statusFrame, METAR_FRAME)).toEqual([METAR]);
});

test('skips a segmented APDU', () => {
  const segment = [...METAR_FRAME];
  segment[3] |= 0x02;
  expect(decodeFrames(segment)).toEqual([]);
});

test('skips an uplink whose application data is flagged invalid', () => {
  const payload = encodeUplinkPayload(METAR_FRAME);
  payload[6] = 0;
  expect(decodeUplink(payload)).toEqual([]);
});

test.each([
  [1, 1],
  [2, 1],
  [3, 2],
])(
  'finds the text after a header with time option %i',
  (option, extraByteCount) => {
    const frame = encodeProductFrame([
      ...new Array(extraByteCount).fill(0xff),
      ...METAR_DATA,
    ]);
    frame[3] |= option >> 1;
    frame[4] |= (option & 1) << 7;
    expect(decodeFrames(frame)).toEqual([METAR]);
  },
);

test('keeps the frames before one whose length overruns the payload', () => {
  expect(
    decodeFrames(METAR_FRAME, [0xff, 0x80, ...METAR_FRAME.slice(2)]),
  ).toEqual([METAR]);
});

test.each(['A', 'AB', 'ABC', 'ABCD'])(
  'starts the record after "%s" on a byte boundary',
  text => {
    const frame = encodeProductFrame([
      ...encodeDlacRecord(text),
      ...METAR_DATA,
    ]);
    expect(decodeFrames(frame)).toEqual([text, METAR]);
  },
);

test.each([
  ['a tab count as spaces', [1, 28, 3, 2, 29], 'A   B'],
  [
    'a tab count that equals the separator code',
    [1, 28, 29, 2],
    `A${' '.repeat(29)}B`,
  ],
  ['a record that ends with its frame', [1, 2, 3, 4], 'ABCD'],
  ['a record that ends at the end-of-text code', [1, 0, 2, 3], 'A'],
])('decodes %s', (_, codes, expectedText) => {
  const frame = encodeProductFrame(packDlacCodes(codes));
  expect(decodeFrames(frame, METAR_FRAME)).toEqual([expectedText, METAR]);
});

test('does not throw on a truncated or corrupted payload', () => {
  const corruptions = fc.array(fc.tuple(fc.nat(80), fc.nat(255)));
  fc.assert(
    fc.property(corruptions, fc.nat(432), (changes, length) => {
      const payload = encodeUplinkPayload(METAR_FRAME);
      changes.forEach(([offset, byte]) => (payload[offset] = byte));
      expect(() => decodeUplink(payload.subarray(0, length))).not.toThrow();
    }),
    { seed: 1, numRuns: 500 },
  );
});
