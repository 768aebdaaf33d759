import { useFonts } from 'expo-font';
import { useRef } from 'react';

import { AppProviders } from '@/components/navigation/appProviders';
import { RootNavigator } from '@/components/navigation/rootNavigator';
import type { RedirectState } from '@/hooks/session/useSessionRedirect';
import { fontAssets } from '@/lib/theme/fontAssets';

export { ErrorBoundary } from '@/components/ui/errorBoundary';

/** Puts the tabs beneath a screen opened from a link, so that Back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const redirectStateRef = useRef<RedirectState>({});
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AppProviders>
      <RootNavigator redirectStateRef={redirectStateRef} />
    </AppProviders>
  );
}
