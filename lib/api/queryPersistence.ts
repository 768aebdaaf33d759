import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { shallow } from 'zustand/shallow';

import { createAccountStorage } from '@/lib/storage/accountStorage';

import { isTransientError } from './errors';

const STORAGE_KEY = 'queryCache';
/** Increase it when a persisted query changes shape, to discard the caches of older builds. */
const CACHE_VERSION = '1';
/** At three bytes a character or less, this stays under Android's 2 MB for one stored value. */
export const MAX_PERSISTED_LENGTH = 600_000;

/** Data outlives an outage, but not the server's refusal to show it. */
function shouldPersistQuery({ meta, state }: Pick<Query, 'meta' | 'state'>): boolean {
  if (!meta?.isPersisted || state.data === undefined) return false;
  return state.error === null || isTransientError(state.error);
}

/** Serializes the most recently updated queries that fit in `MAX_PERSISTED_LENGTH`. */
function serializeQueryCache(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );

  const queries: typeof newestFirst = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    // An error does not survive JSON, so the query is restored as of its last success.
    const state = {
      ...query.state,
      status: 'success' as const,
      error: null,
      fetchFailureReason: null,
      // Whatever its age, the data can predate a change made just before the app was killed.
      isInvalidated: true,
    };
    const persistedQuery = { ...query, state };
    const queryLength = JSON.stringify(persistedQuery).length;
    if (totalLength + queryLength > MAX_PERSISTED_LENGTH) continue;
    totalLength += queryLength;
    queries.push(persistedQuery);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function collectData(client: PersistedClient): Set<unknown> {
  return new Set(client.clientState.queries.map(({ state }) => state.data));
}

/** Most cache events, such as the start of a fetch, change no persisted data and need no write. */
function skipUnchangedData(persister: Persister): Persister {
  let persistedData: Set<unknown> | undefined;
  return {
    ...persister,
    async restoreClient() {
      const client = await persister.restoreClient();
      persistedData = client && collectData(client);
      return client;
    },
    persistClient(client) {
      const data = collectData(client);
      if (shallow(data, persistedData)) return;
      persistedData = data;
      return persister.persistClient(client);
    },
  };
}

export function createQueryPersistence(accountId: string) {
  const storage = createAccountStorage(accountId);
  let isWritable = false;

  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    serialize: serializeQueryCache,
    // The app can be killed at any moment, and must then show offline what it showed before.
    throttleTime: 0,
    storage: {
      getItem: (key) => storage.read<string>(key),
      setItem: async (key, value) => {
        if (isWritable) await storage.write(key, value);
      },
      removeItem: (key) => storage.remove(key),
    },
  });

  return {
    options: {
      persister: skipUnchangedData(persister),
      buster: CACHE_VERSION,
      // However long the device was offline, the last known Library beats an empty screen.
      maxAge: Infinity,
      dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
    },

    /** Returns the function that disables writes, which keeps a late response from undoing a wipe. */
    enableWrites() {
      isWritable = true;
      return () => {
        isWritable = false;
      };
    },
  };
}
