import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { enlargeText } from './largeText';
import { TOURS } from './tours';

const WINDOWS = [
  { width: 360, height: 640, largeText: true },
  { width: 390, height: 844, largeText: false },
  { width: 1024, height: 700, largeText: false },
];

function layoutFaults() {
  const controls = document.querySelectorAll<HTMLElement>(
    'button, input, select, [role=switch], [role=slider]',
  );
  const small = [...controls]
    .filter(
      (each) => each.checkVisibility() && !each.closest('[inert], [data-testid=simulator-handle]'),
    )
    .filter((each) => each.offsetWidth < 48 || each.offsetHeight < 48)
    .map((each) => `Under 48 dp: ${each.ariaLabel ?? each.textContent}`);
  const sideways = [...document.querySelectorAll('*')]
    .filter(
      (each) =>
        each === document.documentElement || /auto|scroll/.test(getComputedStyle(each).overflowX),
    )
    .filter((each) => each.scrollWidth > each.clientWidth)
    .map((each) => `Scrolls sideways: ${each.textContent?.slice(0, 40)}`);
  const cutOff = [...document.querySelectorAll('input[inputmode=numeric]')]
    .filter((each) => each.scrollWidth > each.clientWidth + 1)
    .map((each) => `Number cut off: ${each.ariaLabel}`);
  return [...small, ...sideways, ...cutOff];
}

for (const { largeText, ...viewport } of WINDOWS) {
  for (const [tour, walk] of Object.entries(TOURS)) {
    test(`every screen of "${tour}" holds the floor at ${viewport.width}×${viewport.height}${largeText ? ' with large text' : ''}`, async ({
      app,
      page,
    }) => {
      test.slow();
      await page.setViewportSize(viewport);
      if (largeText) await enlargeText(page);
      await walk(app, async (name, proof) => {
        await expect(app.text(proof).first()).toBeVisible({ timeout: 15_000 });
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          // A toast may be caught while it fades, and the manual has tests of its own.
          .exclude('[data-testid=toast]')
          .exclude('iframe')
          .analyze();
        const serious = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(
            ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
          );
        expect.soft([...serious, ...(await page.evaluate(layoutFaults))], name).toEqual([]);
      });
    });
  }
}
