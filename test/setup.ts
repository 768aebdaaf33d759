import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { installFakeSocket } from './fakeSocket';

// With a cold cache, the first wait of a file includes transforming the screens that it renders.
configure({ asyncUtilTimeout: 180_000 });

// React Query's garbage collection timers would keep Jest from exiting for minutes.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => AsyncStorage.clear());
beforeEach(installFakeSocket);
