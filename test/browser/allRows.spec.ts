import { setInitialHeight } from '@/domain/edits';

import { northBar } from '../support/operator';
import { expect, test } from './fixtures';

const rowsOff = async (app) =>
  Object.entries(await app.held()).flatMap(([key, value]) =>
    key.startsWith('EN;') && value === '0' ? Number(key.slice(3)) : [],
  );

test('eight taps raise twelve cylinders by 30 mm, and each keeps its trim', async ({ app }) => {
  await app.connect(setInitialHeight('north-m3', 'tire', 345)(northBar(12)));
  await expect(app.switch('Module 12 enabled')).toBeInViewport({ ratio: 1 });
  await app.tap('All rows', ...Array(6).fill('Raise all cylinders'));
  await expect(app.part('all-cylinders')).toHaveText('330–375 mm');
  await app.tap('Close');
  await expect
    .poll(() => app.held())
    .toMatchObject({ 'H0;1': '330', 'H0;3': '375', 'H0;12': '330' });
});

test('a pattern is typed, shifted, turned with one tap and kept, as is Both', async ({
  app,
  page,
}) => {
  await app.connect(northBar(12));
  await expect(app.button(/^Next pass/)).toHaveCount(0);
  await app.switch('Both').click();
  await app.tap('All rows', '6:2');
  await expect.poll(() => rowsOff(app)).toEqual([7, 8]);
  await app.type('Other pattern', '3');
  await expect(app.text(/needs a male block/)).toBeVisible();
  await app.type('Other pattern', '3-2');
  await app.tap('Shift left', 'Close');
  await expect.poll(() => rowsOff(app)).toEqual([3, 4, 8, 9]);
  await expect(app.part('tile-3')).toContainText('Male');

  await app.fault({ nakReason: 'jammed', onlyCommands: 'EN;6;0' });
  await app.button('Next pass right').dblclick();
  await expect(app.part('status')).toContainText(/male row 6/i);
  await expect(app.switch('Module 6 enabled')).toBeChecked();
  await app.fault({ nakReason: null });
  await app.tap('Apply pattern');
  await expect.poll(() => rowsOff(app)).toEqual([1, 2, 6, 7, 11, 12]);

  await page.reload();
  await expect(app.switch('Both')).toBeChecked();
  await app.tap('Next pass right');
  await expect.poll(() => rowsOff(app)).toEqual([3, 4, 8, 9]);
});
