export type TextDirection = 'ltr' | 'rtl';

const RIGHT_TO_LEFT_LANGUAGES = new Set(['ar', 'dv', 'fa', 'he', 'ps', 'sd', 'ug', 'ur', 'yi']);

/** Returns the writing direction of an ISO 639-1 `language`, or `ltr` when it is not set. */
export function getLanguageDirection(language: string | null | undefined): TextDirection {
  return language && RIGHT_TO_LEFT_LANGUAGES.has(language) ? 'rtl' : 'ltr';
}
