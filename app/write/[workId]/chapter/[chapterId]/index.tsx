import { useLocalSearchParams } from 'expo-router';

import { ChapterEditorScreen } from '@/components/editor/chapterEditorScreen';

export default function ChapterEditorRoute() {
  const { workId, chapterId } = useLocalSearchParams<{ workId: string; chapterId: string }>();
  return <ChapterEditorScreen workId={workId} chapterId={chapterId} />;
}
