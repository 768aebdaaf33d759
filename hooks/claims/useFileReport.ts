import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { queryKeys } from '@/lib/api/queryKeys';
import type { ClaimRequest } from '@/lib/api/schema.gen';
import { isRefusal } from '@/lib/sync/failures';
import { useApi } from '@/providers/sessionProvider';
import { useSync } from '@/providers/syncProvider';

export type ReportSubject = { type: 'work' | 'author'; id: string; name: string };
type ReportFields = Omit<ClaimRequest, 'id' | 'workId' | 'authorId'>;

/**
 * Sends a report at once, so that a refusal appears in the form, and queues it when the server
 * cannot be reached. Every attempt carries the same id, so the server files it once.
 */
export function useFileReport(subject: ReportSubject) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { queue } = useSync();
  const [id] = useState(randomUUID);

  async function fileReport(fields: ReportFields): Promise<'sent' | 'queued'> {
    const target = subject.type === 'work' ? { workId: subject.id } : { authorId: subject.id };
    const claim = { id, ...target, ...fields };
    if (onlineManager.isOnline()) {
      try {
        await api.post('/claims', { body: claim });
        return 'sent';
      } catch (error) {
        if (isRefusal(error)) throw error;
      }
    }
    await queue.enqueue({
      kind: 'fileClaim',
      workId: subject.id,
      claim,
      subjectName: subject.name,
    });
    return 'queued';
  }

  return useMutation({
    mutationFn: fileReport,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.claims() }),
  });
}
