import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, type RefObject, useEffect } from 'react';

import { type RedirectState, useSessionRedirect } from '@/hooks/session/useSessionRedirect';
import { canOpenRoute } from '@/lib/session/routeAccess';
import { colors } from '@/lib/theme/colors';
import { useServices } from '@/providers/servicesProvider';
import { useSession } from '@/providers/sessionProvider';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

type RootNavigatorProps = { redirectStateRef: RefObject<RedirectState> };

/** Keeps a closed screen from rendering in the moment before the redirect. */
function RouteGuard({ routeName, children }: { routeName: string; children: ReactNode }) {
  const { status } = useSession();
  return canOpenRoute(routeName, status) ? children : null;
}

/** A component of its own, so that each navigation re-renders it and not the whole stack. */
function SessionRedirect({ redirectStateRef }: RootNavigatorProps) {
  useSessionRedirect(redirectStateRef);
  return null;
}

export function RootNavigator({ redirectStateRef }: RootNavigatorProps) {
  const { SystemBars } = useServices();
  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <SystemBars style="light" />
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <RouteGuard routeName={route.name}>{children}</RouteGuard>
        )}
      >
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        <Stack.Screen name="(auth)/welcome" options={{ animation: 'fade' }} />
      </Stack>
      <SessionRedirect redirectStateRef={redirectStateRef} />
    </ThemeProvider>
  );
}
