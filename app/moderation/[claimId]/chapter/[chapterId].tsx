import { useLocalSearchParams } from 'expo-router';

import { CaseChapterScreen } from '@/components/moderation/caseChapterScreen';
import { ModeratorGuard } from '@/components/moderation/moderatorGuard';

export default function CaseChapterRoute() {
  const { claimId, chapterId } = useLocalSearchParams<{ claimId: string; chapterId: string }>();
  return (
    <ModeratorGuard>
      <CaseChapterScreen claimId={claimId} chapterId={chapterId} />
    </ModeratorGuard>
  );
}
