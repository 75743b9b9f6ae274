// What is being typed into the fork heights. It is kept above the steppers, because rotation can
// move them to another parent.
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import type { ForkField } from '@/domain/choices';
import { useAppDispatch } from '@/hooks/store';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBar } from '@/hooks/useBar';
import { useDraft } from '@/hooks/useDraft';
import { enterForkHeight, nudgeForkHeight } from '@/redux/controlThunks';

const REFUSAL_SHOWN_MS = 8000;

function useEntry(barId: string) {
  const dispatch = useAppDispatch();
  const together = useBar(barId, ({ bar }) => bar.forksTogether) ?? false;
  const [focused, setFocused] = useState<ForkField | null>(null);
  const [refusal, setRefusal] = useState<{ field: ForkField; message: string } | null>(null);

  const report = (field: ForkField, message: string | null) =>
    setRefusal(message === null ? null : { field, message });
  const send = (field: ForkField) => (text: string) =>
    report(field, dispatch(enterForkHeight(field, text, together)));
  const drafts = {
    cutHeightMm: useDraft(send('cutHeightMm')),
    tearHeightMm: useDraft(send('tearHeightMm')),
  };

  useAnnouncement(refusal?.message);
  useEffect(() => {
    if (!refusal) return;
    const fading = setTimeout(() => setRefusal(null), REFUSAL_SHOWN_MS);
    return () => clearTimeout(fading);
  }, [refusal]);

  return {
    drafts,
    focused,
    refusal,
    focus: setFocused,
    blur(field: ForkField) {
      drafts[field].commit();
      setFocused((latest) => (latest === field ? null : latest));
    },
    step(field: ForkField, direction: 1 | -1) {
      if (drafts[field].text !== null) drafts[field].commit();
      else report(field, dispatch(nudgeForkHeight(field, direction, together)));
    },
  };
}

const HeightEntryContext = createContext<ReturnType<typeof useEntry> | null>(null);

export function HeightEntryProvider({ barId, children }: { barId: string; children: ReactNode }) {
  return <HeightEntryContext value={useEntry(barId)}>{children}</HeightEntryContext>;
}

export function useHeightEntry() {
  const entry = use(HeightEntryContext);
  if (!entry) throw new Error('useHeightEntry needs a HeightEntryProvider above it');
  return entry;
}
