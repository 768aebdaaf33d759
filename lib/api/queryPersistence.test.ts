import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { ApiError } from './errors';
import { createQueryPersistence, MAX_PERSISTED_LENGTH } from './queryPersistence';

const meta = { isPersisted: true };

function createClient() {
  const queryClient = new QueryClient();
  queryClient.setQueryDefaults(['persisted'], { meta });
  return queryClient;
}

async function saveAndRestore(queryClient: QueryClient, restoringAccountId = 'first') {
  const persistence = createQueryPersistence('first');
  persistence.enableWrites();
  await persistQueryClientSave({ queryClient, ...persistence.options });
  const restoredClient = new QueryClient();
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createQueryPersistence(restoringAccountId).options,
  });
  return restoredClient;
}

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
