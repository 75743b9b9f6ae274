import type { Page } from '@playwright/test';

// A browser has no font scale. This plays a phone's: each text grows by 130 %, or by its own
// maxFontSizeMultiplier if that is less.
const GROW_TEXT = `
  const grown = new WeakSet();
  function limitOf(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (let up = 0; fiber && up < 7; up++, fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('#root [dir=auto], #root [dir=auto] span, #root input, #root select')) {
      if (grown.has(element)) continue;
      grown.add(element);
      const scale = Math.min(1.3, limitOf(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = parseFloat(fontSize) * scale + 'px';
      if (lineHeight !== 'normal') element.style.lineHeight = parseFloat(lineHeight) * scale + 'px';
    }
  }).observe(document, { childList: true, subtree: true });
`;

export const enlargeText = (page: Page) => page.addInitScript(GROW_TEXT);
