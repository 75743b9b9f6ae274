// The adapter on a fake of expo-keep-awake 57, written from ExpoKeepAwakeManager.kt.
import { setImmediate as settle } from 'node:timers/promises';

function launch() {
  const tags = new Set();
  const phone = { window: { keptOn: false }, setAppState: null };
  const currentWindow = () => {
    if (!phone.window) throw new Error('The current activity is no longer available');
    return phone.window;
  };
  jest.resetModules();
  jest.doMock('expo-keep-awake', () => ({
    async activateKeepAwakeAsync(tag) {
      const window = currentWindow();
      if (tags.size === 0) window.keptOn = true;
      tags.add(tag);
    },
    async deactivateKeepAwake(tag) {
      const window = currentWindow();
      if (tags.size === 1 && tags.has(tag)) window.keptOn = false;
      tags.delete(tag);
    },
  }));
  jest.doMock('react-native', () => ({
    AppState: { addEventListener: (_change, listener) => (phone.setAppState = listener) },
  }));
  const screen = jest.requireActual('@/phone/screen').createScreen();
  const keepAwake = async (awake: boolean) => {
    screen.keepAwake(awake);
    await settle();
    return phone.window?.keptOn;
  };
  return { phone, screen, keepAwake };
}

test('it keeps a window that Android has recreated awake, and lets it go', async () => {
  const { phone, keepAwake } = launch();
  expect(await keepAwake(true)).toBe(true);
  phone.window = { keptOn: false };
  expect(await keepAwake(true)).toBe(true);
  expect(await keepAwake(false)).toBe(false);
});

test('a release that failed for want of a window does not block the next request', async () => {
  const { phone, keepAwake } = launch();
  await keepAwake(true);
  phone.window = null;
  await keepAwake(false);
  phone.window = { keptOn: false };
  expect(await keepAwake(true)).toBe(true);
});

test('an inactive app has not left the screen', () => {
  const { phone, screen } = launch();
  const changes = [];
  screen.onChange((onScreen) => changes.push(onScreen));
  ['inactive', 'background', 'inactive', 'active'].forEach(phone.setAppState);
  expect(changes).toEqual([false, true]);
});
