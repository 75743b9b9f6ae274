import { useEffect, useRef, useState } from 'react';
import { Dimensions, Keyboard, Platform } from 'react-native';

import { useStableCallback } from './useStableCallback';

const committers = new Set<() => void>();

/** Commits whatever is being typed, at once. On a phone, the blur would only do so a moment later. */
export function commitDrafts(): void {
  committers.forEach((commit) => commit());
  Keyboard.dismiss();
}

/** Holds text that takes effect when it is finished, never letter by letter. `text` is null otherwise. */
export function useDraft(onCommit: (text: string) => void) {
  const [text, show] = useState<string | null>(null);
  // The blur that follows a commit can come before the next render, and must find nothing left.
  const uncommitted = useRef<string | null>(null);
  const typedAtWidth = useRef(0);
  const change = useStableCallback((typed: string | null) => {
    uncommitted.current = typed;
    typedAtWidth.current = Dimensions.get('window').width;
    show(typed);
  });
  const commit = useStableCallback(() => {
    const typed = uncommitted.current;
    change(null);
    if (typed !== null) onCommit(typed);
  });

  useEffect(() => {
    committers.add(commit);
    return () => void committers.delete(commit);
  }, [commit]);

  // Android's back button hides the keyboard and keeps the focus. That gives up the draft.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const hiding = Keyboard.addListener('keyboardDidHide', () => {
      // A rotation can hide the keyboard too.
      if (Dimensions.get('window').width === typedAtWidth.current) change(null);
    });
    return () => hiding.remove();
  }, [change]);

  return { text, change, commit };
}
