import { countCodePoints, removeInvalidCharacters } from '@/lib/text/unicode';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

type SearchQuery = { text: string; status: 'empty' | 'too_short' | 'too_long' | 'valid' };

export function parseSearchQuery(input: string): SearchQuery {
  const text = removeInvalidCharacters(input).trim().replace(/\s+/g, ' ');
  const length = countCodePoints(text);
  if (length === 0) return { text, status: 'empty' };
  if (length < MIN_QUERY_LENGTH) return { text, status: 'too_short' };
  return { text, status: length > MAX_QUERY_LENGTH ? 'too_long' : 'valid' };
}
