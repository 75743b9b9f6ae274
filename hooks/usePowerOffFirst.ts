import { isMoving } from '@/domain/choices';
import { disconnect } from '@/redux/connectThunks';
import { switchOff } from '@/redux/controlThunks';
import {
  selectCanSwitchOff,
  selectLinkedBarId,
  selectLinkedConfig,
  selectMayBeRunning,
} from '@/redux/selectors';

import { useAppStore } from './store';
import { type Question, useConfirm } from './useConfirm';

const WINGS_STOP = 'The wings are still moving, and will stop half way.';
const WINGS_MAY_STOP = 'The wings were moving, and may stand half way.';

const sentences = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join(' ');

/**
 * Resolves with whether to go on with something that must not be done to a running bar. By then the
 * bar is off, or its link has ended. An action's own `question` is asked in the same breath.
 */
export function usePowerOffFirst() {
  const store = useAppStore();
  const confirm = useConfirm();

  return async (barId: string, action: string, question?: Question): Promise<boolean> => {
    const state = store.getState();
    const bar = selectLinkedConfig(state)?.bar;
    // A bar that has not yet confirmed the first Power off of its sync is not known to be off.
    const isOff = !selectMayBeRunning(state) && !selectCanSwitchOff(state);
    if (bar?.id !== barId || isOff) return !question || confirm(question);
    const wingsMoving = state.live.fold.requested !== null || isMoving(state.live.fold.state);

    if (selectCanSwitchOff(state)) {
      const why = sentences(
        `${bar.name} must be off before you ${action}.`,
        wingsMoving && WINGS_STOP,
      );
      const agreed = await confirm({
        title: 'Switch the bar off first',
        ...question,
        text: question ? `${question.text}\n\n${why}` : why,
        confirmLabel: 'Switch off and go on',
      });
      if (!agreed) return false;
      if (await store.dispatch(switchOff())) return true;
    } else if (question && !(await confirm(question))) {
      return false;
    }

    const anyway = await confirm({
      title: 'The bar may still be running',
      text: sentences(
        `The app could not switch ${bar.name} off.`,
        wingsMoving && WINGS_MAY_STOP,
        `Use the machine’s own stop before you ${action}. Going on ends the link.`,
      ),
      confirmLabel: 'Go on anyway',
      danger: true,
    });
    if (anyway) store.dispatch(disconnect());
    return anyway;
  };
}

/** Ends the link, if there is one, once the bar is off. Resolves with whether the user went on. */
export function useDisconnect() {
  const store = useAppStore();
  const powerOffFirst = usePowerOffFirst();

  return async (action: string): Promise<boolean> => {
    const barId = selectLinkedBarId(store.getState());
    if (barId && !(await powerOffFirst(barId, action))) return false;
    store.dispatch(disconnect());
    return true;
  };
}
