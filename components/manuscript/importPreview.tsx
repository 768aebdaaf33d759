import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldMessage } from '@/components/ui/fieldMessage';
import { Header } from '@/components/ui/header';
import { LeaveGuard } from '@/components/ui/leaveGuard';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/sectionHeader';
import { Text } from '@/components/ui/text';
import { WorkTitleField } from '@/components/write/workTitleField';
import { useImportChapters } from '@/hooks/manuscript/useImportChapters';
import type { Manuscript } from '@/hooks/manuscript/useManuscriptPreview';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { getTitleLengthError } from '@/lib/authoring/workValidation';
import { formatCount } from '@/lib/format/numbers';
import {
  buildChapterText,
  countChapterWords,
  groupSections,
  isIncluded,
  updateSections,
} from '@/lib/manuscript/importPreview';
import { showToast } from '@/lib/toast';

import { ImportChapterList } from './importChapterList';
import { ImportOptions, type EncodingProps } from './importOptions';

type ImportPreviewProps = EncodingProps & { manuscript: Manuscript; workId: string | undefined };

export function ImportPreview({ manuscript, workId, ...encodingProps }: ImportPreviewProps) {
  const [title, setTitle] = useState(manuscript.title);
  const [sections, setSections] = useState(manuscript.sections);
  const [shouldJoinLines, setShouldJoinLines] = useState(false);
  const importChapters = useImportChapters(workId);

  const chapters = useMemo(() => groupSections(sections), [sections]);
  const includedChapters = chapters.filter(isIncluded);
  const wordCount = includedChapters.reduce((sum, chapter) => sum + countChapterWords(chapter), 0);
  const chapterCountText = formatCount(includedChapters.length, 'chapter');
  const titleError = workId ? undefined : getTitleLengthError(title);
  const hasEdits = sections !== manuscript.sections || title !== manuscript.title;

  // Navigates from an effect, because the leave guard is deactivated only by the render before it.
  const importedWorkId = importChapters.data;
  useEffect(() => {
    if (importedWorkId) router.dismissTo(`/write/${importedWorkId}`);
  }, [importedWorkId]);

  function handleImport() {
    const texts = includedChapters.map((chapter) => buildChapterText(chapter, shouldJoinLines));
    importChapters.mutate(
      { title: title.trim(), chapters: texts },
      { onSuccess: () => showToast(`Imported ${chapterCountText}.`, { tone: 'success' }) },
    );
  }

  const listHeader = (
    <View className="gap-4 px-5 pt-2">
      {!workId && <WorkTitleField value={title} error={titleError} onChange={setTitle} />}
      <ImportOptions
        {...encodingProps}
        manuscript={manuscript}
        shouldJoinLines={shouldJoinLines}
        onChangeJoinLines={setShouldJoinLines}
      />
      <SectionHeader title="Chapters" className="px-0">
        <Text variant="caption" color="textTertiary">
          {formatCount(wordCount, 'word')}
        </Text>
      </SectionHeader>
    </View>
  );

  const footer = (
    <>
      <FieldMessage error={importChapters.error && getErrorMessage(importChapters.error)} />
      <Button
        label={`Import ${chapterCountText}`}
        disabled={
          includedChapters.length === 0 || titleError !== undefined || encodingProps.isDecoding
        }
        isLoading={importChapters.isPending || importChapters.isSuccess}
        onPress={handleImport}
      />
    </>
  );

  return (
    <Screen header={<Header title="Import" />} footer={footer} isFooterRaised>
      <ImportChapterList
        chapters={chapters}
        shouldJoinLines={shouldJoinLines}
        header={listHeader}
        onUpdateSections={(indexes, changes) =>
          setSections((current) => updateSections(current, indexes, changes))
        }
      />
      <LeaveGuard
        isActive={hasEdits && !importChapters.isSuccess}
        title="Leave without importing?"
        message="Your changes to this preview will be lost. The file stays as it is."
      />
    </Screen>
  );
}
