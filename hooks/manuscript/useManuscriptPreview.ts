import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { LONG_TIMEOUT_MS } from '@/lib/api/client';
import { hasErrorCode, UserFacingError } from '@/lib/api/errors';
import { serializeMultipart } from '@/lib/api/multipart';
import type { ImportFormat } from '@/lib/api/schema.gen';
import { getDefaultEncoding } from '@/lib/manuscript/encodings';
import { FILE_TOO_LARGE_MESSAGE, MAX_IMPORT_BYTE_COUNT } from '@/lib/manuscript/importErrors';
import { createSections, type ImportSection } from '@/lib/manuscript/importPreview';
import { useServices } from '@/providers/servicesProvider';
import { useApi } from '@/providers/sessionProvider';
import type { PickedDocument } from '@/types/services';

export type Manuscript = {
  document: PickedDocument;
  /** Set only for a text file that is not Unicode. */
  encoding?: string;
  title: string;
  format: ImportFormat;
  sections: ImportSection[];
};

// Android reports no reliable type for Markdown, and the server explains any file that it refuses.
const PICKER_MIME_TYPES = ['*/*'];

/** Picks a file and has the server split it. `language` preselects the encoding, if one is needed. */
export function useManuscriptPreview(language: string | undefined) {
  const api = useApi();
  const { files } = useServices();
  const [manuscript, setManuscript] = useState<Manuscript | null>(null);

  async function loadPreview(document: PickedDocument, encoding?: string) {
    const { title, format, chapters } = await api.post('/imports', {
      body: { file: document.file, encoding },
      bodySerializer: serializeMultipart,
      timeoutMs: LONG_TIMEOUT_MS,
    });
    setManuscript({ document, encoding, title, format, sections: createSections(chapters) });
  }

  async function pickAndPreview() {
    const document = await files.pickDocument(PICKER_MIME_TYPES);
    if (!document) return;
    if (document.size > MAX_IMPORT_BYTE_COUNT) throw new UserFacingError(FILE_TOO_LARGE_MESSAGE);
    try {
      await loadPreview(document);
    } catch (error) {
      if (!hasErrorCode(error, 'encoding_required')) throw error;
      await loadPreview(document, getDefaultEncoding(language));
    }
  }

  const request = useMutation({
    mutationFn: (load: () => Promise<void>) => load(),
    meta: { isSilent: true },
  });

  return {
    manuscript,
    isLoading: request.isPending,
    error: request.error,
    pickFile: () => request.mutate(pickAndPreview),
    changeEncoding: (encoding: string) =>
      manuscript && request.mutate(() => loadPreview(manuscript.document, encoding)),
  };
}
