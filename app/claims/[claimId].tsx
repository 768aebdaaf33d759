import { useLocalSearchParams } from 'expo-router';

import { ClaimScreen } from '@/components/claims/claimScreen';

export default function ClaimRoute() {
  const { claimId } = useLocalSearchParams<{ claimId: string }>();
  return <ClaimScreen claimId={claimId} />;
}
