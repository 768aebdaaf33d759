import { isPast } from 'date-fns/isPast';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldMessage } from '@/components/ui/fieldMessage';
import { Sheet } from '@/components/ui/sheet';
import { useChangeSchedule } from '@/hooks/schedule/useScheduleActions';
import { getReleaseErrorMessage, PAST_TIME_MESSAGE } from '@/lib/editor/releaseErrors';
import { formatReleaseTime } from '@/lib/schedule/releaseLabels';
import type { LocalChapter } from '@/lib/sync/types';
import { showToast } from '@/lib/toast';

import { ReleaseTimeFields } from './releaseTimeFields';

type RescheduleFormProps = { chapter: LocalChapter; onClose: () => void };

function RescheduleForm({ chapter, onClose }: RescheduleFormProps) {
  const [time, setTime] = useState(() => new Date(chapter.scheduledAt ?? Date.now()));
  const change = useChangeSchedule(chapter.workId, chapter.id);
  const isTimePast = isPast(time);

  function submit(newTime: Date | null) {
    change.mutate(newTime, {
      onSuccess() {
        showToast(
          newTime
            ? `Moved to ${formatReleaseTime(newTime)}.`
            : 'Schedule cancelled. The chapter is a draft again.',
          { tone: 'success' },
        );
        onClose();
      },
    });
  }

  return (
    <View className="gap-2">
      <ReleaseTimeFields
        value={time}
        onChange={setTime}
        error={isTimePast ? PAST_TIME_MESSAGE : null}
      />
      <FieldMessage error={change.error && getReleaseErrorMessage(change.error)} />
      <Button
        label="Save new time"
        className="mt-2"
        disabled={isTimePast || change.isPending}
        isLoading={change.isPending && change.variables !== null}
        onPress={() => submit(time)}
      />
      <Button
        label="Cancel schedule"
        variant="secondary"
        disabled={change.isPending}
        isLoading={change.isPending && change.variables === null}
        onPress={() => submit(null)}
      />
    </View>
  );
}

export function RescheduleSheet({
  isOpen,
  chapter,
  onClose,
}: RescheduleFormProps & { isOpen: boolean }) {
  const description = chapter.isScheduleOutdated
    ? 'Your later edits won’t go out unless you choose “Update scheduled text” in the chapter.'
    : undefined;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Change schedule" description={description}>
      <RescheduleForm chapter={chapter} onClose={onClose} />
    </Sheet>
  );
}
