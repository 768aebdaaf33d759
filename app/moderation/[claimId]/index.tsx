import { useLocalSearchParams } from 'expo-router';

import { CaseScreen } from '@/components/moderation/caseScreen';
import { ModeratorGuard } from '@/components/moderation/moderatorGuard';

export default function CaseRoute() {
  const { claimId } = useLocalSearchParams<{ claimId: string }>();
  return (
    <ModeratorGuard>
      <CaseScreen claimId={claimId} />
    </ModeratorGuard>
  );
}
