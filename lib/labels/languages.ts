import type { Language } from '@/lib/api/schema.gen';

import type { Option } from './option';

/** ISO 639-1 codes with each language's own name and its English name. Hermes has no `Intl.DisplayNames`. */
export const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español', description: 'Spanish' },
  { value: 'fr', label: 'Français', description: 'French' },
  { value: 'de', label: 'Deutsch', description: 'German' },
  { value: 'pt', label: 'Português', description: 'Portuguese' },
  { value: 'it', label: 'Italiano', description: 'Italian' },
  { value: 'id', label: 'Bahasa Indonesia', description: 'Indonesian' },
  { value: 'ms', label: 'Bahasa Melayu', description: 'Malay' },
  { value: 'ca', label: 'Català', description: 'Catalan' },
  { value: 'cs', label: 'Čeština', description: 'Czech' },
  { value: 'da', label: 'Dansk', description: 'Danish' },
  { value: 'ha', label: 'Hausa' },
  { value: 'hr', label: 'Hrvatski', description: 'Croatian' },
  { value: 'sw', label: 'Kiswahili', description: 'Swahili' },
  { value: 'hu', label: 'Magyar', description: 'Hungarian' },
  { value: 'nl', label: 'Nederlands', description: 'Dutch' },
  { value: 'no', label: 'Norsk', description: 'Norwegian' },
  { value: 'pl', label: 'Polski', description: 'Polish' },
  { value: 'ro', label: 'Română', description: 'Romanian' },
  { value: 'sk', label: 'Slovenčina', description: 'Slovak' },
  { value: 'fi', label: 'Suomi', description: 'Finnish' },
  { value: 'sv', label: 'Svenska', description: 'Swedish' },
  { value: 'tl', label: 'Tagalog' },
  { value: 'vi', label: 'Tiếng Việt', description: 'Vietnamese' },
  { value: 'tr', label: 'Türkçe', description: 'Turkish' },
  { value: 'yo', label: 'Yorùbá', description: 'Yoruba' },
  { value: 'el', label: 'Ελληνικά', description: 'Greek' },
  { value: 'bg', label: 'Български', description: 'Bulgarian' },
  { value: 'ru', label: 'Русский', description: 'Russian' },
  { value: 'sr', label: 'Српски', description: 'Serbian' },
  { value: 'uk', label: 'Українська', description: 'Ukrainian' },
  { value: 'he', label: 'עברית', description: 'Hebrew' },
  { value: 'ur', label: 'اردو', description: 'Urdu' },
  { value: 'ar', label: 'العربية', description: 'Arabic' },
  { value: 'fa', label: 'فارسی', description: 'Persian' },
  { value: 'am', label: 'አማርኛ', description: 'Amharic' },
  { value: 'mr', label: 'मराठी', description: 'Marathi' },
  { value: 'hi', label: 'हिन्दी', description: 'Hindi' },
  { value: 'bn', label: 'বাংলা', description: 'Bengali' },
  { value: 'pa', label: 'ਪੰਜਾਬੀ', description: 'Punjabi' },
  { value: 'gu', label: 'ગુજરાતી', description: 'Gujarati' },
  { value: 'ta', label: 'தமிழ்', description: 'Tamil' },
  { value: 'te', label: 'తెలుగు', description: 'Telugu' },
  { value: 'kn', label: 'ಕನ್ನಡ', description: 'Kannada' },
  { value: 'ml', label: 'മലയാളം', description: 'Malayalam' },
  { value: 'th', label: 'ไทย', description: 'Thai' },
  { value: 'my', label: 'မြန်မာ', description: 'Burmese' },
  { value: 'ko', label: '한국어', description: 'Korean' },
  { value: 'ja', label: '日本語', description: 'Japanese' },
  { value: 'zh', label: '中文', description: 'Chinese' },
];

const languageNames = new Map<string, string>(
  LANGUAGE_OPTIONS.map(({ value, label }) => [value, label]),
);

export function isSupportedLanguage(code: string): code is Language {
  return languageNames.has(code);
}

/** Returns the language's own name, or `code` in capitals for a language that this version lacks. */
export function getLanguageName(code: string): string {
  return languageNames.get(code) ?? code.toUpperCase();
}
