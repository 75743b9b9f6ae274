import { toPortableBar } from '../portableBar';
import type { BarConfig } from '../schemas';

export const BACKUP_APP = 'Tasselhand';
export const BACKUP_FORMAT = 1;
export const BACKUP_MAX_BARS = 500;
export const BACKUP_MAX_MB = 5;
export const BACKUP_MAX_BYTES = BACKUP_MAX_MB * 1024 * 1024;

export function writeBackup(configs: BarConfig[], savedAt: Date): string {
  const file = {
    app: BACKUP_APP,
    format: BACKUP_FORMAT,
    savedAt,
    bars: configs.map(toPortableBar),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}
