import type { Page } from '@playwright/test';

import { layoutFaults } from './layoutFaults';

const PINNED = /^(Power|Reconnect|Alert history.*)$/;

/** Returns whether the list has more below. */
async function scrollToPage(list: Element, pageNumber: number) {
  list.scrollTop = pageNumber * list.clientHeight;
  for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  return list.scrollTop + list.clientHeight < list.scrollHeight - 1;
}

/** The list mounts only the tiles near its view, so this looks for faults on each page of it. */
export async function surveyControl(page: Page, mayBeCut?: RegExp) {
  const [faults, tiles] = [new Set<string>(), new Set<string>()];
  for (let pageNumber = 0, more = true; more; pageNumber++) {
    more = await page.getByTestId('module-list').evaluate(scrollToPage, pageNumber);
    for (const fault of await layoutFaults(page, { inView: PINNED, mayBeCut })) faults.add(fault);
    const mounted = await page
      .getByTestId(/^tile-/)
      .evaluateAll((all) => all.map((tile) => tile.dataset.testid!));
    for (const tile of mounted) tiles.add(tile);
  }
  return { faults: [...faults], tileCount: tiles.size };
}
