import type { ReactNode } from 'react';

import { Header } from '@/components/ui/header';
import { ErrorState, RefusedState } from '@/components/ui/queryStates';
import { Screen } from '@/components/ui/screen';
import { NeedsConnectionState } from '@/components/write/needsConnectionState';
import { useLocalWork } from '@/hooks/authoring/useLocalWork';
import type { LocalWork } from '@/lib/sync/types';
import { useIsOnline } from '@/providers/connectivity';

type LocalWorkViewProps = {
  workId: string;
  title: string;
  skeleton: ReactNode;
  children(work: LocalWork): ReactNode;
};

/** Renders a screen about one of the author's works, or its loading, error or missing state. */
export function LocalWorkView({ workId, title, skeleton, children }: LocalWorkViewProps) {
  const { status, work, error, retry } = useLocalWork(workId);
  const isOnline = useIsOnline();
  if (work) return children(work);

  return (
    <Screen header={<Header title={title} />}>
      {status === 'loading' && skeleton}
      {status === 'error' && <ErrorState error={error} onRetry={retry} />}
      {status === 'missing' &&
        (isOnline ? (
          <RefusedState reason="not_found" />
        ) : (
          <NeedsConnectionState message="This work isn’t on this device yet." />
        ))}
    </Screen>
  );
}
