const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').replaceAll('’', "'").toLowerCase();
}

/** True when one of `texts` contains `query`, ignoring case and accents. A blank query matches. */
export function matchesQuery(texts: readonly string[], query: string): boolean {
  const normalizedQuery = normalizeText(query.trim());
  return texts.some((text) => normalizeText(text).includes(normalizedQuery));
}
