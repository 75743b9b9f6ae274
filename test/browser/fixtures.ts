import { test as base, expect } from '@playwright/test';

import { Operator } from '../support/operator';

export { expect };

/** Every test also fails on a console error or warning, and on a request to another host. */
export const test = base.extend<{ app: Operator }>({
  app: async ({ page }, provide) => {
    const url = process.env.APP_URL!;
    const complaints: string[] = [];
    page.on('console', (message) => {
      // React logs each error that it catches, also one that a test has caused on purpose.
      if (message.text().startsWith('Error: sabotaged')) return;
      // Paper animates on a phone's native driver, and says so once in a browser.
      if (message.text().startsWith('Animated: `useNativeDriver` is not supported')) return;
      // Chromium asks for the favicon again on each screen, also when it is offline.
      if (message.location().url.endsWith('/favicon.ico')) return;
      if (['error', 'warning'].includes(message.type()))
        complaints.push(`${message.text()} (${message.location().url})`);
    });
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('request', (request) => {
      if (!request.url().startsWith(url)) complaints.push(`Request to ${request.url()}`);
    });
    await provide(new Operator(page, url));
    expect(complaints).toEqual([]);
  },
});

/** Stops the page's time, which `page.clock.install()` must have taken over before the launch. */
export async function stopTime({ page }: Operator) {
  // Pausing jumps ahead, and a long jump would look like a frozen phone.
  await expect(async () =>
    page.clock.pauseAt((await page.evaluate(() => Date.now())) + 150),
  ).toPass();
}
