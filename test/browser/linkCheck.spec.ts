import { readFile } from 'node:fs/promises';

import { changeBar } from '@/domain/edits';

import { northBar } from '../support/operator';
import { barWith, upTo } from '../support/sampleConfigs';
import { expect, test } from './fixtures';

test('a failed Connect leads to Link check, its report, and back to Retry', async ({
  app,
  page,
}) => {
  await app.launch([northBar()]);
  await app.fault({ unknownWords: true });
  await app.tap(/^North bar/);
  await expect(app.text(/words that the app does not know\. Open Link check/)).toBeVisible();
  await app.tap('Link check');
  await expect(app.part('diagnosis')).toContainText(/Serial serviceOK.*Bar’s answerFailed/);
  await expect(app.part('traffic')).toContainText('Unread');

  const downloading = page.waitForEvent('download');
  await app.tap('Share report');
  const report = await readFile(await (await downloading).path(), 'utf8');
  expect(report).toMatch(/^App version: \d+\.\d+\.\d+$/m);
  expect(report).toContain('Bar  Unread');

  await app.fault({ unknownWords: false });
  await app.tap('Back', 'Retry');
  await expect(app.switch('Power')).toBeVisible();
});

test("Link check follows the traffic, folds STAT away and keeps the bar's text as text", async ({
  app,
  page,
}) => {
  const hear = (line: string) => page.evaluate((text) => standIn.frames.emit(text), line);
  const traffic = app.part('traffic');
  await app.connect();
  await app.tap('Menu', 'Link check');
  await expect(app.text('The link works')).toBeVisible();
  await expect(app.part('fact-Heard')).toContainText('1–8');
  await expect(traffic).not.toContainText('STAT;');
  await app.switch('Show STAT lines').click();
  await expect(traffic).toContainText('STAT;8;1;');
  expect(await app.received()).toEqual([]);

  const markup = '<img src=x onerror=alert(1)><b>boot</b>';
  await app.switch('Hold the list still').click();
  await hear(markup);
  await expect(app.part('fact-Unread lines')).toContainText(markup);
  await expect(traffic).not.toContainText(markup);
  await app.switch('Hold the list still').click();
  await expect(traffic).toContainText(`${markup}Unread`);
});

test('a bridge that advertises nothing is reached through Show all devices', async ({
  app,
  page,
}) => {
  await page.clock.install();
  const spare = changeBar({ name: 'Spare' })(barWith(upTo(4), 'spare'));
  await app.launch([northBar(), spare]);
  await app.fault({ locationOff: true, outOfRange: true });
  await app.tap(/^Spare/);
  await expect(app.text('Location is off')).toBeVisible();
  await app.fault({ locationOff: false });
  await expect(app.text('Looking for bars…')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(app.text('No bar found')).toBeVisible();

  await app.fault({ outOfRange: false });
  await page.evaluate(() => standIn.putInReach(['twin', 'unadvertised']));
  await app.tap('Show all devices');
  for (const text of [
    'ID ends in A2:01',
    'ID ends in 9C:5E',
    'Paired with North bar',
    'Connecting switches the bar off and gives it this phone’s settings.',
  ])
    await expect(app.text(text)).toBeVisible();
  await app.button('Connect').last().click();
  await expect(app.switch('Power')).toBeVisible();
  await expect.poll(async () => JSON.stringify(await app.stored())).toContain('BT05');
});
