import { Redirect, useLocalSearchParams } from 'expo-router';

import { CodeScreen } from '@/components/auth/codeScreen';

export default function CodeRoute() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeScreen email={email} /> : <Redirect href="/email" />;
}
