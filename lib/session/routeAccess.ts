import type { SessionStatus } from './sessionStore';

const PUBLIC_ROUTES = ['legal/[document]'];

/** Every route not listed here needs a signed-in user, so a new screen is guarded by default. */
const REQUIRED_STATUS_BY_ROUTE: Record<string, SessionStatus> = {
  '(auth)/welcome': 'signed_out',
  '(auth)/email': 'signed_out',
  '(auth)/code': 'signed_out',
  '(auth)/onboarding': 'onboarding',
};

export const HOME_PATHS: Record<SessionStatus, string> = {
  signed_out: '/welcome',
  onboarding: '/onboarding',
  signed_in: '/discover',
};

/** `routeName` is the route's file under app/, without its extension. */
export function canOpenRoute(routeName: string, status: SessionStatus): boolean {
  // The root path has no screen of its own, and leads to the home path.
  if (routeName === '') return false;
  if (PUBLIC_ROUTES.includes(routeName)) return true;
  return status === (REQUIRED_STATUS_BY_ROUTE[routeName] ?? 'signed_in');
}

/** Reports whether a link to the route is worth opening after sign-in: not a tab or a sign-in step. */
export function isLinkTarget(routeName: string): boolean {
  return routeName !== '' && !routeName.startsWith('(');
}
