import type { UseQueryResult } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import type { WorkDetail } from '@/lib/api/schema.gen';
import { findChapterContext } from '@/lib/reader/chapterContext';
import type { ReaderEntry } from '@/lib/reader/readerEntry';

import { ChapterDrawer } from './chapterDrawer';
import { ChapterLoader } from './chapterLoader';
import type { ReaderActions } from './readerActions';
import { ReaderSettingsSheet } from './readerSettingsSheet';
import { UnlistedChapter } from './unlistedChapter';

type ReaderProps = {
  work: WorkDetail;
  chapterId: string;
  workQuery: UseQueryResult<WorkDetail>;
  /** Set when the Continue route chose the chapter. */
  continueEntry?: ReaderEntry;
};

/** Holds what outlives a chapter: the drawer, the settings sheet and whether read aloud is on. */
export function Reader({ work, chapterId, workQuery, continueEntry }: ReaderProps) {
  const context = useMemo(() => findChapterContext(work, chapterId), [work, chapterId]);
  const [entry] = useState(continueEntry ?? { chapterId, serverProgress: work.viewer.progress });
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const [isListening, setIsListening] = useState(false);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useFocusEffect(useCallback(() => () => setIsListening(false), []));

  const actions = useMemo<ReaderActions>(
    () => ({
      // Changing the parameter adds no history entry, so Back leaves the reader.
      openChapter: (nextChapterId) => router.setParams({ chapterId: nextChapterId }),
      openDrawer: () => setIsDrawerOpen(true),
      openSettings: () => setIsSettingsOpen(true),
      setIsListening,
    }),
    [],
  );

  if (!context) return <UnlistedChapter workQuery={workQuery} />;

  return (
    <ChapterDrawer
      isOpen={isDrawerOpen}
      onOpenChange={setIsDrawerOpen}
      context={context}
      onSelectChapter={actions.openChapter}
    >
      <ChapterLoader
        key={chapterId}
        context={context}
        entry={entry}
        isListening={isListening}
        actions={actions}
      />
      <ReaderSettingsSheet isOpen={isSettingsOpen} onClose={() => setIsSettingsOpen(false)} />
    </ChapterDrawer>
  );
}
