import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, type Ref } from 'react';

import { useReaderPreferences } from '@/hooks/reader/useReaderPreferences';
import type { Paragraph } from '@/lib/text/paragraphs';
import { readerThemes } from '@/lib/theme/readerThemes';

import { ProseParagraph } from './proseParagraph';
import { TapArea } from './tapArea';

type ParagraphListProps = Omit<FlashListProps<Paragraph>, 'data' | 'renderItem'> & {
  paragraphs: Paragraph[];
  language: string;
  highlightedIndex?: number;
  onParagraphPress?: () => void;
  ref?: Ref<FlashListRef<Paragraph>>;
};

const getParagraphKey = (paragraph: Paragraph) => String(paragraph.start);

/** Mounts, and parses the emphasis of, only the paragraphs near the viewport. */
export function ParagraphList({
  paragraphs,
  language,
  highlightedIndex,
  onParagraphPress,
  ...listProps
}: ParagraphListProps) {
  const { preferences } = useReaderPreferences();
  const palette = readerThemes[preferences.theme];

  // FlashList estimates unmeasured rows from the measured rows of their type. A separate type for
  // the rows above the initial one keeps its offset constant during the first layout; otherwise
  // each measurement moves it by many screens and the list renders the wrong rows repeatedly.
  const { initialScrollIndex } = listProps;
  const getItemType = useCallback(
    ({ kind }: Paragraph, index: number) =>
      index < (initialScrollIndex ?? 0) ? `preceding-${kind}` : kind,
    [initialScrollIndex],
  );

  const renderParagraph = useCallback<ListRenderItem<Paragraph>>(
    ({ item, index }) => (
      <TapArea onPress={onParagraphPress}>
        <ProseParagraph
          paragraph={item}
          language={language}
          preferences={preferences}
          isHighlighted={index === highlightedIndex}
        />
      </TapArea>
    ),
    [language, preferences, highlightedIndex, onParagraphPress],
  );

  return (
    <FlashList
      testID="prose"
      data={paragraphs}
      renderItem={renderParagraph}
      keyExtractor={getParagraphKey}
      getItemType={getItemType}
      indicatorStyle={palette.statusBarStyle === 'light' ? 'white' : 'black'}
      style={{ backgroundColor: palette.page }}
      {...listProps}
    />
  );
}
