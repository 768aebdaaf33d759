/** The `useInfiniteQuery` options of every list in the contract. */
export const pagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextPage: string | null }) => page.nextPage ?? undefined,
};

export function flattenPages<Item>(data: { pages: { items: Item[] }[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
