import { router } from 'expo-router';
import { useEffect } from 'react';

import { type DecisionNotice, takeDecisionNotices } from '@/lib/claims/decisionNotices';
import { showToast } from '@/lib/toast';
import { useSync } from '@/providers/syncProvider';

import { useOwnClaims } from './useOwnClaims';

function showNotice({ claim, message }: DecisionNotice) {
  showToast(message, {
    tone: claim.state === 'reinstated' ? 'success' : 'error',
    action: { label: 'View', onPress: () => router.push(`/claims/${claim.id}`) },
  });
}

/** Announces each decision on the user's works once. It follows their claims, so it needs no socket. */
export function useDecisionNotices() {
  const { storage } = useSync();
  const { data: claims } = useOwnClaims('author');

  useEffect(() => {
    if (!claims) return;
    takeDecisionNotices(storage, claims).then(
      (notices) => notices.forEach(showNotice),
      // A notice that could not be recorded is shown with the next change or start.
      () => {},
    );
  }, [storage, claims]);
}
