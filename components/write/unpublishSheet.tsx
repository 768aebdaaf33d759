import { ConfirmSheet } from '@/components/ui/confirmSheet';
import { useUnpublishWork } from '@/hooks/authoring/useWorkPublishing';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { createCloseHandler } from '@/lib/authoring/createCloseHandler';
import { describeCanceledSchedules } from '@/lib/authoring/describeCanceledSchedules';
import type { LocalWork } from '@/lib/sync/types';
import { showToast } from '@/lib/toast';

type UnpublishSheetProps = { work: LocalWork; isOpen: boolean; onClose(): void };

export function UnpublishSheet({ work, isOpen, onClose }: UnpublishSheetProps) {
  const unpublication = useUnpublishWork(work.id);

  const closeSheet = createCloseHandler(unpublication, onClose);

  function unpublishWork() {
    unpublication.mutate(undefined, {
      onSuccess() {
        closeSheet();
        showToast('Your work is hidden from readers.', { tone: 'success' });
      },
    });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Unpublish this work?"
      message={`Readers won’t be able to find or read it. Its ratings and saves are kept for when you publish it again.${describeCanceledSchedules(work)}`}
      confirmLabel="Unpublish"
      isSubmitting={unpublication.isPending}
      error={unpublication.error && getErrorMessage(unpublication.error)}
      onConfirm={unpublishWork}
    />
  );
}
