import { type Href, router, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { type RefObject, useEffect, useEffectEvent } from 'react';

import { canOpenRoute, HOME_PATHS, isLinkTarget } from '@/lib/session/routeAccess';
import type { SessionStatus } from '@/lib/session/sessionStore';
import { useSession } from '@/providers/sessionProvider';

/** Kept above the navigator, which remounts when the account changes. */
export type RedirectState = { previousStatus?: SessionStatus; pendingLink?: Href };

/**
 * Replaces the navigation history with the session's home screen whenever the current route is
 * closed to it. A link that arrived before sign-in opens afterwards.
 */
export function useSessionRedirect(stateRef: RefObject<RedirectState>) {
  const { status } = useSession();
  const routeName = useSegments().join('/');
  const pathname = usePathname();
  const params = useGlobalSearchParams();

  const redirectIfClosed = useEffectEvent(() => {
    const { previousStatus, pendingLink } = stateRef.current;
    stateRef.current = { previousStatus: status, pendingLink };
    if (canOpenRoute(routeName, status)) return;

    if (router.canDismiss()) router.dismissAll();
    router.replace(HOME_PATHS[status]);

    if (status === 'signed_in') {
      if (pendingLink) router.push(pendingLink);
      stateRef.current.pendingLink = undefined;
    } else if (previousStatus !== 'signed_in' && isLinkTarget(routeName)) {
      // The screen left open at sign-out is not a link, and the next account must not land on it.
      stateRef.current.pendingLink = { pathname, params };
    }
  });

  useEffect(() => redirectIfClosed(), [routeName, status]);
}
