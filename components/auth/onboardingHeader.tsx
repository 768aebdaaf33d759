import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirmSheet';
import { Header } from '@/components/ui/header';
import { useBackHandler } from '@/hooks/ui/useBackHandler';
import { useSessionActions } from '@/providers/sessionProvider';

/** Closing signs out. No navigation happens that `LeaveGuard` could block, so this asks itself. */
export function OnboardingHeader({ isDirty }: { isDirty: boolean }) {
  const { signOut } = useSessionActions();
  const isFocused = useIsFocused();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = () => (isDirty ? setIsConfirming(true) : void signOut());
  useBackHandler(isFocused && isDirty, requestClose);

  return (
    <>
      <Header variant="close" onBack={requestClose} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Leave without finishing?"
        message="You’ll be signed out, and what you entered will be lost."
        confirmLabel="Leave"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={signOut}
      />
    </>
  );
}
