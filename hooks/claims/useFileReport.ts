import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { ClaimRequest } from '@/lib/api/schema.gen';
import { useSync } from '@/providers/syncProvider';

import { useDiscardRefusedReport } from './useUnsentReports';

export type ReportSubject = { type: 'work' | 'author'; id: string; name: string };
type ReportFields = Omit<ClaimRequest, 'id' | 'workId' | 'authorId'>;

/**
 * Succeeds once the report is in the write queue, where it survives a restart. It replaces the
 * refused report with `refusedClaimId`.
 */
export function useFileReport(subject: ReportSubject, refusedClaimId?: string) {
  const { queue } = useSync();
  const discardRefusedReport = useDiscardRefusedReport();
  const target = subject.type === 'work' ? { workId: subject.id } : { authorId: subject.id };

  return useMutation({
    mutationFn: (fields: ReportFields) =>
      queue.enqueue({
        kind: 'fileClaim',
        workId: subject.id,
        claim: { id: randomUUID(), ...target, ...fields },
        subjectName: subject.name,
      }),
    onSuccess() {
      if (refusedClaimId) discardRefusedReport(refusedClaimId);
    },
  });
}
