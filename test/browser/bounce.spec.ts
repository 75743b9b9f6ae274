import { northBar } from '../support/operator';
import { expect, stopTime, test } from './fixtures';

test.use({ hasTouch: true });
test.beforeEach(({ page }) => page.clock.install());

/** Two taps on the spot where the control is now. */
async function bounceOn(app, control, apartMs = 200) {
  await control.hover({ force: true });
  const { x, y, width, height } = await control.boundingBox();
  await stopTime(app);
  for (const pause of [apartMs, 1000]) {
    await app.page.touchscreen.tap(x + width / 2, y + height / 2);
    await app.page.clock.runFor(pause);
  }
}

test('a bounce does not undo a module’s switch', async ({ app }) => {
  await app.connect();
  await bounceOn(app, app.switch('Module 5 enabled'));
  expect(await app.received()).toEqual(['SET;EN;5;0']);
});

test('a bounce does not fall through a closing sheet onto Power', async ({ app, page }) => {
  await page.setViewportSize({ width: 1024, height: 700 });
  await app.connect();
  await app.tap('Menu');
  await bounceOn(app, app.text('Power is off'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await app.received()).toEqual([]);
});

test('a bounce does not press Save on the screen that it has opened', async ({ app }) => {
  await app.launch([northBar()], '/modules?barId=north');
  await app.hold('Hold to enter');
  const before = await app.stored();
  await bounceOn(app, app.button('Add module'), 450);
  await expect(app.text('New module')).toBeVisible();
  expect(await app.stored()).toEqual(before);
});

test('a stepper and Power off take every tap, however quick', async ({ app, page }) => {
  await app.connect();
  await bounceOn(app, app.button('Raise cutting height'));
  await page.clock.resume();
  await bounceOn(app, app.switch('Power'));
  expect(await app.received()).toEqual([
    'SET;FH;C;1005',
    'SET;FH;C;1010',
    'SET;PWR;ALL;1',
    'SET;PWR;ALL;0',
  ]);
});
