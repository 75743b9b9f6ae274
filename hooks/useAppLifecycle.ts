import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { appLeftScreen, appReturned } from '@/redux/connectThunks';
import { selectLinkedBarId } from '@/redux/selectors';

import { useAppDispatch, useAppSelector } from './store';

const AWAKE_TAG = 'bar link';

/** Monitoring runs only on screen: this keeps the screen on, and tells the link when it is left. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const linked = useAppSelector(selectLinkedBarId) !== null;

  useEffect(() => {
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'background') dispatch(appLeftScreen());
      if (state === 'active') void dispatch(appReturned());
    });
    return () => watching.remove();
  }, [dispatch]);

  useEffect(() => {
    if (!linked) return;
    // If the system refuses, the screen locks as usual, which the link treats as leaving it.
    const granted = activateKeepAwakeAsync(AWAKE_TAG).then(
      () => true,
      () => false,
    );
    return () => void granted.then((held) => (held ? deactivateKeepAwake(AWAKE_TAG) : undefined));
  }, [linked]);
}
