import type { TextRange } from './textRange';

export type FindQuery = { text: string; isCaseSensitive: boolean };

function createPattern({ text, isCaseSensitive }: FindQuery): RegExp {
  const source = text
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    // Phone keyboards substitute curly quotes, so a manuscript often mixes both forms.
    .replace(/['‘’]/g, "['‘’]")
    .replace(/["“”]/g, '["“”]');
  return new RegExp(source, isCaseSensitive ? 'gu' : 'giu');
}

/** Returns the non-overlapping occurrences of the literal `query` in `body`. */
export function findMatches(body: string, query: FindQuery): TextRange[] {
  if (query.text === '') return [];
  return Array.from(body.matchAll(createPattern(query)), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Returns the index of the first match that starts at or after `offset`, wrapping to 0. */
export function findMatchIndexFrom(matches: TextRange[], offset: number): number {
  return Math.max(
    0,
    matches.findIndex((match) => match.start >= offset),
  );
}

export function replaceAllMatches(body: string, query: FindQuery, replacement: string): string {
  // A replacer function keeps `$&` and similar sequences in `replacement` literal.
  return query.text === '' ? body : body.replace(createPattern(query), () => replacement);
}
