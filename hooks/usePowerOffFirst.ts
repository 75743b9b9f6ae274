import { disconnect } from '@/redux/connectThunks';
import { switchOff } from '@/redux/controlThunks';
import {
  selectCanSwitchOff,
  selectLinkedBarId,
  selectLinkedConfig,
  selectMayBeRunning,
} from '@/redux/selectors';

import { useAppStore } from './store';
import { useConfirm } from './useConfirm';

/** Resolves with whether to go on with something that should not be done to a running bar. */
export function usePowerOffFirst() {
  const store = useAppStore();
  const confirm = useConfirm();

  return async (barId: string, action: string): Promise<boolean> => {
    const state = store.getState();
    const bar = selectLinkedConfig(state)?.bar;
    if (bar?.id !== barId || !selectMayBeRunning(state)) return true;

    if (selectCanSwitchOff(state)) {
      const agreed = await confirm({
        title: 'Switch the bar off first',
        text: `${bar.name} must be off before you ${action}.`,
        confirmLabel: 'Switch off and go on',
      });
      if (!agreed) return false;
      if (await store.dispatch(switchOff())) return true;
    }
    return confirm({
      title: 'The bar may still be running',
      text: `The app could not switch ${bar.name} off. Use the machine’s own stop before you ${action}.`,
      confirmLabel: 'Go on anyway',
      danger: true,
    });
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
