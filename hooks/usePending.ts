import { shallowEqual } from 'react-redux';

import { selectPending } from '@/redux/selectors';

import { useAppSelector } from './store';

/** Whether any of these settings is not yet on the bar. */
export const usePending = (barId: string, ...keys: readonly string[]): boolean =>
  useAppSelector((state) => selectPending(state, barId, ...keys));

export const usePendingKeys = (barId: string, keys: readonly string[]): string[] =>
  useAppSelector((state) => keys.filter((key) => selectPending(state, barId, key)), shallowEqual);
