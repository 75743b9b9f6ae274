import { NO_FAULTS } from '@/dev/bar/faults';

import { northBar } from '../support/operator';
import { expect, test } from './fixtures';

const storedTimes = async (app) =>
  Object.entries(await app.stored()).find(([key]) => key.endsWith('timings:north'))[1];

const setTraits = (app, traits) => app.page.evaluate((set) => standIn.bar.setTraits(set), traits);

async function openTimes(app) {
  await app.connect();
  await app.enterAdvanced();
  await app.tap('Operating times');
}

test('a save that the bar takes in part says which part, and only the rest is unsaved', async ({
  app,
  page,
}) => {
  await openTimes(app);
  await app.fault({ nakReason: 'too long', onlyCommands: 'TM;T' });
  await app.field('Fork close time').fill('901');
  await app.field('Tear pulse time').fill('902');
  await app.tap('Save');
  await expect(app.part('save-summary')).toContainText('Saved 1 of 2 changes');
  await expect(app.text(/^Not saved: the bar refused it \(too long\)/)).toBeInViewport();
  await expect(app.field('Tear pulse time')).toHaveValue('902');
  await app.tap('Back');
  await expect(page.getByRole('dialog')).toContainText(
    'Tear pulse time has not been saved. Your other changes are saved',
  );
  await app.tap('Keep editing');
  await app.field('Tear pulse time').fill('150');
  await expect(app.text('Unsaved')).toHaveCount(0);
  await app.field('Fork close time').fill('200');
  await expect(app.text('Unsaved')).toHaveCount(1);
});

test('nothing typed is lost during a save, whether the user types on or goes back', async ({
  app,
}) => {
  await openTimes(app);
  await setTraits(app, { commandMs: 1300 });
  await app.field('Fork close time').fill('901');
  await app.tap('Save');
  await app.field('Ascent delay').fill('77');
  await expect(app.part('toast')).toContainText('The bar has confirmed it');
  await expect(app.field('Ascent delay')).toHaveValue('77');
  await expect(app.part('save-summary')).toContainText('Not saved yet: Ascent delay');
  expect(await storedTimes(app)).toMatch(/"forkCloseMs":901.*"ascentDelayMs":100/);

  await app.fault({ ignoreCommands: true });
  await app.tap('Save', 'Back');
  await expect(app.part('save-summary')).toContainText('Still saving');
  await expect(app.part('save-summary')).toContainText('Nothing was saved', { timeout: 20_000 });
  await expect(app.field('Ascent delay')).toHaveValue('77');

  await app.fault(NO_FAULTS);
  await app.tap('Save', 'Back');
  await expect(app.button('Operating times')).toBeVisible();
  expect(await storedTimes(app)).toContain('"ascentDelayMs":77');
});

test('Module detail steps from what is typed, and counts what Copy to all reached', async ({
  app,
}) => {
  await app.connect();
  await app.tap('Module 3 details');
  const height = app.field('Initial cylinder height');
  await height.fill('623');
  await app.tap('Save');
  await expect(app.text('Tire height goes in steps of 5 mm')).toBeVisible();
  await app.tap('Raise initial cylinder height');
  await expect(height).toHaveValue('625');
  await expect(app.text('Unsaved')).toBeVisible();

  await app.fault({ nakReason: 'jammed', onlyCommands: 'H0;5' });
  await app.tap('Copy to all modules', 'Copy');
  await expect(app.part('save-summary')).toContainText(
    'Copied to 7 of 8Not saved: Module 5 height',
  );
  await expect(app.text('Unsaved')).toHaveCount(0);
  await app.tap('Module 4');
  await expect(app.text('Saved: 625 mm · Knife: 250 mm')).toBeVisible();
});

test('a height typed for one mode outlasts that mode going back, and is saved for it', async ({
  app,
}) => {
  await app.connect();
  await app.fault({ ignoreCommands: true, onlyCommands: 'MODE;ALL;K' });
  await app.tap('Knife', 'Module 3 details');
  const height = app.field('Initial cylinder height');
  await height.fill('420');
  await expect(app.text('The bar is back in Tire mode')).toBeVisible();
  await expect(height).toHaveValue('420');
  await app.tap('Save', 'Show the Tire height');
  await expect(height).toHaveValue('300');
  await expect(app.text(/: 300 mm · Knife: 420 mm$/)).toBeVisible();
});

test('five inputs on a running bar take the modules found, and the list then tells them apart', async ({
  app,
}) => {
  await app.connect();
  await app.powerOn();
  await setTraits(app, { ownAddresses: [1, 2, 3, 4, 6, 7, 8, 21] });
  await app.enterAdvanced();
  await expect(app.button('Use the modules found')).toContainText('1–4, 6–8 and 21');
  await app.tap('Use the modules found', 'Switch off and go on');
  await expect(app.text('The modules match the bar')).toBeVisible();

  await app.tap('Modules');
  await expect(app.button('Module 5')).toContainText(/Address 21.*Knife 250 mm.*\d mm$/);
  await app.fault({ silentAddresses: [2] });
  await app.tap('Module 1');
  await app.field('Hardware address').fill('2');
  await app.tap('Save', 'Swap addresses');
  await expect(app.button('Module 1')).toContainText(/Address 2.*Missing/);
  await expect(app.button('Module 2')).toContainText(/Address 1.*Knife 250 mm.*\d mm$/);
});

test('a fold is named before Disconnect, and Go on anyway ends the link before it saves', async ({
  app,
  page,
}) => {
  await app.connect();
  await app.powerOn();
  await app.fault({ withholdFoldReport: true, nakReason: 'stuck', onlyCommands: 'PWR' });
  await app.hold('Unfold');
  await app.tap('Menu', 'Disconnect');
  await expect(page.getByRole('dialog')).toContainText('wings are still moving');
  await app.answer('Cancel');

  await app.enterAdvanced();
  await app.tap('Modules', 'Move module 1 down', 'Switch off and go on');
  await expect(app.text('The bar may still be running')).toBeVisible();
  await app.button('Go on anyway').press('Enter');
  await expect(app.button('Module 1')).toContainText('Address 2');
  await expect.poll(() => page.evaluate(() => standIn.connected)).toBe(false);
});

test('Advanced settings works on the bar just added, which needs a name of its own', async ({
  app,
}) => {
  await app.connect();
  await app.tap('Back', 'Add bar');
  await app.type('Name', 'north bar');
  await expect(app.text('Another bar is already named North bar')).toBeVisible();
  await app.field('Name').fill('East');
  await app.tap('Save');
  await app.enterAdvanced();
  await expect(app.button('Bars')).toContainText('editing East');

  await app.tap('Bars', 'North bar');
  await app.field('Name').fill('West');
  await app.tap('Duplicate', 'Save and go on');
  await expect(app.field('Name')).toHaveValue('West (2)');
  await app.tap('Back', 'Back');
  await expect(app.button('Bars')).toContainText('3 saved · editing West (2)');
});

test('a new module that the bar refuses stays one module, however often it is saved', async ({
  app,
}) => {
  await app.connect(northBar(2));
  await app.enterAdvanced();
  await app.fault({ nakReason: 'jammed', onlyCommands: 'H0' });
  await app.tap('Modules', 'Add module', 'Save');
  await expect(app.part('save-summary')).toContainText('Not on the bar yet: Tire height');
  await app.fault(NO_FAULTS);
  await app.field('Tire height').fill('350');
  await app.tap('Save');
  await expect(app.button('Module 3')).toContainText('Tire 350');
  await expect(app.button('Module 4')).toHaveCount(0);
});
