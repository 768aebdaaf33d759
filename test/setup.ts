import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { installFakeSocket } from './fakeSocket';

// With a cold cache, the first wait of a file includes transforming the screens that it renders.
configure({ asyncUtilTimeout: 180_000 });

// A toast, the timeout of a held request or React Query's garbage collection may be pending when a
// file ends. An unreferenced timer still fires, but does not keep the worker from exiting.
const nativeSetTimeout = setTimeout;
Object.assign(globalThis, {
  setTimeout: (...args: Parameters<typeof setTimeout>) =>
    (nativeSetTimeout(...args) as unknown as NodeJS.Timeout).unref(),
});

beforeEach(() => AsyncStorage.clear());
beforeEach(installFakeSocket);
