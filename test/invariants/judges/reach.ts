import { isMoving } from '@/domain/choices';
import { selectOpenAlerts } from '@/redux/notices';
import { selectSyncIncomplete } from '@/redux/selectors';

import type { World } from '../world';
import type { Judge } from './judge';

/** A check that passes means little unless its schedules get here. */
export const STATES_TO_REACH: Record<string, (world: World) => unknown> = {
  powered: ({ bar }) => bar.powered,
  'powered, at 500 ms a command or more': ({ bar }) => bar.powered && bar.traits.commandMs >= 500,
  'powered after a reboot': ({ bar, judges }) => bar.powered && judges.unseen.lastReboot,
  'powered off the screen': ({ bar, state }) => bar.powered && !state.phone.onScreen,
  folding: ({ state }) => isMoving(state.live.fold.state),
  'pending while powered': ({ bar, shown }) => bar.powered && shown.pending.length > 0,
  'Sync incomplete': ({ state }) => selectSyncIncomplete(state),
  'incomplete while powered': ({ bar, state }) => bar.powered && selectSyncIncomplete(state),
  'power in doubt': ({ state }) => state.live.power.inDoubt,
  'went quiet': ({ state }) => state.live.power.wentQuiet,
  'silent bar': ({ state }) => state.live.link.silent,
  'module missing': ({ state }) => state.alerts.events[0]?.kind === 'moduleMissing',
  'command failed': ({ state }) => state.alerts.events[0]?.kind === 'commandRejected',
  'alarm off the screen': ({ services, state }) =>
    services.sounder.alarming && !state.phone.onScreen,
  reconnecting: ({ state }) => state.live.link.status === 'reconnecting',
  checking: ({ state }) => state.live.link.status === 'checking',
  lost: ({ state }) => state.live.link.status === 'lost',
  'storage failing': ({ state }) => state.bars.storageFailing,
};

/** Counts the hard states, and logs what the screen says. */
export class Reach implements Judge {
  private toReach = Object.entries(STATES_TO_REACH);
  private inspected: unknown;
  private summary = '';

  constructor(private readonly world: World) {}

  inspect(restingSince: number) {
    const { world } = this;
    if (world.state === this.inspected) return;
    this.inspected = world.state;
    this.toReach = this.toReach.filter(
      ([name, isReached]) => !(isReached(world) && world.reached.add(name)),
    );

    const { link, power, settings } = world.state.live;
    const summary = [
      link.status,
      settings.syncing && 'syncing',
      `power ${power.confirmed}`,
      power.requested && `switching ${power.requested}`,
      ...selectOpenAlerts(world.state).map(({ code }) => code),
      world.services.sounder.alarming && 'ALARM',
    ]
      .filter(Boolean)
      .join(', ');
    if (summary !== this.summary) world.note(`  screen: ${summary}`, restingSince);
    this.summary = summary;
  }
}
