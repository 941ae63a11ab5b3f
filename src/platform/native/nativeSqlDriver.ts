import { open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import { LibraryDirectoryPath, mkdir } from 'react-native-fs';

import type { SqlDriver, SqlRow } from '../sqlDriver';

const DATABASE_NAME = 'tallyho.sqlite';

/** iOS would copy the default location to iCloud. Excluding a directory also covers the WAL files. */
async function createIosDatabaseDirectory(): Promise<string> {
  const directory = `${LibraryDirectoryPath}/database`;
  await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  return directory;
}

export const nativeSqlDriver: SqlDriver = {
  async openConnection() {
    // On Android the manifest excludes all files from backup.
    const database = open(
      Platform.OS === 'android'
        ? { name: DATABASE_NAME }
        : { name: DATABASE_NAME, location: await createIosDatabaseDirectory() },
    );
    return {
      async executeStatement(sql, parameters) {
        const { rows } = await database.execute(sql, parameters);
        // The schema has no BLOB column.
        return rows as SqlRow[];
      },
      closeConnection: () => database.close(),
    };
  },
};
