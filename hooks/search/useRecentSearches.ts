import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { addRecentSearch } from '@/lib/search/recentSearches';
import { useSync } from '@/providers/syncProvider';

const STORAGE_KEY = 'recentSearches';
const queryKey = [STORAGE_KEY];

/** The account's latest search texts, newest first. They never leave the device. */
export function useRecentSearches() {
  const { storage } = useSync();
  const queryClient = useQueryClient();
  const readSearches = async () => (await storage.read<string[]>(STORAGE_KEY)) ?? [];

  const { data: searches = [] } = useQuery({
    queryKey,
    queryFn: readSearches,
    networkMode: 'always',
    staleTime: Infinity,
  });
  const { mutate: updateSearches } = useMutation({
    // A shared scope keeps two updates from reading the same stored list.
    scope: { id: STORAGE_KEY },
    async mutationFn(update: (searches: string[]) => string[]) {
      const updatedSearches = update(await readSearches());
      await storage.write(STORAGE_KEY, updatedSearches);
      queryClient.setQueryData(queryKey, updatedSearches);
    },
  });

  return {
    searches,
    addSearch: (text: string) => updateSearches((stored) => addRecentSearch(stored, text)),
    removeSearch: (text: string) =>
      updateSearches((stored) => stored.filter((search) => search !== text)),
    clearSearches: () => updateSearches(() => []),
  };
}
