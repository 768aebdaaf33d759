import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { ChapterPreview } from '@/components/editor/chapterPreview';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/iconButton';
import { ListSkeleton } from '@/components/ui/listSkeleton';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { useModerationCase, useModerationChapter } from '@/hooks/moderation/useModerationCase';
import { getClaimSubjectName } from '@/lib/claims/labels';

const STEPS = [
  { offset: -1, icon: ChevronLeft, label: 'Previous chapter' },
  { offset: 1, icon: ChevronRight, label: 'Next chapter' },
];

export function CaseChapterScreen({ claimId, chapterId }: { claimId: string; chapterId: string }) {
  const { data: moderationCase } = useModerationCase(claimId);
  const query = useModerationChapter(claimId, chapterId);
  const chapters = moderationCase?.chapters ?? [];
  const index = chapters.findIndex(({ id }) => id === chapterId);

  const stepButtons = STEPS.map(({ offset, icon, label }) => {
    const chapter = chapters[index + offset];
    return (
      <IconButton
        key={label}
        icon={icon}
        label={label}
        disabled={!chapter}
        onPress={() => router.setParams({ chapterId: chapter?.id })}
      />
    );
  });
  const title = moderationCase && getClaimSubjectName(moderationCase.claim);

  return (
    <Screen header={<Header title={title} actions={stepButtons} />} isWide>
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {(chapter) => (
          <ChapterPreview
            key={chapter.id}
            text={chapter}
            chapterNumber={Math.max(index, 0) + 1}
            language={moderationCase?.metadata?.language ?? null}
          />
        )}
      </QueryView>
    </Screen>
  );
}
