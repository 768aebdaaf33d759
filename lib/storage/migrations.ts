import type { SQLiteDatabase } from 'expo-sqlite';

import { createAuthoringTables } from '@/lib/storage/authoringSchema';
import { createReadingTables } from '@/lib/storage/readingSchema';

/** Append only: a database's `user_version` is the number of entries that it has applied. */
const MIGRATIONS = [createAuthoringTables, createReadingTables];

/** Applies each missing migration in a transaction of its own. */
export async function migrateDatabase(connection: SQLiteDatabase, migrations = MIGRATIONS) {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const appliedCount = row?.user_version ?? 0;

  for (const [index, migration] of migrations.entries()) {
    if (index < appliedCount) continue;
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(migration);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
