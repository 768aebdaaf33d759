import { readConflict, resolveConflict, type ConflictChoice } from '@/lib/sync/conflicts';
import { createDraftBuffer, type BaseText, type DraftBuffer } from '@/lib/sync/draftBuffer';
import type { SyncContext } from '@/lib/sync/syncContext';
import type { ChapterLocation, ChapterText } from '@/lib/sync/types';

export type DraftSession = Pick<DraftBuffer, 'store' | 'getText' | 'setText' | 'save'> & {
  replaceText(text: ChapterText): Promise<void>;
  loadNewerText(): Promise<void>;
  resolveConflict(choice: ConflictChoice): Promise<void>;
  saveAsNewChapter(): Promise<ChapterLocation>;
  /** Saves the text. If that fails, the text stays in memory and autosave keeps trying. */
  close(): Promise<void>;
};

type Options = {
  pullChapterText(chapterId: string): Promise<void>;
  requestPush(workId: string): void;
  moveDraftToNewChapter(chapterId: string): Promise<ChapterLocation>;
};

type OpenChapter = { buffer: DraftBuffer; sessionCount: number; conflictKey: string | null };

export type DraftSessions = ReturnType<typeof createDraftSessions>;

/** Screens that open the same chapter share one buffer, so neither can overwrite the other. */
export function createDraftSessions(context: SyncContext, options: Options) {
  const { drafts, syncedTexts, chapterMutex } = context;
  const openChapters = new Map<string, OpenChapter>();

  async function readStoredText(chapterId: string): Promise<BaseText> {
    const draft = await drafts.readDraft(chapterId);
    if (draft) return draft;
    const syncedText = await syncedTexts.readText(chapterId);
    if (!syncedText) throw new Error(`No text is stored for chapterId ${chapterId}.`);
    return { ...syncedText, baseRevision: syncedText.revision };
  }

  async function updateConflict(openChapter: OpenChapter) {
    const { chapterId, store } = openChapter.buffer;
    const draft = drafts.getSummary(chapterId);
    const conflictKey = draft?.hasConflict
      ? `${draft.mutationId}/${syncedTexts.getRevision(chapterId)}`
      : null;
    if (conflictKey === openChapter.conflictKey) return;
    openChapter.conflictKey = conflictKey;
    store.setState({ conflict: await readConflict(context, chapterId) });
  }

  function updateOpenChapters() {
    for (const [chapterId, openChapter] of openChapters) {
      if (openChapter.sessionCount === 0 && !openChapter.buffer.hasUnsavedText()) {
        openChapters.delete(chapterId);
        continue;
      }
      openChapter.buffer.updateSyncState();
      // After a failed read the next change tries again; the status already shows the conflict.
      updateConflict(openChapter).catch(() => (openChapter.conflictKey = null));
    }
  }

  drafts.store.subscribe(updateOpenChapters);
  syncedTexts.store.subscribe(updateOpenChapters);

  async function acquireChapter({ workId, chapterId }: ChapterLocation) {
    const openChapter = openChapters.get(chapterId) ?? {
      buffer: createDraftBuffer(context, {
        workId,
        chapterId,
        initialText: await readStoredText(chapterId),
        onSaved: () => options.requestPush(workId),
      }),
      sessionCount: 0,
      conflictKey: null,
    };
    openChapter.sessionCount += 1;
    openChapters.set(chapterId, openChapter);
    return openChapter;
  }

  async function releaseChapter(openChapter: OpenChapter) {
    openChapter.sessionCount -= 1;
    // An input underneath may show text from before this session's edits.
    if (openChapter.sessionCount > 0) openChapter.buffer.notifyInputs();
    await openChapter.buffer.save();
    updateOpenChapters();
  }

  function loadNewerText(buffer: DraftBuffer) {
    return chapterMutex.runExclusive(buffer.chapterId, async () => {
      const storedText = await readStoredText(buffer.chapterId);
      if (buffer.store.getState().hasNewerText) buffer.loadText(storedText);
    });
  }

  async function openSession(location: ChapterLocation): Promise<DraftSession> {
    const { workId, chapterId } = location;
    if (drafts.getSummary(chapterId)?.problem === 'unreadable') {
      await drafts.reloadUnreadable(workId);
      options.requestPush(workId);
    }
    const isOnDevice =
      openChapters.has(chapterId) ||
      drafts.getSummary(chapterId) ||
      syncedTexts.getRevision(chapterId) > 0;
    if (!isOnDevice) await options.pullChapterText(chapterId);

    const openChapter = await chapterMutex.runExclusive(chapterId, () => acquireChapter(location));
    const { buffer } = openChapter;
    updateOpenChapters();

    return {
      store: buffer.store,
      getText: buffer.getText,
      setText: buffer.setText,
      save: buffer.save,
      loadNewerText: () => loadNewerText(buffer),
      close: () => releaseChapter(openChapter),
      replaceText({ title, body }) {
        buffer.setText({ title, body });
        buffer.notifyInputs();
        return buffer.save();
      },
      async resolveConflict(choice) {
        await resolveConflict(context, buffer, choice);
        options.requestPush(workId);
      },
      async saveAsNewChapter() {
        await buffer.save();
        return options.moveDraftToNewChapter(chapterId);
      },
    };
  }

  const getBuffers = () => [...openChapters.values()].map(({ buffer }) => buffer);

  return {
    openSession,
    getBuffer: (chapterId: string) => openChapters.get(chapterId)?.buffer,
    saveAll: () => Promise.all(getBuffers().map((buffer) => buffer.save())),
    discardAll() {
      for (const buffer of getBuffers()) buffer.cancelAutosave();
      openChapters.clear();
    },
  };
}
