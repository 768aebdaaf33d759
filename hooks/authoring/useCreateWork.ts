import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { showFailure } from '@/lib/authoring/showFailure';
import { useCurrentUser } from '@/providers/sessionProvider';
import { useSync } from '@/providers/syncProvider';

/** Returns a function that creates an untitled work and opens it. */
export function useCreateWork() {
  const { works } = useSync();
  const { readingLanguages } = useCurrentUser();
  const creation = useMutation({
    mutationFn: () => works.createWork({ language: readingLanguages[0] }),
    onSuccess: (workId) => router.push(`/write/${workId}`),
    onError: showFailure,
  });

  return () => {
    if (!creation.isPending) creation.mutate();
  };
}
