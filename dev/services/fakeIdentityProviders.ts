import type { AppleSignIn, GoogleSignIn } from '@/types/services';

import { apiUrl } from '../apiUrl';
import { requestIdentityToken } from '../identityToken';

import { chooseAccount } from './accountChooser';

export const fakeGoogleSignIn: GoogleSignIn = {
  isAvailable: true,
  async signIn() {
    const email = await chooseAccount('Test Google account');
    return email ? requestIdentityToken(apiUrl, { provider: 'google', email }) : null;
  },
};

export const fakeAppleSignIn: AppleSignIn = {
  isAvailable: true,
  async signIn(nonce) {
    const email = await chooseAccount('Test Apple account');
    return email ? requestIdentityToken(apiUrl, { provider: 'apple', email, nonce }) : null;
  },
};
