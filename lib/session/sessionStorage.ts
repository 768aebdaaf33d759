import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

import type { User } from '@/lib/api/schema.gen';
import type { SecureStore } from '@/types/services';

import { SESSION_RECORD_KEY, SESSION_TOKEN_KEY } from './storageKeys';

/** The user is kept on the device so that the app starts without a connection. */
export type SessionRecord = {
  user: User | null;
  tokenIssuedAt: number;
  /** When DELETE /me was sent, for as long as its outcome is unknown. */
  deletionRequestedAt?: number;
};
export type StoredSession = SessionRecord & { token: string };

export function createSessionStorage(secureStore: SecureStore) {
  // Keeps a write that is still running from outliving the sign-out that follows it.
  const mutex = new Mutex();

  return {
    /** The iOS keychain outlives an uninstall, so a token without its record is no session. */
    async read(): Promise<StoredSession | null> {
      const [token, recordJson] = await Promise.all([
        secureStore.getItem(SESSION_TOKEN_KEY),
        AsyncStorage.getItem(SESSION_RECORD_KEY),
      ]);
      if (!token || !recordJson) return null;
      return { ...(JSON.parse(recordJson) as SessionRecord), token };
    },

    write({ token, ...record }: StoredSession): Promise<void> {
      return mutex.runExclusive(async () => {
        await secureStore.setItem(SESSION_TOKEN_KEY, token);
        await AsyncStorage.setItem(SESSION_RECORD_KEY, JSON.stringify(record));
      });
    },

    clear(): Promise<void> {
      return mutex.runExclusive(async () => {
        await Promise.all([
          AsyncStorage.removeItem(SESSION_RECORD_KEY),
          secureStore.removeItem(SESSION_TOKEN_KEY),
        ]);
      });
    },
  };
}
