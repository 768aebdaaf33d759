import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/api/queryKeys';
import { useApi } from '@/providers/sessionProvider';

/** The operator's name, address and contact, from the server's configuration. */
export function useAbout() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.about(),
    queryFn: ({ signal }) => api.get('/about', { signal }),
    meta: { isPersisted: true },
  });
}
