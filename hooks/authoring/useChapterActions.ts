import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';

import { showFailure } from '@/lib/authoring/showFailure';
import { playLightHaptic } from '@/lib/haptics';
import type { LocalWork } from '@/lib/sync/types';
import { showToast } from '@/lib/toast';
import { useSync } from '@/providers/syncProvider';

export function useChapterActions(work: LocalWork, onChapterAdded: (chapterId: string) => void) {
  const { works } = useSync();
  // A dropped row has to keep its new index while the new order is being stored.
  const [storingOrder, setStoringOrder] = useState<LocalWork['chapters'] | null>(null);
  const chapters = storingOrder ?? work.chapters;

  const addition = useMutation({
    mutationFn: () => works.createChapters(work.id, [{ title: '', body: '' }]),
    onSuccess: ([chapterId]) => onChapterAdded(chapterId!),
    onError: showFailure,
  });

  function moveChapter(fromIndex: number, toIndex: number) {
    const movedChapters = reorderItems(chapters, fromIndex, toIndex);
    const chapterIds = movedChapters.map(({ id }) => id);
    setStoringOrder(movedChapters);
    playLightHaptic();
    AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${chapters.length}.`);
    void works
      .orderChapters(work.id, chapterIds)
      .catch(showFailure)
      .finally(() => setStoringOrder((current) => (current === movedChapters ? null : current)));
  }

  function deleteChapter(chapterId: string) {
    const restoreChapter = () => void works.restoreChapter(work.id, chapterId).catch(showFailure);
    works.deleteChapter(work.id, chapterId).then(() => {
      showToast('Chapter moved to the trash.', {
        action: { label: 'Undo', onPress: restoreChapter },
      });
    }, showFailure);
  }

  return {
    chapters,
    addChapter: () => addition.mutate(),
    isAdding: addition.isPending,
    moveChapter,
    deleteChapter,
  };
}
