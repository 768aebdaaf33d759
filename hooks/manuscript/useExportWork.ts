import { useMutation } from '@tanstack/react-query';

import { LONG_TIMEOUT_MS } from '@/lib/api/client';
import type { ExportFormat } from '@/lib/api/schema.gen';
import { describeExportFile } from '@/lib/manuscript/exportFile';
import { useServices } from '@/providers/servicesProvider';
import { useApi } from '@/providers/sessionProvider';
import { useSync } from '@/providers/syncProvider';

export function useExportWork(workId: string, title: string) {
  const api = useApi();
  const { publishing } = useSync();
  const { files } = useServices();

  async function exportWork(format: ExportFormat) {
    // The server builds the file, so it needs the text that is only on this device.
    await publishing.flushWork(workId);
    const content = await api.get('/works/{id}/export', {
      params: { path: { id: workId }, query: { format } },
      parseAs: 'arrayBuffer',
      timeoutMs: LONG_TIMEOUT_MS,
    });
    await files.shareFile({ ...describeExportFile(title, format), bytes: new Uint8Array(content) });
  }

  return useMutation({ mutationFn: exportWork, meta: { isSilent: true } });
}
