import { useKeepAwake } from 'expo-keep-awake';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { Header } from '@/components/ui/header';
import { OfflineState, RefusedState } from '@/components/ui/queryStates';
import { Screen } from '@/components/ui/screen';
import type { WorkDetail } from '@/lib/api/schema.gen';
import { findChapterContext } from '@/lib/reader/chapterContext';
import { useIsOnline } from '@/providers/connectivity';

import { ChapterDrawer } from './chapterDrawer';
import { ChapterLoader } from './chapterLoader';
import type { ReaderActions } from './readerActions';
import { ReaderSettingsSheet } from './readerSettingsSheet';
import { ReaderSkeleton } from './readerSkeleton';

type Props = { work: WorkDetail; chapterId: string; isWorkFetching: boolean };

/** Holds what outlives a chapter: the drawer, the settings sheet and whether read aloud is on. */
export function Reader({ work, chapterId, isWorkFetching }: Props) {
  const context = useMemo(() => findChapterContext(work, chapterId), [work, chapterId]);
  const isOnline = useIsOnline();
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

  if (!context) {
    // A link can name a chapter that is newer than the cached chapter list.
    if (isWorkFetching) return <ReaderSkeleton />;
    return (
      <Screen header={<Header />}>
        {isOnline ? <RefusedState reason="not_found" /> : <OfflineState />}
      </Screen>
    );
  }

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
        isListening={isListening}
        actions={actions}
      />
      <ReaderSettingsSheet isOpen={isSettingsOpen} onClose={() => setIsSettingsOpen(false)} />
    </ChapterDrawer>
  );
}
