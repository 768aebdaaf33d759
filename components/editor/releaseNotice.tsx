import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { Badge } from '@/components/ui/badge';
import { useHasSidebar } from '@/hooks/editor/useHasSidebar';
import { formatUpcomingTime } from '@/lib/format/dates';
import type { LocalChapter } from '@/lib/sync/types';

import { BadgeBacking } from './badgeBacking';
import type { EditorSheet } from './editorSheet';
import { Notice } from './notice';

type ReleaseNoticeProps = { chapter: LocalChapter; onOpenSheet: (sheet: EditorSheet) => void };

/** Shows a pending schedule, or that readers have an older text than the one being edited. */
export function ReleaseNotice({ chapter, onOpenSheet }: ReleaseNoticeProps) {
  const hasSidebar = useHasSidebar();

  if (chapter.scheduledAt !== null) {
    return (
      <Notice
        leading={
          <BadgeBacking>
            <Badge
              tone="info"
              icon={CalendarClock}
              label={formatUpcomingTime(chapter.scheduledAt)}
            />
          </BadgeBacking>
        }
        message={chapter.isScheduleOutdated ? undefined : 'Scheduled'}
        action={
          chapter.isScheduleOutdated
            ? { label: 'Update scheduled text', onPress: () => onOpenSheet('updateScheduledText') }
            : { label: 'Change', onPress: () => onOpenSheet('changeSchedule') }
        }
      />
    );
  }
  // On a tablet the chapter list has the badge, and the header has the button.
  if (!chapter.isEdited || hasSidebar) return null;
  return (
    <Notice
      leading={
        <BadgeBacking>
          <Badge tone="warning" label="Edited" />
        </BadgeBacking>
      }
      action={{ label: 'Publish changes', onPress: () => onOpenSheet('publishChanges') }}
    />
  );
}
