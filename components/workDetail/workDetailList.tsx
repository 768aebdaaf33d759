import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Play from 'lucide-react-native/icons/play';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { FloatingButton } from '@/components/ui/floatingButton';
import { IconButton } from '@/components/ui/iconButton';
import { ScreenList, type ScreenListProps } from '@/components/ui/screenList';
import { SectionHeader } from '@/components/ui/sectionHeader';
import { useWorkDownload } from '@/hooks/downloads/useWorkDownload';
import { useWorkReading } from '@/hooks/reading/useWorkReading';
import type { WorkDetail } from '@/lib/api/schema.gen';
import { formatCount } from '@/lib/format/numbers';
import { openChapter } from '@/lib/navigation';

import { ChapterNotices } from './chapterNotices';
import { ChapterRow } from './chapterRow';
import { WorkActions } from './workActions';
import { WorkDescription } from './workDescription';
import { WorkOverview } from './workOverview';

type WorkDetailListProps = Pick<ScreenListProps<unknown>, 'onRefresh' | 'onScroll'> & {
  work: WorkDetail;
};

/** The whole of Work Detail is one virtualized list, so its cost does not grow with the chapters. */
export function WorkDetailList({ work, ...listProps }: WorkDetailListProps) {
  const { progress, readChapterIds, continueChapter, furthestChapter } = useWorkReading(work);
  const download = useWorkDownload(work);
  const [isNewestFirst, setIsNewestFirst] = useState(false);
  const chapterCount = work.chapters.length;
  const chapters = useMemo(
    () => (isNewestFirst ? [...work.chapters].reverse() : work.chapters),
    [work.chapters, isNewestFirst],
  );

  const listHeader = (
    <View className="gap-2 px-5">
      <WorkOverview work={work} />
      <WorkActions work={work} download={download} />
      <WorkDescription work={work} />
      <SectionHeader title={formatCount(chapterCount, 'chapter')} className="-mr-3">
        {chapterCount > 1 && (
          <IconButton
            icon={ArrowDownUp}
            size={20}
            color={isNewestFirst ? 'accent' : 'textSecondary'}
            label={isNewestFirst ? 'Show oldest first' : 'Show newest first'}
            onPress={() => setIsNewestFirst(!isNewestFirst)}
          />
        )}
      </SectionHeader>
      <ChapterNotices work={work} furthestChapter={furthestChapter} />
    </View>
  );

  return (
    <>
      <ScreenList
        {...listProps}
        hasFloatingButton
        data={chapters}
        keyExtractor={(chapter) => chapter.id}
        ListHeaderComponent={listHeader}
        renderItem={({ item: chapter, index }) => (
          <ChapterRow
            workId={work.id}
            chapter={chapter}
            chapterNumber={isNewestFirst ? chapterCount - index : index + 1}
            isOpened={readChapterIds.has(chapter.id)}
            offsetPct={progress?.chapterId === chapter.id ? progress.offsetPct : undefined}
            download={download}
          />
        )}
      />
      {continueChapter && (
        <FloatingButton
          label={progress ? 'Continue' : 'Read'}
          icon={Play}
          isIconFilled
          onPress={() => openChapter(work.id, continueChapter.id)}
        />
      )}
    </>
  );
}
