// Remakes the README's pictures from the exported app.
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { chromiumOptions } from '../support/chromium';
import { serveExportedApp } from '../support/exportedApp';
import { Operator } from '../support/operator';
import { TOURS } from './tours';

const WANTED = ['bar-list', 'control', 'module-missing', 'module'];

async function remakeScreenshots() {
  const site = await serveExportedApp();
  const browser = await chromium.launch(chromiumOptions);
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
  });
  const app = new Operator(page, site.url);
  for (const walk of [TOURS.working, TOURS.faults]) {
    await walk(app, async (name, proof) => {
      await app.text(proof).first().waitFor();
      if (!WANTED.includes(name)) return;
      await page.mouse.move(0, 0);
      await page.waitForTimeout(500);
      await page.screenshot({
        path: join(__dirname, `../../docs/screenshots/${name}.png`),
        style: '[data-testid=simulator-handle] { visibility: hidden }',
      });
    });
  }
  await browser.close();
  site.stop();
}

void remakeScreenshots();
