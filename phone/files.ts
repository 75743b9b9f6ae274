import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from './services';

/** A file may be named after a bar, and these would break its path or its URL. */
const NOT_IN_A_FILE_NAME = /[\u0000-\u001f/\\:*?"<>|[\]^]/g;

export const phoneFiles: Files = {
  async share(name, text, mimeType) {
    // The receiving app may read it after the sheet has closed, so it stays in the cache.
    const file = new File(Paths.cache, name.replace(NOT_IN_A_FILE_NAME, '-'));
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async pick() {
    // Mail apps change a file's type. A copy would read all of a huge file before we know its size.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const picked = assets?.[0];
    if (!picked) return null;
    const file = new File(picked.uri);
    return { name: picked.name, size: picked.size ?? file.size, readText: () => file.text() };
  },
};
