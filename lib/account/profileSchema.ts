import { z } from 'zod';

import type { Language } from '@/lib/api/schema.gen';
import { createTextSchema } from '@/lib/text/textSchema';

import { formatCalendarDate } from './age';

export const MAX_BIO_LENGTH = 500;
const MAX_DISPLAY_NAME_LENGTH = 50;
const EARLIEST_BIRTH_DATE = '1900-01-01';

export const HANDLE_PATTERN = /^[a-z0-9_]{3,30}$/;
export const HANDLE_HINT = '3–30 letters, numbers or underscores';

const nameFields = {
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1, 'Enter the name readers will see.'),
  handle: z
    .string()
    .trim()
    .toLowerCase()
    .regex(HANDLE_PATTERN, 'Use 3–30 letters (a–z), numbers or underscores.'),
};

export const languagesSchema = z.object({
  readingLanguages: z.array(z.custom<Language>()).min(1, 'Choose at least one language.'),
});

export const profileSchema = z.object({ ...nameFields, bio: createTextSchema(MAX_BIO_LENGTH) });

export const onboardingSchema = languagesSchema.extend({
  ...nameFields,
  birthDate: z
    .string()
    .min(1, 'Choose your date of birth.')
    .refine(
      (date) => date >= EARLIEST_BIRTH_DATE && date <= formatCalendarDate(new Date()),
      'Check the year of your date of birth.',
    ),
});

export type NameValues = Pick<z.infer<typeof profileSchema>, keyof typeof nameFields>;
