import Headphones from 'lucide-react-native/icons/headphones';
import { useCallback, useMemo, useState } from 'react';

import { ParagraphList } from '@/components/prose/paragraphList';
import { TapArea } from '@/components/prose/tapArea';
import { IconButton } from '@/components/ui/iconButton';
import { useChapterPosition } from '@/hooks/reader/useChapterPosition';
import { useReadAloud } from '@/hooks/reader/useReadAloud';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import type { ChapterContext } from '@/lib/reader/chapterContext';
import type { ReaderEntry } from '@/lib/reader/readerEntry';
import { splitParagraphs } from '@/lib/text/paragraphs';

import { BottomBar } from './bottomBar';
import { ChapterFooter } from './chapterFooter';
import { ChapterIntro } from './chapterIntro';
import { ReadAloudBar } from './readAloudBar';
import type { ReaderActions } from './readerActions';
import { ReaderPage } from './readerPage';
import { StatusStrip } from './statusStrip';
import { TopBar } from './topBar';

type ChapterViewProps = {
  context: ChapterContext;
  entry: ReaderEntry;
  body: string;
  isListening: boolean;
  actions: ReaderActions;
};

/** One version of one chapter. Remount it for another `body`, which then opens at the saved position. */
export function ChapterView({ context, entry, body, isListening, actions }: ChapterViewProps) {
  const { work, nextChapter } = context;
  const palette = useReaderPalette();
  const paragraphs = useMemo(() => splitParagraphs(body), [body]);
  const position = useChapterPosition({
    context,
    entry,
    paragraphs,
    onUserScroll: () => hideBars(),
    onOpenChapter: actions.openChapter,
  });
  // On resuming, the top bar would cover the saved paragraph.
  const [areBarsVisible, setAreBarsVisible] = useState(!position.isResumed && !isListening);
  const toggleBars = useCallback(() => setAreBarsVisible((isVisible) => !isVisible), []);

  function hideBars() {
    setAreBarsVisible(false);
  }

  const stopListening = () => actions.setIsListening(false);
  const spokenIndex = useReadAloud({
    isListening,
    paragraphs,
    language: work.language,
    getStartPosition: position.getPosition,
    onUtteranceStart: position.followPosition,
    onStop: stopListening,
    onFinish() {
      position.markFinished();
      if (nextChapter) actions.openChapter(nextChapter.id);
      else stopListening();
    },
  });

  const listenButton = (
    <IconButton
      icon={Headphones}
      label="Read aloud"
      tint={palette.text}
      onPress={() => {
        hideBars();
        actions.setIsListening(true);
      }}
    />
  );

  function renderBottomControls() {
    const props = { context, percent: position.percent };
    if (isListening) return <ReadAloudBar {...props} onStop={stopListening} />;
    if (!areBarsVisible) return <StatusStrip {...props} onPress={toggleBars} />;
    return (
      <BottomBar
        {...props}
        onSeek={position.seekToPercent}
        actions={{
          ...actions,
          openSettings: () => {
            hideBars();
            actions.openSettings();
          },
        }}
      />
    );
  }

  return (
    <ReaderPage
      overlay={
        <>
          {areBarsVisible && (
            <TopBar
              workTitle={work.title}
              chapterTitle={context.displayTitle}
              actions={!isListening && listenButton}
            />
          )}
          {renderBottomControls()}
        </>
      }
    >
      <ParagraphList
        {...position.listProps}
        paragraphs={paragraphs}
        language={work.language}
        highlightedIndex={spokenIndex}
        onParagraphPress={toggleBars}
        // A tap on the status bar would otherwise discard the position.
        scrollsToTop={false}
        ListHeaderComponent={
          <TapArea onPress={toggleBars}>
            <ChapterIntro context={context} isFirstVisit={position.isFirstVisit} />
          </TapArea>
        }
        ListFooterComponent={
          <ChapterFooter context={context} onOpenChapter={actions.openChapter} />
        }
      />
    </ReaderPage>
  );
}
