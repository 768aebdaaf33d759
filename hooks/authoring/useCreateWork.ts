import { router } from 'expo-router';

import { useCurrentUser } from '@/providers/sessionProvider';
import { useSync } from '@/providers/syncProvider';

/** Returns a function that opens a blank work. A double tap opens it once. */
export function useCreateWork() {
  const { blankWork } = useSync();
  const { readingLanguages } = useCurrentUser();
  return () => router.navigate(`/write/${blankWork.startWork({ language: readingLanguages[0] })}`);
}
