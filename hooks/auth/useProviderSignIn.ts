import { useMutation } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { showRefusalToast } from '@/lib/api/errorToast';
import { useServices } from '@/providers/servicesProvider';
import { useApi, useSessionActions } from '@/providers/sessionProvider';

export type IdentityProvider = 'google' | 'apple';

/** Canceling in the provider's own dialog ends the mutation with no session and no error. */
export function useProviderSignIn() {
  const api = useApi();
  const { googleSignIn, appleSignIn } = useServices();
  const { startSession } = useSessionActions();

  async function signInWithGoogle() {
    const identity = await googleSignIn.signIn();
    return (
      identity && api.post('/auth/google', { body: { identityToken: identity.identityToken } })
    );
  }

  /** Apple gets the nonce's hash and the server the nonce, so a leaked token alone is useless. */
  async function signInWithApple() {
    const nonce = randomUUID();
    const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
    const identity = await appleSignIn.signIn(nonceHash);
    return identity && api.post('/auth/apple', { body: { ...identity, nonce } });
  }

  return useMutation({
    async mutationFn(provider: IdentityProvider) {
      const result = await (provider === 'google' ? signInWithGoogle() : signInWithApple());
      if (result) await startSession(result);
    },
    onError: showRefusalToast,
  });
}
