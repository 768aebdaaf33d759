import { View } from 'react-native';

import { ChapterList } from '@/components/write/chapterList';
import { useLocalWork } from '@/hooks/authoring/useLocalWork';

type ChapterPaneProps = {
  workId: string;
  selectedChapterId: string;
  onSelectChapter(chapterId: string): void;
};

/** The chapter list that sits beside the Chapter Editor on a tablet. */
export function ChapterPane({ workId, ...props }: ChapterPaneProps) {
  const { work } = useLocalWork(workId);
  return <View className="flex-1">{work && <ChapterList work={work} {...props} />}</View>;
}
