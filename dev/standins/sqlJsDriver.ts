import initSqlJs, { type Database, type SqlJsConfig } from 'sql.js';

import type {
  SqlConnection,
  SqlDriver,
  SqlRow,
  SqlValue,
} from '../../src/platform/sqlDriver';

/** Real SQLite in memory. Its content outlives a connection, as a file does. */
export class SqlJsDriver implements SqlDriver {
  /** While set, each attempt to open rejects with this error. */
  openError: Error | null = null;
  /** Runs before each statement; a test throws from it to inject a fault. */
  onStatement: ((sql: string) => void) | null = null;
  private database: Database | null = null;

  constructor(private readonly config?: SqlJsConfig) {}

  async openConnection(): Promise<SqlConnection> {
    if (this.openError) {
      throw this.openError;
    }
    this.database ??= new (await initSqlJs(this.config)).Database();
    const { database } = this;
    return {
      executeStatement: async (sql, parameters) => {
        this.onStatement?.(sql);
        return readRows(database, sql, parameters);
      },
      // A savepoint opens a transaction if there is none, so this always
      // succeeds, and discards uncommitted work as closing a file does.
      closeConnection: () => database.run('SAVEPOINT closing; ROLLBACK'),
    };
  }
}

export function readRows(
  database: Database,
  sql: string,
  parameters?: SqlValue[],
): SqlRow[] {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: SqlRow[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as SqlRow);
    }
    return rows;
  } finally {
    statement.free();
  }
}
