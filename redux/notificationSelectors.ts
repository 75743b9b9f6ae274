// What the phone's notification says. Like the screen, it claims only what the bar has confirmed.
import { isPowerSurely, type PowerReport } from '@/link/events';
import type { BarNotification } from '@/phone/services';

import { selectAlarmSounding, selectOpenAlerts } from './notices';
import { selectCanSwitchOff, selectLinkedConfig } from './selectors';
import type { RootState } from './types';

export const STOPPED_WATCHING: BarNotification = {
  title: 'Tasselhand has stopped watching the bar',
  body: 'The bar may have stopped, or may still be running. Check it.',
  buttons: [],
  rings: true,
};

function describePower(power: PowerReport, name: string): string {
  if (isPowerSurely(power, 'on')) return `${name} is running`;
  if (isPowerSurely(power, 'off')) return `${name} is off`;
  if (power.requested) return `${power.requested === 'on' ? 'Starting' : 'Stopping'} ${name}…`;
  return `${name} may be running`;
}

const selectBarName = (state: RootState) => selectLinkedConfig(state)?.bar.name ?? 'The bar';

export function selectLastingNotification(state: RootState): BarNotification {
  const name = selectBarName(state);
  const rings = selectAlarmSounding(state);
  const [alert] = selectOpenAlerts(state);
  const words =
    alert && (rings || !state.live.power.requested)
      ? { title: `${name}: ${alert.title}`, body: alert.advice }
      : { title: describePower(state.live.power, name), body: 'Tasselhand is watching the bar.' };
  const buttons: BarNotification['buttons'] = [];
  if (selectCanSwitchOff(state)) buttons.push('switchOff');
  if (rings) buttons.push('silence');
  return { ...words, buttons, rings };
}

/** What stays behind when background work ends with the app off the screen. */
export const selectPartingNotification = (state: RootState): BarNotification =>
  isPowerSurely(state.live.power, 'off')
    ? {
        title: describePower(state.live.power, selectBarName(state)),
        body: 'Open Tasselhand to switch it on.',
        buttons: [],
        rings: false,
      }
    : { ...STOPPED_WATCHING, rings: !state.phone.gaveUp };
