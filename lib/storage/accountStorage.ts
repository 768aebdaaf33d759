import AsyncStorage from '@react-native-async-storage/async-storage';

/** JSON values in AsyncStorage that belong to one account. */
export type AccountStorage = {
  /** Resolves with null only when the key is absent. A failed read rejects. */
  read<Value>(key: string): Promise<Value | null>;
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(keyPrefix: string): Promise<string[]>;
  clear(): Promise<void>;
};

export function createAccountStorage(accountId: string): AccountStorage {
  const accountPrefix = `account/${accountId}/`;

  async function listKeys(keyPrefix: string) {
    const allKeys = await AsyncStorage.getAllKeys();
    return allKeys
      .filter((key) => key.startsWith(accountPrefix + keyPrefix))
      .map((key) => key.slice(accountPrefix.length));
  }

  return {
    async read<Value>(key: string) {
      const json = await AsyncStorage.getItem(accountPrefix + key);
      return json === null ? null : (JSON.parse(json) as Value);
    },
    write: (key, value) => AsyncStorage.setItem(accountPrefix + key, JSON.stringify(value)),
    remove: (key) => AsyncStorage.removeItem(accountPrefix + key),
    listKeys,
    async clear() {
      const keys = await listKeys('');
      await Promise.all(keys.map((key) => AsyncStorage.removeItem(accountPrefix + key)));
    },
  };
}
