import { northBar } from '../support/operator';
import { upTo } from '../support/sampleConfigs';
import { expect, test } from './fixtures';

async function fillAndSave(app, fields) {
  for (const [name, text] of Object.entries(fields)) await app.field(name).fill(text);
  await app.tap('Save');
  await expect(app.button('Save')).toHaveCount(0);
}

async function openBehindGate(app, path, config = northBar()) {
  await app.launch([config], path);
  await app.hold('Hold to enter');
}

test('a technician sets up twelve modules offline, and the bar then holds exactly that', async ({
  app,
}) => {
  await app.launch();
  await app.fault({ bluetoothOff: true });
  await app.tap('Add bar');
  await app.choice('Folding type').selectOption('Hydraulic three-section');
  await fillAndSave(app, { Name: 'Côte Nord', 'Number of modules': '12' });
  await app.enterAdvanced();

  await app.tap('Modules', 'Module 1');
  await fillAndSave(app, { Label: 'Left', 'Hardware address': '20', 'Tire height': '410 mm' });
  await app.tap('Move module 1 down', 'Module 12');
  await fillAndSave(app, { Position: '1', 'Hardware address': ' 32 ', 'Tire height': '0' });
  await expect(app.button('Module 3 (Left)')).toContainText('Address 20Tire 410');

  await app.tap('Back', 'Control-module assignment');
  await app.choice('Unfold').selectOption('Module 1');
  await app.choice('Height reference').selectOption('Module 12');
  await fillAndSave(app, {});
  await app.tap('Operating times');
  await fillAndSave(app, {
    'Fork close time': '1,200',
    'Ascent delay': '0',
    'Fold step time': '3.500',
  });
  await app.tap('Responsiveness values');
  await fillAndSave(app, {
    'Normal descent speed': '55 %',
    'Normal reaction delay': '1 000',
    'Fast ascent speed': '100',
  });

  await app.fault({ bluetoothOff: false });
  await app.tap('Back');
  await expect(app.button(/^Côte Nord/)).toContainText('13 pending');
  await app.tap(/^Côte Nord/, 'Connect');
  await expect(app.part('status')).toContainText('12 of 12 modules enabled, all reporting');
  const heights = {
    ...Object.fromEntries(upTo(10).map((n) => [n + 1, '300'])),
    20: '410',
    32: '0',
  };
  // prettier-ignore
  expect(await app.held()).toEqual({
    'PWR;ALL': '0', 'MODE;ALL': 'T', 'FH;C': '1000', 'FH;T': '1100',
    'RS;D': '55', 'RS;A': '60', 'RS;R': '1000',
    'TM;C': '1200', 'TM;T': '150', 'TM;D': '100', 'TM;A': '0', 'TM;F': '3500',
    'FN;F': '20', 'FN;U': '32', 'FN;P': '20', 'FN;H': '11',
    ...Object.fromEntries(Object.entries(heights).flatMap(([at, mm]) => [[`EN;${at}`, '1'], [`H0;${at}`, mm]])),
  });
  await app.tap('Back');
  await expect(app.button(/^Côte Nord/)).not.toContainText('pending');
});

test('the gate guards a deep link, ignores a tap, opens to a held key, and closes behind', async ({
  app,
  page,
}) => {
  await app.launch([northBar()], '/times?barId=north');
  await app.tap('Hold to enter');
  await expect(app.field('Fork close time')).toHaveCount(0);
  await app.button('Hold to enter').focus();
  await page.keyboard.press('Enter', { delay: 1500 });
  await expect(app.field('Fork close time')).toBeVisible();
  await app.tap('Back', 'Menu', 'Advanced settings');
  await expect(app.button('Hold to enter')).toBeVisible();
});

test('a bad number is refused beside its field, and stays as it was typed', async ({
  app,
  page,
}) => {
  await openBehindGate(app, '/edit-module?barId=north&moduleId=north-m1');
  const before = await app.stored();
  for (const [text, cause] of [
    ['', 'is empty'],
    ['12,5', 'whole number'],
    ['422', 'steps of 5 mm'],
    ['805', '0–800 mm'],
  ]) {
    await app.field('Tire height').fill(text);
    await app.tap('Save');
    await expect(page.getByRole('alert')).toContainText(cause);
    await expect(app.field('Tire height')).toHaveValue(text);
  }
  expect(await app.stored()).toEqual(before);
});

test('leaving with unsaved changes asks first, also after Reset to defaults', async ({ app }) => {
  await openBehindGate(app, '/advanced');
  await app.tap('Operating times');
  await fillAndSave(app, { 'Descent delay': '900' });
  await app.tap('Operating times', 'Reset to defaults');
  await expect(app.field('Descent delay')).toHaveValue('100');
  await app.tap('Back', 'Discard', 'Operating times');
  await expect(app.field('Descent delay')).toHaveValue('900');
  await app.tap('Reset to defaults', 'Save');
  await expect(app.button('Operating times')).toContainText('Default values');
});

test('fewer modules asks first, naming what goes and where its functions move', async ({
  app,
  page,
}) => {
  const config = northBar();
  config.assignments.heightRef = 'north-m8';
  await openBehindGate(app, '/bars', config);
  await app.tap('North bar', 'Lower number of modules', 'Lower number of modules', 'Save');
  await expect(page.getByRole('dialog', { name: 'Remove modules 7 and 8?' })).toContainText(
    'Height reference will move to module 1 (address 1)',
  );
  await app.answer('Remove');
  await expect(app.button('North bar')).toContainText('6 modules');
});

test('the last module cannot be removed, and a new one takes the next free address', async ({
  app,
}) => {
  await openBehindGate(app, '/modules?barId=north', northBar(1));
  await app.tap('Module 1');
  await expect(app.button('Remove module')).toBeDisabled();
  await app.tap('Back', 'Add module', 'Save');
  await expect(app.button('Module 2')).toContainText('Address 2Tire 300 · Knife 250 mm');
});

test('Pair in the editor finds the bar, which then connects directly', async ({ app }) => {
  await app.launch([], '/new-bar');
  await app.tap('Pair', 'Choose');
  await fillAndSave(app, { Name: 'North bar' });
  await app.tap(/^North bar/);
  await expect(app.switch('Power')).toBeEnabled();
});

test('re-addressing or deleting a running bar switches it off first', async ({ app, page }) => {
  await app.connect();
  await app.powerOn();
  await app.enterAdvanced();
  await app.tap('Bars', 'North bar', 'Delete bar', 'Delete');
  await expect(page.getByRole('dialog')).toContainText('must be off before you delete it');
  await app.tap('Cancel', 'Back', 'Back', 'Modules', 'Module 2');
  await app.field('Hardware address').fill('20');
  await app.received();
  await app.tap('Save', 'Switch off and go on');
  await expect(app.part('toast')).toHaveText('Saved. The bar has confirmed it.');
  expect(await app.received()).toEqual([
    'SET;PWR;ALL;0',
    'SET;EN;2;0',
    'SET;H0;20;300',
    'SET;EN;20;1',
  ]);

  await app.tap('Back', 'Bars', 'North bar', 'Delete bar', 'Delete');
  await expect(app.text('No bar yet')).toBeVisible();
  expect(await page.evaluate(() => standIn.connected)).toBe(false);
  expect(await app.stored()).toEqual({});
  await app.tap('Back', 'Back');
  await expect(app.text('Your bars')).toBeVisible();
});

test('the field being typed in and Save stay in the room that a keyboard leaves', async ({
  app,
  page,
}) => {
  await openBehindGate(app, '/times?barId=north');
  await app.field('Fold step time').focus();
  await page.setViewportSize({ width: 390, height: 340 });
  await expect(app.field('Fold step time')).toBeInViewport({ ratio: 1 });
  await expect(app.button('Save')).toBeInViewport({ ratio: 1 });
});
