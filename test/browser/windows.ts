import type { CDPSession, Page } from '@playwright/test';

import { seededRandom } from '../support/random';

type Insets = { top?: number; right?: number; bottom?: number; left?: number };
export type AppWindow = { width: number; height: number; insets?: Insets };

export const USUAL_WINDOW = { width: 390, height: 844 };
/** The least that the app is made for: upright, sideways, and half of a split screen. */
export const SMALLEST_WINDOWS = [
  { width: 320, height: 568 },
  { width: 640, height: 340 },
  { width: 360, height: 380 },
];
export const LARGEST_WINDOW = { width: 1366, height: 1024 };

/** Draws windows between the smallest and the largest, mostly small. Some have a notch and a home bar. */
export function randomWindows(seed: number): () => AppWindow {
  const random = seededRandom(seed);
  const between = (least: number, most: number) =>
    Math.round(least + random() ** 3 * (most - least));
  return () => {
    const smallest = SMALLEST_WINDOWS[Math.floor(random() * SMALLEST_WINDOWS.length)];
    const width = between(smallest.width, LARGEST_WINDOW.width);
    const height = between(smallest.height, LARGEST_WINDOW.height);
    if (random() < 0.5) return { width, height };
    return width > height
      ? { width: width + 94, height: height + 21, insets: { left: 47, right: 47, bottom: 21 } }
      : { width, height: height + 81, insets: { top: 47, bottom: 34 } };
  };
}

export const windowName = ({ width, height, insets }: AppWindow) =>
  `${width}x${height}${insets ? '-insets' : ''}`;

// The insets last only as long as the session that set them.
const devtools = new WeakMap<Page, CDPSession>();

/** Gives the app this window, and waits until nothing moves. The page's clock must be running. */
export async function setWindow(page: Page, { width, height, insets }: AppWindow) {
  if (!devtools.has(page)) devtools.set(page, await page.context().newCDPSession(page));
  await devtools.get(page)!.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
  });
  await page.setViewportSize({ width, height });
  await page.evaluate(untilStill);
}

async function untilStill() {
  let before = '';
  for (let stillFor = 0, frames = 0; stillFor < 3 && frames < 120; frames++) {
    await new Promise(requestAnimationFrame);
    const boxes = [...document.querySelectorAll('button, input')].map((each) =>
      each.getBoundingClientRect(),
    );
    // The safe-area library learns of new insets at the end of a CSS transition.
    const insetsMoving = [...document.body.children].some((each) => each.getAnimations().length);
    const now = JSON.stringify(boxes);
    stillFor = now === before && !insetsMoving ? stillFor + 1 : 0;
    before = now;
  }
}
