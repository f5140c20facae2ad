import type { z } from 'zod';

import type { SqlDatabase, SqliteService } from '@/services/sqlite/serial-sqlite';

/** The migration at index N upgrades schema version N to N + 1. Append only. */
const MIGRATIONS = ['CREATE TABLE cache_entries (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)'];

const migratedDatabases = new WeakSet<SqlDatabase>();

async function migrateDatabase(database: SqlDatabase): Promise<void> {
  if (migratedDatabases.has(database)) return;
  // Without secure_delete, an overwritten name stays readable in the file's free pages.
  await database.execAsync('PRAGMA secure_delete = ON');
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error(`Cache schema version ${version} exceeds ${MIGRATIONS.length}`);

  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index >= version) await database.execAsync(`BEGIN; ${sql}; PRAGMA user_version = ${index + 1}; COMMIT`);
  }
  migratedDatabases.add(database);
}

/** Returns the value at `key`, or null if it is missing, unreadable or does not match `schema`. */
export async function readCacheEntry<Value>(
  sqlite: SqliteService,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const [row] = await sqlite.runTask(async (database) => {
      await migrateDatabase(database);
      return database.getAllAsync<{ value: string }>('SELECT value FROM cache_entries WHERE key = ?', [key]);
    });
    return row ? schema.parse(JSON.parse(row.value)) : null;
  } catch (error) {
    console.warn(`Reading cache key=${key} failed`, error);
    return null;
  }
}

/** Replaces the value at `key` in one statement. Never rejects: a failure costs the cache only. */
export async function writeCacheEntry(sqlite: SqliteService, key: string, value: unknown): Promise<void> {
  try {
    await sqlite.runTask(async (database) => {
      await migrateDatabase(database);
      await database.runAsync('REPLACE INTO cache_entries (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]);
    });
  } catch (error) {
    console.warn(`Writing cache key=${key} failed`, error);
  }
}
