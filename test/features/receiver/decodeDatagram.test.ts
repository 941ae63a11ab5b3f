import fc from 'fast-check';

import {
  concatFrames,
  encodeFrame,
  encodeGeometricAltitude,
  encodeTrafficReport,
} from '../../../dev/simulator/gdl90';
import { MessageId } from '../../../src/features/receiver/utils/messageFormats';
import { decodeMessages, parseHex } from '../../support/decodeMessages';

const FIRST_FRAME = encodeGeometricAltitude({ altFt: 100 });
/** 630 ft is 0x7E on the wire, so this frame has an escape. */
const LAST_FRAME = encodeGeometricAltitude({ altFt: 630 });

function decodeBetweenValidFrames(bytes) {
  const { messages, counts } = decodeMessages(
    concatFrames([FIRST_FRAME, bytes, LAST_FRAME]),
  );
  return { values: messages.map(({ value }) => value), counts };
}

test.each([
  ['a wrong CRC', parseHex('7e008141dbd00802b38c7e')],
  ['an XMODEM CRC', parseHex('7e008141dbd00802da507e')],
  ['a trailing escape byte', parseHex('7e008141dbd00802b38b7d7e')],
  ['a truncated frame', parseHex('7e1400ab45491f')],
  ['a lone message ID', parseHex('7e007e')],
  ['a short message with a valid CRC', encodeFrame([0x14, 1, 2, 3])],
  ['an oversized frame', encodeFrame([0x14, ...Array(50_000).fill(0x7d)])],
])('rejects %s and decodes its neighbours', (_, bytes) => {
  const { values, counts } = decodeBetweenValidFrames(bytes);
  expect(values).toEqual([100, 630]);
  expect(counts).toMatchObject({ validFrameCount: 2, rejectedFrameCount: 1 });
});

test('counts an unused ID as neither valid nor rejected', () => {
  const { counts } = decodeBetweenValidFrames(encodeFrame([0x26, 1, 2, 3]));
  expect(counts).toMatchObject({ validFrameCount: 2, rejectedFrameCount: 0 });
  expect(counts.countsById[0x26]).toBe(1);
});

test('decodes frames that share one flag', () => {
  const { counts } = decodeMessages(
    concatFrames([FIRST_FRAME, LAST_FRAME.subarray(1)]),
  );
  expect(counts.validFrameCount).toBe(2);
});

test.each([
  ['the opening flag', FIRST_FRAME.subarray(1)],
  ['the closing flag', FIRST_FRAME.subarray(0, -1)],
  ['both flags, whose zero bytes pass the CRC', new Uint8Array(9)],
])('rejects bytes that lack %s', (_, bytes) => {
  expect(decodeMessages(bytes).counts).toMatchObject({
    validFrameCount: 0,
    rejectedFrameCount: 1,
  });
});

test('counts nothing in an empty datagram or a run of flags', () => {
  expect(
    decodeMessages([new Uint8Array(0), parseHex('7e7e7e')]).counts,
  ).toMatchObject({ validFrameCount: 0, rejectedFrameCount: 0 });
});

test('decodes every frame of a datagram near the UDP size limit', () => {
  const frames = Array.from({ length: 1900 }, (_, address) =>
    encodeTrafficReport({ lat: 39, lon: -98, address }),
  );
  const { messages } = decodeMessages(concatFrames(frames));
  expect(messages.map(({ value }) => value.address)).toEqual([
    ...frames.keys(),
  ]);
});

test('arbitrary bytes never cost the neighbouring frames', () => {
  const byteArbitrary = fc.oneof(
    fc.nat(255),
    fc.constantFrom(0x7d, 0x7e, ...Object.values(MessageId)),
  );
  fc.assert(
    fc.property(fc.array(byteArbitrary, { size: 'large' }), bytes => {
      const { values } = decodeBetweenValidFrames(Uint8Array.from(bytes));
      expect([values[0], values.at(-1)]).toEqual([100, 630]);
    }),
    { seed: 90, numRuns: 500 },
  );
});

test('an arbitrary message with a valid CRC yields no NaN or undefined field', () => {
  const prefixArbitrary = fc.constantFrom(
    ...Object.values(MessageId).map(messageId => [messageId]),
    [0x4c, 0x45, 0x01],
    [0x53, 0x58, 0x01],
    [0x65, 0x00],
    [0x65, 0x01],
  );
  const bodyArbitrary = fc.uint8Array({ maxLength: 45, size: 'max' });
  fc.assert(
    fc.property(prefixArbitrary, bodyArbitrary, (prefix, body) => {
      const { messages } = decodeMessages(encodeFrame([...prefix, ...body]));
      const fields = messages.flatMap(({ value }) => Object.values(value));
      expect(fields).not.toContain(undefined);
      expect(fields.filter(Number.isNaN)).toEqual([]);
    }),
    { seed: 90, numRuns: 1000 },
  );
});
