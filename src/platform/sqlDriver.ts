export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. Statements run in the order of their calls. */
export interface SqlConnection {
  /** Runs one statement and resolves with its result rows. */
  executeStatement(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  closeConnection(): void;
}

export interface SqlDriver {
  /** Opens the app's database file, creating it if it does not exist. */
  openConnection(): Promise<SqlConnection>;
}
