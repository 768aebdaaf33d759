import { useIsRestoring } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getRefusalCode } from '@/lib/api/refusal';
import { useIsOnline } from '@/providers/connectivity';

import { ErrorState, OfflineState, RefusedState } from './queryStates';

type QueryViewProps<Data> = {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton: ReactNode;
  /** Shows the offline state even when data is cached. */
  requiresConnection?: boolean;
  /** Replaces the default offline state, which links to the Library. */
  offlineState?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, or the refused, offline, error or loading state that applies. */
export function QueryView<Data>({
  query,
  skeleton,
  requiresConnection = false,
  offlineState = <OfflineState />,
  children,
}: QueryViewProps<Data>) {
  const isOnline = useIsOnline();
  const isRestoring = useIsRestoring();
  const refusalCode = getRefusalCode(query.error);

  if (refusalCode) return <RefusedState reason={refusalCode} />;
  // Mounting a skeleton takes longer than reading the persisted cache that would replace it.
  if (isRestoring && query.data === undefined) return null;
  if (!isOnline && (requiresConnection || query.data === undefined)) return offlineState;
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <View accessible role="progressbar" aria-label="Loading" className="flex-1 overflow-hidden">
      {skeleton}
    </View>
  );
}
