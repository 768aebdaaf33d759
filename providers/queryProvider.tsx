import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';

import { createQueryClient } from '@/lib/api/queryClient';
import { createQueryPersistence } from '@/lib/api/queryPersistence';

import { useSession } from './sessionProvider';

/** Mount it with the account as its key: each account has a cache of its own. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const { user } = useSession();
  const [queryClient] = useState(createQueryClient);
  const [persistence] = useState(() => user && createQueryPersistence(user.id));
  useEffect(() => persistence?.enableWrites(), [persistence]);

  if (!persistence)
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistence.options}>
      {children}
    </PersistQueryClientProvider>
  );
}
