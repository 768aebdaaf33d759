import { DateTimePicker } from '@/platform/dateTimePicker';
import { files } from '@/platform/files';
import { PromptDialog } from '@/platform/promptDialog';
import { secureStore } from '@/platform/secureStore';
import type { Services } from '@/types/services';

export type DeviceServices = Pick<
  Services,
  'secureStore' | 'files' | 'DateTimePicker' | 'PromptDialog'
>;

/** The real adapters that Expo Go can run. The browser preview has a stand-in for each. */
export const phoneServices: DeviceServices = { secureStore, files, DateTimePicker, PromptDialog };
