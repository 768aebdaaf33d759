import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import type { Redirector } from '@/lib/session/routeAccess';
import { colors } from '@/lib/theme/colors';
import { useServices } from '@/providers/servicesProvider';

import { RouteGuard } from './routeGuard';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

export function RootNavigator({ redirector }: { redirector: Redirector }) {
  const { SystemBars } = useServices();
  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <SystemBars style="light" />
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <RouteGuard route={route} redirector={redirector}>
            {children}
          </RouteGuard>
        )}
      >
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        <Stack.Screen name="(auth)/welcome" options={{ animation: 'fade' }} />
        <Stack.Screen name="index" options={{ animation: 'none' }} />
      </Stack>
    </ThemeProvider>
  );
}
