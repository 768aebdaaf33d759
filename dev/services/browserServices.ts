import { TextInput } from 'react-native';

import { keepCoveredScreensLaidOut } from './coveredScreens';
import type { DeviceServices } from './deviceServices';
import { FakeDateTimePicker } from './fakeDateTimePicker';
import { fakeFiles } from './fakeFiles';
import { FakePromptDialog } from './fakePromptDialog';
import { fakeSecureStore } from './fakeSecureStore';

// react-native-web lacks this method, which a sheet's input calls on blur. The sheet uses the
// result only to follow the on-screen keyboard, and the preview has none.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

keepCoveredScreensLaidOut();

export const browserServices: DeviceServices = {
  secureStore: fakeSecureStore,
  files: fakeFiles,
  DateTimePicker: FakeDateTimePicker,
  PromptDialog: FakePromptDialog,
};
