// The real store and link, with the phone's services stood in.
import { NO_FAULTS } from '@/dev/bar/faults';
import { WATCH_MS } from '@/domain/watchTimings';
import { silence } from '@/redux/alertThunks';
import { disconnect } from '@/redux/connectThunks';
import { enableModule, moveWings, switchOff, switchOn } from '@/redux/controlThunks';
import { testAlarm, windowOpened } from '@/redux/phoneThunks';

import { createRig } from '../support/rig';
import { awayRig, phoneRig, runningPhoneRig } from './phoneRig';

describe('background work', () => {
  test('is held from the tap on Power until the ACK of Power off', async () => {
    const rig = await phoneRig();
    expect([rig.held(), rig.title(), rig.screen.awake]).toEqual([false, undefined, true]);
    await rig.act(switchOn(), 1);
    expect([rig.held(), rig.title()]).toEqual([true, 'Starting North bar…']);
    await rig.wait(3000);
    expect([rig.title(), rig.buttons()]).toEqual(['North bar is running', ['switchOff']]);
    await rig.act(switchOff(), 1);
    expect([rig.held(), rig.title()]).toEqual([true, 'Stopping North bar…']);
    await rig.wait(500);
    expect([rig.held(), rig.title(), rig.background.scheduled]).toEqual([false, undefined, null]);
  });

  test('is asked of the user before the bar is connected, so its prompt meets no Power on', async () => {
    const rig = await createRig();
    // As on Android, the prompt takes the app off the screen until it is answered.
    rig.background.askPermission = async () => {
      rig.screen.changes.emit(false);
      await new Promise<void>((resolve) => rig.clock.after(20_000, resolve));
      rig.screen.changes.emit(true);
    };
    await rig.connect(19_000);
    expect([rig.live().link.status, rig.link.traffic]).toEqual(['idle', []]);
    await rig.clock.advance(3000);
    expect(await rig.act(switchOn(), 3000)).toBe('on');
    expect([rig.background.state.held, rig.sounder.heard]).toEqual([true, []]);
  });

  test('ends with Disconnect, which also lets the screen sleep', async () => {
    const rig = await runningPhoneRig();
    await rig.act(disconnect());
    expect([rig.held(), rig.title(), rig.screen.awake]).toEqual([false, undefined, false]);
  });

  test('covers a driver who leaves before the phone has answered', async () => {
    const rig = await phoneRig();
    const start = rig.background.start.bind(rig.background);
    rig.background.start = (notification) =>
      new Promise((resolve) => rig.clock.after(4000, () => resolve(start(notification))));
    await rig.act(switchOn(), 3000);
    await rig.leave(30_000);
    expect([rig.bar.powered, rig.title(), rig.sounds()]).toEqual([
      true,
      'North bar is running',
      [],
    ]);
  });

  test('is not asked for with the bar off, and leaving then ends the PINGs in silence', async () => {
    const rig = await phoneRig();
    await rig.leave();
    expect([await rig.pingsIn(30_000), rig.held(), rig.sounds()]).toEqual([0, false, []]);
  });
});

describe('a phone that refuses background work', () => {
  test('rings as soon as a running bar is left, and is asked again on return', async () => {
    const rig = await runningPhoneRig({ refusing: true });
    expect([rig.bar.powered, rig.sounds()]).toEqual([true, []]);
    await rig.leave(0);
    expect([rig.sounder.alarming, rig.linkStatus(), await rig.pingsIn(2000)]).toEqual([
      true,
      'checking',
      0,
    ]);
    rig.background.setRefusing(false);
    await rig.comeBack();
    expect([rig.sounder.alarming, rig.title()]).toEqual([false, 'North bar is running']);
  });

  test('rings each time that the bar is left', async () => {
    const rig = await runningPhoneRig({ refusing: true });
    for (let time = 0; time < 3; time += 1) {
      await rig.leave(500);
      await rig.comeBack();
    }
    expect(rig.sounds()).toEqual(['alarm', 'alarm', 'alarm']);
  });

  test('makes no sound once the bar is off', async () => {
    const rig = await runningPhoneRig({ refusing: true });
    await rig.act(switchOff());
    await rig.leave(60_000);
    expect(rig.sounds()).toEqual([]);
  });
});

test.each([
  ['before', (mount, resume) => [resume, mount]],
  ['after', (mount, resume) => [mount, resume]],
])('a recreated window that is active %s it mounts keeps the bar running', async (_when, order) => {
  const rig = await runningPhoneRig();
  const closeWindow = rig.dispatch(windowOpened());
  await rig.leave(100);
  closeWindow();
  rig.screen.awake = false;
  const mount = () => rig.act(windowOpened(), 3000);
  for (const step of order(mount, () => rig.comeBack(3000))) await step();
  expect([await rig.pingsIn(20_000), rig.commands, rig.screen.awake]).toEqual([10, [], true]);
});

test('a phone left lit while Lost goes quiet and may sleep, and wakes when the bar is back', async () => {
  const rig = await runningPhoneRig();
  rig.bar.setFaults({ outOfRange: true });
  await rig.wait(WATCH_MS.giveUpAfter + 10_000);
  expect([rig.linkStatus(), rig.sounder.alarming, rig.screen.awake, rig.held()]).toEqual([
    'lost',
    false,
    false,
    false,
  ]);
  rig.bar.setFaults(NO_FAULTS);
  await rig.wait(20_000);
  await rig.act(switchOn(), 3000);
  expect([rig.screen.awake, rig.title()]).toEqual([true, 'North bar is running']);
});

describe('sound', () => {
  test('Test alarm plays for six seconds, and ends no real alarm', async () => {
    const rig = await runningPhoneRig();
    await rig.act(testAlarm(), 5999);
    expect(rig.sounder.alarming).toBe(true);
    await rig.wait(1);
    expect(rig.sounder.alarming).toBe(false);

    rig.bar.setFaults({ silentAddresses: [1] });
    await rig.act(testAlarm(), 10_000);
    expect(rig.sounder.alarming).toBe(true);
    await rig.act(silence(), 0);
    expect([rig.sounder.alarming, rig.title()]).toEqual([false, 'North bar: Module 1 is missing']);
  });

  test('an alarm that the system pauses is started again', async () => {
    const rig = await runningPhoneRig();
    rig.bar.setFaults({ withholdFoldReport: true });
    await rig.act(moveWings('unfold'), 31_000);
    rig.sounder.alarming = false;
    await rig.wait(2000);
    expect(rig.sounds()).toEqual(['alarm', 'alarm']);
  });

  test('a fault with the bar off gets one cue, and no background work', async () => {
    const rig = await phoneRig();
    rig.bar.setFaults({ nakReason: 'jammed' });
    await rig.act(enableModule('north-m1', false), 10_000);
    expect([rig.sounds(), rig.held()]).toEqual([['cue'], false]);
  });
});

test('what the bar reports is not drawn off the screen, and is drawn on return', async () => {
  const rig = await awayRig();
  await rig.wait(400);
  const draw = jest.fn();
  rig.store.subscribe(draw);
  rig.link.frames.emit('STAT;1;1;555');
  await rig.wait(400);
  expect([rig.store.getState().live.modules[1], draw.mock.calls]).toEqual([
    { presence: 'present', heightMm: 555 },
    [],
  ]);
  await rig.comeBack(0);
  draw.mockClear();
  rig.link.frames.emit('STAT;1;1;560');
  await rig.wait(400);
  expect(draw).toHaveBeenCalledTimes(1);
});
