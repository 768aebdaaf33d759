import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, useEffect } from 'react';

import { StateView } from '@/components/ui/stateView';
import { useChapterText } from '@/hooks/reader/useChapterText';
import { useRecordOpening } from '@/hooks/reader/useRecordOpening';
import type { ChapterContext } from '@/lib/reader/chapterContext';
import type { ReaderEntry } from '@/lib/reader/readerEntry';

import { ChapterView } from './chapterView';
import type { ReaderActions } from './readerActions';
import { ReaderQueryView } from './readerQueryView';

type ChapterLoaderProps = {
  context: ChapterContext;
  entry: ReaderEntry;
  isListening: boolean;
  actions: ReaderActions;
};

export const ChapterLoader = memo(function ChapterLoader({
  context,
  entry,
  isListening,
  actions,
}: ChapterLoaderProps) {
  const query = useChapterText(context);
  useRecordOpening(context, query.data !== undefined);

  // Otherwise speech would start by itself when the text arrives, perhaps hours later.
  const hasFailed = query.data === undefined && query.error !== null && !query.isFetching;
  useEffect(() => {
    if (isListening && hasFailed) actions.setIsListening(false);
  }, [isListening, hasFailed, actions]);

  const offlineState = (
    <StateView
      icon={CloudOff}
      title="You're offline."
      message={`“${context.displayTitle}” isn’t on this device yet. It opens when you’re back online.`}
      action={{ label: 'Choose another chapter', onPress: actions.openDrawer }}
    />
  );

  return (
    <ReaderQueryView query={query} offlineState={offlineState}>
      {({ body, contentHash }) => (
        <ChapterView
          key={contentHash}
          context={context}
          entry={entry}
          body={body}
          isListening={isListening}
          actions={actions}
        />
      )}
    </ReaderQueryView>
  );
});
