import { useFonts } from 'expo-font';
import { useState } from 'react';

import { AppProviders } from '@/components/navigation/appProviders';
import { RootNavigator } from '@/components/navigation/rootNavigator';
import { createRedirector } from '@/lib/session/routeAccess';
import { fontAssets } from '@/lib/theme/fontAssets';

export { ErrorBoundary } from '@/components/ui/errorBoundary';

/** Puts the tabs beneath a screen opened from a link, so that Back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // Kept above the navigator, which remounts when the account changes.
  const [redirector] = useState(createRedirector);

  // The providers read the session and the account's stored data while the fonts load.
  return (
    <AppProviders>
      {(areFontsLoaded || fontError) && <RootNavigator redirector={redirector} />}
    </AppProviders>
  );
}
