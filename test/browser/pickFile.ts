import { readFileSync } from 'node:fs';

import type { Operator } from '../support/operator';

/** Holds "Côte ouest" and "South bar". */
export const SAMPLE_BACKUP = readFileSync('test/backup/format1.json', 'utf8');

/** Taps a button that opens the file picker, and picks a file with this text. */
export async function pickFile(app: Operator, button: string, text: string) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(button);
  const file = { name: 'bars.txt', mimeType: 'text/plain', buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}
