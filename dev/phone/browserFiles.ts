import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '@/phone/services';

/** A browser has no share sheet for files, so sharing downloads. */
export const browserFiles: Files = {
  async share(name, text, mimeType) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },

  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? { name: file.name, size: file.size, readText: () => file.text() } : null;
  },
};
