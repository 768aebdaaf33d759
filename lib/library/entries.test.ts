import type { LibraryEntry } from '@/lib/api/schema.gen';
import { buildLibraryEntry, buildProgress, buildSampleWork } from '@/test/library';

import {
  buildLibraryEntries,
  findContinueEntry,
  type LibraryFilter,
  type LocalLibraryState,
} from './entries';
import {
  createLibraryEntry,
  createReadWrite,
  createRemovalWrite,
  createSaveWrite,
} from './libraryWrites';

const EARLIER = '2025-10-01T00:00:00Z';
const LATER = '2026-01-01T00:00:00Z';

const salt = buildLibraryEntry({ newChapterCount: 2, progress: buildProgress(3, 40) });
const kite = buildLibraryEntry({
  work: buildSampleWork({ id: 'kite', title: 'L’Été du Cerf-Volant' }),
  lastOpenedAt: EARLIER,
});

const orchard = buildSampleWork({ id: 'orchard' });

function listEntries(
  serverEntries: LibraryEntry[],
  options: Partial<LibraryFilter & LocalLibraryState>,
) {
  const { view = 'saved', query = '', ...local } = options;
  return buildLibraryEntries(
    serverEntries,
    { view, query },
    {
      pendingWrites: [],
      readingByWork: {},
      ...local,
    },
  );
}

function getWorkIds(entries: LibraryEntry[]) {
  return entries.map(({ workId }) => workId);
}

function buildLocalReading(openedAt: string) {
  const label = { chapterTitle: 'Tide 2', chapterNumber: 2 };
  return { openedAt, progress: { ...buildProgress(2, 63), ...label, updatedAt: openedAt } };
}

describe('buildLibraryEntries', () => {
  it('moves a work opened on this device to the top', () => {
    const entries = listEntries([salt, kite], {
      readingByWork: { kite: buildLocalReading(LATER) },
    });

    expect(getWorkIds(entries)).toEqual(['kite', salt.workId]);
  });

  it.each([
    ['newer', LATER, 63],
    ['older', EARLIER, 40],
  ])('shows the newest progress when the local one is %s', (_, openedAt, expectedPercent) => {
    const readingByWork = { [salt.workId]: buildLocalReading(openedAt) };

    expect(listEntries([salt], { readingByWork })[0]?.progress?.offsetPct).toBe(expectedPercent);
  });

  it.each([
    ['after', LATER, 0],
    ['before', EARLIER, 2],
  ])('counts new chapters of a work opened %s their release', (_, openedAt, expectedCount) => {
    const readingByWork = { [salt.workId]: buildLocalReading(openedAt) };

    expect(listEntries([salt], { readingByWork })[0]?.newChapterCount).toBe(expectedCount);
  });

  it('lists a queued save first', () => {
    const pendingWrites = [createSaveWrite(createLibraryEntry(orchard))];

    expect(getWorkIds(listEntries([salt], { pendingWrites }))).toEqual(['orchard', salt.workId]);
  });

  it('lists a queued save once when the server already has it', () => {
    const pendingWrites = [createSaveWrite(kite)];

    expect(getWorkIds(listEntries([kite], { pendingWrites }))).toEqual(['kite']);
  });

  it('hides a queued removal from the saved view only', () => {
    const pendingWrites = [createRemovalWrite('kite')];

    expect(listEntries([kite], { pendingWrites })).toEqual([]);
    expect(getWorkIds(listEntries([kite], { pendingWrites, view: 'recent' }))).toEqual(['kite']);
  });

  it('lists an unsaved work read offline in the recent view only', () => {
    const pendingWrites = [
      createReadWrite(orchard, 'chapter-1'),
      createReadWrite(orchard, 'chapter-2'),
    ];

    expect(listEntries([], { pendingWrites })).toEqual([]);
    expect(getWorkIds(listEntries([], { pendingWrites, view: 'recent' }))).toEqual(['orchard']);
  });

  it('narrows to works with new chapters', () => {
    expect(listEntries([salt, kite], { view: 'new_chapters' })).toEqual([salt]);
  });

  it('filters by title regardless of case, accents and apostrophe style', () => {
    expect(listEntries([salt, kite], { query: " l'ete " })).toEqual([kite]);
  });

  it('leaves unavailable works out of a filtered list', () => {
    const unavailable = buildLibraryEntry({ work: null });

    expect(listEntries([salt, unavailable], { query: 'marsh' })).toEqual([salt]);
  });
});

describe('findContinueEntry', () => {
  it('skips works that are not started or are read to the end', () => {
    const finished = buildLibraryEntry({
      progress: buildProgress(3, 100),
      progressChapter: { title: 'Tide 3', number: 3 },
    });

    expect(findContinueEntry([kite, finished, salt])).toBe(salt);
  });
});
