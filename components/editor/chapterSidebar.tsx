import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/iconButton';
import { ListSkeleton } from '@/components/ui/listSkeleton';
import { Text } from '@/components/ui/text';
import { ChapterList } from '@/components/write/chapterList';
import { useScreenInsets } from '@/hooks/ui/useScreenInsets';
import { getWorkTitle } from '@/lib/labels/work';
import { goBack } from '@/lib/navigation';
import type { LocalWork } from '@/lib/sync/types';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/metrics';

const SIDEBAR_WIDTH = 320;

type ChapterSidebarProps = {
  work: LocalWork | undefined;
  isLoading: boolean;
  selectedChapterId: string;
};

export function ChapterSidebar({ work, isLoading, selectedChapterId }: ChapterSidebarProps) {
  const insets = useScreenInsets();
  return (
    <View
      className="bg-card"
      style={{
        width: SIDEBAR_WIDTH + insets.left,
        paddingTop: insets.top,
        paddingLeft: insets.left,
      }}
    >
      <View className="min-h-[72px] flex-row items-center gap-1 pl-1.5 pr-4">
        <IconButton icon={ArrowLeft} label="Back" onPress={goBack} />
        {work && (
          <Text
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            variant="heading"
            numberOfLines={1}
            className="flex-1"
          >
            {getWorkTitle(work.title)}
          </Text>
        )}
      </View>
      {isLoading && <ListSkeleton />}
      {work && (
        <View className="flex-1">
          <ChapterList
            work={work}
            selectedChapterId={selectedChapterId}
            onSelectChapter={(chapterId) => router.setParams({ chapterId })}
          />
        </View>
      )}
    </View>
  );
}
