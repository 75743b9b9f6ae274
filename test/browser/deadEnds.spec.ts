import { northBar } from '../support/operator';
import { barWith } from '../support/sampleConfigs';
import { expect, test } from './fixtures';

for (const [path, title] of [
  ['/nowhere', 'Nothing here'],
  ['/_sitemap', 'Nothing here'],
  ['/control?barId=gone', 'This bar no longer exists'],
  ['/module?barId=north&moduleId=gone', 'This module no longer exists'],
]) {
  test(`${path} says "${title}" and leads to the bars`, async ({ app }) => {
    await app.launch([northBar()], path);
    await expect(app.text(title)).toBeVisible();
    await app.tap('Go to your bars');
    await expect(app.button(/^North bar/)).toBeVisible();
  });
}

test('an unexpected error keeps the link, Switch off and a way on', async ({ app }) => {
  await app.connect();
  await app.powerOn();
  await app.crashControl();
  await app.tap('Switch off');
  await expect(app.button('Bar is off')).toBeVisible();
  await app.tap('Start again');
  await expect(app.text('Connected')).toBeVisible();
});

test('a failed read is not shown as an empty list', async ({ app, page }) => {
  await app.launch([northBar()]);
  const mend = await app.sabotage('Storage.prototype.getItem');
  await page.reload();
  await expect(app.text('Could not read your bars')).toBeVisible();
  await mend();
  await app.tap('Try again');
  await expect(app.button(/^North bar/)).toBeVisible();
});

test('a failed write says so, and loses nothing that was typed', async ({ app }) => {
  await app.launch([], '/new-bar');
  await app.field('Name').fill('North bar');
  const mend = await app.sabotage('Storage.prototype.setItem');
  await app.tap('Save');
  await expect(app.part('toast')).toContainText('Could not save');
  await mend();
  await app.tap('Save');
  await expect(app.button(/^North bar/)).toHaveCount(1);
});

test('a damaged bar cannot be opened and can be deleted, and the others work', async ({ app }) => {
  await app.launch([northBar(), barWith([1], 'old', 'Old bar')], '/', (stored) =>
    stored.set('tasselhand:modules:old', '{'),
  );
  await expect(app.text('Damaged')).toBeVisible();
  await expect(app.button(/^Old bar/)).toHaveCount(0);
  await app.tap('Delete bar', 'Delete', /^North bar/);
  await expect(app.switch('Power')).toBeEnabled();
  expect(Object.keys(await app.stored()).filter((key) => key.endsWith(':old'))).toEqual([]);
});
