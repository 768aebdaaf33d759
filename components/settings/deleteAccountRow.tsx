import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui/listRow';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { hasActiveSubscription } from '@/lib/account/subscription';
import { colors } from '@/lib/theme/colors';
import { useServices } from '@/providers/servicesProvider';
import { useCurrentUser } from '@/providers/sessionProvider';

const CONFIRMATION_WORD = 'DELETE';
const WARNING = 'Your profile, stories, drafts, Library and ratings will be deleted for good.';
const SUBSCRIPTION_REMINDER =
  'This doesn’t cancel Talewick Pro. Cancel it in your app store to stop the billing.';

export function DeleteAccountRow() {
  const { PromptDialog } = useServices();
  const user = useCurrentUser();
  const deleteAccount = useDeleteAccount();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [typedText, setTypedText] = useState('');

  function openDialog() {
    setTypedText('');
    setIsDialogOpen(true);
  }

  function confirmDeletion() {
    setIsDialogOpen(false);
    deleteAccount.mutate();
  }

  return (
    <>
      <ListRow
        title={deleteAccount.isPending ? 'Deleting account…' : 'Delete account'}
        icon={Trash}
        isDestructive
        hasChevron={false}
        trailing={
          deleteAccount.isPending && <ActivityIndicator aria-hidden color={colors.danger} />
        }
        disabled={deleteAccount.isPending}
        onPress={openDialog}
      />
      <PromptDialog
        isOpen={isDialogOpen}
        title="Delete your account?"
        message={hasActiveSubscription(user) ? `${WARNING}\n\n${SUBSCRIPTION_REMINDER}` : WARNING}
        inputLabel={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        confirmLabel="Delete"
        isConfirmDisabled={typedText.trim() !== CONFIRMATION_WORD}
        onConfirm={confirmDeletion}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
