import initSqlJs from 'sql.js/dist/sql-wasm-inline';

const sqlJs = initSqlJs();

/** A SqliteService that runs the real SQL in memory with sql.js. */
export function createFakeSqlite() {
  let database = null;
  return {
    async openDatabase() {
      const { Database } = await sqlJs;
      const connection = (database ??= new Database());
      return {
        execAsync: async (sql) => void connection.exec(sql),
        runAsync: async (sql, params) => void connection.run(sql, params),
        async getAllAsync(sql, params) {
          const [{ columns, values } = { values: [] }] = connection.exec(sql, params);
          return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
        },
      };
    },
    async deleteDatabase() {
      database?.close();
      database = null;
    },
  };
}
