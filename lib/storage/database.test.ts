import { randomUUID } from 'node:crypto';

import { openDatabaseAsync } from 'expo-sqlite';

import { oversizedDrafts } from '@/lib/storage/authoringSchema';
import { openAccountDatabase } from '@/lib/storage/database';
import { migrateDatabase } from '@/lib/storage/migrations';

const row = { chapterId: 'chapter', json: '{}' };

describe('migrateDatabase', () => {
  const createNotes = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept');";
  const addColumn = 'ALTER TABLE notes ADD COLUMN stars INTEGER DEFAULT 3;';

  it('applies only new migrations and keeps existing rows', async () => {
    const connection = await openDatabaseAsync(randomUUID());
    await migrateDatabase(connection, [createNotes]);

    await migrateDatabase(connection, [createNotes, addColumn]);

    expect(await connection.getFirstAsync('SELECT * FROM notes')).toEqual({
      text: 'kept',
      stars: 3,
    });
  });

  it('rolls a failed migration back, so that it can run again', async () => {
    const connection = await openDatabaseAsync(randomUUID());
    await expect(migrateDatabase(connection, [`${createNotes} INVALID;`])).rejects.toThrow();

    await migrateDatabase(connection, [createNotes]);

    expect(await connection.getFirstAsync('PRAGMA user_version')).toEqual({ user_version: 1 });
  });
});

describe('openAccountDatabase', () => {
  it('stores none of a batch when one statement fails', async () => {
    const { database } = openAccountDatabase(randomUUID());
    const buildInsert = () => database.insert(oversizedDrafts).values(row);

    await expect(database.batch([buildInsert(), buildInsert()])).rejects.toThrow();

    expect(await database.select().from(oversizedDrafts)).toEqual([]);
  });

  it('rejects a late query instead of recreating a deleted database', async () => {
    const { database, deleteDatabase } = openAccountDatabase(randomUUID());

    await deleteDatabase();

    await expect(database.insert(oversizedDrafts).values(row)).rejects.toThrow();
  });
});
