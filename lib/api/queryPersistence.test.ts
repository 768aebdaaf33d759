import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { ApiError } from './errors';
import { createQueryPersistence, MAX_PERSISTED_LENGTH } from './queryPersistence';

const meta = { isPersisted: true };

function createClient() {
  const queryClient = new QueryClient();
  queryClient.setQueryDefaults(['persisted'], { meta });
  return queryClient;
}

async function restoreClient(accountId = 'first') {
  const queryClient = new QueryClient();
  await persistQueryClientRestore({ queryClient, ...createQueryPersistence(accountId).options });
  return queryClient;
}

async function saveAndRestore(queryClient: QueryClient, restoringAccountId?: string) {
  const persistence = createQueryPersistence('first');
  persistence.enableWrites();
  await persistQueryClientSave({ queryClient, ...persistence.options });
  return restoreClient(restoringAccountId);
}

/** Returns a client that is persisted on each change, as it is in the app. */
function createSubscribedClient() {
  const queryClient = createClient();
  const persistence = createQueryPersistence('first');
  persistence.enableWrites();
  persistQueryClientSubscribe({ queryClient, ...persistence.options });
  return queryClient;
}

afterEach(() => jest.useRealTimers());

async function createClientWithFailedRefetch(status: number) {
  const queryClient = createClient();
  queryClient.setQueryData(['persisted'], 'cached');
  const error = new ApiError('response', 'failed', { status });
  await queryClient.prefetchQuery({
    queryKey: ['persisted'],
    queryFn: () => Promise.reject(error),
  });
  return queryClient;
}

it('restores only the queries marked as persisted', async () => {
  const queryClient = createClient();
  queryClient.setQueryData(['persisted'], 'work');
  queryClient.setQueryData(['chapter'], 'body');

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueriesData({})).toEqual([[['persisted'], 'work']]);
});

it('restores a query as stale, however recent its data', async () => {
  const queryClient = createClient();
  queryClient.setQueryData(['persisted'], 'work');

  const restoredClient = await saveAndRestore(queryClient);

  const query = restoredClient.getQueryCache().find({ queryKey: ['persisted'] });
  expect(query?.isStaleByTime(Infinity)).toBe(true);
});

it('stores a change of data without delay, also straight after another', async () => {
  jest.useFakeTimers();
  const queryClient = createSubscribedClient();
  queryClient.setQueryData(['persisted'], 'first');
  await jest.advanceTimersByTimeAsync(1);

  queryClient.setQueryData(['persisted'], 'second');
  await jest.advanceTimersByTimeAsync(1);

  expect((await restoreClient()).getQueryData(['persisted'])).toBe('second');
});

it('writes nothing for a refetch that returns equal data', async () => {
  jest.useFakeTimers();
  const queryClient = createSubscribedClient();
  const query = { queryKey: ['persisted'], queryFn: () => ({ title: 'Tide' }) };
  await queryClient.prefetchQuery(query);
  await jest.advanceTimersByTimeAsync(1);
  jest.mocked(AsyncStorage.setItem).mockClear();

  await queryClient.prefetchQuery(query);
  await jest.advanceTimersByTimeAsync(1);

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

describe('after a restart', () => {
  async function restartWithTwoQueries() {
    const previousClient = createClient();
    previousClient.setQueryData(['persisted', 'old'], { title: 'Old' }, { updatedAt: 1 });
    previousClient.setQueryData(['persisted', 'new'], { title: 'New' }, { updatedAt: 2 });
    await saveAndRestore(previousClient);

    const queryClient = createClient();
    // A screen that mounts first changes the order of the cache's queries.
    queryClient.getQueryCache().build(queryClient, { queryKey: ['persisted', 'old'] });
    const persistence = createQueryPersistence('first');
    persistence.enableWrites();
    const options = { queryClient, ...persistence.options };
    await persistQueryClientRestore(options);
    jest.mocked(AsyncStorage.setItem).mockClear();
    return { queryClient, saveClient: () => persistQueryClientSave(options) };
  }

  it('does not write back the data that it restored', async () => {
    const { saveClient } = await restartWithTwoQueries();

    await saveClient();

    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });

  it('stores the removal of a restored query', async () => {
    const { queryClient, saveClient } = await restartWithTwoQueries();
    queryClient.removeQueries({ queryKey: ['persisted', 'old'] });

    await saveClient();

    expect((await restoreClient()).getQueryData(['persisted', 'old'])).toBeUndefined();
  });
});

it('restores nothing for another account', async () => {
  const queryClient = createClient();
  queryClient.setQueryData(['persisted'], 'work');

  const restoredClient = await saveAndRestore(queryClient, 'second');

  expect(restoredClient.getQueriesData({})).toEqual([]);
});

it('keeps data whose refetch met an outage', async () => {
  const restoredClient = await saveAndRestore(await createClientWithFailedRefetch(503));

  expect(restoredClient.getQueryState(['persisted'])).toMatchObject({
    data: 'cached',
    status: 'success',
    error: null,
  });
});

it('drops data whose refetch was refused', async () => {
  const restoredClient = await saveAndRestore(await createClientWithFailedRefetch(403));

  expect(restoredClient.getQueriesData({})).toEqual([]);
});

it('drops the oldest queries past the size limit', async () => {
  const queryClient = createClient();
  const largeData = '雾'.repeat(MAX_PERSISTED_LENGTH * 0.6);
  queryClient.setQueryData(['persisted', 'old'], largeData, { updatedAt: 1 });
  queryClient.setQueryData(['persisted', 'new'], largeData, { updatedAt: 2 });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueriesData({}).map(([queryKey]) => queryKey)).toEqual([
    ['persisted', 'new'],
  ]);
});

it('writes nothing once writes are disabled', async () => {
  const persistence = createQueryPersistence('first');
  const disableWrites = persistence.enableWrites();
  disableWrites();

  await persistQueryClientSave({ queryClient: createClient(), ...persistence.options });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
