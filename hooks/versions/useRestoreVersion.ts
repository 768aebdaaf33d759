import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { LONG_TIMEOUT_MS } from '@/lib/api/client';
import type { DraftSession } from '@/lib/sync/draftSessions';
import type { ChapterText } from '@/lib/sync/types';
import { removeInvalidCharacters } from '@/lib/text/unicode';
import { useApi } from '@/providers/sessionProvider';

/** Replaces the draft only after the server has stored the current text as a version. */
export function useRestoreVersion(chapterId: string, session: DraftSession) {
  const api = useApi();

  async function restoreVersion(version: ChapterText) {
    const { title, body } = session.getText();
    await api.post('/chapters/{id}/versions', {
      params: { path: { id: chapterId } },
      body: {
        id: randomUUID(),
        reason: 'restore',
        title: removeInvalidCharacters(title),
        body: removeInvalidCharacters(body),
      },
      timeoutMs: LONG_TIMEOUT_MS,
    });
    await session.replaceText(version);
  }

  return useMutation({ mutationFn: restoreVersion, meta: { isSilent: true } });
}
