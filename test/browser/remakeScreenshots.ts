// Remakes the README's pictures from the exported app.
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { chromiumOptions } from '../support/chromium';
import { serveExportedApp } from '../support/exportedApp';
import { Operator } from '../support/operator';
import { TOURS } from './tours';

const UPRIGHT = { width: 390, height: 844 };
const WANTED = {
  control: UPRIGHT,
  'module-missing': UPRIGHT,
  'all-rows': UPRIGHT,
  'link-check': UPRIGHT,
  pattern: { width: 844, height: 390 },
};

async function remakeScreenshots() {
  const site = await serveExportedApp();
  const browser = await chromium.launch(chromiumOptions);
  const page = await browser.newPage({
    viewport: UPRIGHT,
    deviceScaleFactor: 2,
  });
  const app = new Operator(page, site.url);
  for (const walk of [TOURS.working, TOURS.faults]) {
    await walk(app, async (name, proof) => {
      await app.text(proof).first().waitFor();
      if (!WANTED[name]) return;
      await page.setViewportSize(WANTED[name]);
      await page.mouse.move(0, 0);
      await page.waitForTimeout(500);
      await page.screenshot({
        path: join(__dirname, `../../docs/screenshots/${name}.png`),
        style: '[data-testid=simulator-handle] { visibility: hidden }',
      });
      await page.setViewportSize(UPRIGHT);
    });
  }
  await browser.close();
  site.stop();
}

void remakeScreenshots();
