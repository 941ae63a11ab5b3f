import {
  computeBitwiseCrc,
  concatFrames,
  encodeDeviceId,
  encodeForeFlightAttitude,
  encodeGeometricAltitude,
  encodeHeartbeat,
  encodeLevilAttitude,
  encodeOwnShipReport,
  encodeStratuxHeartbeat,
  encodeStratuxStatus,
  encodeTrafficReport,
} from '../../../dev/simulator/gdl90';

function formatHex(bytes) {
  return Buffer.from(bytes)
    .toString('hex')
    .toUpperCase()
    .match(/../g)
    .join(' ');
}

/** The message of a frame that has no escapes before its CRC. */
function formatMessageHex(frame, startOffset, endOffset) {
  return formatHex(frame.subarray(startOffset + 1, endOffset + 1));
}

test('the CRC of "123456789" is 0xBEEF', () => {
  expect(computeBitwiseCrc(Buffer.from('123456789'))).toBe(0xbeef);
});

test.each([
  [
    'the ICD heartbeat',
    encodeHeartbeat({
      isConflictAlertingRequested: true,
      secondsSinceMidnight: 53_467,
      uplinkCount: 1,
      reportCount: 2,
    }),
    '7E 00 81 41 DB D0 08 02 B3 8B 7E',
  ],
  [
    'the ICD traffic report',
    encodeTrafficReport({
      address: 0xab4549,
      lat: 44.90708,
      lon: -122.99488,
      altFt: 5000,
      nic: 10,
      gsKt: 123,
      vsFpm: 64,
      trackDeg: 45,
      callsign: 'N825V',
    }),
    '7E 14 00 AB 45 49 1F EF 15 A8 89 78 0F 09 A9 07 B0 01 20 01 4E 38 32 35 56 20 20 20 00 57 D6 7E',
  ],
  [
    'a geometric altitude with both escapes',
    encodeGeometricAltitude({ altFt: 630, figureOfMeritM: 125 }),
    '7E 0B 00 7D 5E 00 7D 5D D5 6F 7E',
  ],
  ['a Stratux heartbeat', encodeStratuxHeartbeat(), '7E CC 07 07 CC 7E'],
  [
    'a recorded 0x4C message in flight',
    encodeLevilAttitude({
      rollDeg: -2.6,
      pitchDeg: 7,
      headingDeg: 31.2,
      slipDeg: -3.2,
      yawRateDegPerSec: 0.2,
      gLoad: 1,
      pressureAltFt: 2094,
      vsFpm: -79,
    }),
    '7E 4C 45 01 01 FF E6 00 46 01 38 FF E0 00 02 00 0A 7F FF 1B B6 FF B1 7F FF 01 22 7E',
  ],
  [
    'a recorded 0x4C message with invalid fields',
    encodeLevilAttitude({
      rollDeg: -0.1,
      pitchDeg: 0.1,
      slipDeg: 0,
      gLoad: 1,
      pressureAltFt: -84,
      vsFpm: 3,
    }),
    '7E 4C 45 01 01 FF FF 00 01 7F FF 00 00 7F FF 00 0A 7F FF 13 34 00 03 7F FF 9D 81 7E',
  ],
  [
    'a recorded 0x65 attitude',
    encodeForeFlightAttitude({ rollDeg: 0, pitchDeg: 0.2 }),
    '7E 65 01 00 00 00 02 FF FF FF FF FF FF F7 40 7E',
  ],
])('encodes %s byte for byte', (_title, frame, expectedHex) => {
  expect(formatHex(frame)).toBe(expectedHex);
});

test('null report fields are encoded as their sentinels', () => {
  const frame = encodeOwnShipReport({
    lat: 45,
    lon: -45,
    altFt: null,
    gsKt: null,
    vsFpm: null,
    trackDeg: null,
  });
  expect(formatMessageHex(frame, 0, 18)).toBe(
    '0A 01 F0 00 00 20 00 00 E0 00 00 FF F8 89 FF F8 00 00',
  );
});

test('the heartbeat carries bit 16 of the timestamp in byte 2', () => {
  const frame = encodeHeartbeat({ secondsSinceMidnight: 86_399 });
  expect(formatMessageHex(frame, 2, 5)).toBe('81 7F 51');
});

test('the device ID has the datum flag in byte 38', () => {
  const frame = encodeDeviceId({ isAltitudeMsl: true });
  expect(formatMessageHex(frame, 35, 39)).toBe('00 00 00 01');
});

test('the Stratux status has the pressure altitude flag in byte 13 and towers from byte 28', () => {
  const frame = encodeStratuxStatus({
    isPressureAltitudeValid: false,
    towers: [{ lat: 45, lon: -45 }],
  });
  expect(formatMessageHex(frame, 13, 16)).toBe('F6 00 06');
  expect(formatMessageHex(frame, 28, 35)).toBe('01 20 00 00 E0 00 00');
});

test('concatFrames keeps both flags of each frame', () => {
  const frame = encodeStratuxHeartbeat();
  expect(formatHex(concatFrames([frame, frame]))).toBe(
    '7E CC 07 07 CC 7E 7E CC 07 07 CC 7E',
  );
});
