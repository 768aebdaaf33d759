import { useLocalSearchParams } from 'expo-router';

import { AuthorProfileScreen } from '@/components/profile/authorProfileScreen';

export default function AuthorProfileRoute() {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  return <AuthorProfileScreen handle={handle} />;
}
