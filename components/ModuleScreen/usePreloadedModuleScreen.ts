import { useEffect } from 'react';

/** By then the present screen has slid in. */
const PRELOAD_AFTER_MS = 400;

/** Evaluates Module detail's code ahead of the first tap on a tile, which would otherwise wait for it. */
export function usePreloadedModuleScreen(): void {
  useEffect(() => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would split the bundle.
    const timer = setTimeout(() => require('./ModuleScreen'), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}
