import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { invalidateQueryKeys } from './invalidateQueryKeys';

const QUERY_KEY = ['claims'];

/** The first fetch has read 'old' and is still in flight. Later fetches read 'new'. */
function startFirstFetch() {
  const queryClient = new QueryClient();
  let sendFirstResponse!: () => void;
  const queryFn = jest
    .fn<Promise<string>, []>()
    .mockReturnValueOnce(new Promise((resolve) => (sendFirstResponse = () => resolve('old'))))
    .mockResolvedValue('new');
  const observer = new QueryObserver(queryClient, { queryKey: QUERY_KEY, queryFn });
  observer.subscribe(jest.fn());
  return { queryClient, observer, queryFn, sendFirstResponse };
}

describe('invalidateQueryKeys', () => {
  it('replaces a first fetch that started before the change', async () => {
    const { queryClient, observer, sendFirstResponse } = startFirstFetch();

    const invalidation = invalidateQueryKeys(queryClient, [QUERY_KEY]);
    sendFirstResponse();
    await invalidation;

    expect(observer.getCurrentResult()).toMatchObject({ data: 'new', error: null });
  });

  it('keeps a first fetch when cancelRefetch is false', async () => {
    const { queryClient, queryFn, sendFirstResponse } = startFirstFetch();

    const invalidation = invalidateQueryKeys(queryClient, [QUERY_KEY], { cancelRefetch: false });
    sendFirstResponse();
    await invalidation;

    expect(queryFn).toHaveBeenCalledTimes(1);
  });
});
