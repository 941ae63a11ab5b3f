import { decodeMessages, parseHex } from '../../support/decodeMessages';
import { decodeValue } from './decodeValue';

const decodeHex = hex => decodeValue(parseHex(hex));

test('ICD heartbeat', () => {
  expect(decodeHex('7e008141dbd00802b38b7e')).toEqual({ isGpsValid: true });
});

test('ICD traffic report', () => {
  expect(
    decodeHex(
      '7e1400ab45491fef15a889780f09a907b00120014e383235562020200057d67e',
    ),
  ).toEqual({
    address: 0xab4549,
    addressType: 0,
    hasPosition: true,
    lat: expect.closeTo(44.907067, 5),
    lon: expect.closeTo(-122.994862, 5),
    altFt: 5000,
    isAirborne: true,
    isExtrapolated: false,
    nic: 10,
    nacp: 9,
    gsKt: 123,
    vsFpm: 64,
    trackDeg: 45,
    trackType: 'trueTrack',
    emitterCategory: 1,
    callsign: 'N825V',
    emergencyCode: 0,
  });
});

test('geometric altitude with both escape sequences', () => {
  expect(decodeHex('7e0b007d5e007d5dd56f7e')).toBe(630);
});

test('Stratux heartbeat, the shortest valid frame', () => {
  const { counts } = decodeMessages(parseHex('7ecc0707cc7e'));
  expect(counts.validFrameCount).toBe(1);
});

test('Levil attitude from Stratux 1.4r4', () => {
  expect(
    decodeHex('7e4c450101ffe600460138ffe00002000a7fff1bb6ffb17fff01227e'),
  ).toEqual({
    rollDeg: -2.6,
    pitchDeg: 7,
    headingDeg: 31.2,
    isHeadingMagnetic: false,
    slipDeg: -3.2,
    gLoad: 1,
    pressureAltFt: 2094,
  });
});

test('Levil attitude with no heading and a negative pressure altitude', () => {
  expect(
    decodeHex('7e4c450101ffff00017fff00007fff000a7fff133400037fff9d817e'),
  ).toMatchObject({ rollDeg: -0.1, headingDeg: null, pressureAltFt: -84 });
});

test('ForeFlight attitude with only roll and pitch', () => {
  expect(decodeHex('7e650100000002fffffffffffff7407e')).toEqual({
    rollDeg: 0,
    pitchDeg: 0.2,
    headingDeg: null,
    isHeadingMagnetic: false,
    slipDeg: null,
    gLoad: null,
    pressureAltFt: null,
  });
});

test('uAvionix report with no position and non-zero spare bits', () => {
  expect(
    decodeHex(
      '7e1400a5d1db000000000000168900001fffa00000000000000000000a42767e',
    ),
  ).toMatchObject({
    hasPosition: false,
    altFt: 8000,
    vsFpm: -64,
    callsign: null,
    emergencyCode: 0,
  });
});

test('Dynon report on the ground with a magnetic heading', () => {
  expect(
    decodeHex(
      '7e1400a3c5d4151e6cc57f340282aa00000000014e3334324d452020000ae27e',
    ),
  ).toMatchObject({
    callsign: 'N342ME',
    altFt: 0,
    isAirborne: false,
    trackType: 'magneticHeading',
    trackDeg: 0,
  });
});
