import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAppDispatch } from '@/hooks/store';
import { gatherEvidence, measureSignal } from '@/redux/linkCheckThunks';

const READ_EVERY_MS = 1000;

/** The recorder announces nothing, so the screen reads it at a steady pace while it is in front. */
export function useEvidence() {
  const dispatch = useAppDispatch();
  const [evidence, setEvidence] = useState(() => dispatch(gatherEvidence()));
  useFocusEffect(
    useCallback(() => {
      const read = () => {
        setEvidence(dispatch(gatherEvidence()));
        void dispatch(measureSignal());
      };
      read();
      const reading = setInterval(read, READ_EVERY_MS);
      return () => clearInterval(reading);
    }, [dispatch]),
  );
  return evidence;
}
