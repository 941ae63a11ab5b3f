import { recordScenario } from '../../../dev/simulator/scenario';
import { SCENARIOS } from '../../../dev/simulator/scenarios';
import { runTool } from '../runTool';
import { getTemporaryPath, writeTemporaryFile } from '../temporaryFiles';

const START_TEXT = '2027-05-01T10:00:00Z';
const START_EPOCH_MS = Date.parse(START_TEXT);

function writeCapture(fileName, lines) {
  return writeTemporaryFile(
    fileName,
    [`# start ${START_TEXT}`, ...lines].join('\n'),
  );
}

function writeScenarioCapture(name, durationMs) {
  const { events } = recordScenario(SCENARIOS[name], durationMs);
  return writeCapture(
    name,
    events.map(
      ({ t, datagram }) =>
        `${t}\t${Buffer.from(datagram ?? []).toString('hex')}`,
    ),
  );
}

async function runReplay(...args) {
  const result = await runTool('dev/replay/cli.ts', ...args);
  const lines = result.stdout
    .split('\n')
    .filter(Boolean)
    .map(line => JSON.parse(line));
  return { ...result, lines };
}

const cautionPath = writeScenarioCapture('caution', 2500);
const emptyPath = writeCapture('empty', ['0\t']);

describe('output', () => {
  let lines;
  beforeAll(async () => {
    ({ lines } = await runReplay(cautionPath));
  });

  test('has a line for each whole second and then the database', () => {
    expect(lines.map(line => line.t)).toEqual([0, 1000, 2000, undefined]);
    expect(Object.keys(lines[3])).toEqual(['flights', 'weather']);
  });

  test('includes the datagram of the same millisecond, with epoch times', () => {
    expect(lines[1]).toMatchObject({
      connection: 'connected',
      ownShip: { altFt: 3000, updatedAt: START_EPOCH_MS + 1000 },
      targets: [
        {
          icaoHex: 'ABC123',
          converging: false,
          lastSeen: START_EPOCH_MS + 1000,
        },
      ],
      attitude: null,
    });
    expect(lines[0].banner).toEqual({ level: 'caution', icaoHex: 'ABC123' });
  });

  test('lists each sound once', () => {
    const tones = lines
      .flatMap(line => line.sounds ?? [])
      .filter(sound => sound.kind === 'tone');
    expect(tones).toEqual([{ t: 0, kind: 'tone', level: 'caution' }]);
  });
});

test('device fixes give own-ship', async () => {
  const fix = JSON.stringify({ lat: 39, lon: -98, altFt: 3000, gsKt: 0 });
  const { lines } = await runReplay(
    writeCapture('fixes', [`3500\t${fix}`, '4000\t']),
  );
  expect(lines[4].ownShip).toMatchObject({ source: 'device', mslAltFt: 3000 });
});

test('--settings overrides the defaults', async () => {
  const { lines } = await runReplay(
    cautionPath,
    '--settings',
    writeTemporaryFile('narrow.json', '{"cautionNm":1.2}'),
  );
  expect(lines[1].banner).toBeNull();
});

test('--import restores the flights that --export wrote', async () => {
  const backupPath = getTemporaryPath('backup.json');
  const exported = await runReplay(
    writeScenarioCapture('flight-log', 325_000),
    '--export',
    backupPath,
  );
  const imported = await runReplay(emptyPath, '--import', backupPath);
  expect(exported.lines.at(-1).flights).toHaveLength(1);
  expect(imported.lines.at(-1)).toEqual(exported.lines.at(-1));
});

test.each([
  ['no capture', [], 'Usage:'],
  ['a bad capture line', [writeCapture('bad', ['0\txyz'])], 'line 2'],
  [
    'an unknown setting',
    [
      emptyPath,
      '--settings',
      writeTemporaryFile('typo.json', '{"cautionNM":3}'),
    ],
    'cautionNM',
  ],
  [
    'a bad backup',
    [emptyPath, '--import', writeTemporaryFile('other.json', '{"a":1}')],
    'Not a valid backup',
  ],
])(
  '%s gives a message, no output and exit code 1',
  async (_title, args, expectedMessage) => {
    expect(await runReplay(...args)).toMatchObject({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining(expectedMessage),
    });
  },
);
