import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { Button } from '@/components/ui/button';
import { FieldMessage } from '@/components/ui/fieldMessage';
import { Header } from '@/components/ui/header';
import { LeaveGuard } from '@/components/ui/leaveGuard';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screenScrollView';
import type { ReportSubject, useFileReport } from '@/hooks/claims/useFileReport';
import { getReportErrorMessage } from '@/lib/claims/reportError';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

export type ReportFormProps = { title: string; subject: ReportSubject; heading: ReactNode };

type ReportFormScreenProps = {
  title: string;
  filing: ReturnType<typeof useFileReport>;
  formState: { isDirty: boolean; isSubmitted: boolean; isValid: boolean };
  onSubmit: () => void;
  children: ReactNode;
};

function showSentToast() {
  showToast('Report sent. A moderator will review it.', {
    tone: 'success',
    action: { label: 'View', onPress: () => router.push('/claims?role=claimant') },
  });
}

/** Closes once the report is sent or queued, and asks before it closes otherwise. */
export function ReportFormScreen(props: ReportFormScreenProps) {
  const { title, filing, formState, onSubmit, children } = props;
  const { isDirty, isSubmitted, isValid } = formState;
  const outcome = filing.data;

  // Runs after the render that deactivates the guard. The queue announces a queued report.
  useEffect(() => {
    if (outcome === 'sent') showSentToast();
    if (outcome) goBack();
  }, [outcome]);

  // The field with the error may be scrolled out of view.
  const formError = isSubmitted && !isValid ? 'Check the marked fields above.' : null;
  const footer = (
    <>
      <FieldMessage error={formError ?? (filing.error && getReportErrorMessage(filing.error))} />
      <Button
        label="Send report"
        isLoading={filing.isPending || filing.isSuccess}
        onPress={onSubmit}
      />
    </>
  );

  return (
    <Screen header={<Header title={title} />} footer={footer}>
      <ScreenScrollView contentClassName="gap-4 px-5 pt-1">{children}</ScreenScrollView>
      <LeaveGuard
        isActive={isDirty && !outcome}
        title="Leave without reporting?"
        message="Your report hasn’t been sent, and what you wrote will be lost."
      />
    </Screen>
  );
}
