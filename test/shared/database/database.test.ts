import { SqlJsDriver } from '../../../dev/standins/sqlJsDriver';
import { createDatabase } from '../../../src/shared/database/database';
import { MIGRATIONS } from '../../../src/shared/database/migrations';

async function readVersion(driver) {
  const connection = await driver.openConnection();
  const [row] = await connection.executeStatement('PRAGMA user_version');
  return row.user_version;
}

async function createDriverWith(statements) {
  const driver = new SqlJsDriver();
  const connection = await driver.openConnection();
  for (const statement of statements) {
    await connection.executeStatement(statement);
  }
  return driver;
}

async function createItemDatabase() {
  const driver = await createDriverWith(['CREATE TABLE items (name TEXT)']);
  return { driver, database: createDatabase(driver) };
}

function insertItem(executor, name) {
  return executor.executeSql('INSERT INTO items VALUES (?)', [name]);
}

async function listItems(database) {
  return (await database.executeSql('SELECT name FROM items')).map(
    ({ name }) => name,
  );
}

function failStatements(driver, pattern) {
  driver.onStatement = sql => {
    if (pattern.test(sql)) {
      throw new Error('disk I/O error');
    }
  };
}

describe('migrations', () => {
  test('a new file gets every migration, WAL and foreign keys', async () => {
    const driver = new SqlJsDriver();
    const statements = [];
    driver.onStatement = sql => statements.push(sql);

    expect(
      await createDatabase(driver).executeSql('PRAGMA foreign_keys'),
    ).toEqual([{ foreign_keys: 1 }]);
    expect(statements).toContain('PRAGMA journal_mode = WAL');
    expect(await readVersion(driver)).toBe(MIGRATIONS.length);
  });

  test('a version 1 file keeps its flights, with the new fields unknown', async () => {
    const driver = await createDriverWith([
      ...MIGRATIONS[0],
      'PRAGMA user_version = 1',
      `INSERT INTO flights (id, state, takeoff_at, peak_gs_kt, distance_nm, dep_label, arr_label, notes)
      VALUES ('a', 'complete', 0, 90, 10, '', '', 'Solo')`,
    ]);
    expect(
      await createDatabase(driver).executeSql(
        'SELECT notes, tail_number, landing_count FROM flights',
      ),
    ).toEqual([{ notes: 'Solo', tail_number: null, landing_count: null }]);
  });

  test('a failed migration is rolled back and runs again on the next call', async () => {
    const driver = new SqlJsDriver();
    const database = createDatabase(driver);
    failStatements(driver, /CREATE TABLE track_points/);
    await expect(database.executeSql('SELECT 1')).rejects.toThrow('disk I/O');
    expect(await readVersion(driver)).toBe(0);

    driver.onStatement = null;
    expect(await database.executeSql('SELECT * FROM track_points')).toEqual([]);
  });

  test('a file of a newer app is refused and left as it is', async () => {
    const driver = await createDriverWith(['PRAGMA user_version = 99']);
    await expect(createDatabase(driver).executeSql('SELECT 1')).rejects.toThrow(
      'storedVersion=99',
    );
    expect(await readVersion(driver)).toBe(99);
  });
});

describe('queue', () => {
  test('a statement waits for an open transaction and survives its rollback', async () => {
    const { database } = await createItemDatabase();
    const results = await Promise.allSettled([
      database.runTransaction(async transaction => {
        await insertItem(transaction, 'first');
        await insertItem(transaction, 'second');
        throw new Error('cancelled');
      }),
      insertItem(database, 'outside'),
    ]);

    expect(results[0].reason.message).toBe('cancelled');
    expect(await listItems(database)).toEqual(['outside']);
  });

  test.each([[/COMMIT/], [/COMMIT|ROLLBACK/]])(
    'a failure of %s stores nothing and leaves the queue usable',
    async pattern => {
      const { driver, database } = await createItemDatabase();
      await insertItem(database, 'before');
      failStatements(driver, pattern);
      await expect(
        database.runTransaction(transaction => insertItem(transaction, 'lost')),
      ).rejects.toThrow('disk I/O');

      driver.onStatement = null;
      await database.runTransaction(transaction =>
        insertItem(transaction, 'after'),
      );
      expect(await listItems(database)).toEqual(['before', 'after']);
    },
  );

  test('a transaction that SQLite has rolled back by itself keeps the connection', async () => {
    const { driver, database } = await createItemDatabase();
    await expect(
      database.runTransaction(async transaction => {
        await insertItem(transaction, 'lost');
        await transaction.executeSql(
          'INSERT OR ROLLBACK INTO flights (id) VALUES (NULL)',
        );
      }),
    ).rejects.toThrow('NOT NULL');

    driver.openError = new Error('database or disk is full');
    expect(await listItems(database)).toEqual([]);
  });

  test('a file that cannot be opened keeps its data for a later call', async () => {
    const { driver, database } = await createItemDatabase();
    await insertItem(database, 'kept');
    database.stopService();
    driver.openError = new Error('unable to open database file');
    await expect(listItems(database)).rejects.toThrow('unable to open');

    driver.openError = null;
    expect(await listItems(database)).toEqual(['kept']);
  });
});
