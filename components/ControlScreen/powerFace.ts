import type { ButtonTone } from '@/components/ui/buttonTones';
import { LINK_MS } from '@/domain/linkTimings';
import type { PowerReport } from '@/redux/liveSlice';

type PowerFace = {
  tone: ButtonTone;
  label: string;
  caption: string;
};

const TAP_OFF = 'Tap to switch off';
const WAIT = `Wait ${LINK_MS.restAfterPowerOff / 1000} s…`;

/** What the Power button says: the bar's state, and what a tap will do. */
export function powerFace(power: PowerReport, canSwitchOff: boolean): PowerFace {
  const { confirmed, requested, inDoubt, wasOn, wentQuiet, resending, resting } = power;
  if (requested === 'off') return { tone: 'pending', label: 'Stopping…', caption: 'Not confirmed' };
  if (resending) {
    const label = `Sending ${resending.done}/${resending.total}`;
    return { tone: 'pending', label, caption: 'Tap to cancel' };
  }
  if (requested === 'on') return { tone: 'pending', label: 'Starting…', caption: TAP_OFF };
  if (inDoubt || confirmed === 'unknown') {
    if (canSwitchOff)
      return { tone: 'pending', label: wentQuiet ? 'Went quiet' : 'May be on', caption: TAP_OFF };
    return { tone: 'grey', label: 'Unknown', caption: wasOn ? 'Power was on' : 'No link' };
  }
  if (confirmed === 'on') return { tone: 'primary', label: 'Power is on', caption: TAP_OFF };
  return resting
    ? { tone: 'grey', label: 'Power is off', caption: WAIT }
    : { tone: 'outline', label: 'Power is off', caption: 'Tap to switch on' };
}
