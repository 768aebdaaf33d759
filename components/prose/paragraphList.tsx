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

type Props = Omit<FlashListProps<Paragraph>, 'data' | 'renderItem'> & {
  paragraphs: Paragraph[];
  language: string;
  highlightedIndex?: number;
  onParagraphPress?: () => void;
  ref?: Ref<FlashListRef<Paragraph>>;
};

const getParagraphKey = (paragraph: Paragraph) => String(paragraph.start);
const getParagraphKind = (paragraph: Paragraph) => paragraph.kind;

/** Mounts, and parses the emphasis of, only the paragraphs near the viewport. */
export function ParagraphList({
  paragraphs,
  language,
  highlightedIndex,
  onParagraphPress,
  ...listProps
}: Props) {
  const { preferences } = useReaderPreferences();
  const palette = readerThemes[preferences.theme];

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
      getItemType={getParagraphKind}
      indicatorStyle={palette.statusBarStyle === 'light' ? 'white' : 'black'}
      style={{ backgroundColor: palette.page }}
      {...listProps}
    />
  );
}
