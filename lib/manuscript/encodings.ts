type EncodingOption = {
  /** A WHATWG encoding label. */
  value: string;
  label: string;
  languages: string[];
};

const WESTERN_ENCODING = 'windows-1252';

/** The encodings that Notepad and Word use for text that is not Unicode, by system language. */
export const ENCODING_OPTIONS: EncodingOption[] = [
  { value: WESTERN_ENCODING, label: 'Western European', languages: [] },
  {
    value: 'windows-1250',
    label: 'Central European',
    languages: ['bs', 'cs', 'hr', 'hu', 'pl', 'ro', 'sk', 'sl', 'sq'],
  },
  {
    value: 'windows-1251',
    label: 'Cyrillic',
    languages: ['be', 'bg', 'kk', 'mk', 'ru', 'sr', 'uk'],
  },
  { value: 'windows-1253', label: 'Greek', languages: ['el'] },
  { value: 'windows-1254', label: 'Turkish', languages: ['az', 'tr'] },
  { value: 'windows-1255', label: 'Hebrew', languages: ['he', 'yi'] },
  { value: 'windows-1256', label: 'Arabic', languages: ['ar', 'fa', 'ur'] },
  { value: 'windows-1257', label: 'Baltic', languages: ['et', 'lt', 'lv'] },
  { value: 'windows-1258', label: 'Vietnamese', languages: ['vi'] },
  { value: 'windows-874', label: 'Thai', languages: ['th'] },
  { value: 'gb18030', label: 'Simplified Chinese', languages: ['zh'] },
  { value: 'big5', label: 'Traditional Chinese', languages: [] },
  { value: 'shift_jis', label: 'Japanese', languages: ['ja'] },
  { value: 'euc-kr', label: 'Korean', languages: ['ko'] },
  { value: 'macintosh', label: 'Western European, older Mac', languages: [] },
  { value: 'utf-16le', label: 'Unicode, 16-bit', languages: [] },
];

export function getDefaultEncoding(language: string | null | undefined): string {
  const option = ENCODING_OPTIONS.find(({ languages }) => languages.includes(language ?? ''));
  return option?.value ?? WESTERN_ENCODING;
}
