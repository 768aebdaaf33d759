import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { DraftState } from '@/lib/sync/draftBuffer';
import type { DraftSession } from '@/lib/sync/draftSessions';
import { showToast } from '@/lib/toast';
import { useSync } from '@/providers/syncProvider';

type DraftSessionResult =
  | { status: 'loading' }
  | { status: 'error'; error: unknown; retry(): void }
  | { status: 'ready'; session: DraftSession };

function closeSession(session: DraftSession) {
  session.close().catch(() => {
    showToast('Your latest text isn’t saved yet. Free up some storage and keep Talewick open.', {
      tone: 'error',
    });
  });
}

/** Opens a chapter for editing, and saves it on unmount. A failed read is never an empty draft. */
export function useDraftSession(workId: string, chapterId: string): DraftSessionResult {
  const engine = useSync();
  const [attempt, setAttempt] = useState(0);
  const [opened, setOpened] = useState<{ key: string; result: DraftSessionResult } | null>(null);
  const key = `${chapterId}/${attempt}`;

  useEffect(() => {
    let isCurrent = true;
    const setResult = (result: DraftSessionResult) => isCurrent && setOpened({ key, result });
    const opening = engine.openSession({ workId, chapterId });
    opening.then(
      (session) => setResult({ status: 'ready', session }),
      (error) => setResult({ status: 'error', error, retry: () => setAttempt(attempt + 1) }),
    );
    return () => {
      isCurrent = false;
      setOpened(null);
      opening.then(closeSession, () => {});
    };
  }, [engine, workId, chapterId, attempt, key]);

  return opened?.key === key ? opened.result : { status: 'loading' };
}

/** Re-renders the caller only when the selected part of the session's state changes. */
export function useDraftState<Selected>(
  session: DraftSession,
  select: (state: DraftState) => Selected,
) {
  return useStore(session.store, select);
}
