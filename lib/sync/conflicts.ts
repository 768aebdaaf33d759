import { randomUUID } from 'expo-crypto';

import type { DraftBuffer, DraftState } from '@/lib/sync/draftBuffer';
import type { SyncContext } from '@/lib/sync/syncContext';
import type { SyncedText } from '@/lib/sync/syncedTextStore';
import type { Draft } from '@/lib/sync/types';

export type ConflictChoice = 'mine' | 'server';
type ConflictTexts = { draft: Draft; serverText: SyncedText };

function readConflictTexts(context: SyncContext, chapterId: string) {
  return context.chapterMutex.runExclusive(chapterId, async (): Promise<ConflictTexts | null> => {
    if (!context.drafts.getSummary(chapterId)?.hasConflict) return null;
    const draft = await context.drafts.readDraft(chapterId);
    const serverText = await context.syncedTexts.readText(chapterId);
    if (!draft || !serverText) {
      throw new Error(`A text of the conflict in chapterId ${chapterId} is not stored.`);
    }
    return { draft, serverText };
  });
}

export async function readConflict(
  context: SyncContext,
  chapterId: string,
): Promise<DraftState['conflict']> {
  const texts = await readConflictTexts(context, chapterId);
  if (!texts) return null;
  const { draft, serverText } = texts;
  return {
    mine: { title: draft.title, body: draft.body, savedAt: draft.savedAt },
    server: { title: serverText.title, body: serverText.body, savedAt: serverText.updatedAt },
  };
}

/** If the server has moved past `serverText` meanwhile, the next push is a new conflict. */
async function keepMine(context: SyncContext, buffer: DraftBuffer, { serverText }: ConflictTexts) {
  const { chapterId } = buffer;
  await context.api.createVersion(chapterId, randomUUID(), serverText);
  await context.chapterMutex.runExclusive(chapterId, async () => {
    const draft = await context.drafts.readDraft(chapterId);
    if (!draft?.hasConflict) return;
    await context.drafts.writeDraft({
      ...draft,
      baseRevision: serverText.revision,
      mutationId: randomUUID(),
      hasConflict: false,
    });
    buffer.advanceBaseRevision(draft.baseRevision, serverText.revision);
  });
}

/** Leaves the conflict in place if the author typed after the snapshot was taken. */
async function takeServerText(context: SyncContext, buffer: DraftBuffer, texts: ConflictTexts) {
  const { chapterId } = buffer;
  const { draft, serverText } = texts;
  await context.api.createVersion(chapterId, draft.mutationId, draft);
  await context.chapterMutex.runExclusive(chapterId, async () => {
    const isSameDraft = context.drafts.getSummary(chapterId)?.mutationId === draft.mutationId;
    if (!isSameDraft || buffer.hasUnsavedText()) return;
    await context.drafts.removeDraft(chapterId);
    if (!buffer.hasUnsavedText()) {
      buffer.loadText({ ...serverText, baseRevision: serverText.revision });
    }
  });
}

/** The text that was not chosen reaches Version history before anything is discarded. */
export async function resolveConflict(
  context: SyncContext,
  buffer: DraftBuffer,
  choice: ConflictChoice,
) {
  const applyChoice = choice === 'mine' ? keepMine : takeServerText;
  for (;;) {
    await buffer.save();
    const texts = await readConflictTexts(context, buffer.chapterId);
    if (!texts) return;
    await applyChoice(context, buffer, texts);
  }
}
