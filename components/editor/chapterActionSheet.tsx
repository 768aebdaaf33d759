import { ConfirmSheet } from '@/components/ui/confirmSheet';
import { useChapterAction, type ChapterAction } from '@/hooks/editor/useChapterAction';
import { createCloseHandler } from '@/lib/authoring/createCloseHandler';
import { getReleaseErrorMessage } from '@/lib/editor/releaseErrors';
import { RIGHTS_STATEMENT } from '@/lib/editor/rightsStatement';
import { playLightHaptic } from '@/lib/haptics';
import type { LocalChapter, LocalWork } from '@/lib/sync/types';
import { showToast } from '@/lib/toast';

type ActionTexts = { title: string; message: string; confirmLabel: string; successMessage: string };

function getActionTexts(
  action: ChapterAction,
  work: LocalWork,
  chapter: LocalChapter,
): ActionTexts {
  const audience =
    work.visibility === 'published'
      ? 'Readers will see this text right away.'
      : 'Readers will see this text once the work is published.';
  const scheduleNote = chapter.scheduledAt === null ? '' : ' Its schedule will be cancelled.';

  switch (action) {
    case 'publish':
      return {
        title: 'Publish this chapter?',
        message: `${audience}${scheduleNote} ${RIGHTS_STATEMENT}`,
        confirmLabel: 'Publish',
        successMessage: 'Chapter published.',
      };
    case 'publishChanges':
      return {
        title: 'Publish your changes?',
        message: `${audience} ${RIGHTS_STATEMENT}`,
        confirmLabel: 'Publish',
        successMessage: 'Changes published.',
      };
    case 'unpublish':
      return {
        title: 'Unpublish this chapter?',
        message: 'Readers will no longer see it. Your text stays here as a draft.',
        confirmLabel: 'Unpublish',
        successMessage: 'Chapter unpublished.',
      };
    case 'updateScheduledText':
      return {
        title: 'Update the scheduled text?',
        message: `The chapter will go out as it reads now, at the same time. ${RIGHTS_STATEMENT}`,
        confirmLabel: 'Update',
        successMessage: 'Scheduled text updated.',
      };
  }
}

type ChapterActionSheetProps = {
  action: ChapterAction;
  work: LocalWork;
  chapter: LocalChapter;
  isOpen: boolean;
  onClose: () => void;
};

export function ChapterActionSheet({
  action,
  work,
  chapter,
  isOpen,
  onClose,
}: ChapterActionSheetProps) {
  const mutation = useChapterAction(chapter);
  const { successMessage, ...texts } = getActionTexts(action, work, chapter);

  const handleClose = createCloseHandler(mutation, onClose);

  function handleSuccess() {
    playLightHaptic();
    showToast(successMessage, { tone: 'success' });
    onClose();
  }

  return (
    <ConfirmSheet
      {...texts}
      isOpen={isOpen}
      onClose={handleClose}
      onConfirm={() => mutation.mutate(action, { onSuccess: handleSuccess })}
      isDestructive={action === 'unpublish'}
      isSubmitting={mutation.isPending}
      error={mutation.error && getReleaseErrorMessage(mutation.error)}
    />
  );
}
