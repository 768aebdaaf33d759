import { useMutation } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirmSheet';
import { StateView } from '@/components/ui/stateView';
import { useScreenInsets } from '@/hooks/ui/useScreenInsets';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { goBack } from '@/lib/navigation';
import type { LocalChapter } from '@/lib/sync/types';
import { SCREEN_PADDING } from '@/lib/theme/metrics';
import { useSync } from '@/providers/syncProvider';

type UnreadableDraftStateProps = { chapter: LocalChapter; onRetry: () => void };

export function UnreadableDraftState({ chapter, onRetry }: UnreadableDraftStateProps) {
  const { drafts } = useSync();
  const insets = useScreenInsets();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasSyncedText = chapter.revision > 0;
  const removal = useMutation({
    mutationFn: () => drafts.removeDraft(chapter.id),
    onSuccess: hasSyncedText ? onRetry : goBack,
  });

  return (
    <>
      <StateView
        icon={FileX}
        title="Your latest changes can’t be read."
        message="They haven’t synced yet. Try again, or restart Talewick. Your other chapters aren’t affected."
        action={{ label: 'Retry', onPress: onRetry, isPrimary: true }}
      />
      <View className="px-5" style={{ paddingBottom: insets.bottom + SCREEN_PADDING }}>
        <Button
          label="Discard those changes"
          variant="quiet"
          size="small"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Discard those changes?"
        message={
          hasSyncedText
            ? 'The chapter goes back to its last synced text. This can’t be undone.'
            : 'This chapter has never synced, so all of it will be removed. This can’t be undone.'
        }
        confirmLabel="Discard"
        isDestructive
        isSubmitting={removal.isPending}
        error={removal.error && getErrorMessage(removal.error)}
        onConfirm={removal.mutate}
      />
    </>
  );
}
