import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { queryKeys } from '@/lib/api/queryKeys';
import type { LiveEvent } from '@/lib/api/schema.gen';
import type { DownloadedWork } from '@/lib/downloads/chapterStorage';
import { createDownloadStore } from '@/lib/downloads/downloadState';
import { createFakeApi } from '@/test/fakeApi';

import { createEventHandler, PULL_DEBOUNCE_MS } from './eventHandler';

const workId = 'work-1';

function createHandler() {
  const api = createFakeApi();
  const queryClient = new QueryClient();
  const downloads = { store: createDownloadStore(), removeWork: jest.fn(async () => {}) };
  const requestPull = jest.fn();
  const handler = createEventHandler({ api: api.client, queryClient, downloads, requestPull });
  return { ...handler, api, queryClient, downloads, requestPull };
}

afterEach(() => jest.useRealTimers());

describe('live event handler', () => {
  it.each<[LiveEvent['type'], QueryKey]>([
    ['ready', queryKeys.library()],
    ['ready', queryKeys.work('other-work')],
    ['ready', queryKeys.claim('other-claim')],
    ['chapter_edited', queryKeys.trash()],
    ['schedule_changed', queryKeys.publicationRecords(workId)],
    ['chapter_published', queryKeys.library()],
    ['chapter_published', queryKeys.work(workId)],
    ['work_unavailable', queryKeys.library()],
    ['work_unavailable', queryKeys.works()],
    ['claim_changed', queryKeys.claims()],
    ['claim_changed', queryKeys.claim('claim-1')],
    ['claim_changed', queryKeys.moderationQueue()],
    ['claim_changed', queryKeys.moderationClaim('claim-1')],
  ])('on %s invalidates %j', (type, queryKey) => {
    const { handleEvent, cancelPendingRefresh, queryClient } = createHandler();
    queryClient.setQueryData(queryKey, {});

    handleEvent({ type, workId, claimId: 'claim-1' });
    cancelPendingRefresh();

    expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
  });

  it.each(['ready', 'claim_changed'] as const)('on %s pulls the own works', (type) => {
    const { handleEvent, requestPull } = createHandler();

    handleEvent({ type, workId });

    expect(requestPull).toHaveBeenCalledTimes(1);
  });

  it('pulls at the start and at the end of a series of edits only', () => {
    jest.useFakeTimers();
    const { handleEvent, requestPull } = createHandler();

    for (let count = 0; count < 10; count += 1) handleEvent({ type: 'chapter_edited', workId });
    expect(requestPull).toHaveBeenCalledTimes(1);
    jest.advanceTimersByTime(PULL_DEBOUNCE_MS);

    expect(requestPull).toHaveBeenCalledTimes(2);
  });

  it('requests a work with a new chapter only when it is downloaded', async () => {
    const { handleEvent, downloads, api } = createHandler();
    downloads.store.setState({ downloads: [{ workId } as DownloadedWork] });

    handleEvent({ type: 'chapter_published', workId: 'other-work' });
    handleEvent({ type: 'chapter_published', workId });

    await waitFor(() =>
      expect(api.getRequests('get', '/works/{id}')).toMatchObject([{ params: { id: workId } }]),
    );
  });

  it('drops the text and the cached page of an unavailable work', () => {
    const { handleEvent, downloads, queryClient } = createHandler();
    queryClient.setQueryData(queryKeys.work(workId), {});

    handleEvent({ type: 'work_unavailable', workId });

    expect(downloads.removeWork).toHaveBeenCalledWith(workId);
    expect(queryClient.getQueryData(queryKeys.work(workId))).toBeUndefined();
  });
});
