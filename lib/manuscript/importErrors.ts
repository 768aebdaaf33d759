import { getErrorMessage } from '@/lib/api/errorMessage';
import { getFieldErrorCode } from '@/lib/api/errors';
import { formatNumber } from '@/lib/format/numbers';
import { MAX_CHAPTER_COUNT } from '@/lib/text/limits';

export const MAX_IMPORT_BYTE_COUNT = 20 * 1024 * 1024;
export const FILE_TOO_LARGE_MESSAGE =
  'This file is larger than 20 MB. Split it, or remove its pictures.';

const CAUSE_MESSAGES: Record<string, string> = {
  pdf: 'This is a PDF, which can’t be imported. Save your manuscript as .docx or plain text.',
  legacy_doc: 'This is an old .doc file, or it has a password. Save it as .docx with no password.',
  unsupported_format: 'This isn’t a Word (.docx), Markdown or plain text file.',
  damaged: 'This file is damaged. Open it in your writing app and save a new copy.',
  empty: 'This file has no text.',
  too_many_chapters: `This file has more than ${formatNumber(MAX_CHAPTER_COUNT)} chapters. Split it into several works.`,
  unpacked_too_large: 'This document unpacks to more than 100 MB. Split it into smaller files.',
};

export function getImportErrorMessage(error: unknown): string {
  return (
    CAUSE_MESSAGES[getFieldErrorCode(error) ?? ''] ??
    getErrorMessage(error, { payload_too_large: FILE_TOO_LARGE_MESSAGE })
  );
}
