import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { Header } from '@/components/ui/header';
import { ListSkeleton } from '@/components/ui/listSkeleton';
import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/stateView';
import { LocalWorkView } from '@/components/write/localWorkView';
import type { LocalWork } from '@/lib/sync/types';

import { ScheduleForm } from './scheduleForm';

const SCREEN_TITLE = 'Schedule';

/** Returns why nothing in `work` can be scheduled, or null if something can. */
function getEmptyStateTexts(work: LocalWork) {
  if (work.visibility !== 'published') {
    return {
      title: 'This work isn’t published',
      message: 'Once it is, its chapters can go out on the days that you choose.',
    };
  }
  if (work.chapters.every(({ published }) => published)) {
    return {
      title: 'Nothing to schedule',
      message: 'Write a new chapter, then choose when it goes out.',
    };
  }
  return null;
}

export function ScheduleScreen({
  workId,
  initialChapterId,
}: {
  workId: string;
  initialChapterId?: string;
}) {
  function renderWork(work: LocalWork) {
    const emptyStateTexts = getEmptyStateTexts(work);
    if (!emptyStateTexts) return <ScheduleForm work={work} initialChapterId={initialChapterId} />;
    return (
      <Screen header={<Header title={SCREEN_TITLE} />}>
        <StateView
          icon={CalendarClock}
          {...emptyStateTexts}
          action={{ label: 'Go to the work', onPress: () => router.dismissTo(`/write/${workId}`) }}
        />
      </Screen>
    );
  }

  return (
    <LocalWorkView workId={workId} title={SCREEN_TITLE} skeleton={<ListSkeleton />}>
      {renderWork}
    </LocalWorkView>
  );
}
