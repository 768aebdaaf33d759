import debounce from 'lodash.debounce';
import { createStore } from 'zustand/vanilla';

import { buildDraft } from '@/lib/sync/buildDraft';
import { getDraftSyncStatus } from '@/lib/sync/localWork';
import type { SyncContext } from '@/lib/sync/syncContext';
import type { ChapterText, DraftProblem, SyncStatus } from '@/lib/sync/types';
import { countWords } from '@/lib/text/wordCount';

const AUTOSAVE_DELAY_MS = 1_000;
const AUTOSAVE_MAX_WAIT_MS = 5_000;

/** `saving` means typed, but not yet on the device. */
export type DraftStatus = SyncStatus | 'saving' | 'save_failed';
export type DatedText = ChapterText & { savedAt: string };

export type DraftState = {
  status: DraftStatus;
  /** Changes when the text was replaced from outside the input, which then has to read it again. */
  loadCount: number;
  wordCount: number;
  /** Another device has synced newer text, and nothing here is unsynced. */
  hasNewerText: boolean;
  problem: DraftProblem | null;
  conflict: { mine: DatedText; server: DatedText } | null;
};

export type BaseText = ChapterText & { baseRevision: number };
export type DraftBuffer = ReturnType<typeof createDraftBuffer>;

type Options = { workId: string; chapterId: string; initialText: BaseText; onSaved(): void };

/** The text in an open editor, with the revision that it belongs to, and its autosave. */
export function createDraftBuffer(context: SyncContext, options: Options) {
  const { drafts, syncedTexts, chapterMutex } = context;
  const { workId, chapterId, initialText } = options;
  let text: ChapterText = { title: initialText.title, body: initialText.body };
  let savedText = text;
  let { baseRevision } = initialText;
  let hasSaveFailed = false;

  const store = createStore<DraftState>(() => ({
    ...getSyncState(),
    loadCount: 0,
    wordCount: countWords(text.body),
    conflict: null,
  }));

  function hasUnsavedText() {
    return text !== savedText;
  }

  function getSyncState() {
    const draft = drafts.getSummary(chapterId);
    const unsavedStatus: DraftStatus = hasSaveFailed ? 'save_failed' : 'saving';
    const status = hasUnsavedText() ? unsavedStatus : getDraftSyncStatus(draft);
    return {
      status,
      problem: draft?.problem ?? null,
      hasNewerText: status === 'synced' && syncedTexts.getRevision(chapterId) > baseRevision,
    };
  }

  const updateSyncState = () => store.setState(getSyncState());

  async function writeText() {
    if (!hasUnsavedText()) return;
    const textToSave = text;
    const previous = drafts.getSummary(chapterId);
    const target = { chapterId, workId, baseRevision, creationOrder: previous?.creationOrder ?? 0 };
    const draft = buildDraft(target, textToSave, previous);
    await drafts.writeDraft(draft);
    savedText = textToSave;
    hasSaveFailed = false;
    store.setState({ ...getSyncState(), wordCount: draft.wordCount });
    options.onSaved();
  }

  async function save() {
    scheduleSave.cancel();
    try {
      await chapterMutex.runExclusive(chapterId, writeText);
    } catch (error) {
      hasSaveFailed = true;
      updateSyncState();
      scheduleSave();
      throw error;
    }
  }

  // A failed autosave shows in the status and schedules itself again.
  const scheduleSave = debounce(() => save().catch(() => {}), AUTOSAVE_DELAY_MS, {
    maxWait: AUTOSAVE_MAX_WAIT_MS,
  });

  /** Runs on every keystroke, so it only keeps the string. */
  function setText(changes: Partial<ChapterText>) {
    const nextText = { ...text, ...changes };
    if (nextText.title === text.title && nextText.body === text.body) return;
    const wasSaved = !hasUnsavedText();
    text = nextText;
    if (wasSaved) updateSyncState();
    scheduleSave();
  }

  function notifyInputs() {
    store.setState(({ loadCount }) => ({ loadCount: loadCount + 1 }));
  }

  /** Replaces the text with stored text. The caller holds the chapter's mutex. */
  function loadText(loadedText: BaseText) {
    text = savedText = { title: loadedText.title, body: loadedText.body };
    baseRevision = loadedText.baseRevision;
    store.setState({ ...getSyncState(), wordCount: countWords(text.body), conflict: null });
    notifyInputs();
  }

  /** Has no effect unless the text was written on top of `fromRevision`. */
  function advanceBaseRevision(fromRevision: number, toRevision: number) {
    if (baseRevision === fromRevision) baseRevision = toRevision;
    updateSyncState();
  }

  return {
    store,
    workId,
    chapterId,
    getText: () => text,
    getBaseRevision: () => baseRevision,
    hasUnsavedText,
    setText,
    save,
    loadText,
    notifyInputs,
    advanceBaseRevision,
    updateSyncState,
    cancelAutosave: scheduleSave.cancel,
  };
}
