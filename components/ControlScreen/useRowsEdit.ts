import { useState } from 'react';

import type { Edit } from '@/domain/schemas';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { operate } from '@/redux/controlThunks';
import { selectAnyModulePending } from '@/redux/moduleView';
import { selectControlsReady } from '@/redux/selectors';

/** For a button that switches several rows. It is pending from its tap until the bar has them all. */
export function useRowsEdit(barId: string) {
  const dispatch = useAppDispatch();
  const ready = useAppSelector(selectControlsReady);
  const [sent, setSent] = useState(false);
  const pending = useAppSelector(
    (state) => sent && selectAnyModulePending(state, barId, 'enabled'),
  );
  if (sent && !pending) setSent(false);
  return {
    ready,
    pending,
    send(edit: Edit) {
      dispatch(operate(edit));
      setSent(true);
    },
  };
}
