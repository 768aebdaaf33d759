import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import History from 'lucide-react-native/icons/history';
import Type from 'lucide-react-native/icons/type';

import { ReaderSettingsSheet } from '@/components/reader/readerSettingsSheet';
import { RescheduleSheet } from '@/components/schedule/rescheduleSheet';
import { ActionSheet } from '@/components/ui/actionSheet';
import type { ChapterAction } from '@/hooks/editor/useChapterAction';
import type { DraftSession } from '@/lib/sync/draftSessions';
import type { LocalChapter, LocalWork } from '@/lib/sync/types';
import { getLanguageDirection } from '@/lib/text/direction';

import { ChapterActionSheet } from './chapterActionSheet';
import { ConflictSheet } from './conflictSheet';
import type { EditorSheet } from './editorSheet';

const CHAPTER_ACTIONS: ChapterAction[] = [
  'publish',
  'publishChanges',
  'unpublish',
  'updateScheduledText',
];

type EditorSheetsProps = {
  work: LocalWork;
  chapter: LocalChapter;
  session: DraftSession;
  openSheet: EditorSheet | null;
  onOpenSheet: (sheet: EditorSheet) => void;
  onCloseSheet: (sheet: EditorSheet) => void;
};

export function EditorSheets({
  work,
  chapter,
  session,
  openSheet,
  onOpenSheet,
  onCloseSheet,
}: EditorSheetsProps) {
  const getSheetProps = (sheet: EditorSheet) => ({
    isOpen: openSheet === sheet,
    onClose: () => onCloseSheet(sheet),
  });

  const scheduleAction =
    chapter.scheduledAt === null
      ? {
          label: 'Schedule',
          onPress: () => router.push(`/write/${work.id}/schedule?chapterId=${chapter.id}`),
        }
      : { label: 'Change schedule', onPress: () => onOpenSheet('changeSchedule') };
  const menuActions = [
    {
      label: 'Version history',
      icon: History,
      onPress: () => router.push(`/write/${work.id}/chapter/${chapter.id}/versions`),
    },
    ...(chapter.published ? [] : [{ ...scheduleAction, icon: CalendarClock }]),
    { label: 'Text and theme', icon: Type, onPress: () => onOpenSheet('textSettings') },
  ];

  return (
    <>
      <ActionSheet {...getSheetProps('menu')} actions={menuActions} />
      <ReaderSettingsSheet {...getSheetProps('textSettings')} title="Text and theme" />
      <ConflictSheet
        {...getSheetProps('conflict')}
        session={session}
        direction={getLanguageDirection(work.language)}
      />
      <RescheduleSheet {...getSheetProps('changeSchedule')} chapter={chapter} />
      {CHAPTER_ACTIONS.map((action) => (
        <ChapterActionSheet
          key={action}
          {...getSheetProps(action)}
          action={action}
          work={work}
          chapter={chapter}
        />
      ))}
    </>
  );
}
