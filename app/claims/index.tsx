import { useLocalSearchParams } from 'expo-router';

import { OwnClaimsScreen } from '@/components/claims/ownClaimsScreen';

export default function OwnClaimsRoute() {
  const { role } = useLocalSearchParams<{ role?: string }>();
  return <OwnClaimsScreen claimRole={role === 'claimant' ? role : 'author'} />;
}
