import type { SessionStatus } from './sessionStore';

/** A screen of the root stack. Its name is its file under app/, without the extension. */
export type StackRoute = { name: string; params?: object; state?: { routes: StackRoute[] } };

const INDEX_ROUTE_NAME = 'index';
const PUBLIC_ROUTE_NAMES = ['legal/[document]'];

/** Every route not listed here needs a signed-in user, so a new screen is guarded by default. */
const REQUIRED_STATUS_BY_ROUTE_NAME: Record<string, SessionStatus> = {
  '(auth)/welcome': 'signed_out',
  '(auth)/email': 'signed_out',
  '(auth)/code': 'signed_out',
  '(auth)/onboarding': 'onboarding',
};

const HOME_ROUTES: Record<SessionStatus, StackRoute> = {
  signed_out: { name: '(auth)/welcome' },
  onboarding: { name: '(auth)/onboarding' },
  signed_in: { name: '(tabs)', state: { routes: [{ name: 'discover' }] } },
};

export function canOpenRoute(routeName: string, status: SessionStatus): boolean {
  if (routeName === INDEX_ROUTE_NAME) return false;
  if (PUBLIC_ROUTE_NAMES.includes(routeName)) return true;
  return status === (REQUIRED_STATUS_BY_ROUTE_NAME[routeName] ?? 'signed_in');
}

/** Reports whether a link to the route is worth opening after sign-in: not a tab or a sign-in step. */
function isLinkTarget(routeName: string): boolean {
  return routeName !== INDEX_ROUTE_NAME && !routeName.startsWith('(');
}

export type Redirector = ReturnType<typeof createRedirector>;

/** Decides where a closed route leads, and remembers a link that arrived before sign-in. */
export function createRedirector() {
  let previousStatus: SessionStatus | null = null;
  let pendingLinks: StackRoute[] = [];

  return {
    /** Call it for each focused route. Returns the history to reset to, or null to stay. */
    resolveRoute({ name, params }: StackRoute, status: SessionStatus): StackRoute[] | null {
      const wasSignedIn = previousStatus === 'signed_in';
      previousStatus = status;
      if (canOpenRoute(name, status)) return null;
      if (status === 'signed_in') return [HOME_ROUTES[status], ...pendingLinks.splice(0)];

      // The screen left open at sign-out is not a link, and the next account must not land on it.
      if (!wasSignedIn && isLinkTarget(name)) pendingLinks = [{ name, params }];
      return [HOME_ROUTES[status]];
    },
  };
}
