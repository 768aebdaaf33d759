import type { UseQueryResult } from '@tanstack/react-query';

import { Header } from '@/components/ui/header';
import { RefusedState } from '@/components/ui/queryStates';
import { Screen } from '@/components/ui/screen';
import { useRefetchOnMount } from '@/hooks/work/useRefetchOnMount';
import type { WorkDetail } from '@/lib/api/schema.gen';

import { ReaderQueryView } from './readerQueryView';

/** A link can name a chapter that is newer than the cached list, so only the server can refuse it. */
export function UnlistedChapter({ workQuery }: { workQuery: UseQueryResult<WorkDetail> }) {
  const { data, error, isFetching, isFetchedAfterMount, fetchStatus, refetch } = workQuery;
  const isListCurrent = isFetchedAfterMount && fetchStatus === 'idle' && !error;
  useRefetchOnMount(workQuery);

  return (
    <ReaderQueryView query={{ data: isListCurrent ? data : undefined, error, isFetching, refetch }}>
      {() => (
        <Screen header={<Header />}>
          <RefusedState reason="not_found" />
        </Screen>
      )}
    </ReaderQueryView>
  );
}
