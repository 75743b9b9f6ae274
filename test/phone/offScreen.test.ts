// A running bar, watched from off the screen by the real store and link.
import { NO_FAULTS } from '@/dev/bar/faults';
import { WATCH_MS } from '@/domain/watchTimings';
import { windowOpened } from '@/redux/phoneThunks';

import { awayRig } from './phoneRig';

const STOPPED_WATCHING = 'Tasselhand has stopped watching the bar';

describe.each([
  ['running', false],
  ['frozen', true],
])('with timers %s', (_timers, frozen) => {
  test('a healthy bar runs on in silence, and returning disturbs nothing', async () => {
    const rig = await awayRig({ frozen });
    for (let second = 0; second < 60; second += 1) {
      await rig.wait(1000);
      expect(rig.background.scheduled.dueAt - rig.clock.now()).toBeGreaterThan(6000);
    }
    expect(await rig.pingsIn(60_000)).toBeGreaterThanOrEqual(25);
    await rig.comeBack();
    expect([rig.bar.powered, rig.title(), rig.sounds(), rig.commands]).toEqual([
      true,
      'North bar is running',
      [],
      [],
    ]);
  });

  test('a missing module rings and becomes the notification, until it is back', async () => {
    const rig = await awayRig({ frozen });
    rig.bar.setFaults({ silentAddresses: [2] });
    await rig.wait(4000);
    expect([rig.sounder.alarming, rig.background.state.notification]).toMatchObject([
      true,
      { title: 'North bar: Module 2 is missing', rings: true, buttons: ['switchOff', 'silence'] },
    ]);
    rig.bar.setFaults(NO_FAULTS);
    await rig.wait(1500);
    expect([rig.sounder.alarming, rig.title()]).toEqual([false, 'North bar is running']);
  });

  test('a radio blip leaves the bar off, and rings until Silence releases everything', async () => {
    const rig = await awayRig({ frozen });
    rig.link.drop();
    await rig.wait(60_000);
    expect([rig.bar.powered, rig.sounder.alarming, rig.held()]).toEqual([false, true, true]);
    expect(rig.commands.filter((command) => /PWR|FOLD/.test(command))).toEqual(['SET;PWR;ALL;0']);
    await rig.press('silence');
    expect([rig.sounder.alarming, rig.held(), rig.title(), await rig.pingsIn(30_000)]).toEqual([
      false,
      false,
      'North bar is off',
      0,
    ]);
  });

  test('a controller that restarts is noticed', async () => {
    const rig = await awayRig({ frozen });
    await rig.wait(10_000);
    rig.bar.reboot(2000);
    await rig.wait(4000);
    expect([rig.bar.powered, rig.sounder.alarming]).toEqual([false, true]);
  });

  test('a drop rings at once, also when every attempt fails with no event to follow', async () => {
    const rig = await awayRig({ frozen });
    rig.link.connect = () => Promise.reject(new Error('Out of range'));
    rig.link.drop();
    await rig.wait(0);
    expect(rig.sounder.alarming).toBe(true);
    await rig.wait(6000);
    expect(rig.title()).toBe('North bar: Link lost');
  });

  test('Switch off says off only after the ACK, and rings while there is none', async () => {
    const rig = await awayRig({ frozen });
    rig.bar.setFaults({ ignoreCommands: true });
    await rig.press('switchOff', 1000);
    expect([rig.title(), rig.held()]).toEqual(['Stopping North bar…', true]);
    await rig.wait(5000);
    expect([rig.sounder.alarming, rig.buttons()]).toEqual([true, ['switchOff', 'silence']]);
    expect(rig.titles).not.toContain('North bar is off');
    rig.bar.setFaults(NO_FAULTS);
    await rig.press('switchOff');
    expect([rig.bar.powered, rig.title(), rig.held(), rig.sounder.alarming]).toEqual([
      false,
      'North bar is off',
      false,
      false,
    ]);
    await rig.comeBack();
    expect(rig.title()).toBeUndefined();
  });

  test('Lost rings, goes on reconnecting, and never switches on again', async () => {
    const rig = await awayRig({ frozen });
    rig.bar.setFaults({ outOfRange: true });
    await rig.wait(30_000);
    expect([rig.title(), rig.buttons()]).toEqual(['North bar: Link lost', ['silence']]);
    expect(rig.background.scheduled.dueAt).toBeGreaterThan(rig.clock.now());
    rig.bar.setFaults(NO_FAULTS);
    await rig.wait(20_000);
    expect([rig.linkStatus(), rig.bar.powered, rig.sounder.alarming]).toEqual([
      'connected',
      false,
      true,
    ]);
  });

  test('an unanswered Lost gives up after ten minutes, and opening the app tries again', async () => {
    const rig = await awayRig({ frozen });
    rig.bar.setFaults({ outOfRange: true });
    await rig.wait(10 * 60_000 - 1000);
    expect([rig.sounder.alarming, rig.held()]).toEqual([true, true]);
    await rig.wait(10_000);
    expect([rig.sounder.alarming, rig.held(), rig.background.state.notification]).toMatchObject([
      false,
      false,
      { title: STOPPED_WATCHING, rings: false },
    ]);
    const connect = jest.spyOn(rig.link, 'connect');
    await rig.wait(60_000);
    expect(connect).not.toHaveBeenCalled();
    await rig.comeBack();
    expect([rig.linkStatus(), rig.held(), rig.screen.awake]).toEqual(['lost', true, true]);
    expect(connect).toHaveBeenCalled();
  });

  test('swiping the app away switches off, and no PING outlives the notification', async () => {
    const rig = await awayRig({ frozen });
    rig.dispatch(windowOpened())();
    await rig.wait(5000);
    expect([rig.commands, rig.title(), rig.sounds()]).toEqual([
      ['SET;PWR;ALL;0'],
      'North bar is off',
      ['cue'],
    ]);
    expect([rig.held(), rig.linkStatus(), await rig.pingsIn(30_000)]).toEqual([false, 'idle', 0]);
  });

  test('a swipe whose Power off is not answered still ends the PINGs, and says so', async () => {
    const rig = await awayRig({ frozen });
    rig.bar.setFaults({ ignoreCommands: true });
    rig.dispatch(windowOpened())();
    await rig.wait(5000);
    expect(rig.background.state).toMatchObject({
      held: false,
      notification: { title: STOPPED_WATCHING, rings: true },
    });
    expect([await rig.pingsIn(30_000), rig.bar.powered, rig.sounder.alarming]).toEqual([
      0,
      false,
      false,
    ]);
  });

  test('a grant that is taken back rings at once and ends the PINGs, but not all night', async () => {
    const rig = await awayRig({ frozen });
    rig.background.setRefusing(true);
    await rig.wait(0);
    expect([rig.sounder.alarming, await rig.pingsIn(30_000)]).toEqual([true, 0]);
    await rig.wait(WATCH_MS.giveUpAfter);
    expect(rig.sounder.alarming).toBe(false);
  });
});
