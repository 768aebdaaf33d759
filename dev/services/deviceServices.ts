import { DateTimePicker } from '@/platform/dateTimePicker';
import { files } from '@/platform/files';
import { PromptDialog } from '@/platform/promptDialog';
import { secureStore } from '@/platform/secureStore';

/** The real adapters that Expo Go can run. The browser preview has a stand-in for each. */
export const phoneServices = { secureStore, files, DateTimePicker, PromptDialog };

export type DeviceServices = typeof phoneServices;
