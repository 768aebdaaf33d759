import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';

import type { Services } from '@/types/services';

import { appleSignIn } from './appleSignIn';
import { billing } from './billing';
import { DateTimePicker } from './dateTimePicker';
import { files } from './files';
import { createGoogleSignIn } from './googleSignIn';
import { LinearGradient } from './linearGradient';
import { PromptDialog } from './promptDialog';
import { secureStore } from './secureStore';
import { SystemBars } from './systemBars';

/** The real services, for the production entry and for Jest. */
export function createPlatformServices(apiUrl: string): Services {
  return {
    apiUrl,
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
    secureStore,
    files,
    billing,
    googleSignIn: createGoogleSignIn({
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
    appleSignIn,
    LinearGradient,
    SystemBars,
    DateTimePicker,
    PromptDialog,
  };
}
