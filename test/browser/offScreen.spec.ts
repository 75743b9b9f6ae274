import { NO_FAULTS } from '@/dev/bar/faults';

import type { Operator } from '../support/operator';
import { expect, test } from './fixtures';

// Wide enough for the panel, which shows the phone's notification.
test.use({ viewport: { width: 1200, height: 900 } });

test.beforeEach(({ page }) =>
  page.addInitScript(`
    globalThis.players = new Set();
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      players.add(this);
      return play.call(this);
    };`),
);

/** The sounds that the browser has decoded and is playing. */
const playing = ({ page }: Operator) =>
  expect.poll(() =>
    page.evaluate(`[...players]
      .filter((player) => !player.paused && player.currentTime > 0)
      .map((player) => /(\\w+)\\.\\w+\\.wav/.exec(player.src)[1])`),
  );

test('a hidden app sounds its alarm, and the notification silences it and switches off', async ({
  app,
}) => {
  await app.connect();
  await app.powerOn();
  await app.setOnScreen(false);
  await expect(app.part('notification')).toContainText('North bar is running');
  await app.fault({ silentAddresses: [2] });
  await expect(app.part('notification')).toContainText('North bar: Module 2 is missing');
  await playing(app).toEqual(['alarm']);

  await app.tap('Notification: Silence');
  await playing(app).toEqual([]);
  await app.fault(NO_FAULTS);
  await app.tap('Notification: Switch off');
  await expect(app.part('notification')).toContainText('North bar is off');
  await app.setOnScreen(true);
  await expect(app.part('notification')).toHaveCount(0);
  await expect(app.switch('Power')).not.toBeChecked();
});

test('the notification opens Control from any screen, and a refusal sounds on leaving', async ({
  app,
}) => {
  await app.connect();
  await app.powerOn();
  await app.tap('Menu', 'Manual', 'Notification: Open');
  await expect(app.switch('Power')).toBeChecked();
  await app.tap('Notification: Open', 'Back');
  await expect(app.button('Add bar')).toBeVisible();
  await app.tap('Notification: Open');
  await expect(app.switch('Power')).toBeChecked();

  await app.switch('Refuse background work').click();
  await app.switch('Off the screen').click();
  await playing(app).toEqual(['alarm']);
  await app.switch('Off the screen').click();
  await playing(app).toEqual([]);
});

test('Test alarm plays with no bar connected, and says so while it does', async ({ app }) => {
  await app.launch();
  await app.tap('Menu', 'Test alarm');
  await playing(app).toEqual(['alarm']);
  await expect(app.button('Test alarm')).toContainText('Sounding now');
  await playing(app).toEqual([]);
  await expect(app.button('Test alarm')).not.toContainText('Sounding now');
});
