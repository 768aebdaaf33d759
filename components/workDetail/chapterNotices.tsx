import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/listRow';
import type { ChapterSummary, WorkDetail } from '@/lib/api/schema.gen';
import { formatUpcomingTime } from '@/lib/format/dates';
import { formatChapterTitle } from '@/lib/format/reading';
import { openChapter } from '@/lib/navigation';

const ROW_CLASS_NAME = 'gap-3.5 rounded-field bg-card px-3.5';

type ChapterNoticesProps = { work: WorkDetail; furthestChapter: ChapterSummary | null };

/** The way forward after a look back at an earlier chapter, and the next scheduled release. */
export function ChapterNotices({ work, furthestChapter }: ChapterNoticesProps) {
  if (!furthestChapter && !work.nextChapterAt) return null;
  return (
    <View className="gap-2 pb-2">
      {furthestChapter && (
        <ListRow
          icon={ChevronsRight}
          title="Go to furthest chapter"
          subtitle={formatChapterTitle(
            furthestChapter.title,
            work.chapters.indexOf(furthestChapter) + 1,
          )}
          onPress={() => openChapter(work.id, furthestChapter.id)}
          className={ROW_CLASS_NAME}
        />
      )}
      {work.nextChapterAt && (
        <ListRow
          icon={CalendarClock}
          title="Next chapter"
          subtitle={formatUpcomingTime(work.nextChapterAt)}
          className={ROW_CLASS_NAME}
        />
      )}
    </View>
  );
}
