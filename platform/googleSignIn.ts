import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { GoogleSignIn } from '@/types/services';

type GoogleClientIds = { webClientId?: string; iosClientId?: string };

export function createGoogleSignIn({ webClientId, iosClientId }: GoogleClientIds): GoogleSignIn {
  return {
    isAvailable: Boolean(Platform.OS === 'ios' ? iosClientId : webClientId),

    async signIn() {
      GoogleSignin.configure({ webClientId, iosClientId });
      await GoogleSignin.hasPlayServices();
      // Without this, Google reuses the previous account instead of showing its chooser.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      if (!response.data.idToken) throw new Error('Google sign-in returned no idToken');
      return { identityToken: response.data.idToken };
    },
  };
}
