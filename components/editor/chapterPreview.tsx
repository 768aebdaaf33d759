import { View } from 'react-native';

import { ChapterHeading } from '@/components/prose/chapterHeading';
import { ProseList } from '@/components/prose/proseList';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { useScreenInsets } from '@/hooks/ui/useScreenInsets';
import { formatChapterTitle } from '@/lib/format/reading';
import type { ChapterText } from '@/lib/sync/types';
import { SCREEN_PADDING } from '@/lib/theme/metrics';

type ChapterPreviewProps = { text: ChapterText; chapterNumber: number; language: string | null };

/** Shows a chapter's text as the Reader would. */
export function ChapterPreview({ text, chapterNumber, language }: ChapterPreviewProps) {
  const insets = useScreenInsets();
  const palette = useReaderPalette();
  return (
    <View testID="chapter-preview" className="flex-1" style={{ backgroundColor: palette.page }}>
      <ProseList
        body={text.body}
        language={language ?? ''}
        header={<ChapterHeading title={formatChapterTitle(text.title, chapterNumber)} />}
        bottomInset={insets.bottom + SCREEN_PADDING}
      />
    </View>
  );
}
