import { useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '@/hooks/ui/useDebouncedValue';
import { HANDLE_PATTERN } from '@/lib/account/profileSchema';
import { useSession } from '@/providers/sessionProvider';

const CHECK_DELAY_MS = 300;

/** `unknown` covers a malformed or unchanged handle and a failed check: saving decides then. */
export type HandleStatus = 'unknown' | 'checking' | 'available' | 'taken';

export function useHandleStatus(typedHandle: string): HandleStatus {
  const { api, user } = useSession();
  const handle = typedHandle.trim().toLowerCase();
  const debouncedHandle = useDebouncedValue(handle, CHECK_DELAY_MS);
  const needsCheck = HANDLE_PATTERN.test(handle) && handle !== user?.handle;

  const query = useQuery({
    queryKey: ['handle', handle],
    queryFn: ({ signal }) => api.get('/handles/{handle}', { params: { path: { handle } }, signal }),
    enabled: needsCheck && handle === debouncedHandle,
    gcTime: 0,
  });

  if (!needsCheck || query.isError || query.isPaused) return 'unknown';
  if (!query.data) return 'checking';
  return query.data.available ? 'available' : 'taken';
}
