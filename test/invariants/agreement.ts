import { isDeepStrictEqual } from 'node:util';

import { isPowerSurely } from '@/link/events';
import { resend, switchOff } from '@/redux/controlThunks';
import { selectNotices } from '@/redux/notices';
import { selectControlsReady, selectSyncIncomplete } from '@/redux/selectors';

import { readStored } from '../support/rig';
import { expectedOnBar } from './expected';
import type { World } from './world';

/** The simulated bar stops itself after this long with no PING, and reports nothing of it. */
const WATCHDOG_MS = 8000;

const plain = (value) => JSON.parse(JSON.stringify(value));

const differences = ({ shown, bar }: World) =>
  expectedOnBar(shown).filter(([, target, value]) => bar.held[target] !== value);

/** Invariant F, and that the operator can always get from a visible error to full agreement. */
export async function judgeAgreement(world: World) {
  const { clock, bar } = world;
  const demand = (holds: boolean, otherwise: string) => holds || world.violate('F', otherwise);
  const isStored = async () =>
    isDeepStrictEqual(plain(await readStored(world.storage)), plain([world.shown]));

  world.note('faults end');
  world.endFaults();
  await clock.advance(6000);
  if (world.state.live.link.status === 'idle') world.connect();
  await clock.advance(10_000);
  if (/ing$/.test(bar.foldState) || /ing$/.test(world.state.live.fold.state))
    await clock.advance(30_000);

  const { state } = world;
  const { power, fold } = state.live;
  const warned =
    world.dismissed ||
    selectSyncIncomplete(state) ||
    selectNotices(state).some(({ title }) => title.startsWith('Bar '));
  demand(selectControlsReady(state), 'the controls did not come back');
  demand(world.unsettled.size === 0, 'a save or a press never ended');
  demand(await isStored(), 'screen and storage differ');
  demand(warned || differences(world).length === 0, `no error tells of ${differences(world)[0]}`);
  demand(!power.requested && !fold.requested, 'a gesture is still awaited');
  demand(
    bar.powered || !isPowerSurely(power, 'on') || world.longestPongGapMs < WATCHDOG_MS,
    'a bar that stopped itself shows as On',
  );
  demand(
    warned || [bar.foldState, 'unknown'].includes(fold.state),
    `${bar.foldState} wings show as ${fold.state}`,
  );

  const act = (thunk) => (world.dispatch(thunk), clock.advance(700));
  await act(switchOff());
  demand(
    selectSyncIncomplete(world.state) || differences(world).length === 0,
    `an ACK did not bring back ${differences(world)[0]}`,
  );
  await act(resend());
  const listed = world.shown.modules.map(({ address }) => address);
  demand(differences(world).length === 0, `Resend left out ${differences(world)[0]}`);
  demand(!selectSyncIncomplete(world.state), 'Resend left the sync incomplete');
  demand(world.shown.pending.length === 0 && (await isStored()), 'an edit stayed pending');
  demand(
    bar.addresses.every((address) => listed.includes(address) || bar.held[`EN;${address}`] === '0'),
    'an unlisted module is still on',
  );
}
