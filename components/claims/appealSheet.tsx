import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ConfirmSheet } from '@/components/ui/confirmSheet';
import { FormField } from '@/components/ui/formField';
import { LeaveGuard } from '@/components/ui/leaveGuard';
import { useAppealClaim } from '@/hooks/claims/useAppealClaim';
import { getErrorMessage } from '@/lib/api/errorMessage';
import type { Claim } from '@/lib/api/schema.gen';
import { appealSchema, MAX_STATEMENT_LENGTH } from '@/lib/claims/schemas';
import { showToast } from '@/lib/toast';

const ERROR_MESSAGES = {
  invalid_transition:
    'This takedown can’t be appealed any more: it was already appealed or reversed, or its 30 days have passed.',
};

type AppealSheetProps = { claim: Claim; isOpen: boolean; onClose: () => void };

/** Keeps the typed appeal while closed, and asks before its screen discards it. */
export function AppealSheet({ claim, isOpen, onClose }: AppealSheetProps) {
  const form = useForm({ resolver: zodResolver(appealSchema), defaultValues: { appealText: '' } });
  const appeal = useAppealClaim(claim.id);

  // After a lost response, the refetched claim shows that the appeal arrived.
  const isUnsent = claim.appealText === null;

  function finishAppeal() {
    onClose();
    showToast('Appeal sent. A moderator will review it.', { tone: 'success' });
  }

  return (
    <>
      <ConfirmSheet
        isOpen={isOpen && isUnsent}
        onClose={onClose}
        title="Appeal this takedown"
        message="You can appeal once. A moderator and the person who reported the work will read it."
        confirmLabel="Send appeal"
        cancelLabel="Not now"
        isSubmitting={appeal.isPending}
        error={appeal.error && getErrorMessage(appeal.error, ERROR_MESSAGES)}
        onConfirm={form.handleSubmit((body) => appeal.mutate(body, { onSuccess: finishAppeal }))}
      >
        <FormField
          control={form.control}
          name="appealText"
          label="Why should it be restored?"
          placeholder="Include dates, links or anything else that supports your case."
          multiline
          characterLimit={MAX_STATEMENT_LENGTH}
        />
      </ConfirmSheet>
      <LeaveGuard
        isActive={form.formState.isDirty && isUnsent}
        title="Leave without appealing?"
        message="Your appeal hasn’t been sent, and what you wrote will be lost."
      />
    </>
  );
}
