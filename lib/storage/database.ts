import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteDatabase,
} from 'expo-sqlite';

import { migrateDatabase } from '@/lib/storage/migrations';

/** Use `batch` for atomic writes: `transaction` would interleave with other callers' queries. */
export type Database = Omit<SqliteRemoteDatabase, 'transaction'>;

type AccountDatabase = {
  database: Database;
  /** Deletes the database file. Later queries reject instead of creating it again. */
  deleteDatabase(): Promise<void>;
};

type Query = { sql: string; params: SQLiteBindValue[]; method: string };

// Also orders the queries of an account that signed out before those of its next sign-in.
const mutex = new Mutex();
const connectionsByFileName = new Map<string, SQLiteDatabase>();

/** Each account has its own database file, which is opened and migrated by the first query. */
export function openAccountDatabase(accountId: string): AccountDatabase {
  const fileName = `account-${accountId}.db`;
  let isDeleted = false;

  function withConnection<Result>(callback: (connection: SQLiteDatabase) => Promise<Result>) {
    return mutex.runExclusive(async () => {
      if (isDeleted) throw new Error(`Database ${fileName} was deleted.`);
      return callback(await getConnection(fileName));
    });
  }

  return {
    database: drizzle(
      (sql, params, method) =>
        withConnection((connection) => runQuery(connection, { sql, params, method })),
      (queries) => withConnection((connection) => runBatch(connection, queries)),
    ),
    deleteDatabase: () =>
      withConnection(async (connection) => {
        isDeleted = true;
        connectionsByFileName.delete(fileName);
        await connection.closeAsync();
        await deleteDatabaseAsync(fileName);
      }),
  };
}

async function getConnection(fileName: string) {
  const openConnection = connectionsByFileName.get(fileName);
  if (openConnection) return openConnection;

  const connection = await openDatabaseAsync(fileName);
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  await migrateDatabase(connection);
  connectionsByFileName.set(fileName, connection);
  return connection;
}

async function runQuery(connection: SQLiteDatabase, { sql, params, method }: Query) {
  const statement = await connection.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync(params);
    const rows = await result.getAllAsync();
    // For `get`, Drizzle expects the row itself, or undefined when nothing matched.
    return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
  } finally {
    await statement.finalizeAsync();
  }
}

async function runBatch(connection: SQLiteDatabase, queries: Query[]) {
  const results: { rows: unknown[] }[] = [];
  await connection.withTransactionAsync(async () => {
    for (const query of queries) results.push(await runQuery(connection, query));
  });
  return results;
}
