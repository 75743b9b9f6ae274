import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { goHome } from '@/utils/navigation';

/** Leaves for the bar list once what the screen was opened for has gone. Returns whether it was there. */
export function useHomeOnceGone(there: boolean): boolean {
  const [wasThere] = useState(there);
  useFocusEffect(
    useCallback(() => {
      if (wasThere && !there) goHome();
    }, [wasThere, there]),
  );
  return wasThere;
}
