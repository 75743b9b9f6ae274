import type { Traits } from '@/dev/bar/traits';
import { choosePattern, nextPass } from '@/domain/pattern';
import * as control from '@/redux/controlThunks';
import { nudgeAllCylinders } from '@/redux/cylinderThunks';

import { barWith, createRig, upTo } from '../support/rig';

const HOURS = 12;
const PASS_MS = 5 * 60_000;
const PASSES_AN_HOUR = 12;
const CALL_MS = 90_000;
/** Long enough for the slowest bar's sync. */
const START_MS = 120_000;

/** Twelve hours of passes, adjustments, calls and breaks, with no fault. Returns what disturbed them. */
export async function quietDay(modules: number, firmware: Partial<Traits>) {
  const rig = await createRig(barWith(upTo(modules)));
  const { clock, bar, screen, sounder } = rig;
  bar.setTraits(firmware);
  await rig.connect(START_MS);
  await rig.act(control.operate(choosePattern([4, 1])), 10_000);

  let passesStopped = 0;
  for (let pass = 0; pass < HOURS * PASSES_AN_HOUR; pass++) {
    const endsAt = clock.now() + PASS_MS;
    const direction = pass % 2 ? -1 : 1;
    if (pass % PASSES_AN_HOUR === 0) {
      await rig.act(control.switchOff(), 30_000);
      await rig.act(control.switchOn(), START_MS);
    }
    await rig.act(control.operate(nextPass(pass % 2 ? 'left' : 'right')), 10_000);
    await rig.act(control.nudgeForkHeight('cutHeightMm', direction, true), 5000 + pass * 7);
    await rig.act(nudgeAllCylinders(direction), 20_000);
    if (pass % 4 === 1) {
      screen.changes.emit(false);
      await clock.advance(CALL_MS);
      screen.changes.emit(true);
    }
    await clock.advance(endsAt - clock.now());
    if (!bar.powered) passesStopped += 1;
  }
  const alerts = rig.store.getState().alerts.events.map(({ title }) => title);
  return { sounds: sounder.heard.length, alerts, passesStopped };
}
