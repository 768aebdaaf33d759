import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row per opened work; `record` is a JSON `ReadingRecord`. */
export const readingRecords = sqliteTable('reading_records', {
  workId: text('work_id').primaryKey(),
  record: text('record', { mode: 'json' }).notNull(),
});

/** The work's details, kept as long as any of its text, so that the text opens offline. */
export const storedWorks = sqliteTable('stored_works', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  coverKey: text('cover_key'),
  isWholeWork: integer('is_whole_work', { mode: 'boolean' }).notNull().default(false),
  detail: text('detail', { mode: 'json' }).notNull(),
});

/** Published text. Rows with `isDownloaded` are exempt from eviction. */
export const storedChapters = sqliteTable('stored_chapters', {
  id: text('id').primaryKey(),
  workId: text('work_id').notNull(),
  contentHash: text('content_hash').notNull(),
  byteCount: integer('byte_count').notNull(),
  isDownloaded: integer('is_downloaded', { mode: 'boolean' }).notNull(),
  usedAt: integer('used_at').notNull(),
  title: text('title').notNull(),
  body: text('body').notNull(),
});

// The large columns come last, so that SQLite reads the other columns without loading them.
export const createReadingTables = `
  CREATE TABLE reading_records (
    work_id TEXT PRIMARY KEY NOT NULL,
    record TEXT NOT NULL
  );
  CREATE TABLE stored_works (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    cover_key TEXT,
    is_whole_work INTEGER NOT NULL DEFAULT 0,
    detail TEXT NOT NULL
  );
  CREATE TABLE stored_chapters (
    id TEXT PRIMARY KEY NOT NULL,
    work_id TEXT NOT NULL,
    content_hash TEXT NOT NULL,
    byte_count INTEGER NOT NULL,
    is_downloaded INTEGER NOT NULL,
    used_at INTEGER NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX stored_chapters_by_work ON stored_chapters (work_id, is_downloaded, byte_count);
  CREATE INDEX stored_chapters_by_use ON stored_chapters (is_downloaded, used_at);
`;
