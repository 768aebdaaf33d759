import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirmSheet';
import { ListRow } from '@/components/ui/listRow';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useUnsyncedCount } from '@/hooks/sync/useUnsyncedCount';
import { formatCount } from '@/lib/format/numbers';

const SYNCED_MESSAGE =
  'Your stories and Library stay in your account. Downloads are removed from this device.';

function describeUnsyncedChanges(count: number): string {
  const changes = formatCount(count, 'change is', 'changes are');
  return `${changes} saved only on this device. Nothing will sync until you sign in here again with this account.`;
}

export function SignOutRow() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unsyncedCount = useUnsyncedCount();
  const signOut = useSignOut();
  const hasUnsyncedChanges = unsyncedCount > 0;

  return (
    <>
      <ListRow title="Sign out" icon={LogOut} onPress={() => setIsSheetOpen(true)} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={hasUnsyncedChanges ? 'Sign out before syncing?' : 'Sign out?'}
        message={hasUnsyncedChanges ? describeUnsyncedChanges(unsyncedCount) : SYNCED_MESSAGE}
        confirmLabel={hasUnsyncedChanges ? 'Sign out anyway' : 'Sign out'}
        cancelLabel="Stay signed in"
        isDestructive={hasUnsyncedChanges}
        isSubmitting={signOut.isPending}
        onConfirm={() => signOut.mutate()}
      />
    </>
  );
}
