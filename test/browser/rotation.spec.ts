import { expect, test } from './fixtures';
import { layoutFaults } from './layoutFaults';
import { setWindow, SMALLEST_WINDOWS, USUAL_WINDOW } from './windows';

const SIDEWAYS = { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } };
// A browser shows no keyboard. These are what one leaves of the smallest windows.
const ABOVE_KEYBOARD = [
  { width: 640, height: 150 },
  { width: 320, height: 300 },
  { width: 360, height: 190 },
];

test('rotating keeps the typed text, the focus and an open question, clear of the notch', async ({
  app,
  page,
}) => {
  await app.connect();
  await app.tap('Module 3 details');
  const height = app.field('Initial cylinder height');
  await height.fill('620');
  await setWindow(page, SIDEWAYS);
  await expect(height).toBeFocused();

  for (const button of await page.getByRole('button').filter({ visible: true }).all()) {
    const { x, width } = (await button.boundingBox())!;
    expect(x).toBeGreaterThanOrEqual(SIDEWAYS.insets.left);
    expect(x + width).toBeLessThanOrEqual(SIDEWAYS.width - SIDEWAYS.insets.right);
  }
  const save = (await app.button('Save').boundingBox())!;
  expect(save.y + save.height).toBeLessThanOrEqual(SIDEWAYS.height - SIDEWAYS.insets.bottom);

  await app.tap('Copy to all modules');
  await setWindow(page, USUAL_WINDOW);
  await app.answer('Copy');
  await expect(app.part('toast')).toBeVisible();
  expect(await app.received()).toContain('SET;H0;8;620');
});

test('a sheet that fills the window after a rotation keeps its last row in reach', async ({
  app,
  page,
}) => {
  await app.connect();
  await app.tap('Menu');
  await expect(app.button('Disconnect')).toBeInViewport({ ratio: 1 });
  for (const window of [SIDEWAYS, USUAL_WINDOW, ...SMALLEST_WINDOWS]) {
    await setWindow(page, window);
    await expect.poll(() => layoutFaults(page, { inView: /^Close$/ })).toEqual([]);
  }

  await app.text('Menu').hover();
  await page.mouse.down();
  await page.mouse.move(100, 370, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('dialog'), 'a drag down closes it').toHaveCount(0);
});

async function expectRoomToType(app, field) {
  await field.focus();
  for (const window of ABOVE_KEYBOARD) {
    await setWindow(app.page, window);
    await expect(field).toBeInViewport({ ratio: 0.98 });
    await expect(field).toBeFocused();
    await expect.poll(() => layoutFaults(app.page, { inView: /^(Save|Switch off)$/ })).toEqual([]);
  }
  await setWindow(app.page, USUAL_WINDOW);
}

test('the keyboard leaves a form its field, Save and Switch off', async ({ app }) => {
  await app.connect();
  await app.powerOn();
  await app.enterAdvanced();
  await app.tap('Operating times');
  await expectRoomToType(app, app.field('Fork close time'));
  await expectRoomToType(app, app.field('Fold step time'));
  await expect(app.button('Back')).toBeVisible();
});

test('the keyboard leaves a sheet its field and Switch off', async ({ app, page }) => {
  await app.connect();
  await app.powerOn();
  await app.tap('All rows');
  await expectRoomToType(app, app.field('Other pattern'));
  await app.tap('Close');

  // With no keyboard up, even a window that low keeps its header.
  await setWindow(page, ABOVE_KEYBOARD[1]);
  await expect(app.button('Back')).toBeVisible();
});
