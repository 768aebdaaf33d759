import { useCallback, useState } from 'react';

export function useChapterSelection(getInitialIds: () => string[]) {
  const [selectedIds, setSelectedIds] = useState(() => new Set(getInitialIds()));

  const toggleChapter = useCallback((chapterId: string) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(chapterId)) nextIds.add(chapterId);
      return nextIds;
    });
  }, []);

  return { selectedIds, setSelectedIds, toggleChapter };
}
