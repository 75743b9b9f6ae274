import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { manualHtml } from '@/manual';
import { colors } from '@/components/ui/palette';
import { LEVEL_LABELS, LEVELS, PROFILE_FIELDS, PURPOSES } from '@/domain/choices';
import { DEFAULT_BAR, DEFAULT_MODULE, DEFAULT_PROFILES, DEFAULT_TIMINGS } from '@/domain/defaults';
import { formatAmount, formatRange, LIMITS } from '@/domain/limits';

const searchField = (page: Page) => page.getByLabel('Search the manual');
const count = (page: Page) => page.getByRole('status');
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const panel = (page: Page, title: string) =>
  page.getByRole('article').filter({ has: heading(page, title) });
const fact = (page: Page, title: string, name: string) =>
  panel(page, title).locator(`dt:text-is("${name}") + dd`);
const currentMatch = (page: Page) => page.locator('mark.current');
const currentText = async (page: Page) =>
  (await currentMatch(page).allTextContents()).join('').replace(/\s+/g, ' ');
const chapterText = async (page: Page) =>
  (await page.locator('section').allInnerTexts()).join('\n');
const occurrences = async (page: Page, text: string) =>
  (await chapterText(page)).toLowerCase().split(text).length - 1;

test.use({ viewport: { width: 360, height: 640 } });

test.beforeEach(({ page }) => page.setContent(manualHtml(colors)));

test.describe('search', () => {
  test('marks and counts every match', async ({ page }) => {
    const total = await occurrences(page, 'bluetooth');
    await searchField(page).fill('bluetooth');
    await expect(count(page)).toHaveText(`1 of ${total}`);
    await expect(page.locator('mark')).toHaveText(Array(total).fill('Bluetooth'));
  });

  const typings = [
    ['case', 'EMERGENCY Stop', 'emergency stop'],
    ['accents', 'émergençy sto\u0308p', 'emergency stop'],
    ['extra spaces', '  emergency    stop ', 'emergency stop'],
    ['bold text and line breaks', 'own stop. Know', 'own stop. Know'],
    ['the kind of apostrophe', "day's work", 'day’s work'],
    ['the kind of quotes', '"Damaged"', 'Damaged'],
    [
      'the kind of dash',
      formatRange(LIMITS.cutHeightMm).replace('–', '-'),
      formatRange(LIMITS.cutHeightMm),
    ],
    ['the kind of space', 'every 5 s', 'every 5 s'],
  ] as const;
  for (const [difference, typed, found] of typings) {
    test(`ignores ${difference}`, async ({ page }) => {
      await searchField(page).fill(typed);
      expect(await currentText(page)).toBe(found);
    });
  }

  test('counts a phrase across bold text once', async ({ page }) => {
    await searchField(page).fill('danger, use the machine');
    await expect(count(page)).toHaveText('1 of 1');
    await expect(currentMatch(page)).toHaveCount(2);
  });

  test('steps with the keys and with Enter, and wraps at both ends', async ({ page }) => {
    const total = await occurrences(page, 'bluetooth');
    await searchField(page).fill('bluetooth');
    await button(page, 'Next match').click();
    await expect(count(page)).toHaveText(`2 of ${total}`);
    await searchField(page).press('Enter');
    await expect(count(page)).toHaveText(`3 of ${total}`);
    await searchField(page).press('Shift+Enter');
    await button(page, 'Previous match').click({ clickCount: 2 });
    await expect(count(page)).toHaveText(`${total} of ${total}`);
    await button(page, 'Next match').click();
    await expect(count(page)).toHaveText(`1 of ${total}`);
  });

  test('shows each match below the search bar, the best section first', async ({ page }) => {
    await searchField(page).pressSequentially('location');
    await expect(page.locator('h3:has(mark.current)')).toHaveText('“Location is off”');
    const total = await page.locator('mark').count();
    expect(total).toBeGreaterThan(2);
    for (let shown = 1; shown <= total; shown++) {
      await expect(count(page)).toHaveText(`${shown} of ${total}`);
      await expect(currentMatch(page)).toBeInViewport({ ratio: 1 });
      const bar = (await page.getByRole('search').boundingBox())!;
      expect(bar.y).toBe(0);
      expect((await currentMatch(page).boundingBox())!.y).toBeGreaterThan(bar.height);
      await page.keyboard.press('Enter');
    }
  });

  test('finds an alert by its title or its advice, whatever its numbers', async ({ page }) => {
    for (const text of ['Modules 7 and 19 are missing', 'Stop and check the cables of 7 and 19']) {
      await searchField(page).fill(text);
      await expect(panel(page, 'Module 2 is missing').locator('mark.current')).toBeInViewport();
    }
  });

  for (const text of ['combine harvester', '</script>', '.*\\']) {
    test(`says that ${text} has no matches, and goes on working`, async ({ page }) => {
      await searchField(page).fill('bar');
      await searchField(page).fill(text);
      await searchField(page).press('Enter');
      await expect(count(page)).toHaveText('No matches');
      await expect(page.locator('mark')).toHaveCount(0);
      await expect(button(page, 'Next match')).toBeDisabled();
      await expect(button(page, 'Previous match')).toBeDisabled();
      await searchField(page).fill('privacy');
      expect(await currentText(page)).toBe('Privacy');
    });
  }

  test('takes spaces alone for an empty search', async ({ page }) => {
    await searchField(page).fill('bar');
    await searchField(page).fill('   ');
    await expect(count(page)).toBeEmpty();
    await expect(page.locator('mark')).toHaveCount(0);
  });

  test('leaves the text as it was', async ({ page }) => {
    const before = await chapterText(page);
    await searchField(page).pressSequentially('e the');
    expect(await chapterText(page)).toBe(before);
    await button(page, 'Clear search').click();
    await expect(searchField(page)).toHaveValue('');
    await expect(page.locator('mark')).toHaveCount(0);
    expect(await chapterText(page)).toBe(before);
  });
});

test.describe('content', () => {
  test('the contents start with safety, and lead to each chapter and back', async ({ page }) => {
    const titles = await page.locator('section h2').allTextContents();
    expect(titles[0]).toBe('Safety first');
    for (const title of titles) {
      await expect(button(page, 'Contents')).toBeHidden();
      await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
      await expect(heading(page, title)).toBeFocused();
      await expect(heading(page, title)).toBeInViewport();
      const bar = (await page.getByRole('search').boundingBox())!;
      expect((await heading(page, title).boundingBox())!.y).toBeGreaterThan(bar.height);
      await button(page, 'Contents').click();
      await expect(heading(page, 'Contents')).toBeInViewport();
    }
    expect(page.url()).toBe('about:blank');
  });

  test('gives the range of every number', async ({ page }) => {
    for (const limit of Object.values(LIMITS)) {
      await expect(fact(page, limit.label, 'Range')).toHaveText(formatRange(limit));
    }
  });

  test('gives every default', async ({ page }) => {
    const defaults = { ...DEFAULT_BAR, ...DEFAULT_MODULE, ...DEFAULT_TIMINGS };
    for (const [field, value] of Object.entries(defaults)) {
      if (typeof value !== 'number') continue;
      const { label, unit } = LIMITS[field];
      await expect(fact(page, label, 'Default')).toHaveText(formatAmount(value, unit));
    }
    for (const field of PROFILE_FIELDS) {
      const { label, unit } = LIMITS[field];
      for (const level of LEVELS) {
        await expect(fact(page, label, `${LEVEL_LABELS[level]} default`)).toHaveText(
          formatAmount(DEFAULT_PROFILES[level][field], unit),
        );
      }
    }
  });

  test('says what each tuned value is for', async ({ page }) => {
    const text = await chapterText(page);
    for (const purpose of Object.values(PURPOSES)) expect(text).toContain(purpose);
  });
});

test.describe('isolation', () => {
  test('works in a sandboxed frame, in Barlow, with no request and no error', async ({ page }) => {
    const noise: string[] = [];
    page.on('request', (request) => noise.push(request.url()));
    page.on('console', (message) => noise.push(message.text()));
    page.on('pageerror', (error) => noise.push(error.message));
    await page.goto('about:blank');
    await page.setContent('<iframe sandbox="allow-scripts" width="340" height="600"></iframe>');
    const frame = page.locator('iframe');
    await frame.evaluate(
      (element, html) => element.setAttribute('srcdoc', html),
      manualHtml(colors),
    );
    const manual = frame.contentFrame();
    await manual.getByRole('button', { name: /^Privacy/ }).click();
    await expect(manual.getByRole('heading', { name: 'Privacy' })).toBeInViewport();
    await manual.getByLabel('Search the manual').fill('emergency stop');
    await expect(manual.getByRole('status')).toHaveText('1 of 1');
    const fonts = await manual
      .locator('body')
      .evaluate(async () =>
        [...(await document.fonts.ready)].map(
          (font) => `${font.family} ${font.weight} ${font.status}`,
        ),
      );
    expect(fonts).toEqual(['Barlow 500 loaded', 'Barlow 700 loaded']);
    expect(noise).toEqual([]);
  });

  test('holds nothing that could navigate or load', async ({ page }) => {
    await expect(page.locator('a, form, [href], [src]')).toHaveCount(0);
  });

  test('has a policy that refuses any fetch', async ({ page }) => {
    await expect(page.evaluate(() => fetch('data:,text'))).rejects.toThrow('Failed to fetch');
  });
});

for (const viewport of [
  { width: 360, height: 640 },
  { width: 1024, height: 700 },
]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    test('has no axe violation, with or without matches', async ({ page }) => {
      for (const text of ['', 'running']) {
        await searchField(page).fill(text);
        expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
      }
    });

    test('keeps a readable width and never scrolls sideways', async ({ page }) => {
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width);
      expect((await page.getByRole('main').boundingBox())!.width).toBeLessThanOrEqual(720);
    });

    test('has large targets and large text', async ({ page }) => {
      await searchField(page).fill('privacy');
      await expect(button(page, 'Contents')).toBeVisible();
      for (const target of await page.locator('button, input').all()) {
        const { width, height } = (await target.boundingBox())!;
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
      }
      const sizes = await page
        .locator('p, li, dt, dd, figcaption')
        .evaluateAll((all) => all.map((text) => parseFloat(getComputedStyle(text).fontSize)));
      expect(Math.min(...sizes)).toBeGreaterThanOrEqual(17);
    });
  });
}
