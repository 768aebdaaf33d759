import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AccountEffects } from '@/components/account/accountEffects';
import { OverlayHost } from '@/components/ui/overlayHost';
import { useConnectivityAnnouncements } from '@/hooks/ui/useConnectivityAnnouncements';
import { colors } from '@/lib/theme/colors';
import { useDeviceStateTracking } from '@/providers/connectivity';
import { LiveUpdatesProvider } from '@/providers/liveUpdatesProvider';
import { QueryProvider } from '@/providers/queryProvider';
import { ReadingProvider } from '@/providers/readingProvider';
import { SessionProvider, useSession } from '@/providers/sessionProvider';
import { SyncProvider } from '@/providers/syncProvider';

type ProvidersProps = { children: ReactNode };

/** The key discards every cache, sheet and screen of an account when its session ends. */
function AccountProviders({ children }: ProvidersProps) {
  const { user } = useSession();
  return (
    <View key={user?.id} testID="app" className="flex-1">
      <QueryProvider>
        <SyncProvider>
          <ReadingProvider>
            <LiveUpdatesProvider>
              {user && <AccountEffects />}
              <OverlayHost>{children}</OverlayHost>
            </LiveUpdatesProvider>
          </ReadingProvider>
        </SyncProvider>
      </QueryProvider>
    </View>
  );
}

export function AppProviders({ children }: ProvidersProps) {
  useDeviceStateTracking();
  useConnectivityAnnouncements();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <SessionProvider>
          <AccountProviders>{children}</AccountProviders>
        </SessionProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
