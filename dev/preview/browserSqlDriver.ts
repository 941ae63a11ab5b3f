import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { SqlDriver, SqlRow } from '../../src/platform/sqlDriver';

const CACHE_NAME = 'tallyho';
const CACHE_KEY = '/database.sqlite';
const SAVE_INTERVAL_MS = 500;

/** SQLite in memory, copied to the browser's cache storage so that it survives a reload. */
export const browserSqlDriver: SqlDriver = {
  async openConnection() {
    const cache = await caches.open(CACHE_NAME);
    const savedBytes = await (await cache.match(CACHE_KEY))?.arrayBuffer();
    const { Database } = await initSqlJs({ locateFile: () => sqlWasmUrl });
    const database = new Database(savedBytes && new Uint8Array(savedBytes));
    let hasChanges = false;
    let isInTransaction = false;

    const saveTimer = setInterval(async () => {
      if (hasChanges && !isInTransaction) {
        hasChanges = false;
        // `export` reopens the connection, which ends a transaction and resets pragmas.
        const bytes = new Uint8Array(database.export());
        database.run('PRAGMA foreign_keys = ON');
        await cache.put(CACHE_KEY, new Response(bytes));
      }
    }, SAVE_INTERVAL_MS);

    return {
      async executeStatement(sql, parameters) {
        hasChanges ||= !/^\s*SELECT/.test(sql);
        if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) {
          isInTransaction = sql.startsWith('BEGIN');
        }
        return database.exec(sql, parameters).flatMap(({ columns, values }) =>
          values.map(row => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as SqlRow),
        );
      },
      closeConnection() {
        clearInterval(saveTimer);
        database.close();
      },
    };
  },
};
