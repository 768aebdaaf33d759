import CloudOff from 'lucide-react-native/icons/cloud-off';

import { StateView } from '@/components/ui/stateView';
import { useChapterText } from '@/hooks/reader/useChapterText';
import { useRecordOpening } from '@/hooks/reader/useRecordOpening';
import type { ChapterContext } from '@/lib/reader/chapterContext';

import { ChapterView } from './chapterView';
import type { ReaderActions } from './readerActions';
import { ReaderQueryView } from './readerQueryView';

type Props = { context: ChapterContext; isListening: boolean; actions: ReaderActions };

export function ChapterLoader({ context, isListening, actions }: Props) {
  const query = useChapterText(context);
  useRecordOpening(context, query.data !== undefined);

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
          body={body}
          isListening={isListening}
          actions={actions}
        />
      )}
    </ReaderQueryView>
  );
}
