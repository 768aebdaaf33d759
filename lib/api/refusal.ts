import { hasErrorCode } from './errors';

const REFUSAL_CODES = ['age_restricted', 'not_found', 'forbidden'] as const;

/** The server's reasons for withholding a resource. Unlike other errors, they hide cached data. */
export type RefusalCode = (typeof REFUSAL_CODES)[number];

export function getRefusalCode(error: unknown): RefusalCode | undefined {
  return REFUSAL_CODES.find((code) => hasErrorCode(error, code));
}
