import { memo, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { FieldMessage } from '@/components/ui/fieldMessage';
import { ListSheet } from '@/components/ui/listSheet';
import { Text } from '@/components/ui/text';
import { SyncProgress } from '@/components/write/syncProgress';
import { useChapterSelection } from '@/hooks/authoring/useChapterSelection';
import { usePublishWork } from '@/hooks/authoring/useWorkPublishing';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { getPreselectedChapterIds, getReleaseBlocker } from '@/lib/authoring/releaseSelection';
import { formatCount } from '@/lib/format/numbers';
import { formatChapterTitle } from '@/lib/format/reading';
import type { LocalChapter, LocalWork } from '@/lib/sync/types';
import { showToast } from '@/lib/toast';

type PublishSheetProps = { work: LocalWork; isOpen: boolean; onClose(): void };

/** The rights confirmation. Give it a new `key` for each opening, so that it starts unchecked. */
export function PublishSheet({ work, isOpen, onClose }: PublishSheetProps) {
  const publication = usePublishWork(work.id);
  const { selectedIds, toggleChapter } = useChapterSelection(() => getPreselectedChapterIds(work));
  const [hasRights, setHasRights] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  // A selected chapter can get a conflict while the sheet is open.
  const isSelected = (chapter: LocalChapter) =>
    selectedIds.has(chapter.id) && !getReleaseBlocker(chapter);
  const chapterIds = work.chapters.filter(isSelected).map(({ id }) => id);
  const willBeVisible = chapterIds.length > 0 || work.chapters.some(({ published }) => published);

  function publishWork() {
    setHasSubmitted(true);
    if (!hasRights) return;
    publication.mutate(chapterIds, {
      onSuccess() {
        onClose();
        showToast('Your work is published.', { tone: 'success' });
      },
    });
  }

  function getError() {
    if (hasSubmitted && !hasRights) return 'Confirm that you hold the rights.';
    return publication.error && getErrorMessage(publication.error);
  }

  return (
    <ListSheet
      isOpen={isOpen}
      onClose={onClose}
      isDismissible={!publication.isPending}
      title={`Publish “${work.title}”`}
      description={work.chapters.length > 0 ? 'Choose the chapters readers get today.' : undefined}
      data={work.chapters}
      extraData={selectedIds}
      keyExtractor={(chapter) => chapter.id}
      renderItem={({ item, index }) => (
        <ChapterCheckbox
          chapter={item}
          index={index}
          isSelected={isSelected(item)}
          onToggle={toggleChapter}
        />
      )}
      footer={
        <>
          {!willBeVisible && (
            <Text variant="caption" color="textSecondary">
              Readers will see the work once a chapter is published.
            </Text>
          )}
          <Checkbox
            label="I wrote this work, or I hold the rights to publish it and its cover."
            isChecked={hasRights}
            onChange={setHasRights}
            className="mb-2 rounded-card bg-sunken px-3.5"
          />
          {publication.isPending && <SyncProgress workId={work.id} />}
          <FieldMessage error={getError()} />
          <Button
            label={
              chapterIds.length > 0
                ? `Publish ${formatCount(chapterIds.length, 'chapter')}`
                : 'Publish work'
            }
            isLoading={publication.isPending}
            onPress={publishWork}
          />
        </>
      }
    />
  );
}

type ChapterCheckboxProps = {
  chapter: LocalChapter;
  index: number;
  isSelected: boolean;
  onToggle(chapterId: string): void;
};

const ChapterCheckbox = memo(function ChapterCheckbox({
  chapter,
  index,
  isSelected,
  onToggle,
}: ChapterCheckboxProps) {
  const note = chapter.published ? 'Goes out as last published' : getReleaseBlocker(chapter);
  return (
    <Checkbox
      label={formatChapterTitle(chapter.title, index + 1)}
      description={note ?? undefined}
      isChecked={isSelected || chapter.published}
      disabled={note !== null}
      onChange={() => onToggle(chapter.id)}
    />
  );
});
