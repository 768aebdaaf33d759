import { getLocales } from 'expo-localization';

import type { Language } from '@/lib/api/schema.gen';
import { isSupportedLanguage } from '@/lib/labels/languages';

/** Codes that devices report for a language that the contract lists under another code. */
const LANGUAGE_ALIASES: Record<string, Language> = {
  nb: 'no',
  nn: 'no',
  fil: 'tl',
  iw: 'he',
  in: 'id',
};

/** Returns the first of the device's languages that Talewick offers, or else English. */
export function getDeviceLanguage(): Language {
  const codes = getLocales().map(({ languageCode }) => languageCode ?? '');
  return codes.map((code) => LANGUAGE_ALIASES[code] ?? code).find(isSupportedLanguage) ?? 'en';
}

export function toggleLanguage(languages: Language[], language: Language): Language[] {
  return languages.includes(language)
    ? languages.filter((other) => other !== language)
    : [...languages, language];
}
