import fc from 'fast-check';

import {
  encodeDeviceId,
  encodeForeFlightAttitude,
  encodeFrame,
  encodeGeometricAltitude,
  encodeHeartbeat,
  encodeLevilAttitude,
  encodeOwnShipReport,
  encodeStratuxStatus,
  encodeTrafficReport,
} from '../../../dev/simulator/gdl90';
import { decodeMessages } from '../../support/decodeMessages';
import { decodeValue } from './decodeValue';

const POSITION = { lat: 39, lon: -98 };

const decodeReport = fields =>
  decodeValue(encodeTrafficReport({ ...POSITION, ...fields }));

describe('aircraft reports', () => {
  test('message 10 is own-ship and message 20 is traffic', () => {
    const { messages } = decodeMessages([
      encodeOwnShipReport(POSITION),
      encodeTrafficReport(POSITION),
    ]);
    expect(messages.map(({ kind }) => kind)).toEqual([
      'ownShipReport',
      'trafficReport',
    ]);
  });

  test('each unknown value is null', () => {
    const unknown = { altFt: null, gsKt: null, vsFpm: null, trackDeg: null };
    expect(decodeReport(unknown)).toMatchObject(unknown);
  });

  test.each([
    [{ lat: 0, lon: 0, nic: 0 }, false],
    [{ lat: 0, lon: 0, nic: 8 }, true],
    [{ nic: 0 }, true],
    [{ lat: 120 }, false],
  ])('%j gives hasPosition=%s', (fields, expectedHasPosition) => {
    expect(decodeReport(fields).hasPosition).toBe(expectedHasPosition);
  });

  test.each([
    ['N123AB\0\0', 'N123AB'],
    ['N123AB  ', 'N123AB'],
    ['eaN123AB', 'eaN123AB'],
    ['MODE S', 'MODE S'],
    ['N1\n2\x7f', 'N12'],
  ])('callsign %j is read as %j', (callsign, expectedCallsign) => {
    expect(decodeReport({ callsign }).callsign).toBe(expectedCallsign);
  });

  test('any encoded report decodes to its fields', () => {
    const buildSteps = (min, max, step) =>
      fc.integer({ min, max }).map(count => count * step);
    const fieldsArbitrary = fc.record({
      address: fc.nat(0xffffff),
      addressType: fc.nat(15),
      lat: buildSteps(-(2 ** 16), 2 ** 16, 180 / 2 ** 17),
      lon: buildSteps(-(2 ** 17), 2 ** 17 - 1, 180 / 2 ** 17),
      altFt: buildSteps(-40, 4054, 25),
      isAirborne: fc.boolean(),
      isExtrapolated: fc.boolean(),
      gsKt: fc.nat(0xffe),
      vsFpm: buildSteps(-510, 510, 64),
      trackDeg: buildSteps(0, 255, 360 / 256),
      callsign: fc.stringMatching(/^[A-Z0-9]{1,8}$/),
      emergencyCode: fc.nat(15),
    });
    fc.assert(
      fc.property(fieldsArbitrary, fields => {
        expect(decodeReport(fields)).toMatchObject({
          ...fields,
          lat: expect.closeTo(fields.lat, 4),
          lon: expect.closeTo(fields.lon, 4),
        });
      }),
      { seed: 90, numRuns: 300 },
    );
  });
});

describe('other messages', () => {
  test('a heartbeat reports the loss of GPS', () => {
    expect(decodeValue(encodeHeartbeat({ isGpsValid: false }))).toEqual({
      isGpsValid: false,
    });
  });

  test('geometric altitude is signed', () => {
    expect(decodeValue(encodeGeometricAltitude({ altFt: -1000 }))).toBe(-1000);
  });

  test('an uplink yields the 432 bytes after its time of reception', () => {
    const payload = Uint8Array.from({ length: 432 }, (_, index) => index);
    expect(decodeValue(encodeFrame([7, 0, 0, 0, ...payload]))).toEqual(payload);
  });

  test('a ForeFlight heading is signed and carries its reference', () => {
    expect(
      decodeValue(
        encodeForeFlightAttitude({ headingDeg: -10, isHeadingMagnetic: true }),
      ),
    ).toMatchObject({ headingDeg: 350, isHeadingMagnetic: true });
  });

  test('a roll beyond 180 degrees is null and leaves pitch valid', () => {
    expect(
      decodeValue(encodeLevilAttitude({ rollDeg: 181, pitchDeg: 5 })),
    ).toMatchObject({ rollDeg: null, pitchDeg: 5 });
  });

  test('a device ID falls back to its short name', () => {
    expect(
      decodeValue(
        encodeDeviceId({
          shortName: 'Echo',
          longName: '',
          isAltitudeMsl: true,
        }),
      ),
    ).toEqual({ name: 'Echo', isGeometricAltitudeMsl: true });
  });

  test('a Stratux status gives firmware, sensors and satellites', () => {
    expect(
      decodeValue(
        encodeStratuxStatus({
          isPressureAltitudeValid: false,
          towers: [POSITION],
        }),
      ),
    ).toEqual({
      firmwareMajor: 1,
      firmwareMinor: 6,
      hasPressureAltitude: false,
      hasInertialSensor: true,
      satelliteCount: 11,
    });
  });

  test.each([
    ['Levil status', [0x4c, 0x45, 0x00, 0x01, ...Array(20).fill(1)]],
    ['a 21-byte 0x65', [0x65, 0x01, ...Array(19).fill(1)]],
    ['a 29-byte 0x65', [0x65, 0x00, ...Array(27).fill(1)]],
  ])('%s is a valid frame with no message', (_, message) => {
    const { messages, counts } = decodeMessages(encodeFrame(message));
    expect(messages).toEqual([]);
    expect(counts.validFrameCount).toBe(1);
  });
});
