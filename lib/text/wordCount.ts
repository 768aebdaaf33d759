/** Character class ranges of Han and kana, which are written without spaces between words. */
export const IDEOGRAPH_RANGES =
  '\\u3005\\u3007\\u3041-\\u3096\\u309d-\\u309f\\u30a1-\\u30fa\\u30fc-\\u30ff\\u3400-\\u4dbf' +
  '\\u4e00-\\u9fff\\uf900-\\ufaff\\uff66-\\uff9d\\u{20000}-\\u{3ffff}';

// Whitespace, dashes, the ellipsis and CJK punctuation.
const SEPARATOR_RANGES =
  '\\s\\u2013-\\u2015\\u2026\\u3001-\\u303f\\u30fb\\uff01\\uff08\\uff09\\uff0c\\uff1a\\uff1b\\uff1f';

const WORD_PART = `[^${IDEOGRAPH_RANGES}${SEPARATOR_RANGES}\\-]`;

const WORD_PATTERN = new RegExp(
  `[${IDEOGRAPH_RANGES}]|[\\p{L}\\p{N}]${WORD_PART}*(?:-${WORD_PART}+)*`,
  'gu',
);

/**
 * Counts each ideograph as one word. Any other word starts at a letter or digit and ends at a
 * separator or a double hyphen. The server's `prose.CountWords` implements the same rule.
 */
export function countWords(body: string): number {
  return body.match(WORD_PATTERN)?.length ?? 0;
}
