// The part of expo-sqlite that the app calls, on SQLite's WebAssembly build, so tests run real SQL.
import type { Database, InitSqlJsStatic, SqlValue } from 'sql.js';

const initSqlJs = jest.requireActual<InitSqlJsStatic>('sql.js/dist/sql-wasm-inline.js');
const databasesByName = new Map<string, Database>();

export async function openDatabaseAsync(name: string) {
  const sqlite = await initSqlJs();
  const database = databasesByName.get(name) ?? new sqlite.Database();
  databasesByName.set(name, database);

  return {
    execAsync: async (sql: string) => void database.exec(sql),
    closeAsync: async () => {},
    async getFirstAsync(sql: string) {
      const statement = database.prepare(sql);
      const row = statement.step() ? statement.getAsObject() : null;
      statement.free();
      return row;
    },
    async prepareAsync(sql: string) {
      const statement = database.prepare(sql);
      return {
        async executeForRawResultAsync(params: SqlValue[]) {
          const rows: SqlValue[][] = [];
          statement.bind(params);
          while (statement.step()) rows.push(statement.get());
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => void statement.free(),
      };
    },
    async withTransactionAsync(task: () => Promise<void>) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

export async function deleteDatabaseAsync(name: string) {
  databasesByName.get(name)?.close();
  databasesByName.delete(name);
}
