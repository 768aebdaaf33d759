import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { Badge } from '@/components/ui/badge';
import { Checkbox } from '@/components/ui/checkbox';
import { ListRow } from '@/components/ui/listRow';
import { getReleaseBlocker } from '@/lib/authoring/releaseSelection';
import { formatCount } from '@/lib/format/numbers';
import { formatReleaseTime } from '@/lib/schedule/releaseLabels';
import type { LocalChapter } from '@/lib/sync/types';

type ScheduleRowProps = {
  chapter: LocalChapter;
  title: string;
  plannedTime: Date | undefined;
  onToggle: () => void;
  onChangeSchedule: () => void;
};

export function ScheduleRow({
  chapter,
  title,
  plannedTime,
  onToggle,
  onChangeSchedule,
}: ScheduleRowProps) {
  if (chapter.scheduledAt !== null) {
    return (
      <ListRow
        icon={CalendarClock}
        title={title}
        subtitle={formatReleaseTime(new Date(chapter.scheduledAt))}
        trailing={
          chapter.isScheduleOutdated ? (
            <Badge tone="warning" label="Edited since" />
          ) : (
            <Badge tone="info" label="Scheduled" />
          )
        }
        hasChevron
        className="gap-3"
        onPress={onChangeSchedule}
      />
    );
  }
  const blocker = getReleaseBlocker(chapter);
  const details = blocker ?? formatCount(chapter.wordCount, 'word');
  return (
    <Checkbox
      label={title}
      description={plannedTime ? `${formatReleaseTime(plannedTime)} · ${details}` : details}
      isChecked={plannedTime !== undefined}
      disabled={blocker !== null}
      onChange={onToggle}
      className="px-5"
    />
  );
}
