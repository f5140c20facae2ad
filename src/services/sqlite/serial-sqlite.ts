type SqlValue = string | number | null;

/** The part of expo-sqlite's asynchronous API that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** The display's cache database. Tasks and deletions run one at a time, in the order requested. */
export interface SqliteService {
  /** If `task` rejects, the file is assumed to be corrupt: it is replaced by an empty one and `task` runs once more. */
  runTask<Result>(task: (database: SqlDatabase) => Promise<Result>): Promise<Result>;
  /** Erases the file. */
  deleteDatabase(): Promise<void>;
  /** How many times `deleteDatabase` has been called. It lets a writer detect that its data has been erased. */
  getDeletionCount(): number;
}

interface SqliteDriver {
  /** Creates the file if it is missing. */
  openFile(): Promise<SqlDatabase>;
  /** Rejects if the file is open or missing. */
  deleteFile(): Promise<void>;
}

export function createSerialSqlite(driver: SqliteDriver): SqliteService {
  let database: SqlDatabase | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();
  let deletionCount = 0;

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  async function getDatabase(): Promise<SqlDatabase> {
    database ??= await driver.openFile();
    return database;
  }

  async function closeAndDeleteFile(): Promise<void> {
    try {
      // Opening first guarantees that there is a file to delete.
      await (await getDatabase()).closeAsync();
    } catch {
      // A file that cannot be opened or closed is still deleted.
    }
    database = null;
    await driver.deleteFile();
  }

  return {
    runTask: (task) =>
      enqueueOperation(async () => {
        try {
          return await task(await getDatabase());
        } catch {
          await closeAndDeleteFile();
          return task(await getDatabase());
        }
      }),
    deleteDatabase() {
      deletionCount += 1;
      return enqueueOperation(closeAndDeleteFile);
    },
    getDeletionCount: () => deletionCount,
  };
}
