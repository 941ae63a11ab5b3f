import fc from 'fast-check';

import { computeBitwiseCrc } from '../../../dev/simulator/gdl90';
import { computeCrc } from '../../../src/features/receiver/utils/crc';
import { parseHex } from '../../support/decodeMessages';

test.each([
  ['ASCII 123456789', '313233343536373839', 0xbeef],
  ['the ICD heartbeat', '008141dbd00802', 0x8bb3],
  [
    'the ICD traffic report',
    '1400ab45491fef15a889780f09a907b00120014e3832355620202000',
    0xd657,
  ],
])('computes the GDL90 CRC, not XMODEM, of %s', (_, hex, expectedCrc) => {
  const bytes = parseHex(hex);
  expect(computeCrc(bytes, 0, bytes.length)).toBe(expectedCrc);
});

test('equals bitwise long division for any range of bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 4, maxLength: 60 }), bytes => {
      expect(computeCrc(bytes, 1, bytes.length - 2)).toBe(
        computeBitwiseCrc(bytes.subarray(1, -2)),
      );
    }),
    { seed: 90 },
  );
});
