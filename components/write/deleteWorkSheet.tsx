import { router } from 'expo-router';

import { ConfirmSheet } from '@/components/ui/confirmSheet';
import { describeCanceledSchedules } from '@/lib/authoring/describeCanceledSchedules';
import { showFailure } from '@/lib/authoring/showFailure';
import { TRASH_RETENTION_DAYS } from '@/lib/authoring/trashItems';
import type { LocalWork } from '@/lib/sync/types';
import { showToast } from '@/lib/toast';
import { useSync } from '@/providers/syncProvider';

type DeleteWorkSheetProps = { work: LocalWork; isOpen: boolean; onClose(): void };

export function DeleteWorkSheet({ work, isOpen, onClose }: DeleteWorkSheetProps) {
  const { works } = useSync();
  const readerNotice = work.visibility === 'published' ? 'Readers will lose access to it. ' : '';

  function deleteWork() {
    const restoreWork = () => void works.restoreWork(work.id).catch(showFailure);
    onClose();
    // Navigates first, so that the closing screen does not show "No longer available".
    router.dismissTo('/write');
    works.deleteWork(work.id).then(() => {
      showToast('Work moved to the trash.', { action: { label: 'Undo', onPress: restoreWork } });
    }, showFailure);
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Move this work to the trash?"
      message={`${readerNotice}You can restore it for ${TRASH_RETENTION_DAYS} days.${describeCanceledSchedules(work)}`}
      confirmLabel="Move to trash"
      isDestructive
      onConfirm={deleteWork}
    />
  );
}
