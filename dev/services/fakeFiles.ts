import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '@/types/services';

export const fakeFiles: Files = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    const file = assets?.[0]?.file;
    return file ? { name: file.name, size: file.size, file } : null;
  },

  async openFile(uri) {
    const response = await fetch(uri);
    return response.blob();
  },

  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
