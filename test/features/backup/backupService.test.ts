import fc from 'fast-check';

import { FlightInProgressError } from '../../../src/features/backup/utils/backupErrors';
import { useLogbookStore } from '../../../src/store/logbookStore';
import { useLoggerStore } from '../../../src/store/loggerStore';
import { SETTINGS_STORAGE_KEY } from '../../../src/store/settingsService';
import { getSettings } from '../../../src/store/settingsStore';
import {
  buildBackup,
  buildBackupFlight,
  exportBackupText,
  importBackupFile,
  pickBackupFile,
} from '../../support/backupFiles';
import { startTestServices } from '../../support/startTestServices';

const STORED_BACKUP = buildBackup(
  [buildBackupFlight('kept'), buildBackupFlight('shared', { notes: 'stored' })],
  { tailNumber: 'N123AB', cautionNm: 2 },
);
const INCOMING_BACKUP = buildBackup([
  buildBackupFlight('shared', { notes: 'incoming' }),
  buildBackupFlight('new', { pointCount: 600 }),
]);

let app;

beforeEach(async () => {
  app = await startTestServices();
  await importBackupFile(app, STORED_BACKUP);
});

async function readState() {
  return {
    flights: await app.services.logbook.readAllFlights(),
    settings: getSettings(),
    storedSettings: app.platform.storage.items.get(SETTINGS_STORAGE_KEY),
  };
}

async function readNotesById() {
  const { flights } = await readState();
  return Object.fromEntries(flights.map(({ id, notes }) => [id, notes]));
}

async function hasStagingTable() {
  const rows = await app.services.database.executeSql(
    "SELECT name FROM sqlite_schema WHERE name = 'staged_backup'",
  );
  return rows.length > 0;
}

function startFlight() {
  useLoggerStore.setState({ activeFlight: { id: 'live', durationMs: 0 } });
}

describe('pickBackup', () => {
  it('counts new, present and local-only flights without changing anything', async () => {
    const stateBefore = await readState();

    expect(await pickBackupFile(app, INCOMING_BACKUP)).toMatchObject({
      newFlightCount: 1,
      presentFlightCount: 1,
      localOnlyFlightCount: 1,
    });
    expect(await readState()).toEqual(stateBefore);
  });

  it('refuses a fault in the last point and deletes its temporary data', async () => {
    const flight = buildBackupFlight('new', { pointCount: 600 });
    flight.points[599].lon = 181;

    await expect(pickBackupFile(app, buildBackup([flight]))).rejects.toThrow(
      /^Not a valid backup.*point 600 of flight 1/,
    );
    expect(app.platform.files.temporaryFiles.size).toBe(0);
    expect(await hasStagingTable()).toBe(false);
  });

  it('changes nothing after a failure at any statement', async () => {
    const { sql } = app.platform;
    const stateBefore = await readState();
    let failureCount = 0;
    for (; ; failureCount++) {
      let statementCount = 0;
      sql.onStatement = () => {
        if (statementCount++ === failureCount) {
          throw new Error('database or disk is full');
        }
      };
      const [{ status }] = await Promise.allSettled([
        pickBackupFile(app, INCOMING_BACKUP),
      ]);
      sql.onStatement = null;
      if (status === 'fulfilled') {
        break;
      }
      expect(await hasStagingTable()).toBe(false);
      expect(await readState()).toEqual(stateBefore);
    }

    expect(failureCount).toBeGreaterThan(5);
  });

  it.each([
    ['discardBackup', () => app.services.backup.discardBackup()],
    [
      'importBackup',
      backup => app.services.backup.importBackup(backup, 'merge'),
    ],
    [
      'a restart',
      async () => {
        app = await startTestServices({
          platform: app.platform,
          settings: null,
        });
      },
    ],
  ])('stages the flights until %s', async (_, endPreview) => {
    const backup = await pickBackupFile(app, INCOMING_BACKUP);
    expect(await hasStagingTable()).toBe(true);

    await endPreview(backup);

    expect(await hasStagingTable()).toBe(false);
  });

  it('rejects during a flight', async () => {
    startFlight();

    await expect(pickBackupFile(app, INCOMING_BACKUP)).rejects.toThrow(
      FlightInProgressError,
    );
  });
});

describe('importBackup', () => {
  it('merges new flights and keeps stored flights and settings', async () => {
    const settingsBefore = getSettings();

    expect(await importBackupFile(app, INCOMING_BACKUP, 'merge')).toBe(1);
    expect(await readNotesById()).toEqual({
      kept: '',
      shared: 'stored',
      new: '',
    });
    expect(getSettings()).toEqual(settingsBefore);
  });

  it('replaces flights and settings', async () => {
    expect(await importBackupFile(app, INCOMING_BACKUP)).toBe(2);
    expect(await readNotesById()).toEqual({ shared: 'incoming', new: '' });
    expect(getSettings()).toMatchObject(INCOMING_BACKUP.settings);
  });

  it('keeps the aircraft and the disclaimer when the file has none', async () => {
    const { icaoHex, disclaimerAcceptedAt } = getSettings();
    const unset = { tailNumber: '', icaoHex: null, disclaimerAcceptedAt: null };

    await importBackupFile(app, buildBackup([], unset));

    expect(getSettings()).toMatchObject({
      tailNumber: 'N123AB',
      icaoHex,
      disclaimerAcceptedAt,
    });
  });

  it('stores an airborne flight as interrupted, without an arrival', async () => {
    const flight = buildBackupFlight('a', { state: 'airborne' });

    await importBackupFile(app, buildBackup([flight]));

    expect((await readState()).flights).toMatchObject([
      { state: 'interrupted', arrLat: null, points: flight.points },
    ]);
  });

  it('keeps the order of points and alerts across pages', async () => {
    const flight = buildBackupFlight('a', { pointCount: 1001 });
    const alerts = Array.from({ length: 2001 }, (_, index) => ({
      t: 2001 - index,
      lat: 1,
      lon: 2,
      level: 'caution',
      label: 'N1',
      closestDistanceNm: 1,
      closestRelAltFt: null,
    }));

    await importBackupFile(app, buildBackup([{ ...flight, alerts }]));

    expect((await readState()).flights).toMatchObject([{ ...flight, alerts }]);
  });

  it('rejects a backup that a later pickBackup has superseded', async () => {
    const stateBefore = await readState();
    const backup = await pickBackupFile(app, INCOMING_BACKUP);
    await pickBackupFile(app, STORED_BACKUP);

    await expect(
      app.services.backup.importBackup(backup, 'replace'),
    ).rejects.toThrow('Staged row does not exist');
    expect(await readState()).toEqual(stateBefore);
  });

  it('notifies the logbook and releases the file', async () => {
    const stateBefore = useLogbookStore.getState();

    await importBackupFile(app, INCOMING_BACKUP);

    expect(useLogbookStore.getState()).not.toEqual(stateBefore);
    expect(app.platform.files.temporaryFiles.size).toBe(0);
  });

  it('reports non-decreasing progress up to 1', async () => {
    const fractions = [];
    const backup = await pickBackupFile(app, INCOMING_BACKUP);

    await app.services.backup.importBackup(backup, 'merge', {
      onProgress: fraction => fractions.push(fraction),
    });

    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });
});

describe.each(['merge', 'replace'])('an interrupted %s', mode => {
  /** Imports once for each step, with `interrupt` called at that step, until an import succeeds. */
  async function interruptEachStep(interrupt) {
    const { sql, files } = app.platform;
    const stateBefore = await readState();
    for (let stepIndex = 0; ; stepIndex++) {
      const backup = await pickBackupFile(app, INCOMING_BACKUP);
      const controller = new AbortController();
      let stepCount = 0;
      sql.onStatement = () => {
        if (stepCount++ === stepIndex) {
          interrupt(controller);
        }
      };
      const [{ status }] = await Promise.allSettled([
        app.services.backup.importBackup(backup, mode, controller),
      ]);
      sql.onStatement = null;
      useLoggerStore.setState({ activeFlight: null });
      expect(files.temporaryFiles.size).toBe(0);
      if (status === 'fulfilled') {
        return stepIndex;
      }
      expect(await readState()).toEqual(stateBefore);
    }
  }

  it.each([
    [
      'a failed statement',
      () => {
        throw new Error('database or disk is full');
      },
    ],
    ['a cancellation', controller => controller.abort()],
    ['a takeoff', startFlight],
  ])('changes nothing after %s at any step', async (_, interrupt) => {
    expect(await interruptEachStep(interrupt)).toBeGreaterThan(10);
    expect(await readNotesById()).toHaveProperty('new');
  });
});

it('keeps the logbook when the settings cannot be stored', async () => {
  const stateBefore = await readState();
  app.platform.storage.writeError = new Error('ENOSPC');

  await expect(importBackupFile(app, INCOMING_BACKUP)).rejects.toThrow(
    'ENOSPC',
  );
  expect(await readState()).toEqual(stateBefore);
});

describe('exportBackup', () => {
  it('writes each stored flight and the settings as JSON', async () => {
    const longFlight = buildBackupFlight('long', { pointCount: 2000 });
    await importBackupFile(app, buildBackup([longFlight]), 'merge');
    const { flights, settings } = await readState();

    expect(JSON.parse(await exportBackupText(app))).toEqual({
      formatVersion: 1,
      exportedAt: '2027-01-10T18:00:00.000Z',
      settings,
      flights,
    });
  });

  it('omits a flight that is deleted during the export', async () => {
    app.platform.files.onOperation = async operation => {
      if (operation === 'append') {
        await app.services.logbook.deleteFlight('kept');
      }
    };

    expect(JSON.parse(await exportBackupText(app)).flights).toMatchObject([
      { id: 'shared' },
    ]);
  });

  it.each([
    ['a failed write', () => Promise.reject(new Error('ENOSPC'))],
    ['a cancellation', controller => controller.abort()],
  ])('shares nothing and deletes the file after %s', async (_, interrupt) => {
    const { files } = app.platform;
    const controller = new AbortController();
    files.onOperation = operation =>
      operation === 'append' && interrupt(controller);

    await expect(
      app.services.backup.exportBackup(controller),
    ).rejects.toThrow();
    expect(files.sharedFiles).toEqual([]);
    expect(files.temporaryFiles.size).toBe(0);
  });

  it('keeps the shared file until the next launch', async () => {
    const { platform } = app;
    await app.services.backup.exportBackup();
    expect(platform.files.temporaryFiles.size).toBe(1);

    await startTestServices({ platform, settings: null });

    expect(platform.files.temporaryFiles.size).toBe(0);
  });
});

it('round-trips any flights exactly', async () => {
  // Adding 0 turns -0, which JSON cannot write, into 0.
  const buildNumber = (min, max) =>
    fc.double({ min, max, noNaN: true }).map(value => value + 0);
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      'a\ufeffb',
      'a\0b',
      '"]}\\',
      "'); DROP TABLE flights;--",
      '\r\n',
    ),
  );
  const t = buildNumber(0, 4e12);
  const lat = buildNumber(-90, 90);
  const lon = buildNumber(-180, 180);
  const altFt = fc.option(buildNumber(-1000, 101_350));
  const speed = buildNumber(0, 4094);
  const distance = buildNumber(0, 9000);
  const flight = fc.record({
    id: fc.uuid(),
    takeoffAt: t,
    landingAt: fc.option(t),
    state: fc.constantFrom('complete', 'interrupted'),
    depLat: fc.option(lat),
    depLon: fc.option(lon),
    arrLat: fc.option(lat),
    arrLon: fc.option(lon),
    depLabel: text,
    arrLabel: text,
    notes: text,
    peakGsKt: speed,
    maxAltFt: altFt,
    distanceNm: distance,
    tailNumber: fc.option(text),
    landingCount: fc.option(fc.nat(99)),
    points: fc.array(fc.record({ t, lat, lon, altFt, gsKt: fc.option(speed) })),
    alerts: fc.array(
      fc.record({
        t,
        lat,
        lon,
        level: fc.constantFrom('converging', 'caution', 'warning'),
        label: text,
        closestDistanceNm: distance,
        closestRelAltFt: altFt,
      }),
    ),
  });
  const indexById = flights =>
    Object.fromEntries(flights.map(value => [value.id, value]));

  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(flight, { selector: ({ id }) => id, maxLength: 4 }),
      async flights => {
        await importBackupFile(app, buildBackup(flights));
        const firstText = await exportBackupText(app);
        await importBackupFile(app, firstText);

        expect(indexById(JSON.parse(firstText).flights)).toMatchObject(
          indexById(flights),
        );
        expect(await exportBackupText(app)).toBe(firstText);
      },
    ),
    { seed: 20270110, numRuns: 60 },
  );
});
