import { useLocalSearchParams } from 'expo-router';

import { LegalScreen } from '@/components/legal/legalScreen';

export default function LegalRoute() {
  const { document } = useLocalSearchParams<{ document: string }>();
  return <LegalScreen documentName={document} />;
}
