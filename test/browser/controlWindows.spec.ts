import { changeBar, inTurn } from '@/domain/edits';
import { choosePattern } from '@/domain/pattern';

import { northBar } from '../support/operator';
import { surveyControl } from './controlSurvey';
import { expect, test } from './fixtures';
import { enlargeText } from './largeText';
import { randomWindows, setWindow, SMALLEST_WINDOWS, windowName } from './windows';

/** The header's names, and the status row's advice, which a tap shows whole. */
const MAY_BE_CUT = /^North bar$|^BAR-|reporting|^Stop and check/;
const widestValues = inTurn(
  choosePattern([4, 1, 6, 1]),
  changeBar({ cutHeightMm: 2000, tearHeightMm: 2200 }),
);

const nextWindow = randomWindows(11);
const drawn = (length: number) => Array.from({ length }, nextWindow);
const BESIDE_NAVIGATION_BAR = { width: 640, height: 360, insets: { top: 24, right: 48 } };
const SWEEP = [
  { moduleCount: 24, windows: [...SMALLEST_WINDOWS, ...drawn(5)] },
  { moduleCount: 7, windows: [BESIDE_NAVIGATION_BAR, ...drawn(7)] },
];

for (const { moduleCount, windows } of SWEEP) {
  test(`with ${moduleCount} modules and large text, no window cuts or hides a control`, async ({
    app,
    page,
  }) => {
    await enlargeText(page);
    await app.connect(widestValues(northBar(moduleCount)));
    await app.switch('Module 1 enabled').click();
    await app.powerOn();
    for (const window of windows) {
      await setWindow(page, window);
      expect
        .soft(await surveyControl(page, MAY_BE_CUT), windowName(window))
        .toEqual({ faults: [], tileCount: moduleCount });
    }
  });
}

test('when Lost, every window shows Reconnect, the status and Power', async ({ app, page }) => {
  await app.connect(northBar(24));
  await app.fault({ refuseToConnect: true, stopPong: true });
  await app.button('Reconnect').waitFor();
  for (const window of [...SMALLEST_WINDOWS, ...drawn(6)]) {
    await setWindow(page, window);
    for (const pinned of [app.button('Reconnect'), app.part('status'), app.switch('Power')])
      await expect(pinned, windowName(window)).toBeInViewport({ ratio: 0.99 });
  }
});

test('rotation keeps a half-typed height, the place in the list and an open sheet', async ({
  app,
  page,
}) => {
  const turnTo = (width, height) => setWindow(page, { width, height });
  await app.connect(northBar(24));
  await turnTo(360, 640);
  await app.fault({ silentAddresses: [17] });
  await expect(app.part('status')).toContainText('Module 17');
  await expect(app.part('tile-17')).not.toBeInViewport();
  await app.part('status').click();
  await expect(app.part('tile-17')).toBeInViewport({ ratio: 1 });

  await app.tap('Module 17 details', 'Back');
  await expect(app.part('tile-17')).toBeInViewport({ ratio: 1 });

  await app.field('Cutting height').fill('95');
  await turnTo(844, 390);
  await expect(app.switch('Power')).toBeInViewport({ ratio: 1 });
  await expect(app.part('tile-17')).toBeInViewport({ ratio: 1 });
  await expect(app.field('Cutting height')).toBeFocused();
  await turnTo(360, 380);
  await expect(app.part('module-list').getByLabel('Cutting height', { exact: true })).toBeFocused();
  await page.keyboard.type('0');
  expect(await app.received()).toEqual([]);
  // A phone's tap does not blur the field first, and neither does this.
  await app.switch('Power').dispatchEvent('click');
  await expect(app.switch('Power')).toBeChecked();
  const received = await app.received();
  expect([received.includes('SET;FH;C;950'), received.at(-1)]).toEqual([true, 'SET;PWR;ALL;1']);

  await app.tap('All rows');
  await app.field('Other pattern').fill('8:');
  await turnTo(1024, 768);
  await expect(app.field('Other pattern')).toHaveValue('8:');
  await expect(app.button('Raise all cylinders')).toBeInViewport({ ratio: 1 });
});

test('turning a phone upright keeps the end of the list in view', async ({ app, page }) => {
  await app.connect(northBar(24));
  await setWindow(page, { width: 844, height: 390 });
  await app.part('tile-1').hover();
  await page.mouse.wheel(0, 2000);
  await expect(app.part('tile-24')).toBeInViewport({ ratio: 1 });
  await setWindow(page, { width: 390, height: 844 });
  await expect(app.part('tile-24')).toBeInViewport({ ratio: 1 });
});
