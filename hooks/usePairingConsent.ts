import type { Device } from '@/redux/liveSlice';
import { selectLinkedBarId, selectOtherOwner } from '@/redux/selectors';
import { deviceLabel } from '@/utils/words';

import { useAppStore } from './store';
import { useConfirm } from './useConfirm';
import { useDisconnect } from './usePowerOffFirst';

/** Resolves with whether the device may be paired. It asks first if another bar holds it. */
export function usePairingConsent(barId: string) {
  const store = useAppStore();
  const confirm = useConfirm();
  const disconnect = useDisconnect();

  return async (device: Device): Promise<boolean> => {
    const owner = selectOtherOwner(store.getState(), device.id, barId);
    if (!owner) return true;
    const agreed = await confirm({
      title: `Take ${deviceLabel(device.name)} from ${owner.name}?`,
      text: `${owner.name} will be left unpaired, and this bar’s settings will replace its settings on the machine.`,
      confirmLabel: 'Pair with this bar',
    });
    const ownerLinked = selectLinkedBarId(store.getState()) === owner.id;
    return agreed && (!ownerLinked || disconnect('hand its device over'));
  };
}
