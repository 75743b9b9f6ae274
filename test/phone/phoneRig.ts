import { SIMULATED_DEVICE } from '@/dev/bar/simulatedLink';
import type { Clock } from '@/link/clock';
import type { BackgroundEvent } from '@/phone/services';
import { connectBar } from '@/redux/connectThunks';
import { switchOn } from '@/redux/controlThunks';

import { launch, storageWith } from '../support/launch';
import { barWith } from '../support/sampleConfigs';

const ALARM_PROGRESS_EVERY_MS = 500;

/** A connected bar, on a phone whose timers never fire while `timers.frozen` is set. */
export async function phoneRig({ refusing = false } = {}) {
  const timers = { frozen: false };
  const freezable = (clock: Clock): Clock => ({
    now: clock.now,
    wallTime: clock.wallTime,
    after: (ms, run) => clock.after(ms, () => timers.frozen || run()),
  });
  const config = barWith([1, 2, 3]);
  const app = await launch(await storageWith(config), [1, 2, 3], freezable);
  const { background, clock, link, screen, sounder, store } = app;
  background.setRefusing(refusing);

  let pings = 0;
  const rig = {
    ...app,
    timers,
    /** Every command written since the rig was set up, without its number. */
    commands: [] as string[],
    /** Every title that the notification has had. */
    titles: [] as (string | undefined)[],
    held: () => background.state.held,
    title: () => background.state.notification?.title,
    buttons: () => background.state.notification?.buttons,
    sounds: () => sounder.heard.map(({ sound }) => sound),
    linkStatus: () => store.getState().live.link.status,
    wait: (ms: number) => clock.advance(ms),
    async pingsIn(ms: number) {
      pings = 0;
      await clock.advance(ms);
      return pings;
    },
    act(thunk, ms = 500) {
      store.dispatch(thunk);
      return clock.advance(ms);
    },
    press(event: BackgroundEvent, ms = 500) {
      background.events.emit(event);
      return clock.advance(ms);
    },
    leave(ms = 500) {
      screen.changes.emit(false);
      return clock.advance(ms);
    },
    comeBack(ms = 1000) {
      timers.frozen = false;
      screen.changes.emit(true);
      return clock.advance(ms);
    },
  };

  const send = link.send.bind(link);
  link.send = (frame) => {
    if (frame === 'PING') pings += 1;
    else rig.commands.push(frame.replace(/^#\d+ /, ''));
    return send(frame);
  };
  background.changes.add(() => rig.titles.push(rig.title()));
  const reportProgress = () => {
    if (sounder.alarming) sounder.progress.emit();
    clock.after(ALARM_PROGRESS_EVERY_MS, reportProgress);
  };
  reportProgress();

  await rig.act(connectBar(config.bar.id, SIMULATED_DEVICE, new AbortController().signal), 2000);
  rig.commands.length = 0;
  return rig;
}

export async function runningPhoneRig(options?: { refusing: boolean }) {
  const rig = await phoneRig(options);
  await rig.act(switchOn(), 3000);
  rig.commands.length = 0;
  return rig;
}

/** A running bar, with the app off the screen. */
export async function awayRig({ frozen = false } = {}) {
  const rig = await runningPhoneRig();
  rig.timers.frozen = frozen;
  await rig.leave();
  return rig;
}
