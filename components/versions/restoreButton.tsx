import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirmSheet';
import { useRestoreVersion } from '@/hooks/versions/useRestoreVersion';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { createCloseHandler } from '@/lib/authoring/createCloseHandler';
import type { DraftSession } from '@/lib/sync/draftSessions';
import type { ChapterText } from '@/lib/sync/types';
import { showToast } from '@/lib/toast';

const ERROR_MESSAGES = {
  validation_failed:
    'Your current title or text is too long to keep in Version history. Shorten it, then restore.',
};

type RestoreButtonProps = {
  workId: string;
  chapterId: string;
  session: DraftSession;
  version: ChapterText;
};

export function RestoreButton({ workId, chapterId, session, version }: RestoreButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const restore = useRestoreVersion(chapterId, session);

  const handleClose = createCloseHandler(restore, () => setIsConfirming(false));

  function handleSuccess() {
    setIsConfirming(false);
    showToast('Version restored.', { tone: 'success' });
    router.dismissTo(`/write/${workId}/chapter/${chapterId}`);
  }

  return (
    <>
      <Button label="Restore this version" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={handleClose}
        title="Restore this version?"
        message="Your current text stays in Version history. Readers see no change until you publish."
        confirmLabel="Restore"
        onConfirm={() => restore.mutate(version, { onSuccess: handleSuccess })}
        isSubmitting={restore.isPending}
        error={restore.error && getErrorMessage(restore.error, ERROR_MESSAGES)}
      />
    </>
  );
}
