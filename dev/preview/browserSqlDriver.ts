import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { SqlDriver } from '../../src/platform/sqlDriver';
import { readRows } from '../standins/sqlJsDriver';

const CACHE_NAME = 'tallyho';
const CACHE_KEY = '/database.sqlite';

/** SQLite in memory, copied to the browser's cache storage before a write resolves. */
export const browserSqlDriver: SqlDriver = {
  async openConnection() {
    const cache = await caches.open(CACHE_NAME);
    const savedBytes = await (await cache.match(CACHE_KEY))?.arrayBuffer();
    const { Database } = await initSqlJs({ locateFile: () => sqlWasmUrl });
    const database = new Database(savedBytes && new Uint8Array(savedBytes));
    let isInTransaction = false;

    async function saveDatabase() {
      // `export` reopens the connection, which ends a transaction and resets pragmas.
      const bytes = new Uint8Array(database.export());
      database.run('PRAGMA foreign_keys = ON');
      await cache.put(CACHE_KEY, new Response(bytes));
    }

    return {
      async executeStatement(sql, parameters) {
        const rows = readRows(database, sql, parameters);
        if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) {
          isInTransaction = sql.startsWith('BEGIN');
        }
        if (!isInTransaction && !/^\s*SELECT/.test(sql)) {
          await saveDatabase();
        }
        return rows;
      },
      closeConnection: () => database.close(),
    };
  },
};
