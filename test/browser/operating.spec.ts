import { changeBar } from '@/domain/edits';

import { northBar } from '../support/operator';
import { barWith, upTo } from '../support/sampleConfigs';
import { expect, stopTime, test } from './fixtures';

test('a new user adds a bar, works it, and finds every setting kept', async ({ app, page }) => {
  await app.launch();
  await app.tap('Add bar');
  await app.field('Name').fill(' North bar ');
  await app.tap('Save', /^North bar/, 'Connect');
  await app.powerOn();
  await app.hold('Unfold');
  await expect(app.part('status')).toContainText('Running · Unfolded');
  await app.tap(
    'Knife',
    'Switch to Knife',
    'Fast',
    'Raise cutting height',
    'Raise cutting height',
    'Lower tearing height',
  );
  await app.switch('Module 5 enabled').click();
  await app.tap('Module 3 details', 'Raise initial cylinder height', 'Save');
  const settings = {
    'MODE;ALL': 'K',
    'RS;D': '90',
    'FH;C': '1010',
    'FH;T': '1095',
    'EN;5': '0',
    'H0;3': '255',
  };
  await expect.poll(() => app.held()).toMatchObject({ ...settings, 'PWR;ALL': '1' });

  await app.tap('Back');
  await expect(page).toHaveURL(/control/);
  await page.reload();
  await expect(app.field('Cutting height')).toHaveValue('1,010');
  await expect(app.switch('Module 5 enabled')).not.toBeChecked();
  await expect(page.getByRole('group', { name: 'Mode: Knife' })).toBeVisible();
  expect(await app.held()).toMatchObject({ ...settings, 'PWR;ALL': '0' });
});

test('a held stepper repeats ten times a second, and Both moves the pair', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.connect();
  await expect(app.switch('Both')).not.toBeChecked();
  await app.switch('Both').click();
  await app.button('Raise cutting height').hover();
  await stopTime(app);
  await page.mouse.down();
  await page.clock.runFor(100);
  await page.clock.runFor(650);
  const heightNow = async () =>
    Number((await app.field('Cutting height').inputValue()).replace(',', ''));
  const before = await heightNow();
  await page.clock.runFor(2000);
  await page.mouse.up();
  await page.clock.runFor(1000);
  expect(await heightNow()).toBe(before + 100);
  expect(await app.held()).toMatchObject({ 'FH;C': `${before + 100}`, 'FH;T': `${before + 200}` });
});

for (const [name, interrupt] of Object.entries({
  'letting go early': (app) => app.page.mouse.up(),
  'leaving the screen for a moment': async (app) => {
    await app.setOnScreen(false);
    await app.setOnScreen(true);
  },
})) {
  test(`${name} ends a hold, and nothing is sent`, async ({ app, page }) => {
    await page.clock.install();
    await app.connect();
    await app.powerOn();
    await app.button('Unfold').hover();
    await stopTime(app);
    await page.mouse.down();
    await page.clock.runFor(700);
    await interrupt(app);
    await page.clock.runFor(2000);
    expect(await app.received()).toEqual(['SET;PWR;ALL;1']);
  });
}

test('folding type None hides both buttons, and Manual adds a hint', async ({ app }) => {
  await app.connect(changeBar({ foldingType: 'none' })(northBar()));
  await expect(app.button(/^(Fold|Unfold)$/)).toHaveCount(0);
  await app.connect(changeBar({ foldingType: 'manual' })(northBar()));
  await expect(app.button(/^(Fold|Unfold)$/)).toHaveCount(2);
  await expect(app.part('status')).toContainText('by hand');
});

test('a module’s height is slid, copied to all after a question, and seen on the next module', async ({
  app,
  page,
}) => {
  await app.connect();
  await app.tap('Module 1 details');
  await page.getByRole('slider', { name: 'Height slider' }).click();
  await expect(app.field('Initial cylinder height')).toHaveValue('400');
  await app.tap('Module 2');
  await app.answer('Keep editing');
  await app.tap('Copy to all modules');
  expect(await app.received()).toEqual([]);
  await app.answer('Copy');
  await expect(app.part('toast')).toContainText('confirmed');
  expect(await app.received()).toEqual(upTo(8).map((address) => `SET;H0;${address};400`));
  await app.tap('Module 2', 'Module 3');
  await expect(app.field('Initial cylinder height')).toHaveValue('400');
  await app.tap('Back');
  await expect(app.switch('Power')).toBeVisible();
});

test('going back keeps the link, and the list shows it and can switch the bar off', async ({
  app,
}) => {
  await app.connect();
  await app.powerOn();
  await app.tap('Back');
  await expect(app.button(/^North bar/)).toContainText('Connected');
  await app.tap('Switch off', /^North bar/);
  await expect(app.switch('Power')).toContainText('Power is off');
  expect(await app.received()).toEqual(['SET;PWR;ALL;1', 'SET;PWR;ALL;0']);
});

test('Disconnect switches the bar off first, and warns if it cannot', async ({ app, page }) => {
  await app.connect();
  await app.powerOn();
  await app.fault({ nakReason: 'busy' });
  await app.tap('Menu', 'Disconnect', 'Switch off and go on');
  await expect(page.getByRole('dialog', { name: 'The bar may still be running' })).toBeVisible();
  await app.answer('Cancel');

  // A refused Power off is repeated until the bar takes it.
  await app.fault({ nakReason: null });
  await expect(app.switch('Power')).toContainText('Power is off');
  await app.tap('Menu', 'Disconnect');
  await expect(app.button(/^North bar/)).toContainText('Today');
  expect(await page.evaluate(() => [standIn.connected, standIn.bar.powered])).toEqual([
    false,
    false,
  ]);
});

test('switching to another bar needs power off, and taking its device asks first', async ({
  app,
}) => {
  await app.connect(northBar(), barWith(upTo(6), 'spare', 'Spare'));
  await app.powerOn();
  await app.tap('Back', /^Spare/, 'Switch to this bar', 'Switch off and go on');
  await expect(app.text('Paired with North bar')).toBeVisible();
  await app.tap('Connect', 'Pair with this bar');
  await expect(app.part('status')).toContainText('6 of 6 modules enabled, all reporting');
  await app.tap('Back');
  await expect(app.button(/^North bar/)).toContainText('Not paired');
});

test('eight modules fit without scrolling, and no alert, toast or refusal moves or covers a control', async ({
  app,
  page,
}) => {
  const allControls = () =>
    page
      .locator('button:visible, [role=switch]:visible, input:visible')
      .evaluateAll((all) => all.map((each) => each.getBoundingClientRect().toJSON()));
  // An alert brings buttons of its own into the status row.
  const controls = async () => {
    const { y } = (await app.part('status').boundingBox())!;
    return (await allControls()).filter(({ top, bottom }) => top > y + 8 || bottom < y);
  };
  await app.connect();
  await expect(app.switch('Module 8 enabled')).toBeInViewport({ ratio: 1 });
  const before = await controls();
  await app.type('Tearing height', '5');
  await app.fault({ silentAddresses: [2] });
  await expect(app.part('toast')).toBeInViewport({ ratio: 1 });
  await app.part('toast').screenshot();
  expect(await controls()).toEqual(before);
  const toast = (await app.part('toast').boundingBox())!;
  expect(
    before.filter(({ top, bottom }) => top < toast.y + toast.height && bottom > toast.y + 4),
  ).toEqual([]);
});

test('on a small phone the tiles scroll, and the heights and the dock stay in view', async ({
  app,
  page,
}) => {
  await app.connect(northBar(24));
  await page.setViewportSize({ width: 360, height: 640 });
  await expect(app.text('Swipe up for more')).toBeVisible();
  await app.part('tile-1').hover();
  await page.mouse.wheel(0, 2000);
  for (const control of [
    app.switch('Module 24 enabled'),
    app.button('Knife'),
    app.part('status'),
    app.field('Cutting height'),
    app.switch('Power'),
  ]) {
    await expect(control).toBeInViewport({ ratio: 0.99 });
  }
  await expect(app.text('Swipe down for more')).toBeVisible();
});

test('Power off works while another finger rests on a tile', async ({ app, page, context }) => {
  await app.connect();
  await app.powerOn();
  const fingerOn = async (control, id) => {
    const { x, y } = await control.boundingBox();
    return { id, x: x + 20, y: y + 20 };
  };
  const [thumb, finger] = [
    await fingerOn(app.part('tile-1'), 0),
    await fingerOn(app.switch('Power'), 1),
  ];
  const screen = await context.newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [thumb] });
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [thumb, finger],
  });
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [finger] });
  await expect(app.switch('Power')).toContainText('Power is off');
});

test('a sheet hides the controls behind it from screen readers, and brings Switch off along', async ({
  app,
}) => {
  await app.connect();
  await app.powerOn();
  await app.tap('Menu');
  await expect(app.button('Unfold')).toHaveCount(0);
  await app.tap('Switch off', 'Close');
  await expect(app.switch('Power')).toContainText('Power is off');
});

test('a module’s height that the bar refuses stays in its field', async ({ app }) => {
  await app.connect();
  await app.tap('Module 3 details');
  await app.fault({ nakReason: 'jammed' });
  await app.field('Initial cylinder height').fill('500');
  await app.tap('Save');
  await expect(app.part('status')).toContainText(/jammed/i);
  await expect(app.text(/The saved value is 300 mm/)).toBeVisible();
  await expect(app.field('Initial cylinder height')).toHaveValue('500');
});
