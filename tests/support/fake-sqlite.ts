import initSqlJs from 'sql.js/dist/sql-wasm-inline';

import { createSerialSqlite } from '@/services/sqlite/serial-sqlite';

const sqlJs = initSqlJs();

/** Resolves once sql.js has loaded, after which the fake needs no real time. */
export const waitForSqlite = () => sqlJs;

/** The real SqliteService over sql.js, which runs the real SQL on a file in memory. */
export function createFakeSqlite() {
  let file = null;

  async function openFile() {
    const { Database } = await sqlJs;
    const connection = (file ??= new Database());
    return {
      execAsync: async (sql) => void connection.exec(sql),
      runAsync: async (sql, params) => void connection.run(sql, params),
      async getAllAsync(sql, params) {
        const [{ columns, values } = { values: [] }] = connection.exec(sql, params);
        return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
      },
      closeAsync: async () => {},
    };
  }

  async function deleteFile() {
    file?.close();
    file = null;
  }

  const service = createSerialSqlite({ openFile, deleteFile });
  return {
    ...service,
    /** Returns the bytes of the file as text, free pages included, after the queued operations. */
    readFileText: () => service.runTask(async () => Buffer.from(file.export()).toString('utf8')),
    /** Replaces the file with one that is not a database. Call it before the first operation. */
    async corruptFile() {
      file = new (await sqlJs).Database(Buffer.alloc(4096, 'corrupt'));
    },
  };
}
