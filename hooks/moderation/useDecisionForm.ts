import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { invalidateQueries } from '@/lib/api/invalidateQueries';
import { queryKeys } from '@/lib/api/queryKeys';
import { getClaimQueryKeys } from '@/lib/claims/claimQueries';
import { type Decision, DECISION_LABELS } from '@/lib/claims/decisions';
import { decisionSchema } from '@/lib/claims/schemas';
import { showToast } from '@/lib/toast';
import { useApi } from '@/providers/sessionProvider';

export type DecisionForm = ReturnType<typeof useDecisionForm>;

function useDecideClaim() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ claim, action, work, reason }: Decision & { reason: string }) =>
      api.post('/claims/{id}/decision', {
        params: { path: { id: claim.id } },
        body: { action, reason, workId: claim.workId ? undefined : work?.id },
      }),
    // Also after an error: a 409 means that the claim on screen is out of date.
    onSettled(_claim, _error, { claim, work }) {
      const keys = [
        ...getClaimQueryKeys(claim.id, work?.id),
        queryKeys.works(),
        queryKeys.search(),
      ];
      void invalidateQueries(queryClient, keys);
    },
    meta: { isSilent: true },
  });
}

/** The state of the decision sheet. A typed reason outlasts closing it to read the case again. */
export function useDecisionForm() {
  const [decision, setDecision] = useState<Decision | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(decisionSchema), defaultValues: { reason: '' } });
  const mutation = useDecideClaim();

  function openDecision(nextDecision: Decision) {
    if (nextDecision.claim.id !== decision?.claim.id) form.reset();
    mutation.reset();
    setDecision(nextDecision);
    setIsOpen(true);
  }

  function sendDecision({ reason }: { reason: string }) {
    if (!decision) return;
    const onSuccess = () => {
      setIsOpen(false);
      form.reset();
      showToast(DECISION_LABELS[decision.action].result, { tone: 'success' });
    };
    mutation.mutate({ ...decision, reason }, { onSuccess });
  }

  return {
    decision,
    isOpen,
    control: form.control,
    isSubmitting: mutation.isPending,
    error: mutation.error,
    openDecision,
    closeDecision: () => setIsOpen(false),
    submitDecision: form.handleSubmit(sendDecision),
  };
}
