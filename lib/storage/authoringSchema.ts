import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { OwnChapterSummary, OwnWork } from '@/lib/api/schema.gen';

export const ownWorks = sqliteTable('own_works', {
  id: text('id').primaryKey(),
  work: text('work', { mode: 'json' }).$type<OwnWork>().notNull(),
});

export const ownChapters = sqliteTable('own_chapters', {
  id: text('id').primaryKey(),
  workId: text('work_id').notNull(),
  summary: text('summary', { mode: 'json' }).$type<OwnChapterSummary>().notNull(),
});

/** The newest working copy that the server is known to hold. */
export const syncedTexts = sqliteTable('synced_texts', {
  chapterId: text('chapter_id').primaryKey(),
  revision: integer('revision').notNull(),
  updatedAt: text('updated_at').notNull(),
  title: text('title').notNull(),
  body: text('body').notNull(),
});

/** Pushes that the server may have committed, but has not acknowledged. */
export const pendingPushes = sqliteTable('pending_pushes', {
  chapterId: text('chapter_id').primaryKey(),
  workId: text('work_id').notNull(),
  mutationId: text('mutation_id').notNull(),
  baseRevision: integer('base_revision').notNull(),
  title: text('title').notNull(),
  body: text('body').notNull(),
});

/** Drafts too large for one AsyncStorage value. */
export const oversizedDrafts = sqliteTable('oversized_drafts', {
  chapterId: text('chapter_id').primaryKey(),
  json: text('json').notNull(),
});

export const createAuthoringTables = `
  CREATE TABLE own_works (id TEXT PRIMARY KEY, work TEXT NOT NULL);
  CREATE TABLE own_chapters (id TEXT PRIMARY KEY, work_id TEXT NOT NULL, summary TEXT NOT NULL);
  CREATE TABLE synced_texts (
    chapter_id TEXT PRIMARY KEY,
    revision INTEGER NOT NULL,
    updated_at TEXT NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE TABLE pending_pushes (
    chapter_id TEXT PRIMARY KEY,
    work_id TEXT NOT NULL,
    mutation_id TEXT NOT NULL,
    base_revision INTEGER NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE TABLE oversized_drafts (chapter_id TEXT PRIMARY KEY, json TEXT NOT NULL);
`;
