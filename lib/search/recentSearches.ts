const MAX_RECENT_SEARCH_COUNT = 10;

/** Returns `searches`, newest first, with `text` at the front and in no other letter case. */
export function addRecentSearch(searches: readonly string[], text: string): string[] {
  const otherSearches = searches.filter((search) => search.toLowerCase() !== text.toLowerCase());
  return [text, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}
