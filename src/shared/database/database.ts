import { Mutex } from 'async-mutex';

import type {
  SqlConnection,
  SqlDriver,
  SqlRow,
  SqlValue,
} from '../../platform/sqlDriver';
import type { Service } from '../types';
import { MIGRATIONS } from './migrations';

export interface SqlExecutor {
  /** Runs one statement. `Row` is the shape that its result columns have. */
  executeSql<Row = SqlRow>(
    sql: string,
    parameters?: SqlValue[],
  ): Promise<Row[]>;
}

/**
 * All statements and transactions pass through one queue, so no statement can
 * join another caller's transaction or read its uncommitted rows.
 */
export interface Database extends SqlExecutor, Service {
  /** Commits if `work` resolves and rolls back if it rejects. `work` must use only `transaction`. */
  runTransaction<Result>(
    work: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}

const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
];

function createExecutor(connection: SqlConnection): SqlExecutor {
  return {
    executeSql: <Row>(sql: string, parameters?: SqlValue[]) =>
      connection.executeStatement(sql, parameters) as Promise<Row[]>,
  };
}

/** After a rejection the transaction may still be open: the caller must end it. */
async function runAtomically<Result>(
  executor: SqlExecutor,
  work: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await executor.executeSql('BEGIN IMMEDIATE');
  const result = await work(executor);
  await executor.executeSql('COMMIT');
  return result;
}

async function rollBackTransaction(executor: SqlExecutor): Promise<void> {
  // SQLite may roll back by itself on a full disk, and ROLLBACK would then
  // fail. A savepoint opens a transaction if there is none.
  await executor.executeSql('SAVEPOINT before_rollback');
  await executor.executeSql('ROLLBACK');
}

async function applyMigrations(executor: SqlExecutor): Promise<void> {
  const [{ user_version: storedVersion }] = await executor.executeSql<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database schema is newer than the app: storedVersion=${storedVersion}, supportedVersion=${MIGRATIONS.length}`,
    );
  }
  for (let index = storedVersion; index < MIGRATIONS.length; index++) {
    await runAtomically(executor, async transaction => {
      for (const statement of MIGRATIONS[index]) {
        await transaction.executeSql(statement);
      }
      await transaction.executeSql(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

async function openMigratedConnection(
  driver: SqlDriver,
): Promise<SqlConnection> {
  const connection = await driver.openConnection();
  try {
    for (const pragma of CONNECTION_PRAGMAS) {
      await connection.executeStatement(pragma);
    }
    await applyMigrations(createExecutor(connection));
    return connection;
  } catch (error) {
    connection.closeConnection();
    throw error;
  }
}

/**
 * Opens the file on first use. If it cannot be opened, that call rejects, the
 * file stays as it is, and the next call tries again.
 */
export function createDatabase(driver: SqlDriver): Database {
  const queue = new Mutex();
  let connection: SqlConnection | null = null;

  function enqueueWork<Result>(
    work: (executor: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return queue.runExclusive(async () => {
      connection ??= await openMigratedConnection(driver);
      return work(createExecutor(connection));
    });
  }

  function closeConnection() {
    const openConnection = connection;
    connection = null;
    openConnection?.closeConnection();
  }

  return {
    executeSql: (sql, parameters) =>
      enqueueWork(executor => executor.executeSql(sql, parameters)),
    runTransaction: work =>
      enqueueWork(async executor => {
        try {
          return await runAtomically(executor, work);
        } catch (error) {
          // Closing ends the transaction in any case.
          await rollBackTransaction(executor).catch(closeConnection);
          throw error;
        }
      }),
    stopService() {
      void queue.runExclusive(closeConnection);
    },
  };
}
