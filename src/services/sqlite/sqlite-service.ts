import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createSerialSqlite, type SqliteService } from './serial-sqlite';

export type { SqliteService };

const DATABASE_NAME = 'display-cache.db';

export function createSqliteService(): SqliteService {
  return createSerialSqlite({
    openFile: () => openDatabaseAsync(DATABASE_NAME),
    deleteFile: () => deleteDatabaseAsync(DATABASE_NAME),
  });
}
