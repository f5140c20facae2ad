import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's asynchronous API that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export interface SqliteService {
  /** Returns the shared connection to the display's cache database. */
  openDatabase(): Promise<SqlDatabase>;
  /** Closes the connection and deletes the file. */
  deleteDatabase(): Promise<void>;
}

const DATABASE_NAME = 'display-cache.db';

export function createSqliteService(): SqliteService {
  let connection: Promise<SQLiteDatabase> | null = null;
  return {
    openDatabase: () => (connection ??= openDatabaseAsync(DATABASE_NAME)),
    async deleteDatabase() {
      const database = await (connection ?? openDatabaseAsync(DATABASE_NAME));
      connection = null;
      await database.closeAsync();
      await deleteDatabaseAsync(DATABASE_NAME);
    },
  };
}
