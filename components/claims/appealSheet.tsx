import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ConfirmSheet } from '@/components/ui/confirmSheet';
import { LeaveGuard } from '@/components/ui/leaveGuard';
import { useAppealClaim } from '@/hooks/claims/useAppealClaim';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { appealSchema, MAX_STATEMENT_LENGTH } from '@/lib/claims/schemas';
import { showToast } from '@/lib/toast';

import { FormField } from './formField';

const ERROR_MESSAGES = {
  invalid_transition:
    'This takedown can’t be appealed any more: it was already appealed or reversed, or its 30 days have passed.',
};

type AppealSheetProps = { claimId: string; isOpen: boolean; onClose: () => void };

/** Keeps the typed appeal while closed, and asks before its screen discards it. */
export function AppealSheet({ claimId, isOpen, onClose }: AppealSheetProps) {
  const form = useForm({ resolver: zodResolver(appealSchema), defaultValues: { appealText: '' } });
  const appeal = useAppealClaim(claimId);

  function finishAppeal() {
    onClose();
    showToast('Appeal sent. A moderator will review it.', { tone: 'success' });
  }

  return (
    <>
      <ConfirmSheet
        isOpen={isOpen}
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
        isActive={form.formState.isDirty && !appeal.isSuccess}
        title="Leave without appealing?"
        message="Your appeal hasn’t been sent, and what you wrote will be lost."
      />
    </>
  );
}
