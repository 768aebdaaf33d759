import { type ReactNode, useEffect } from 'react';

import { Button } from '@/components/ui/button';
import { FieldMessage } from '@/components/ui/fieldMessage';
import { Header } from '@/components/ui/header';
import { LeaveGuard } from '@/components/ui/leaveGuard';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screenScrollView';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

type SettingsFormScreenProps = {
  title: string;
  isDirty: boolean;
  saveState: { isPending: boolean; isSuccess: boolean };
  /** Shown above the button, for a field that may be scrolled out of view. */
  error?: string;
  onSave: () => void;
  children: ReactNode;
};

/** A form that closes once saved, and asks before it closes unsaved. */
export function SettingsFormScreen(props: SettingsFormScreenProps) {
  const { title, isDirty, saveState, error, onSave, children } = props;
  const { isPending, isSuccess } = saveState;

  // In an effect, so that the guard below is already inactive.
  useEffect(() => {
    if (!isSuccess) return;
    showToast('Changes saved.', { tone: 'success' });
    goBack();
  }, [isSuccess]);

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <>
          <FieldMessage error={error} />
          <Button label="Save" disabled={!isDirty} isLoading={isPending} onPress={onSave} />
        </>
      }
    >
      <ScreenScrollView contentClassName="gap-5 px-5 pt-3">{children}</ScreenScrollView>
      <LeaveGuard
        isActive={isDirty && !isSuccess}
        title="Leave without saving?"
        message="Your changes will be lost."
      />
    </Screen>
  );
}
