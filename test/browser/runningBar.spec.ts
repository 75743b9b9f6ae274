import { expect, stopTime, test } from './fixtures';

test('a running bar asks before it changes mode', async ({ app }) => {
  await app.connect();
  await app.powerOn();
  await app.tap('Knife');
  await app.answer('Cancel');
  expect(await app.held()).toMatchObject({ 'MODE;ALL': 'T' });
  await app.tap('Knife', 'Switch to Knife');
  await expect.poll(() => app.held()).toMatchObject({ 'MODE;ALL': 'K' });

  await app.switch('Power').click();
  await expect(app.switch('Power')).toContainText('Power is off');
  await app.tap('Tire');
  await expect.poll(() => app.held()).toMatchObject({ 'MODE;ALL': 'T' });
});

test('Power shows its resend, its rest and a bar that went quiet, and a tap stops each', async ({
  app,
  page,
}) => {
  const power = app.switch('Power');
  async function tapThenWait(ms) {
    await power.dispatchEvent('click');
    await page.clock.runFor(ms);
  }
  await page.clock.install();
  await app.connect();
  await stopTime(app);
  await page.clock.runFor(6000);
  await page.evaluate(() => standIn.bar.setTraits({ commandMs: 40 }));

  await tapThenWait(500);
  await expect(power).toHaveText(/Sending [1-9]\d?\/31Tap to cancel/);
  await tapThenWait(600);
  await expect(power).toContainText('Wait 1 s');
  await page.clock.runFor(2000);
  await expect(power).toContainText('Tap to switch on');
  expect(await app.received()).not.toContain('SET;PWR;ALL;1');

  await tapThenWait(3000);
  await expect(power).toBeChecked();
  await page.evaluate(() => standIn.bar.reboot(2500));
  await page.clock.runFor(5000);
  await expect(power).toContainText('Went quiet');
  await tapThenWait(500);
  await expect(power).toContainText('Power is off');
});

test('a hold ends once the bar has refused its step', async ({ app, page }) => {
  await app.connect();
  await app.switch('Both').click();
  await app.fault({ nakReason: 'jammed', onlyCommands: 'FH;C' });
  await app.button('Raise cutting height').hover();
  await page.mouse.down();
  await expect(app.part('status')).toContainText(/jammed/i);
  await page.waitForTimeout(500);
  await app.received();
  await page.waitForTimeout(500);
  await page.mouse.up();
  expect(await app.received()).toEqual([]);
  await expect(app.field('Cutting height')).toHaveValue('1,000');
  await expect(app.field('Tearing height')).toHaveValue('1,100');
});
