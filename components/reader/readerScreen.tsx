import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useReaderPreferences } from '@/hooks/reader/useReaderPreferences';
import { useIsLocalReadingLoaded } from '@/hooks/reading/useLocalReading';
import { useWork } from '@/hooks/work/useWork';
import type { ReaderEntry } from '@/lib/reader/readerEntry';

import { ContinueResolver } from './continueResolver';
import { Reader } from './reader';
import { ReaderQueryView } from './readerQueryView';
import { ReaderSkeleton } from './readerSkeleton';

/** Without a `chapterId` parameter it opens the Continue target. */
export function ReaderScreen() {
  const { workId, chapterId } = useLocalSearchParams<{ workId: string; chapterId?: string }>();
  const workQuery = useWork(workId);
  const isLocalReadingLoaded = useIsLocalReadingLoaded();
  const { isLoaded: arePreferencesLoaded } = useReaderPreferences();
  const [continueEntry, setContinueEntry] = useState<ReaderEntry>();

  if (!isLocalReadingLoaded || !arePreferencesLoaded) return <ReaderSkeleton />;
  return (
    <ReaderQueryView query={workQuery}>
      {(work) =>
        chapterId ? (
          <Reader
            work={work}
            chapterId={chapterId}
            workQuery={workQuery}
            continueEntry={continueEntry}
          />
        ) : (
          <ContinueResolver work={work} workQuery={workQuery} onResolve={setContinueEntry} />
        )
      }
    </ReaderQueryView>
  );
}
