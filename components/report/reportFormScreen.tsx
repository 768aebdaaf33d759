import { type ReactNode, useEffect } from 'react';

import { Button } from '@/components/ui/button';
import { FieldMessage } from '@/components/ui/fieldMessage';
import { Header } from '@/components/ui/header';
import { LeaveGuard } from '@/components/ui/leaveGuard';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screenScrollView';
import type { ReportSubject, useFileReport } from '@/hooks/claims/useFileReport';
import { getErrorMessage } from '@/lib/api/errorMessage';
import type { ClaimRequest } from '@/lib/api/schema.gen';
import { goBack } from '@/lib/navigation';

export type ReportFormProps = {
  title: string;
  subject: ReportSubject;
  heading: ReactNode;
  /** The refused report whose text the form starts with. */
  refusedClaim?: ClaimRequest;
};

type ReportFormScreenProps = {
  title: string;
  filing: ReturnType<typeof useFileReport>;
  formState: { isDirty: boolean; isSubmitted: boolean; isValid: boolean };
  onSubmit: () => void;
  children: ReactNode;
};

/** Closes once the report is queued, and asks before it closes otherwise. */
export function ReportFormScreen(props: ReportFormScreenProps) {
  const { title, filing, formState, onSubmit, children } = props;
  const { isDirty, isSubmitted, isValid } = formState;
  const { isSuccess } = filing;

  // In an effect, so that the guard below is already inactive.
  useEffect(() => {
    if (isSuccess) goBack();
  }, [isSuccess]);

  // The field with the error may be scrolled out of view.
  const formError = isSubmitted && !isValid ? 'Check the marked fields above.' : null;
  const footer = (
    <>
      <FieldMessage error={formError ?? (filing.error && getErrorMessage(filing.error))} />
      <Button label="Send report" isLoading={filing.isPending || isSuccess} onPress={onSubmit} />
    </>
  );

  return (
    <Screen header={<Header title={title} />} footer={footer}>
      <ScreenScrollView contentClassName="gap-4 px-5 pt-1">{children}</ScreenScrollView>
      <LeaveGuard
        isActive={isDirty && !isSuccess}
        title="Leave without reporting?"
        message="Your report hasn’t been sent, and what you wrote will be lost."
      />
    </Screen>
  );
}
