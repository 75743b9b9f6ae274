import type { Page } from '@playwright/test';

// A browser has no font scale. This plays a phone's largest: each text grows to 200 %, or to its
// own maxFontSizeMultiplier if that is less.
const GROW_TEXT = `
  const TEXTS = '#root [dir=auto], #root [dir=auto] span, #root input';
  const rules = new CSSStyleSheet();
  rules.replaceSync('[data-grown] { font-size: var(--size) !important; line-height: var(--line) !important }');
  document.adoptedStyleSheets.push(rules);

  function limitOf(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (let up = 0; fiber && up < 7; up++, fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }
  new MutationObserver((changes) => {
    for (const { type, target } of changes) if (type === 'attributes') delete target.dataset.grown;
    const fresh = [...document.querySelectorAll(TEXTS)].filter((each) => !each.dataset.grown);
    const sizes = fresh.map((each) => [getComputedStyle(each).fontSize, getComputedStyle(each).lineHeight]);
    fresh.forEach((element, index) => {
      const scale = Math.min(2, limitOf(element));
      const [size, line] = sizes[index].map((px) => (px === 'normal' ? px : parseFloat(px) * scale + 'px'));
      element.style.setProperty('--size', size);
      element.style.setProperty('--line', line);
      element.dataset.grown = 'yes';
    });
  }).observe(document, { childList: true, subtree: true, attributeFilter: ['class'] });
`;

/** Call it before the launch. */
export const enlargeText = (page: Page) => page.addInitScript(GROW_TEXT);
