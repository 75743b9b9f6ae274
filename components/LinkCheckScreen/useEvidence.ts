import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { gatherEvidence, measureSignal } from '@/redux/linkCheckThunks';
import { selectNotices } from '@/redux/notices';

const READ_EVERY_MS = 1000;

/** The recorder announces nothing, so the screen reads it at a steady pace while it is in front. */
export function useEvidence() {
  const dispatch = useAppDispatch();
  const [evidence, setEvidence] = useState(() => dispatch(gatherEvidence()));
  // An alert is read at once, so that "The link works" never stands under a red banner.
  const notices = useAppSelector(selectNotices);
  const [noticesRead, setNoticesRead] = useState(notices);
  if (notices !== noticesRead) {
    setNoticesRead(notices);
    setEvidence(dispatch(gatherEvidence()));
  }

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
