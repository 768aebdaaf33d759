import { z } from 'zod';

import { formatNumber } from '@/lib/format/numbers';

import { countCodePoints, removeInvalidCharacters } from './unicode';

/** Trimmed text that the server can store, of at most `maxLength` code points. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(removeInvalidCharacters)
    .trim()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `Use ${formatNumber(maxLength)} characters or fewer.`,
    );
}
