import { settingLabel } from '@/domain/settings';
import { switchOn } from '@/redux/controlThunks';
import { selectLinkedConfig } from '@/redux/selectors';
import { listOf } from '@/utils/words';

import { useAppStore } from './store';
import { useConfirm } from './useConfirm';
import { commitDrafts } from './useDraft';

/** Switches the bar on, and asks first if the bar lacks some of its settings. */
export function useSwitchOn() {
  const store = useAppStore();
  const confirm = useConfirm();

  return async (): Promise<void> => {
    // A height that was typed but not finished goes out ahead of Power on.
    commitDrafts();
    const outcome = await store.dispatch(switchOn());
    const config = selectLinkedConfig(store.getState());
    if (outcome !== 'incomplete' || !config) return;
    const { failed, inDoubt } = store.getState().live.settings;
    const lacking = [...failed, ...inDoubt].map((setting) => settingLabel(config, setting));
    const agreed = await confirm({
      title: 'Sync incomplete',
      text: `The bar has not confirmed: ${listOf(lacking, 6)}. It may work with other values than the screen shows.`,
      confirmLabel: 'Switch on anyway',
    });
    if (agreed) await store.dispatch(switchOn(true));
  };
}
