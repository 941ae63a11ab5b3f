import fc from 'fast-check';

import {
  concatFrames,
  encodeForeFlightAttitude,
  encodeGeometricAltitude,
  encodeLevilAttitude,
  encodeOwnShipReport,
  encodeTrafficReport,
} from '../../dev/simulator/gdl90';
import { decodeMessages } from '../support/decodeMessages';

const OPTIONS = { seed: 90, numRuns: 500 };

/** The values that a field can carry exactly: whole multiples of `step`. */
function buildSteps(min, max, step) {
  return fc.integer({ min, max }).map(count => count * step);
}

const reportArbitrary = fc.record(
  {
    address: fc.nat(0xffffff),
    addressType: fc.nat(15),
    lat: buildSteps(-(2 ** 22), 2 ** 22, 180 / 2 ** 23),
    lon: buildSteps(-(2 ** 23), 2 ** 23 - 1, 180 / 2 ** 23),
    altFt: fc.option(buildSteps(-40, 4054, 25)),
    isAirborne: fc.boolean(),
    isExtrapolated: fc.boolean(),
    nic: fc.nat(15),
    nacp: fc.nat(15),
    gsKt: fc.option(fc.nat(4094)),
    vsFpm: fc.option(buildSteps(-510, 510, 64)),
    trackDeg: fc.option(buildSteps(0, 255, 360 / 256)),
    emitterCategory: fc.nat(255),
    callsign: fc.option(fc.stringMatching(/^[A-Z0-9]{1,8}$/)),
    emergencyCode: fc.nat(15),
  },
  { noNullPrototype: true },
);

function decodeValues(...frames) {
  return decodeMessages(concatFrames(frames)).messages.map(
    ({ value }) => value,
  );
}

test.each([
  ['traffic', encodeTrafficReport],
  ['own-ship', encodeOwnShipReport],
])('a %s report round-trips', (_, encodeReport) => {
  fc.assert(
    fc.property(reportArbitrary, ({ lat, lon, ...fields }) => {
      // The encoder truncates, so rounding can cost one step of 0.00002 degrees.
      expect(decodeValues(encodeReport({ lat, lon, ...fields }))).toMatchObject(
        [
          {
            ...fields,
            lat: expect.closeTo(lat, 4),
            lon: expect.closeTo(lon, 4),
          },
        ],
      );
    }),
    OPTIONS,
  );
});

test('a geometric altitude round-trips', () => {
  fc.assert(
    fc.property(buildSteps(-32768, 32767, 5), altFt => {
      expect(decodeValues(encodeGeometricAltitude({ altFt }))).toEqual([altFt]);
    }),
    OPTIONS,
  );
});

test.each([
  ['0x4C', encodeLevilAttitude],
  ['0x65', encodeForeFlightAttitude],
])('the attitude in message %s round-trips', (_, encodeAttitude) => {
  const buildTenths = (min, max) =>
    fc.option(fc.integer({ min, max }).map(count => count / 10));
  const attitudeArbitrary = fc.record({
    rollDeg: buildTenths(-1800, 1800),
    pitchDeg: buildTenths(-900, 900),
    headingDeg: buildTenths(0, 3599),
  });
  fc.assert(
    fc.property(attitudeArbitrary, attitude => {
      const [decoded] = decodeValues(encodeAttitude(attitude));
      for (const [field, value] of Object.entries(attitude)) {
        expect(decoded[field]).toEqual(
          value === null ? null : expect.closeTo(value, 6),
        );
      }
    }),
    OPTIONS,
  );
});

test('a frame with a changed byte and a cut end costs neither neighbour', () => {
  const reportsArbitrary = fc.tuple(
    reportArbitrary,
    reportArbitrary,
    reportArbitrary,
  );
  fc.assert(
    fc.property(
      reportsArbitrary,
      fc.nat(31),
      fc.nat(255),
      fc.nat(31),
      (reports, index, byte, cutLength) => {
        const [first, corrupt, last] = reports.map(encodeTrafficReport);
        corrupt[index] = byte;
        const values = decodeValues(
          first,
          corrupt.subarray(0, corrupt.length - cutLength),
          last,
        );
        expect([values[0], values.at(-1)]).toEqual(decodeValues(first, last));
      },
    ),
    OPTIONS,
  );
});
