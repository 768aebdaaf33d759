import { zodResolver } from '@hookform/resolvers/zod';
import { type QueryKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { invalidateQueryKeys } from '@/lib/api/invalidateQueryKeys';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Claim } from '@/lib/api/schema.gen';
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
      void invalidateQueryKeys(queryClient, keys);
    },
    meta: { isSilent: true },
  });
}

/** The state is part of the key, so a reason for the first decision does not prefill the appeal's. */
function getReasonKey({ id, state }: Claim): QueryKey {
  return ['decisionReason', id, state];
}

/**
 * The state of the decision sheet. Closing it keeps the typed reason in the account's query cache,
 * so the reason returns when that claim's sheet opens again, on the queue or on the case page.
 */
export function useDecisionForm() {
  const queryClient = useQueryClient();
  const [decision, setDecision] = useState<Decision | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(decisionSchema), defaultValues: { reason: '' } });
  const mutation = useDecideClaim();

  function openDecision(nextDecision: Decision) {
    form.reset({
      reason: queryClient.getQueryData<string>(getReasonKey(nextDecision.claim)) ?? '',
    });
    mutation.reset();
    setDecision(nextDecision);
    setIsOpen(true);
  }

  function closeDecision() {
    if (decision) queryClient.setQueryData(getReasonKey(decision.claim), form.getValues('reason'));
    setIsOpen(false);
  }

  function sendDecision({ reason }: { reason: string }) {
    if (!decision) return;
    const onSuccess = () => {
      setIsOpen(false);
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
    closeDecision,
    submitDecision: form.handleSubmit(sendDecision),
  };
}
