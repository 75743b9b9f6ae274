import { readFile } from 'node:fs/promises';

import { northBar, type Operator } from '../support/operator';
import { barWith, tunedBar } from '../support/sampleConfigs';
import { expect, test } from './fixtures';
import { pickFile, SAMPLE_BACKUP } from './pickFile';

async function saveBackup(app: Operator) {
  const download = app.page.waitForEvent('download');
  await app.tap('Save backup');
  return readFile(await (await download).path(), 'utf8');
}

test('a backup from one phone gives a bar its tuned settings from another', async ({ app }) => {
  await app.launch([tunedBar(), northBar()]);
  await app.enterAdvanced();
  await app.tap('Bars');
  const backup = await saveBackup(app);

  await app.launch();
  await pickFile(app, 'Import backup', backup.replace('1435', '14350'));
  await expect(app.text(/“Côte ouest”, “cutHeightMm” is 14350/)).toBeVisible();
  await pickFile(app, 'Choose another file', `\ufeff${backup.replaceAll('\n', '\r\n')}`);
  await expect(app.text('3 modules · 2 off · Knife · 4:1:6:1')).toBeVisible();
  expect(await app.stored()).toEqual({});

  await app.tap('Add 2 bars');
  await expect(app.button(/^North bar/)).toContainText('Not paired');
  await app.tap(/^Côte ouest/);
  await app
    .button(/^Connect/)
    .first()
    .click();
  await expect
    .poll(() => app.held())
    .toMatchObject({ 'FH;C': '1435', 'EN;32': '0', 'H0;31': '795' });
});

test('a damaged bar is replaced from a backup, after a question', async ({ app }) => {
  await app.launch([tunedBar(), barWith([4, 2], 'south', 'South bar')], '/', (stored) =>
    stored.delete('tasselhand:timings:west'),
  );
  await pickFile(app, 'Replace from backup', SAMPLE_BACKUP);
  await expect(app.switch('Include South bar')).not.toBeChecked();
  await app.tap('Add 1 bar');
  await app.answer('Replace');
  await expect(app.button(/^Côte ouest/)).toContainText('3 modules');
  await expect(app.text('Damaged')).toHaveCount(0);
});

test('the Bar editor duplicates its bar, and saves a backup of it alone', async ({ app }) => {
  await app.launch([northBar(12)]);
  await app.enterAdvanced();
  await app.tap('Bars', 'North bar', 'Duplicate');
  await expect(app.field('Name')).toHaveValue('North bar (2)');
  await expect(app.text('Not paired')).toBeVisible();
  expect(JSON.parse(await saveBackup(app)).bars).toMatchObject([
    { name: 'North bar (2)', moduleCount: 12 },
  ]);
});

test('the version label stands below the last of five bars', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 700 });
  await app.launch([1, 2, 3, 4, 5].map((n) => barWith([1], `bar${n}`, `Bar ${n}`)));
  const cards = app.button(/^Bar \d/);
  await expect(cards).toHaveCount(5);
  await expect(async () => {
    const bottoms = await cards.evaluateAll((all) =>
      all.map((card) => card.getBoundingClientRect().bottom),
    );
    expect((await app.text(/^Version/).boundingBox())!.y).toBeGreaterThan(Math.max(...bottoms));
  }).toPass({ timeout: 5000 });
});
