import type { Device } from '@/redux/liveSlice';
import { selectOtherOwner } from '@/redux/selectors';
import { deviceLabel } from '@/utils/words';

import { useAppStore } from './store';
import { useConfirm } from './useConfirm';

/** Resolves with whether the device may be paired: asks if another bar holds it. */
export function usePairingConsent(barId: string | null) {
  const store = useAppStore();
  const confirm = useConfirm();

  return async (device: Device): Promise<boolean> => {
    const owner = selectOtherOwner(store.getState(), device.id, barId);
    if (!owner) return true;
    return confirm({
      title: `Take ${deviceLabel(device.name)} from ${owner.name}?`,
      text: `${owner.name} will be left unpaired, and this bar’s settings will replace its settings on the machine.`,
      confirmLabel: 'Pair with this bar',
    });
  };
}
