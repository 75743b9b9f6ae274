// Walks each tour once, with large text. At each stop the window changes under the open screen, as
// in a rotation: to the three smallest, and to one drawn from a seed.
// SWEEP_SEED draws other windows, and SWEEP_PICTURES names a folder for a screenshot of each.
import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { enlargeText } from './largeText';
import { layoutFaults } from './layoutFaults';
import { MAY_BE_CUT, TOURS } from './tours';
import { randomWindows, setWindow, SMALLEST_WINDOWS, USUAL_WINDOW, windowName } from './windows';

const SEED = Number(process.env.SWEEP_SEED ?? 1);
const PICTURES = process.env.SWEEP_PICTURES;
const RULES = {
  mayBeCut: MAY_BE_CUT,
  inView:
    /^(Power|Switch off|Bar is off|Save|Back|Close|Silence)$|^(Alert history|Show module \d+)\./,
};

// Sheets then reach their place at once.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function accessibilityFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A toast may be caught while it fades, and the manual has tests of its own.
    .exclude('[data-testid=toast]')
    .exclude('iframe')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

async function faultsIn(page, window) {
  await setWindow(page, window);
  if ((await layoutFaults(page, RULES)).length === 0) return [];
  // On a busy computer, a layout in several steps can look finished too early.
  await page.waitForTimeout(600);
  return layoutFaults(page, RULES);
}

Object.entries(TOURS).forEach(([tour, walk], index) => {
  test(`every screen of "${tour}" can be read and reached in every window`, async ({
    app,
    page,
  }) => {
    test.slow();
    const nextWindow = randomWindows(SEED * 100 + index);
    await enlargeText(page);
    await page.clock.install();

    await walk(app, async (stop, proof) => {
      const shown = app.text(proof).first();
      // Skips the waits for scans, folds and timeouts.
      for (let skips = 0; skips < 80 && !(await shown.isVisible()); skips++)
        await page.clock.runFor(250);
      await expect(shown).toBeVisible();

      for (const window of [...SMALLEST_WINDOWS, nextWindow(), USUAL_WINDOW]) {
        const name = `${stop}-${windowName(window)}`;
        expect.soft(await faultsIn(page, window), name).toEqual([]);
        if (PICTURES) await page.screenshot({ path: `${PICTURES}/${name}.png` });
      }
      expect.soft(await accessibilityFaults(page), stop).toEqual([]);
    });
  });
});
