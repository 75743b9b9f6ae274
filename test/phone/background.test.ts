import type { BarNotification } from '@/phone/services';

import { FakeNotifications } from './fakeNotifications';

// React Native defines it, and the library reads it.
Object.assign(globalThis, { __DEV__: false });

const note = (title: string, more: Partial<BarNotification> = {}): BarNotification => ({
  title,
  body: 'Advice',
  buttons: ['switchOff'],
  rings: false,
  ...more,
});
const RUNNING = note('North bar is running');
const ALARM = note('North bar: Module 2 is missing', {
  buttons: ['switchOff', 'silence'],
  rings: true,
});

/** The real adapter and the library's real JavaScript, loaded afresh on a fake phone. */
async function launchOn(os: 'android' | 'ios', phone = new FakeNotifications(os)) {
  jest.resetModules();
  jest.doMock('react-native', () => phone.reactNative());
  const { PhoneBackground } = jest.requireActual('@/phone/background');
  const background = new PhoneBackground();
  const events: string[] = [];
  background.onEvent((event) => events.push(event));
  const wait = (ms = 1000) => phone.clock.advance(ms);
  const start = async (notification = RUNNING) => {
    const granted = background.start(notification);
    await wait();
    return granted;
  };
  const leave = () => void (phone.appState.currentState = 'background');
  await wait();
  return { phone, background, events, wait, start, leave };
}

describe.each(['android', 'ios'] as const)('on %s', (os) => {
  test('one notification follows the bar, and stopping leaves nothing behind', async () => {
    const { phone, background, wait, start, leave } = await launchOn(os);
    expect(await start()).toBe(true);
    expect([phone.titles, phone.buttons]).toEqual([[RUNNING.title], [['Switch off', 'switchOff']]]);
    leave();
    background.show(ALARM);
    background.renew(note('Stopped watching'), 10_000);
    await wait();
    expect(phone.titles).toEqual([ALARM.title]);
    expect(phone.buttons.map(([label]) => label)).toEqual(['Switch off', 'Silence']);
    background.stop();
    await wait(60_000);
    expect([phone.titles, phone.service, phone.runningTasks]).toEqual([[], null, 0]);
  });

  test.each(['active', 'background'])('taps arrive while the app is %s', async (state) => {
    const { phone, background, events, wait, start } = await launchOn(os);
    await start(ALARM);
    phone.appState.currentState = state;
    phone.tap();
    await wait();
    phone.tap('Silence');
    background.show(RUNNING);
    await wait();
    phone.tap('Switch off');
    expect(events).toEqual(['open', 'silence', 'switchOff']);
  });

  test('a notification that is swiped away comes back with its latest words', async () => {
    const { phone, background, wait, start } = await launchOn(os);
    await start(note('Starting North bar…'));
    background.show(ALARM);
    await wait();
    phone.swipeNotification();
    background.renew(note('Stopped watching'), 10_000);
    await wait();
    expect(phone.titles).toEqual([ALARM.title]);
  });

  test('a slow update neither overtakes the next nor outlives the stop', async () => {
    const { phone, background, wait, start } = await launchOn(os);
    await start();
    phone.displayMs = [300, 5, 300];
    background.show(RUNNING);
    background.show(ALARM);
    await wait();
    expect(phone.titles).toEqual([ALARM.title]);
    background.show(RUNNING);
    background.stop();
    background.show(note('North bar is off', { buttons: [] }));
    await wait();
    expect([phone.titles, phone.buttons, phone.service]).toEqual([['North bar is off'], [], null]);
  });

  test('a launch removes what the last one said about the bar', async () => {
    const { phone, background, wait } = await launchOn(os);
    background.show(note('North bar is off', { buttons: [] }));
    await wait();
    expect(phone.titles).toEqual(['North bar is off']);
    await launchOn(os, phone);
    expect(phone.titles).toEqual([]);
  });

  test('it prompts only when it must, once a launch, and never at a start', async () => {
    const allowed = await launchOn(os);
    await allowed.background.askPermission();
    expect(allowed.phone.prompts).toBe(0);

    const { phone, background, start } = await launchOn(os);
    phone.allowed = phone.userAllows = false;
    expect([await start(), phone.prompts, phone.service]).toEqual([false, 0, null]);
    await background.askPermission();
    await background.askPermission();
    expect([await start(), phone.prompts]).toEqual([false, 1]);
    phone.allowed = true;
    expect(await start()).toBe(true);
  });

  test('a notification that can no longer be changed counts as a grant withdrawn', async () => {
    const { phone, background, events, wait, start } = await launchOn(os);
    await start();
    phone.displayFails = true;
    background.show(ALARM);
    await wait();
    expect(events).toEqual(['withdrawn']);
  });
});

describe('on Android alone', () => {
  test('it holds a connected-device service, and a task that keeps timers running', async () => {
    const { phone, start } = await launchOn('android');
    await start();
    expect(phone.service.android).toMatchObject({ foregroundServiceTypes: [16], ongoing: true });
    expect(phone.runningTasks).toBe(1);
  });

  test('a start from the background is refused, and its stop starts no service', async () => {
    const { phone, background, wait, start, leave } = await launchOn('android');
    leave();
    expect(await start()).toBe(false);
    background.stop();
    await wait();
    expect([phone.titles, phone.needlessServiceStarts]).toEqual([[], 0]);
  });

  test('a stop that comes before the task has begun leaves no task running', async () => {
    const { phone, background, wait } = await launchOn('android');
    void background.start(RUNNING);
    background.stop();
    await wait();
    expect([phone.service, phone.runningTasks]).toEqual([null, 0]);
  });

  test('an alarm rings through its channel, and pops up only off the screen', async () => {
    const { phone, background, wait, start, leave } = await launchOn('android');
    const manner = () => {
      const [{ android }] = phone.shown;
      const { sound, vibration, importance } = phone.channels.get(android.channelId);
      return { sound, vibration, loops: android.loopSound, popsUp: importance === 4 };
    };
    await start();
    expect(manner()).toEqual({ sound: undefined, vibration: false, loops: false, popsUp: false });
    background.show(ALARM);
    await wait();
    expect(manner()).toEqual({ sound: 'alarm', vibration: true, loops: true, popsUp: false });
    leave();
    background.show(ALARM);
    await wait();
    expect(manner()).toEqual({ sound: 'alarm', vibration: true, loops: true, popsUp: true });
  });

  test.each([
    ['the app', (phone) => phone.blockApp()],
    ['the running bar’s channel', (phone) => phone.blockChannel('running')],
  ])('blocking %s withdraws the grant, and refuses the next', async (_what, block) => {
    const { phone, background, events, start, leave } = await launchOn('android');
    await start();
    leave();
    block(phone);
    expect(events).toEqual(['withdrawn']);
    background.stop();
    phone.appState.currentState = 'active';
    expect(await start()).toBe(false);
  });

  test('a service that the system has stopped is noticed at the next renewal', async () => {
    const { phone, background, events, wait, start, leave } = await launchOn('android');
    await start();
    leave();
    phone.service = null;
    phone.displayed.clear();
    background.renew(note('Stopped watching'), 10_000);
    await wait();
    expect(events).toEqual(['withdrawn']);
  });

  test('with the alarms’ channel muted, the notification still turns into the alert', async () => {
    const { phone, background, events, wait, start, leave } = await launchOn('android');
    await start();
    leave();
    phone.blockChannel('alarm');
    background.show(ALARM);
    await wait();
    expect([phone.titles, events]).toEqual([[ALARM.title], []]);
  });

  test('a name that looks like markup stays text', async () => {
    const { phone, start } = await launchOn('android');
    await start(note('<b>A&B is running', { body: 'limit <5' }));
    expect(phone.shown).toMatchObject([
      { title: '&#60;b&#62;A&#38;B is running', body: 'limit &#60;5' },
    ]);
  });
});

describe('on iOS alone', () => {
  const STOPPED = note('Stopped watching', { buttons: [], rings: true });

  test('the warning shows only once it is no longer put off, and goes when the app wakes', async () => {
    const { phone, background, wait, start } = await launchOn('ios');
    await start();
    for (let beat = 0; beat < 30; beat += 1) {
      background.renew(STOPPED, 10_000);
      await wait(2000);
      expect(phone.titles).toEqual([RUNNING.title]);
    }
    await wait(8000);
    expect(phone.shown[1]).toMatchObject({
      title: STOPPED.title,
      ios: { sound: 'alarm.wav', interruptionLevel: 'timeSensitive' },
    });
    background.renew(STOPPED, 10_000);
    await wait();
    expect(phone.titles).toEqual([RUNNING.title]);
  });

  test('a running bar makes no sound, covers no control, and keeps its name as typed', async () => {
    const { phone, start } = await launchOn('ios');
    await start(note('A&B is running'));
    const [{ title, ios }] = phone.shown;
    expect([title, ios.sound, ios.interruptionLevel]).toEqual([
      'A&B is running',
      undefined,
      'passive',
    ]);
    expect(ios.foregroundPresentationOptions).toMatchObject({ banner: false, list: true });
  });
});
