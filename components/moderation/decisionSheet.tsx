import { View } from 'react-native';

import { SubjectRow } from '@/components/claims/subjectRow';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirmSheet';
import { FormField } from '@/components/ui/formField';
import { Sheet } from '@/components/ui/sheet';
import type { DecisionForm } from '@/hooks/moderation/useDecisionForm';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { hasErrorCode } from '@/lib/api/errors';
import { DECISION_LABELS } from '@/lib/claims/decisions';
import { CLAIM_KIND_LABELS, getClaimSubjectName } from '@/lib/claims/labels';
import { MAX_REASON_LENGTH } from '@/lib/claims/schemas';

const ERROR_MESSAGES = {
  forbidden: 'You can’t decide a claim that you filed or that concerns you.',
  validation_failed: 'This work is no longer published. Choose another, or dismiss the report.',
};

export function DecisionSheet({ form }: { form: DecisionForm }) {
  const { decision, isOpen, error, closeDecision } = form;
  if (!decision) return null;
  const { claim, action, work } = decision;
  const labels = DECISION_LABELS[action];
  const isOutdated = hasErrorCode(error, 'invalid_transition');

  return (
    <>
      <ConfirmSheet
        isOpen={isOpen && !isOutdated}
        onClose={closeDecision}
        title={labels.question}
        message={labels.effect}
        confirmLabel={labels.confirmButton}
        cancelLabel="Not now"
        isDestructive={action === 'take_down' || action === 'uphold'}
        isSubmitting={form.isSubmitting}
        error={error && getErrorMessage(error, ERROR_MESSAGES)}
        onConfirm={form.submitDecision}
      >
        <View className="gap-4">
          <SubjectRow
            title={work?.title || getClaimSubjectName(claim)}
            details={[CLAIM_KIND_LABELS[claim.kind]]}
            work={work}
            author={claim.author}
          />
          <FormField
            control={form.control}
            name="reason"
            label="Reason"
            hint="Both sides can read this."
            multiline
            characterLimit={MAX_REASON_LENGTH}
          />
        </View>
      </ConfirmSheet>
      <Sheet
        isOpen={isOpen && isOutdated}
        onClose={closeDecision}
        title="Your decision wasn’t applied"
        description="This claim was already decided, or its work was deleted. The claim now shows where it stands."
        footer={<Button label="OK" onPress={closeDecision} />}
      />
    </>
  );
}
