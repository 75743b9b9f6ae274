import { LIMITS } from '@/domain/limits';
import type { BarConfig } from '@/domain/schemas';

import { selectLinkedBarId, selectPresence } from './selectors';
import type { RootState } from './types';

/** The addresses that this bar reports, or null if the app is not listening to it. */
export const selectFoundAddresses = (state: RootState, barId: string): number[] | null =>
  selectLinkedBarId(state) === barId && state.live.link.status === 'connected'
    ? state.live.heard.filter((each) => each >= LIMITS.address.min && each <= LIMITS.address.max)
    : null;

/** Each listed module has either reported or been missed, so the two lists can be compared. */
export const selectAllJudged = (state: RootState, { bar, modules }: BarConfig): boolean =>
  modules.every(({ address }) => selectPresence(state, bar.id, address).presence !== 'unknown');
