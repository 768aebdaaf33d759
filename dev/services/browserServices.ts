import type { DeviceServices } from './deviceServices';
import { FakeDateTimePicker } from './fakeDateTimePicker';
import { fakeFiles } from './fakeFiles';
import { FakePromptDialog } from './fakePromptDialog';
import { fakeSecureStore } from './fakeSecureStore';

export const browserServices: DeviceServices = {
  secureStore: fakeSecureStore,
  files: fakeFiles,
  DateTimePicker: FakeDateTimePicker,
  PromptDialog: FakePromptDialog,
};
