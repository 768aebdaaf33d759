import { z } from 'zod';

export const EMAIL_CODE_LENGTH = 6;
export const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';

export const emailSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: INVALID_EMAIL_MESSAGE })),
});

/** Arabic, Persian and full-width digits, which number pads type. Each range starts at 0x…0. */
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

/** Keeps the first six digits of typed or pasted text, such as `123 456`. */
export function normalizeEmailCode(text: string): string {
  return text
    .replace(NON_ASCII_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\D/g, '')
    .slice(0, EMAIL_CODE_LENGTH);
}
