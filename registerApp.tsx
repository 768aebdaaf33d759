import './global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { ServicesProvider } from '@/providers/servicesProvider';
import type { Services } from '@/types/services';

const routes = require.context('./app');

/** `Overlay` is rendered beside the routes, for services that draw dialogs of their own. */
export function registerApp(services: Services, Overlay?: ComponentType) {
  // The root navigator hides it once the fonts and the session have loaded.
  void preventAutoHideAsync();

  registerRootComponent(function App() {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routes} />
        {Overlay && <Overlay />}
      </ServicesProvider>
    );
  });
}
