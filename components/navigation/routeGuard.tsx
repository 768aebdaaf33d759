import { useIsFocused, useNavigation } from 'expo-router';
import { CommonActions, StackActions } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { canOpenRoute, type Redirector, type StackRoute } from '@/lib/session/routeAccess';
import { useSession } from '@/providers/sessionProvider';

type RouteGuardProps = { route: StackRoute; redirector: Redirector; children: ReactNode };

/** Renders a screen only for a session that may open it, and otherwise leaves it when focused. */
export function RouteGuard({ route, redirector, children }: RouteGuardProps) {
  const { status } = useSession();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  const redirectIfClosed = useEffectEvent(() => {
    const routes = redirector.resolveRoute(route, status);
    if (!routes) return;
    // At launch the tabs are already mounted beneath this route, and a reset would remount them.
    const [firstRoute] = navigation.getState()?.routes ?? [];
    const isHomeMounted = firstRoute?.name === routes[0]?.name && !firstRoute?.state;
    if (isHomeMounted && routes.length === 1) navigation.dispatch(StackActions.popToTop());
    else navigation.dispatch(CommonActions.reset({ routes }));
  });

  useEffect(() => {
    if (!isFocused) return;
    // A navigator's mount effect runs after its screens' effects, and would overwrite the reset.
    const timer = setTimeout(() => redirectIfClosed());
    return () => clearTimeout(timer);
  }, [isFocused, status]);

  return canOpenRoute(route.name, status) ? children : null;
}
