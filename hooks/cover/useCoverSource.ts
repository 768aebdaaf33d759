import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import type { CoverSize } from '@/lib/api/schema.gen';
import { useApi } from '@/providers/sessionProvider';

/** The authenticated image source of an uploaded cover; undefined without a `coverKey`. */
export function useCoverSource(
  coverKey: string | null | undefined,
  size: CoverSize,
): ImageSource | undefined {
  const api = useApi();
  return useMemo(() => {
    if (!coverKey) return undefined;
    return {
      uri: `${api.baseUrl}/covers/${encodeURIComponent(coverKey)}?size=${size}`,
      headers: api.getAuthHeaders(),
    };
  }, [api, coverKey, size]);
}
