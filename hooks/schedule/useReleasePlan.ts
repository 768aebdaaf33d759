import { max } from 'date-fns/max';
import { useState } from 'react';

import { WEEK_IN_DAYS } from '@/lib/schedule/releaseLabels';
import { getDefaultReleaseTime, getReleaseTime } from '@/lib/schedule/releaseTimes';
import type { LocalChapter } from '@/lib/sync/types';

export function canSchedule({ published, scheduledAt, wordCount }: LocalChapter): boolean {
  return !published && scheduledAt === null && wordCount > 0;
}

function getTimeAfterSchedules(chapters: LocalChapter[]): Date {
  return getDefaultReleaseTime(
    max([new Date(), ...chapters.flatMap(({ scheduledAt }) => scheduledAt ?? [])]),
  );
}

/** The author's choice of chapters, first time and interval, and the release times that follow. */
export function useReleasePlan(chapters: LocalChapter[], initialChapterId: string | undefined) {
  const [selectedIds, setSelectedIds] = useState(
    () => new Set(initialChapterId ? [initialChapterId] : []),
  );
  const [firstTime, setFirstTime] = useState(() => getTimeAfterSchedules(chapters));
  const [intervalDays, setIntervalDays] = useState(WEEK_IN_DAYS);

  const candidateIds = chapters.filter(canSchedule).map(({ id }) => id);
  // Chapters go out in reading order, whatever order they were selected in.
  const timesById = new Map(
    candidateIds
      .filter((id) => selectedIds.has(id))
      .map((id, index) => [id, getReleaseTime(firstTime, intervalDays, index)]),
  );
  const isAllSelected = timesById.size === candidateIds.length;

  function toggleChapter(chapterId: string) {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(chapterId)) nextIds.add(chapterId);
    setSelectedIds(nextIds);
  }

  return {
    firstTime,
    setFirstTime,
    intervalDays,
    setIntervalDays,
    timesById,
    candidateCount: candidateIds.length,
    isAllSelected,
    toggleChapter,
    toggleAll: () => setSelectedIds(new Set(isAllSelected ? [] : candidateIds)),
  };
}

export type ReleasePlan = ReturnType<typeof useReleasePlan>;
