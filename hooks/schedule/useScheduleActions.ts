import { useMutation } from '@tanstack/react-query';

import { useSync } from '@/providers/syncProvider';

// Each form shows its own error, so the global toast stays off.
const meta = { isSilent: true };

export function useScheduleChapters(workId: string) {
  const { publishing } = useSync();
  return useMutation({
    meta,
    mutationFn: (schedules: { id: string; scheduledAt: string }[]) =>
      publishing.scheduleChapters(workId, schedules),
  });
}

/** Moves a chapter's schedule to the given time, or cancels it when the time is null. */
export function useChangeSchedule(workId: string, chapterId: string) {
  const { publishing } = useSync();
  return useMutation({
    meta,
    mutationFn: (time: Date | null) =>
      time
        ? publishing.rescheduleChapter(workId, chapterId, time.toISOString())
        : publishing.cancelSchedule(workId, chapterId),
  });
}
