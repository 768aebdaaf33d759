import { useState } from 'react';

export function useChapterSelection(getInitialIds: () => string[]) {
  const [selectedIds, setSelectedIds] = useState(() => new Set(getInitialIds()));

  function toggleChapter(chapterId: string) {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(chapterId)) nextIds.add(chapterId);
    setSelectedIds(nextIds);
  }

  return { selectedIds, setSelectedIds, toggleChapter };
}
