import type * as NodeCrypto from 'node:crypto';

import type * as Sonner from 'sonner-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual<typeof NodeCrypto>('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => randomUUID(),
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest('hex'),
  };
});

// Jest has no layout engine, so FlashList gets a fixed viewport and row size. The jestSetup.js
// that FlashList 2.0.2 ships also replaces the list with an export that no longer exists.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void items.set(key, value),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));

// A toast that expires on a real timer could be gone before a slow machine finds it.
jest.mock('sonner-native', () => {
  const sonner = jest.requireActual<typeof Sonner>('sonner-native');
  for (const variant of ['info', 'success', 'warning', 'error'] as const) {
    const showVariant = sonner.toast[variant];
    sonner.toast[variant] = (title, options) =>
      showVariant(title, { ...options, duration: Infinity });
  }
  return sonner;
});

// Jest has no native views, and a sheet warns when its scroll view has no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// Metro bundles the source. In the CommonJS build, worklets capture the whole of react-native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

// Under the Android preset, these libraries require their native modules on import.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const picker = { open: jest.fn(async () => ({ action: 'dismissedAction' })), dismiss: jest.fn() };
  const nativeModules: Record<string, object> = {
    RNCDatePicker: picker,
    RNCTimePicker: picker,
    RNCMaterialDatePicker: picker,
    RNCMaterialTimePicker: picker,
    RNEdgeToEdge: {
      onColorSchemeChange: jest.fn(),
      setStatusBarStyle: jest.fn(),
      setNavigationBarStyle: jest.fn(),
      setStatusBarHidden: jest.fn(),
      setNavigationBarHidden: jest.fn(),
    },
  };
  return {
    ...registry,
    getEnforcing: (name: string) => nativeModules[name] ?? registry.getEnforcing(name),
  };
});
