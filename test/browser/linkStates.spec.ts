import { NO_FAULTS } from '@/dev/bar/faults';
import { changeBar } from '@/domain/edits';

import { northBar } from '../support/operator';
import { barWith, upTo } from '../support/sampleConfigs';
import { expect, stopTime, test } from './fixtures';

const unpaired = barWith(upTo(8));

const ALERTS = {
  'Link lost': { faults: { stopPong: true }, afterMs: 6500 },
  'Module 2 is missing': { faults: { silentAddresses: [2] }, afterMs: 4000 },
  'Bar refused to switch off': {
    faults: { nakReason: '<b>hot</b>' },
    press: 'Switch off',
    afterMs: 100,
  },
  'Folding not confirmed': { unfold: true, afterMs: 30_000 },
};

for (const [title, { faults = {}, press, unfold, afterMs }] of Object.entries(ALERTS)) {
  test(`"${title}" is a red banner and a toast on whichever screen is open`, async ({
    app,
    page,
  }) => {
    await page.clock.install();
    await app.connect();
    await app.powerOn();
    await app.fault({ withholdFoldReport: true });
    if (unfold) await app.hold('Unfold');
    await stopTime(app);
    await app.tap('Back');
    await app.fault(faults);
    if (press) await app.tap(press);
    await page.clock.runFor(afterMs);
    await expect(app.text('Your bars')).toBeVisible();
    await expect(app.part('toast')).toHaveText(title);
    await expect(page.getByRole('alert')).toContainText(title);
    await expect(app.button(/^Alert history/)).toHaveCSS('background-color', 'rgb(179, 38, 26)');
    if (faults.nakReason) await expect(page.getByRole('alert')).toContainText(faults.nakReason);
  });
}

test('Lost vibrates; Reconnect brings the bar back switched off; the history keeps the alert', async ({
  app,
  page,
}) => {
  await page.addInitScript(
    'globalThis.buzzes = []; navigator.vibrate = (pattern) => buzzes.push(pattern) > 0',
  );
  await app.connect();
  await app.powerOn();
  await app.fault({ outOfRange: true });
  await expect(app.part('status')).toContainText('The bar may still be running');
  await expect.poll(() => page.evaluate('buzzes')).toContainEqual([0, 800, 200, 800, 200]);

  await app.fault(NO_FAULTS);
  await app.tap('Reconnect');
  await expect(app.part('status')).toContainText('Switched off after reconnecting');
  await app.tap(/^Alert history/);
  await expect(page.getByRole('dialog')).toContainText(
    /Link lost.*Today, \d\d:\d\d:\d\d · North bar.*Cleared/,
  );
  await app.answer('Dismiss');
  await expect(app.part('status')).toContainText('Switched off · ');
});

test('Sync incomplete names what failed, Power on asks first, and Resend sends just that', async ({
  app,
}) => {
  await app.launch([northBar()]);
  await app.fault({ nakReason: 'jammed', onlyCommands: 'H0;3' });
  await app.tap(/^North bar/);
  await expect(app.part('status')).toHaveText('Sync incompleteNot set: Module 3 height');
  await app.switch('Power').click();
  await app.answer('Switch on anyway');
  await expect(app.switch('Power')).toBeChecked();

  await app.fault(NO_FAULTS);
  await app.received();
  await app.tap('Resend');
  await expect(app.part('status')).toContainText('Running');
  expect(await app.received()).toEqual(['SET;H0;3;300']);
});

test('an edit made while the link is down is flagged where it shows, until the next sync', async ({
  app,
}) => {
  await app.connect();
  await app.tap('Module 2 details');
  await app.fault({ outOfRange: true });
  await app.field('Initial cylinder height').fill('350');
  await app.tap('Save');
  await expect(app.text(/^Pending: 350 mm/)).toBeVisible();
  await app.tap('Back', 'Back');
  await expect(app.button(/^North bar/)).toContainText('1 pending');

  await app.fault(NO_FAULTS);
  await expect(app.button(/^North bar/)).not.toContainText('pending');
  expect(await app.held()).toMatchObject({ 'H0;2': '350' });
});

for (const [fault, title, keys] of [
  ['permissionDenied', 'Allow Bluetooth', ['Open settings']],
  ['bluetoothOff', 'Bluetooth is off', ['Turn Bluetooth on']],
  ['locationOff', 'Location is off', ['Turn Location on', 'Retry']],
] as const) {
  test(`"${title}" locks nobody out, and its button leads on`, async ({ app }) => {
    await app.launch([unpaired]);
    await app.fault({ [fault]: true });
    await app.tap(/^North bar/);
    await expect(app.text(title)).toBeVisible();

    await app.tap('Back', 'Menu', 'Manual', 'Back');
    await app.enterAdvanced();
    await app.tap('Operating times');
    await app.field('Fork close time').fill('250');
    await app.tap('Save');
    await expect(app.part('toast')).toHaveText('Saved. It will be sent on the next connection.');

    await app.tap('Back', /^North bar/, ...keys);
    await expect(app.text('BAR-7F21')).toBeVisible();
  });
}

test('Bluetooth off takes over Control with the warning still in view, and goes when the radio returns', async ({
  app,
}) => {
  await app.connect();
  await app.powerOn();
  await app.fault({ bluetoothOff: true });
  await expect(app.text('Bluetooth is off')).toBeVisible();
  await expect(app.part('status')).toContainText('The bar may still be running');
  await app.fault(NO_FAULTS);
  await expect(app.switch('Power')).toContainText('Power is off');
});

test('a scan that finds nothing in 10 s says so, and can be run again', async ({ app, page }) => {
  await page.clock.install();
  await app.launch([unpaired]);
  await app.fault({ outOfRange: true });
  await app.tap(/^North bar/);
  await expect(app.text('Looking for bars…')).toBeVisible();
  await page.clock.runFor(10_000);
  await expect(app.text('No bar found')).toBeVisible();
  await app.fault(NO_FAULTS);
  await app.tap('Scan again');
  await expect(app.text('Strong · −52 dBm')).toBeVisible();
});

test('"Could not connect" offers Retry', async ({ app }) => {
  await app.launch([northBar()]);
  await app.fault({ refuseToConnect: true });
  await app.tap(/^North bar/);
  await expect(app.text('Could not connect')).toBeVisible();
  await app.fault(NO_FAULTS);
  await app.tap('Retry');
  await expect(app.switch('Power')).toBeEnabled();
});

test('a saved device that is gone can be replaced by another', async ({ app }) => {
  await app.launch([changeBar({ deviceId: 'gone', deviceName: 'BAR-0000' })(unpaired)]);
  await app.tap(/^North bar/, 'Pair another device', 'Connect');
  await expect(app.text('BAR-7F21 · 14.1 V')).toBeVisible();
});

for (const [what, config, key] of [
  ['scan', unpaired, 'Back'],
  ['connect', northBar(), 'Back'],
  ['connect', northBar(), 'Cancel'],
] as const) {
  test(`${key} cancels a ${what}`, async ({ app, page }) => {
    await page.clock.install();
    await app.launch([config]);
    await expect(app.text('Your bars')).toBeVisible();
    await stopTime(app);
    await app.tap(/^North bar/, key);
    await expect(app.text('Your bars')).toBeVisible();
    await page.clock.runFor(12_000);
    await expect(app.button(/^North bar/)).toContainText('Never used');
    await expect(app.text('Bars nearby')).toHaveCount(0);
    expect(await page.evaluate(() => standIn.traffic)).toEqual([]);
  });
}

test('the simulator’s panel loads sample bars, sets a fault and shows the traffic', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.launch();
  await expect(app.text('No bar yet')).toBeVisible();
  await app.tap('Load sample bars', /^Home farm/);
  await app.switch('Stop STAT for address 4').click();
  await expect(app.part('status')).toContainText('Module 4 is missing');
  await expect(app.text(/#1 SET;PWR;ALL;0|SET;FH;T;1100/)).toBeVisible();
});

test('cancelling a sync warns if the bar has not confirmed Power off', async ({ app, page }) => {
  await page.clock.install();
  await app.launch([northBar()]);
  await app.fault({ ignoreCommands: true });
  await app.tap(/^North bar/);
  await expect(app.text('Syncing settings…')).toBeVisible();
  await app.tap('Cancel', 'Switch off and go on');
  await page.clock.runFor(4500);
  await app.answer('Go on anyway');
  await expect(app.text('Your bars')).toBeVisible();
});
