import { isPast } from 'date-fns/isPast';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { OptionSheet } from '@/components/ui/optionSheet';
import { PickerField } from '@/components/ui/pickerField';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screenList';
import { SectionHeader } from '@/components/ui/sectionHeader';
import { useReleasePlan } from '@/hooks/schedule/useReleasePlan';
import { PAST_TIME_MESSAGE } from '@/lib/editor/releaseErrors';
import { formatChapterTitle } from '@/lib/format/reading';
import { describeSeries, INTERVAL_OPTIONS } from '@/lib/schedule/releaseLabels';
import type { LocalWork } from '@/lib/sync/types';

import { ReleaseTimeFields } from './releaseTimeFields';
import { RescheduleSheet } from './rescheduleSheet';
import { ScheduleButton } from './scheduleButton';
import { ScheduleRow } from './scheduleRow';

export function ScheduleForm({
  work,
  initialChapterId,
}: {
  work: LocalWork;
  initialChapterId?: string;
}) {
  const plan = useReleasePlan(work.chapters, initialChapterId);
  const [openSheet, setOpenSheet] = useState<'interval' | 'reschedule' | null>(null);
  const [rescheduledId, setRescheduledId] = useState<string | null>(null);
  const rescheduledChapter = work.chapters.find(({ id }) => id === rescheduledId);
  const closeSheet = () => setOpenSheet(null);

  const rows = work.chapters
    .map((chapter, index) => ({
      chapter,
      title: formatChapterTitle(chapter.title, index + 1),
      plannedTime: plan.timesById.get(chapter.id),
    }))
    .filter(({ chapter }) => !chapter.published);

  function openRescheduleSheet(chapterId: string) {
    setRescheduledId(chapterId);
    setOpenSheet('reschedule');
  }

  const listHeader = (
    <View className="gap-4 px-5 pt-2">
      {plan.candidateCount > 0 && (
        <ReleaseTimeFields
          value={plan.firstTime}
          onChange={plan.setFirstTime}
          error={isPast(plan.firstTime) ? PAST_TIME_MESSAGE : null}
        />
      )}
      {plan.candidateCount > 1 && (
        <PickerField
          label="Next chapters"
          placeholder="Choose"
          value={INTERVAL_OPTIONS.find(({ value }) => value === plan.intervalDays)?.label}
          hint={describeSeries(plan.firstTime, plan.intervalDays, plan.candidateCount)}
          onPress={() => setOpenSheet('interval')}
        />
      )}
      <SectionHeader title="Chapters" className="px-0">
        {plan.candidateCount > 1 && (
          <Button
            variant="link"
            size="small"
            className="-mr-2"
            label={plan.isAllSelected ? 'Select none' : 'Select all'}
            onPress={plan.toggleAll}
          />
        )}
      </SectionHeader>
    </View>
  );

  return (
    <Screen
      header={<Header title="Schedule" />}
      footer={<ScheduleButton workId={work.id} plan={plan} />}
      isFooterRaised
    >
      <ScreenList
        data={rows}
        keyExtractor={({ chapter }) => chapter.id}
        ListHeaderComponent={listHeader}
        renderItem={({ item }) => (
          <ScheduleRow
            {...item}
            onToggle={() => plan.toggleChapter(item.chapter.id)}
            onChangeSchedule={() => openRescheduleSheet(item.chapter.id)}
          />
        )}
      />
      <OptionSheet
        isOpen={openSheet === 'interval'}
        onClose={closeSheet}
        title="Release a chapter"
        options={INTERVAL_OPTIONS}
        value={plan.intervalDays}
        onChange={plan.setIntervalDays}
      />
      {rescheduledChapter && (
        <RescheduleSheet
          isOpen={openSheet === 'reschedule'}
          onClose={closeSheet}
          chapter={rescheduledChapter}
        />
      )}
    </Screen>
  );
}
