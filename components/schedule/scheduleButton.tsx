import { isPast } from 'date-fns/isPast';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirmSheet';
import { SyncProgress } from '@/components/write/syncProgress';
import type { ReleasePlan } from '@/hooks/schedule/useReleasePlan';
import { useScheduleChapters } from '@/hooks/schedule/useScheduleActions';
import { createCloseHandler } from '@/lib/authoring/createCloseHandler';
import { getReleaseErrorMessage } from '@/lib/editor/releaseErrors';
import { RIGHTS_STATEMENT } from '@/lib/editor/rightsStatement';
import { formatCount } from '@/lib/format/numbers';
import { goBack } from '@/lib/navigation';
import { describeSeries } from '@/lib/schedule/releaseLabels';
import { showToast } from '@/lib/toast';

export function ScheduleButton({ workId, plan }: { workId: string; plan: ReleasePlan }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const schedule = useScheduleChapters(workId);
  const chapterCount = plan.timesById.size;
  const countText = formatCount(chapterCount, 'chapter');

  const handleClose = createCloseHandler(schedule, () => setIsConfirming(false));

  function handleSuccess() {
    showToast(`Scheduled ${countText}.`, { tone: 'success' });
    setIsConfirming(false);
    goBack();
  }

  function submit() {
    const schedules = Array.from(plan.timesById, ([id, time]) => ({
      id,
      scheduledAt: time.toISOString(),
    }));
    schedule.mutate(schedules, { onSuccess: handleSuccess });
  }

  return (
    <>
      <Button
        label={chapterCount > 0 ? `Schedule ${countText}` : 'Choose chapters to schedule'}
        disabled={chapterCount === 0 || isPast(plan.firstTime)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={handleClose}
        title={`Schedule ${countText}?`}
        message={`${describeSeries(plan.firstTime, plan.intervalDays, chapterCount)} Readers get the text as it reads now. ${RIGHTS_STATEMENT}`}
        confirmLabel="Schedule"
        onConfirm={submit}
        isSubmitting={schedule.isPending}
        error={schedule.error && getReleaseErrorMessage(schedule.error)}
      >
        {schedule.isPending && <SyncProgress workId={workId} />}
      </ConfirmSheet>
    </>
  );
}
