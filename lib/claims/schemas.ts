import { z } from 'zod';

import { createTextSchema } from '@/lib/text/textSchema';
import { countCodePoints } from '@/lib/text/unicode';

export const MAX_STATEMENT_LENGTH = 5_000;
export const MAX_REASON_LENGTH = 2_000;
const MIN_STATEMENT_LENGTH = 20;
const MAX_SOURCE_LENGTH = 2_000;

const statementSchema = createTextSchema(MAX_STATEMENT_LENGTH).refine(
  (text) => countCodePoints(text) >= MIN_STATEMENT_LENGTH,
  `Use at least ${MIN_STATEMENT_LENGTH} characters.`,
);

const confirmationSchema = z.boolean().refine(Boolean, 'Confirm this to send your report.');

export const otherReportSchema = z.object({
  kind: z.enum(['wrong_rating', 'missing_warning', 'abuse', 'spam'], 'Choose a reason.'),
  description: statementSchema,
});

export const copyrightReportSchema = z.object({
  description: statementSchema,
  originalSource: createTextSchema(MAX_SOURCE_LENGTH).min(1, 'Say where the original is.'),
  hasGoodFaith: confirmationSchema,
  isAccurate: confirmationSchema,
});

export const appealSchema = z.object({ appealText: statementSchema });

export const decisionSchema = z.object({
  reason: createTextSchema(MAX_REASON_LENGTH).min(1, 'Give a reason for your decision.'),
});
