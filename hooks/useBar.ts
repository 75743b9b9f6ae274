import type { BarConfig } from '@/domain/schemas';
import { selectConfig } from '@/redux/selectors';

import { useAppSelector } from './store';

/** One part of a bar's configuration. It is undefined only while a deleted bar's screen closes. */
export function useBar<Part>(barId: string, pick: (config: BarConfig) => Part): Part | undefined {
  return useAppSelector((state) => {
    const config = selectConfig(state, barId);
    return config && pick(config);
  });
}
