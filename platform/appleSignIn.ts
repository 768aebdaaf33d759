import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import type { AppleSignIn } from '@/types/services';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export const appleSignIn: AppleSignIn = {
  isAvailable: Platform.OS === 'ios',

  async signIn(nonceHash) {
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.EMAIL],
        nonce: nonceHash,
      });
      if (!identityToken || !authorizationCode) {
        throw new Error('Apple sign-in returned no identityToken or authorizationCode');
      }
      return { identityToken, authorizationCode };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
