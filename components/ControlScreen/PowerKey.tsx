import { Keyboard, StyleSheet } from 'react-native';

import { Key, type KeyProps } from '@/components/ui/Key';
import { useExtraFingerTap } from '@/hooks/stage';
import { useAppSelector, useAppStore } from '@/hooks/store';
import { useConfirm } from '@/hooks/useConfirm';
import { switchOff, switchOn } from '@/redux/controlThunks';
import type { PowerReport } from '@/redux/liveSlice';
import { selectCanSwitchOff, selectControlsReady } from '@/redux/selectors';
import { listOf } from '@/utils/words';

const TAP_OFF = 'Tap to switch off';

function faceOf(
  { confirmed, requested, inDoubt, wasOn }: PowerReport,
  canSwitchOff: boolean,
): KeyProps {
  if (requested === 'on') return { tone: 'pending', label: 'Starting…', caption: TAP_OFF };
  if (requested === 'off') return { tone: 'pending', label: 'Stopping…', caption: 'Not confirmed' };
  if (inDoubt || confirmed === 'unknown') {
    if (canSwitchOff) return { tone: 'pending', label: 'May be on', caption: TAP_OFF };
    return { tone: 'grey', label: 'Unknown', caption: wasOn ? 'Power was on' : 'No link' };
  }
  return confirmed === 'on'
    ? { tone: 'primary', label: 'Power is on', caption: TAP_OFF }
    : { tone: 'outline', label: 'Power is off', caption: 'Tap to switch on' };
}

export function PowerKey() {
  const store = useAppStore();
  const confirm = useConfirm();
  const power = useAppSelector(({ live }) => live.power);
  const canSwitchOff = useAppSelector(selectCanSwitchOff);
  const ready = useAppSelector(selectControlsReady);

  const stop = () => void store.dispatch(switchOff());
  const key = useExtraFingerTap(() => canSwitchOff && stop());

  async function start() {
    // This sends a height that was typed but not yet finished.
    Keyboard.dismiss();
    const { failed } = store.getState().live.settings;
    const text = `The bar has not confirmed: ${listOf(failed, 6)}. It may work with other values than the screen shows.`;
    if (
      failed.length === 0 ||
      (await confirm({ title: 'Sync incomplete', text, confirmLabel: 'Switch on anyway' }))
    ) {
      store.dispatch(switchOn());
    }
  }

  return (
    <Key
      ref={key}
      role="switch"
      aria-label="Power"
      aria-checked={power.confirmed === 'on'}
      aria-busy={power.requested !== null}
      icon="power"
      disabled={!ready && !canSwitchOff}
      style={styles.key}
      takesEveryTap={canSwitchOff}
      onPress={canSwitchOff ? stop : start}
      {...faceOf(power, canSwitchOff)}
    />
  );
}

const styles = StyleSheet.create({ key: { flex: 1, minHeight: 62, paddingHorizontal: 2, gap: 5 } });
