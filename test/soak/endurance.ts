import { ALERT_MS } from '@/alerts/timings';
import { NO_FAULTS } from '@/dev/bar/faults';
import { dismissNotices } from '@/redux/alertThunks';
import { chooseMode, moveWings, nudgeForkHeight, switchOn } from '@/redux/controlThunks';

import { barWith, runningRig, upTo } from '../support/rig';
import { flood } from './noise';

const DROPS = 100;
const DAY_MS = 12 * 3_600_000;
const FLOOD_MINUTES = 10;

type Rig = Awaited<ReturnType<typeof runningRig>>;
export type Sample = { timers: number; listeners: number; heapKb: number };

const fullBar = () => runningRig(barWith(upTo(24).map((position) => 33 - position)));

/** Timers come and go with the frames in the air, so the fewest over a few seconds is what rests. */
async function sample({ clock, link, bar, feedback, sounder }: Rig): Promise<Sample> {
  // A module that has just returned is watched for flicker, on a timer of its own.
  await clock.advance(ALERT_MS.flicker);
  let timers = Infinity;
  for (let look = 0; look < 500; look++) {
    await clock.advance(10);
    timers = Math.min(timers, clock.timerCount);
  }
  for (const record of [feedback.toasts, feedback.ended, sounder.heard]) record.length = 0;
  gc!();
  const listeners = link.frames.size + link.states.size + bar.faultChanges.size;
  return { timers, listeners, heapKb: Math.round(process.memoryUsage().heapUsed / 1024) };
}

/** A stretch of work with a refusal, a silence and a missing module, then a drop and the recovery. */
async function workUntilDrop(rig: Rig, round: number) {
  const endsAt = rig.clock.now() + DAY_MS / DROPS;
  const odd = round % 2 === 1;
  await rig.act(chooseMode(odd ? 'tire' : 'knife'), 2000);
  await rig.act(moveWings(odd ? 'fold' : 'unfold'), 5000);
  for (const faults of [{}, { nakReason: `fault ${round}` }, { loseAcks: true }]) {
    rig.bar.setFaults({ ...NO_FAULTS, ...faults, silentAddresses: [9 + (round % 24)] });
    await rig.act(nudgeForkHeight('cutHeightMm', odd ? -1 : 1, true), 5000);
  }
  rig.bar.setFaults(NO_FAULTS);
  while (rig.clock.now() < endsAt - 40_000) {
    await rig.clock.advance(1000);
    rig.status();
  }

  rig.bar.setFaults({ outOfRange: true });
  await rig.clock.advance(odd ? 20_000 : 0);
  rig.bar.setFaults(NO_FAULTS);
  await rig.clock.advance(10_000);
  rig.dispatch(dismissNotices());
  await rig.act(switchOn(), endsAt - rig.clock.now());
  if (!rig.status().title.startsWith('Running')) throw new Error(`No recovery from drop ${round}`);
}

/** Sampled at the start and after every tenth drop. */
export async function longDay(): Promise<Sample[]> {
  const rig = await fullBar();
  const samples = [await sample(rig)];
  for (let round = 1; round <= DROPS; round++) {
    await workUntilDrop(rig, round);
    if (round % 10 === 0) samples.push(await sample(rig));
  }
  return samples;
}

/** Sampled at the start and after every minute. */
export async function longFlood(lines: string[]): Promise<Sample[]> {
  const rig = await fullBar();
  const samples = [await sample(rig)];
  for (let minute = 0; minute < FLOOD_MINUTES; minute++) {
    await flood(rig, lines, 60);
    rig.hear('FOLD;folded');
    samples.push(await sample(rig));
  }
  return samples;
}
