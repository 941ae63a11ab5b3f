import fc from 'fast-check';

import { readBackup } from '../../../src/features/backup/services/readBackup';
import { InvalidBackupError } from '../../../src/features/backup/utils/backupErrors';
import { createFlightAssembler } from '../../../src/features/backup/utils/flightAssembler';
import { buildBackup, buildBackupFlight } from '../../support/backupFiles';

const GIBIBYTE = 2 ** 30;
const buildValidBackup = () =>
  buildBackup([buildBackupFlight('a'), buildBackupFlight('b')]);
const VALID_TEXT = JSON.stringify(buildValidBackup());

async function readFlights(content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  const flights = [];
  await readBackup(
    {
      sizeBytes: bytes.length,
      readChunk: async (offset, count) =>
        bytes.subarray(offset, offset + count),
    },
    () => {},
    flight => {
      flights.push(flight);
    },
  );
  return flights;
}

function serializeMutated(mutate) {
  const backup = buildValidBackup();
  mutate(backup);
  return JSON.stringify(backup);
}

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

describe('equivalent spellings', () => {
  const indented = JSON.stringify(buildValidBackup(), null, '\t');

  it.each([
    ['a byte order mark', `\ufeff${VALID_TEXT}`],
    ['indentation with CRLF', `${indented.replace(/\n/g, '\r\n')}\r\n`],
    ['reversed keys', JSON.stringify(buildValidBackup(), reverseKeys)],
    ['escaped characters', VALID_TEXT.replace(/K/g, '\\u004b')],
    ['unknown fields', VALID_TEXT.replace(/{/g, '{"extra":[{"points":[1]}],')],
    ['a __proto__ key', VALID_TEXT.replace(/{/g, '{"__proto__":{"t":1},')],
    ['points without flightId', VALID_TEXT.replace(/"flightId":".",/g, '')],
    ['exportedAt in ms', serializeMutated(file => (file.exportedAt = 1e12))],
    [
      'a null takeoffAt',
      serializeMutated(file => (file.flights[0].takeoffAt = null)),
    ],
  ])('reads the same flights with %s', async (_, text) => {
    expect(await readFlights(text)).toEqual(await readFlights(VALID_TEXT));
  });

  it('dates a flight without takeoffAt and points by its landing', async () => {
    const flight = buildBackupFlight('a', { takeoffAt: null, points: [] });

    expect(
      await readFlights(JSON.stringify(buildBackup([flight]))),
    ).toMatchObject([{ takeoffAt: flight.landingAt }]);
  });

  it('reads multi-byte characters that span chunk boundaries', async () => {
    const notes = '🛩'.repeat(100_000);
    const text = serializeMutated(file => (file.flights[0].notes = notes));

    expect((await readFlights(text))[0].notes).toBe(notes);
  });
});

describe('refusal reasons', () => {
  it.each([
    ['', 'The file is empty.'],
    ['Date,From,To', 'not JSON text in UTF-8'],
    [Buffer.from(`\ufeff${VALID_TEXT}`, 'utf16le'), 'not JSON text in UTF-8'],
    [
      Buffer.from(VALID_TEXT.replace('KFAR', 'Orléans'), 'latin1'),
      'not JSON text in UTF-8',
    ],
    [`${VALID_TEXT}{}`, 'damaged near byte'],
    [VALID_TEXT.slice(0, -1), 'The file ends too early.'],
    ['{"name":"other"}', 'not a Tallyho backup'],
    ['[1,2]', 'not a Tallyho backup'],
    ['42', 'not a Tallyho backup'],
    [
      VALID_TEXT.replace('"flights"', '"flights":[],"flights"'),
      '"flights" appears twice.',
    ],
    [
      VALID_TEXT.replace('"points"', '"points":[],"points"'),
      '"points" in flight 1 appears twice.',
    ],
    [
      VALID_TEXT.replace('63.4', '1e999'),
      '"distanceNm" in flight 1 must be a number, but is Infinity.',
    ],
  ])('case %# names the cause', async (content, expectedReason) => {
    await expect(readFlights(content)).rejects.toThrow(expectedReason);
  });

  it.each([
    [
      '"lat" in point 3 of flight 2 must be at most 90, but is 90.5.',
      file => (file.flights[1].points[2].lat = 90.5),
    ],
    [
      '"gsKt" in point 1 of flight 1 must be at least 0, but is -1.',
      file => (file.flights[0].points[0].gsKt = -1),
    ],
    [
      '"t" in point 2 of flight 1 must be a number, but is "noon".',
      file => (file.flights[0].points[1].t = 'noon'),
    ],
    [
      '"flightId" in point 2 of flight 1 is not the "id" of this flight.',
      file => (file.flights[0].points[1].flightId = 'b'),
    ],
    [
      'The content in point 1 of flight 1 must be an object, but is null.',
      file => (file.flights[0].points[0] = null),
    ],
    [
      '"t" in alert 1 of flight 1 is missing.',
      file => (file.flights[0].alerts = [{}]),
    ],
    [
      '"points" in flight 1 must be a list, but is an object.',
      file => (file.flights[0].points = { first: {} }),
    ],
    ['"notes" in flight 2 is missing.', file => delete file.flights[1].notes],
    [
      '"takeoffAt" in flight 1 is null, and the flight has no point or landing time to date it.',
      file =>
        Object.assign(file.flights[0], {
          takeoffAt: null,
          landingAt: null,
          points: [],
        }),
    ],
    [
      '"state" in flight 1 must be "airborne" or "complete" or "interrupted", but is "landed".',
      file => (file.flights[0].state = 'landed'),
    ],
    [
      '"id" in flight 3 is the same as in flight 1.',
      file => file.flights.push(file.flights[0]),
    ],
    ['"flights" is missing.', file => delete file.flights],
    ['"settings.staleSec" is missing.', file => delete file.settings.staleSec],
    [
      '"settings.cautionFt" must be a multiple of 100, but is 1550.',
      file => (file.settings.cautionFt = 1550),
    ],
    [
      '"settings.tailNumber" cannot be "N1!".',
      file => (file.settings.tailNumber = 'N1!'),
    ],
    [
      '"settings.warningNm" must not be greater than "cautionNm".',
      file => (file.settings.warningNm = 4),
    ],
    [
      '"formatVersion" must be 1, but is "1".',
      file => (file.formatVersion = '1'),
    ],
  ])('%s', async (expectedReason, mutate) => {
    await expect(readFlights(serializeMutated(mutate))).rejects.toThrow(
      new Error(`Not a valid backup. ${expectedReason}`),
    );
  });
});

describe('a newer formatVersion', () => {
  const flights = Array(5000).fill({ track: 'another structure' });

  it.each([
    ['first', { formatVersion: 2, flights }],
    ['after flights that are refused', { flights, formatVersion: 2 }],
    ['after valid flights', { flights: [], formatVersion: 2 }],
  ])('says to update the app when it is %s', async (_, backup) => {
    await expect(readFlights(JSON.stringify(backup))).rejects.toThrow(
      'Update the app',
    );
  });
});

describe('limits', () => {
  /** A file of `prefix` and then `filler` repeated, generated as it is read. */
  function createGeneratedFile(prefix, filler, sizeBytes = GIBIBYTE) {
    const file = {
      sizeBytes,
      readByteCount: 0,
      async readChunk(offset, byteCount) {
        file.readByteCount += byteCount;
        const chunk = Buffer.alloc(byteCount, filler);
        chunk.write(offset === 0 ? prefix.padStart(64) : '');
        return chunk;
      },
    };
    return file;
  }

  it.each([
    ['a text', '{"notes":"', 'x', 'longer than 100,000 characters'],
    ['a key', '{"', 'x', 'longer than 100,000 characters'],
    ['a number', '{"t":', '1', 'longer than 100,000 characters'],
    ['nesting', '{"extra":', '[', 'more than 16 levels'],
    ['an unknown field', '{"extra":[', '1,', 'too large to belong'],
    ['a field of a point', '{"flights":[{"points":[{"x":[', '1,', 'too large'],
  ])('refuses 1 GB of %s within 3 MB', async (_, prefix, filler, reason) => {
    const file = createGeneratedFile(prefix, filler);

    await expect(readBackup(file, jest.fn(), jest.fn())).rejects.toThrow(
      reason,
    );
    expect(file.readByteCount).toBeLessThan(3e6);
  });

  it('refuses a file over 1 GB without reading it', async () => {
    const file = createGeneratedFile('', ' ', GIBIBYTE + 1);

    await expect(readBackup(file, jest.fn(), jest.fn())).rejects.toThrow(
      'larger than 1 GB',
    );
    expect(file.readByteCount).toBe(0);
  });

  it('refuses a text of 100,001 characters', async () => {
    const notes = 'x'.repeat(100_001);

    await expect(
      readFlights(serializeMutated(file => (file.flights[0].notes = notes))),
    ).rejects.toThrow('longer than 100,000 characters');
  });

  it('accepts 16 levels of nesting and refuses 17', async () => {
    const buildNested = depth =>
      VALID_TEXT.replace('{', `{"x":${'['.repeat(depth)}${']'.repeat(depth)},`);

    await expect(readFlights(buildNested(15))).resolves.toHaveLength(2);
    await expect(readFlights(buildNested(16))).rejects.toThrow('16 levels');
  });

  it('accepts point 500,000 and refuses the next', () => {
    const { addItem } = createFlightAssembler(0);
    const [point] = buildBackupFlight('a').points;

    expect(() => addItem('points', 499_999, point)).not.toThrow();
    expect(() => addItem('points', 500_000, point)).toThrow(
      '"points" in flight 1 has more than 500,000 entries.',
    );
  });

  it('does not count consumed points against the memory limit', async () => {
    const flight = buildBackupFlight('a', { pointCount: 10_000 });
    const [{ points }] = await readFlights(
      JSON.stringify(buildBackup([flight])),
    );

    expect(points).toHaveLength(10_000);
  });
});

describe('properties', () => {
  const OPTIONS = { seed: 20270110, numRuns: 400 };
  const readError = content =>
    readFlights(content).then(
      () => null,
      error => error,
    );

  it('refuses any bytes and any JSON with InvalidBackupError', async () => {
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.json()), async content => {
        expect(await readError(content)).toBeInstanceOf(InvalidBackupError);
      }),
      OPTIONS,
    );
  });

  it('refuses each proper prefix of a backup', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(VALID_TEXT.length - 1), async length => {
        const error = await readError(VALID_TEXT.slice(0, length));
        expect(error).toBeInstanceOf(InvalidBackupError);
      }),
      OPTIONS,
    );
  });

  it('accepts a backup with one changed byte only if it is still JSON', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.nat(VALID_TEXT.length - 1),
        fc.nat(255),
        async (index, byte) => {
          const bytes = Buffer.from(VALID_TEXT);
          bytes[index] = byte;
          const error = await readError(bytes);
          if (error) {
            expect(error).toBeInstanceOf(InvalidBackupError);
          } else {
            expect(JSON.parse(bytes.toString()).formatVersion).toBe(1);
          }
        },
      ),
      OPTIONS,
    );
  });
});
