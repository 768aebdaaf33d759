import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot, Slot, usePathname } from 'expo-router';
import { getMockContext, type MockContextConfig } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';
import { toast } from 'sonner-native';

import { AppProviders } from '@/components/navigation/appProviders';
import type { User } from '@/lib/api/schema.gen';
import { createSessionStorage } from '@/lib/session/sessionStorage';
import { createPlatformServices } from '@/platform/services';
import { ServicesProvider } from '@/providers/servicesProvider';
import type { Services } from '@/types/services';

import { createFakeApi, FAKE_API_URL, type FakeApi } from './fakeApi';
import { buildUser } from './users';

export type RenderOptions = {
  api?: FakeApi;
  /** Null starts signed out, and `'onboarding'` with a session that has no profile yet. */
  user?: User | 'onboarding' | null;
  isOnline?: boolean;
  services?: Partial<Services>;
};

function buildNetworkState(isConnected: boolean) {
  return { isConnected } as NetInfoState;
}

/** Reports a connectivity change through NetInfo, as the device would. */
export async function setOnline(isOnline: boolean) {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  await act(async () => listener?.(buildNetworkState(isOnline)));
}

async function renderApp(routes: MockContextConfig, path: string, options: RenderOptions) {
  const { api = createFakeApi(), user = buildUser(), isOnline = true } = options;
  const services = { ...createPlatformServices(FAKE_API_URL), ...options.services };

  // The sync engine and animations update the app on real timers, outside any act() call.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // The library keeps the previous test's toasts in a module variable.
  toast.dismiss();
  api.install();
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    listener(buildNetworkState(isOnline));
    return () => undefined;
  });
  if (user) {
    await createSessionStorage(services.secureStore).write({
      token: 'session-token',
      user: user === 'onboarding' ? null : user,
      tokenIssuedAt: Date.now(),
    });
  }

  const getPathname = jest.fn<string, []>();
  function PathnameRecorder({ children }: { children?: ReactNode }) {
    getPathname.mockReturnValue(usePathname());
    return children;
  }

  render(
    <ServicesProvider services={services}>
      <ExpoRoot context={getMockContext(routes)} location={path} wrapper={PathnameRecorder} />
    </ServicesProvider>,
  );
  await screen.findByTestId('app');
  return { api, services, getPathname };
}

/** Renders the whole app at `path`, with the real providers and platform adapters. */
export function renderRoute(path: string, options: RenderOptions = {}) {
  return renderApp('app', path, options);
}

/** Renders `element` as the only route of an app that has the real providers. */
export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const routes = {
    _layout: () => (
      <AppProviders>
        <Slot />
      </AppProviders>
    ),
    index: () => element,
    '[...path]': () => null,
  };
  return renderApp(routes, '/', options);
}
