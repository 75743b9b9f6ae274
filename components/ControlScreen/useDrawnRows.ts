import { shallowEqual } from 'react-redux';

import { MODES } from '@/domain/choices';
import { useAppSelector } from '@/hooks/store';
import { useBar } from '@/hooks/useBar';
import { selectModuleLooks } from '@/redux/moduleView';

/** What a drawing of this bar shows of its rows and tools. */
export function useDrawnRows(barId: string) {
  return {
    pattern: useBar(barId, ({ bar }) => bar.pattern),
    looks: useAppSelector((state) => selectModuleLooks(state, barId), shallowEqual),
    mode: useAppSelector(
      ({ live }) => MODES.find((each) => each === live.settings.confirmed.mode) ?? null,
    ),
    dimmed: useAppSelector(({ live }) => live.link.status !== 'connected'),
  };
}
