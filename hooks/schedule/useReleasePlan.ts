import { max } from 'date-fns/max';
import { useState } from 'react';

import { useChapterSelection } from '@/hooks/authoring/useChapterSelection';
import { getReleaseBlocker } from '@/lib/authoring/releaseSelection';
import { WEEK_IN_DAYS } from '@/lib/schedule/releaseLabels';
import { getDefaultReleaseTime, getReleaseTime } from '@/lib/schedule/releaseTimes';
import type { LocalChapter } from '@/lib/sync/types';

function canSchedule(chapter: LocalChapter): boolean {
  return !chapter.published && chapter.scheduledAt === null && !getReleaseBlocker(chapter);
}

function getTimeAfterSchedules(chapters: LocalChapter[]): Date {
  return getDefaultReleaseTime(
    max([new Date(), ...chapters.flatMap(({ scheduledAt }) => scheduledAt ?? [])]),
  );
}

/** The author's choice of chapters, first time and interval, and the release times that follow. */
export function useReleasePlan(chapters: LocalChapter[], initialChapterId: string | undefined) {
  const { selectedIds, setSelectedIds, toggleChapter } = useChapterSelection(() =>
    initialChapterId ? [initialChapterId] : [],
  );
  const [firstTime, setFirstTime] = useState(() => getTimeAfterSchedules(chapters));
  const [intervalDays, setIntervalDays] = useState(WEEK_IN_DAYS);

  const candidateIds = chapters.filter(canSchedule).map(({ id }) => id);
  // Chapters are released in reading order, whatever order they were selected in.
  const timesById = new Map(
    candidateIds
      .filter((id) => selectedIds.has(id))
      .map((id, index) => [id, getReleaseTime(firstTime, intervalDays, index)]),
  );
  const isAllSelected = timesById.size === candidateIds.length;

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
