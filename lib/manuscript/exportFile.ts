import type { ExportFormat } from '@/lib/api/schema.gen';
import { getWorkTitle } from '@/lib/labels/work';
import { truncateCodePoints } from '@/lib/text/unicode';

const FILE_TYPES: Record<ExportFormat, { extension: string; mimeType: string }> = {
  epub: { extension: 'epub', mimeType: 'application/epub+zip' },
  markdown: { extension: 'md', mimeType: 'text/markdown' },
};

/** At up to 4 bytes a code point, the name stays under the usual limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;

// Characters that a file system reserves, or that have a meaning in a file URI.
const RESERVED_PATTERN = /[\s\p{Cc}<>:"/\\|?*#%]+/gu;

export function describeExportFile(title: string, format: ExportFormat) {
  const { extension, mimeType } = FILE_TYPES[format];
  const baseName = truncateCodePoints(
    title.replace(RESERVED_PATTERN, ' '),
    MAX_BASE_NAME_LENGTH,
  ).replace(/^[ .]+|[ .]+$/g, '');
  return { name: `${getWorkTitle(baseName)}.${extension}`, mimeType };
}
