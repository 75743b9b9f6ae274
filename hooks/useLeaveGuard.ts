import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { goBack } from '@/utils/navigation';
import { listOf } from '@/utils/words';

import { type Question, useConfirm } from './useConfirm';

type AtStake = {
  /** The labels of the fields that differ from what is stored. */
  unsavedLabels: string[];
  /** An earlier save on this screen stored some changes. */
  othersSaved: boolean;
  saving: boolean;
};

function leaveQuestion({ unsavedLabels, othersSaved, saving }: AtStake): Question {
  const shared = { cancelLabel: 'Keep editing', danger: true, interrupts: true };
  if (saving) {
    return {
      ...shared,
      title: 'Leave before the save has ended?',
      text: 'The save goes on. Any value that the bar does not take will be lost.',
      confirmLabel: 'Leave anyway',
    };
  }
  const unsaved = `${listOf(unsavedLabels, 3)} ${unsavedLabels.length > 1 ? 'have' : 'has'} not been saved.`;
  return {
    ...shared,
    title: 'Discard your changes?',
    text: othersSaved ? `${unsaved} Your other changes are saved, and stay.` : unsaved,
    confirmLabel: 'Discard',
  };
}

/**
 * Leaving with unsaved changes asks first. Leaving during a save waits for its end, so that what
 * was typed is still there if it fails. Someone who will not wait tries again, and is asked.
 */
export function useLeaveGuard(atStake: AtStake) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const allowed = useRef(false);
  const heldBack = useRef<NavigationAction | null>(null);
  const [waitingToLeave, setWaitingToLeave] = useState(false);

  function holdBack(action: NavigationAction | null) {
    heldBack.current = action;
    setWaitingToLeave(action !== null);
  }

  /** Leaves without asking, unless the user has gone to another screen meanwhile. */
  function leave(action?: NavigationAction | null): boolean {
    if (!navigation.isFocused()) return false;
    allowed.current = true;
    if (action) navigation.dispatch(action);
    else goBack();
    return true;
  }

  usePreventRemove(atStake.saving || atStake.unsavedLabels.length > 0, async ({ data }) => {
    if (atStake.saving && !allowed.current && !heldBack.current) return holdBack(data.action);
    if (allowed.current) return navigation.dispatch(data.action);
    // A save that ends well closes the screen behind the question.
    if ((await confirm(leaveQuestion(atStake))) && !allowed.current)
      navigation.dispatch(data.action);
  });

  return {
    waitingToLeave,
    leave,
    /** Returns the move that waited for the save, if one did, and forgets it. */
    takeHeldBack() {
      const action = heldBack.current;
      holdBack(null);
      return action;
    },
  };
}
