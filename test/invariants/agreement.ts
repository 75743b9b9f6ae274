import { isDeepStrictEqual } from 'node:util';

import { changeBar } from '@/domain/edits';
import { isPowerSurely } from '@/link/events';
import { resend, switchOff, switchOn } from '@/redux/controlThunks';
import { selectNotices } from '@/redux/notices';
import { saveEdit } from '@/redux/saveThunks';
import { selectControlsReady, selectSyncIncomplete } from '@/redux/selectors';

import { readStored } from '../support/rig';
import { expectedOnBar } from './expected';
import type { World } from './world';

const PATIENCE_MS = 120_000;

const plain = (value) => JSON.parse(JSON.stringify(value));

const differences = ({ shown, bar, judges }: World) =>
  expectedOnBar(shown).filter(
    ([, target, value]) => bar.held[target] !== value && !judges.unseen.hides(target),
  );

/** Invariant F, and that the operator can always get from a visible error back to a running bar. */
export async function judgeAgreement(world: World) {
  const { clock, bar } = world;
  const demand = (holds: boolean, otherwise: string, detail?: unknown) =>
    holds || world.violate('F', otherwise, detail);
  const demandAgreement = (excused: boolean, otherwise: string) =>
    demand(excused || differences(world).length === 0, otherwise, differences(world)[0]);
  const isStored = async () =>
    isDeepStrictEqual(plain(await readStored(world.storage)), plain([world.shown]));

  world.announce('faults end');
  world.endFaults();
  await clock.advance(5000);
  await world.waitUntil(() => world.state.live.link.status !== 'connecting', PATIENCE_MS);
  if (world.state.live.link.status === 'idle') world.connect();
  await world.settle(PATIENCE_MS);
  await world.waitUntil(
    () => !/ing\b/.test(`${bar.foldState} ${world.state.live.fold.state}`),
    31_000,
  );
  await world.settle(PATIENCE_MS);

  if (world.state.bars.storageFailing) {
    world.announce('the operator saves again');
    world.dispatch(saveEdit(world.shown.bar.id, changeBar({ name: 'Renamed' })));
    await world.settle(PATIENCE_MS);
  }

  const { state } = world;
  const { power, fold } = state.live;
  const warned =
    world.judges.alerts.wereDismissed ||
    selectSyncIncomplete(state) ||
    selectNotices(state).some(
      ({ kind, code }) => kind === 'commandRejected' || code === 'notConfirmed',
    );
  demand(selectControlsReady(state), 'the controls did not come back');
  demand(world.unsettled.size === 0, 'a save or a press never ended');
  demand(await isStored(), 'screen and storage differ');
  demandAgreement(warned, 'no error tells of a difference');
  demand(!power.requested && !fold.requested, 'a gesture is still awaited');
  demand(
    warned || world.judges.unseen.hidesWings || [bar.foldState, 'unknown'].includes(fold.state),
    'the wings show where they are not',
    `${bar.foldState} as ${fold.state}`,
  );

  world.announce('the operator switches off');
  world.tell('pressesOff');
  world.dispatch(switchOff());
  await world.settle(PATIENCE_MS);
  demandAgreement(selectSyncIncomplete(world.state), 'an ACK did not bring a value back');

  if (selectSyncIncomplete(world.state)) {
    world.announce('the operator resends');
    world.dispatch(resend());
    await world.settle(PATIENCE_MS);
  }
  const isListed = (address) => world.shown.modules.some((module) => module.address === address);
  const isOff = (target) => bar.held[target] === '0' || world.judges.unseen.hides(target);
  demandAgreement(false, 'Resend left a value out');
  demand(!selectSyncIncomplete(world.state), 'Resend left the sync incomplete');
  demand(world.shown.pending.length === 0 && (await isStored()), 'an edit stayed pending');
  demand(
    bar.addresses.every((address) => isListed(address) || isOff(`EN;${address}`)),
    'an unlisted module is still on',
  );

  await world.waitUntil(() => !world.state.live.power.resting, PATIENCE_MS);
  world.announce('the operator switches on');
  world.tell('pressesOn', false);
  world.dispatch(switchOn());
  const isRunning = () => bar.powered && isPowerSurely(world.state.live.power, 'on');
  await world.waitUntil(isRunning, PATIENCE_MS);
  demand(isRunning(), 'the bar cannot be switched on again');
}
