import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useDraftState } from '@/hooks/authoring/useDraftSession';
import { showFailure } from '@/lib/authoring/showFailure';
import { formatNumber } from '@/lib/format/numbers';
import type { DraftSession } from '@/lib/sync/draftSessions';
import type { DraftProblem } from '@/lib/sync/types';
import { MAX_CHAPTER_BODY_LENGTH, MAX_CHAPTER_TITLE_LENGTH } from '@/lib/text/limits';

import { Notice } from './notice';

const PROBLEM_MESSAGES: Record<Exclude<DraftProblem, 'unreadable'>, string> = {
  chapter_missing: 'This chapter was deleted. Your text is safe on this device.',
  body_too_long: `A chapter can have up to ${formatNumber(MAX_CHAPTER_BODY_LENGTH)} characters. This one is saved on this device and will sync once it is shorter.`,
  title_too_long: `A title can have up to ${MAX_CHAPTER_TITLE_LENGTH} characters. This chapter is saved on this device and will sync once the title is shorter.`,
  refused: 'This chapter couldn’t be synced. Your text is safe on this device.',
};

type DraftNoticeProps = { session: DraftSession; isInTrash: boolean; onReviewConflict: () => void };

/** Shows the highest-priority save or sync problem of the draft, if any. */
export function DraftNotice({ session, isInTrash, onReviewConflict }: DraftNoticeProps) {
  const hasSaveFailed = useDraftState(session, (state) => state.status === 'save_failed');
  const hasConflict = useDraftState(session, (state) => state.conflict !== null);
  const problem = useDraftState(session, (state) => state.problem);
  const hasNewerText = useDraftState(session, (state) => state.hasNewerText);
  const mutation = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onError: showFailure,
  });

  function createAction(label: string, action: () => Promise<void>) {
    return { label, disabled: mutation.isPending, onPress: () => mutation.mutate(action) };
  }

  async function saveAsNewChapter() {
    const { workId, chapterId } = await session.saveAsNewChapter();
    router.replace(`/write/${workId}/chapter/${chapterId}`);
  }

  if (hasSaveFailed) {
    return (
      <Notice
        isAlert
        message="Your latest changes aren’t saved. Check that this device has free space."
        action={createAction('Retry', session.save)}
      />
    );
  }
  if (problem && problem !== 'unreadable') {
    const action =
      problem === 'chapter_missing'
        ? createAction('Save as new chapter', saveAsNewChapter)
        : undefined;
    return <Notice isAlert message={PROBLEM_MESSAGES[problem]} action={action} />;
  }
  if (hasConflict) {
    return (
      <Notice
        isAlert
        message="Choose which version to keep."
        action={{ label: 'Review', onPress: onReviewConflict }}
      />
    );
  }
  if (isInTrash) {
    return (
      <Notice
        isAlert
        message="This chapter is in the trash. What you write is still saved."
        action={{ label: 'Open trash', onPress: () => router.push('/write/trash') }}
      />
    );
  }
  if (hasNewerText) {
    return (
      <Notice
        isAlert
        message="Another device has a newer version."
        action={createAction('Load it', session.loadNewerText)}
      />
    );
  }
  return null;
}
