import type { ReactNode } from 'react';

import { Header } from '@/components/ui/header';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { getRefusalCode } from '@/lib/api/refusal';
import { useIsOnline } from '@/providers/connectivity';

import { ReaderSkeleton } from './readerSkeleton';

type ReaderQueryViewProps<Data> = {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  offlineState?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Shows content and loading on the reader's page, and failures on an ordinary screen. */
export function ReaderQueryView<Data>({
  query,
  offlineState,
  children,
}: ReaderQueryViewProps<Data>) {
  const isOnline = useIsOnline();

  if (!getRefusalCode(query.error)) {
    if (query.data !== undefined) return children(query.data);
    if (query.isFetching || (isOnline && !query.error)) return <ReaderSkeleton />;
  }
  return (
    <Screen header={<Header />}>
      <QueryView query={query} skeleton={null} offlineState={offlineState}>
        {children}
      </QueryView>
    </Screen>
  );
}
