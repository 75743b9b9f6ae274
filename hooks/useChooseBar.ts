import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { barChosen } from '@/redux/setupSlice';

import { useAppDispatch } from './store';

/** Whenever this screen shows, its bar becomes the one that Advanced settings works on. */
export function useChooseBar(barId: string | undefined): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      if (barId !== undefined) dispatch(barChosen(barId));
    }, [barId, dispatch]),
  );
}
