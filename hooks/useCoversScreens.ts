import { createContext, type Dispatch, type SetStateAction, use, useEffect } from 'react';

/** Changes the count of open sheets and dialogs, which `Stage` keeps. */
export const CoverCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Keeps screen readers and the keyboard out of the screens behind a sheet or dialog. */
export function useCoversScreens(): void {
  const setCount = use(CoverCountContext);
  useEffect(() => {
    setCount((count) => count + 1);
    return () => setCount((count) => count - 1);
  }, [setCount]);
}
