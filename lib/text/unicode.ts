const SURROGATE_PAIR_PATTERN = /[\ud800-\udbff][\udc00-\udfff]/g;

// The first alternative consumes valid pairs, so the second matches only unpaired surrogates.
const PAIR_OR_INVALID_PATTERN = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

/** Returns the length that the server's limits use, where `String.length` counts UTF-16 units. */
export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

/** Returns whether the UTF-16 offset `index` lies between the two halves of a surrogate pair. */
export function isInsideSurrogatePair(text: string, index: number): boolean {
  return (text.codePointAt(index - 1) ?? 0) > 0xffff;
}

/** Returns the first `maxLength` code points of `text`. */
export function truncateCodePoints(text: string, maxLength: number): string {
  let end = 0;
  for (let count = 0; count < maxLength && end < text.length; count += 1) {
    end += isInsideSurrogatePair(text, end + 1) ? 2 : 1;
  }
  return text.slice(0, end);
}

/** Removes NUL, which PostgreSQL rejects, and unpaired surrogates, which UTF-8 cannot encode. */
export function removeInvalidCharacters(text: string): string {
  return text.replace(PAIR_OR_INVALID_PATTERN, '$1');
}
