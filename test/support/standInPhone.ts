import type { Clock } from '@/link/clock';

import { MemoryFiles } from './memoryFiles';

/** Every service of the phone that the store needs, to spread into `createAppStore`. */
export function standInPhone(_clock: Clock) {
  return { files: new MemoryFiles() };
}
