import type { Page } from '@playwright/test';

type Options = {
  /** Text that may end in an ellipsis, such as a name that the user gave. */
  mayBeCut?: RegExp;
  /** The accessible names of controls that must show whole without any scrolling. */
  inView?: RegExp;
};

/** Lists the text that is cut and the controls that are small or out of reach, on the topmost layer. */
export function layoutFaults(page: Page, options: Options = {}): Promise<string[]> {
  return page.evaluate(findFaults, options);
}

// This runs in the page, so it can use nothing from outside itself.
function findFaults({ mayBeCut, inView }: Options) {
  const CONTROLS =
    'button, input, select, [role=button], [role=switch], [role=slider], [role=radio]';
  const SLACK = 1;
  const stage = document.querySelector('[data-testid=stage]')!;
  const layer = [...stage.querySelectorAll('[role=dialog]')].at(-1) ?? stage;
  const faults = new Set<string>();
  const shown = (selector: string) =>
    [...layer.querySelectorAll<HTMLElement>(selector)].filter(
      (each) => each.checkVisibility({ opacityProperty: true }) && !each.closest('[inert], svg'),
    );

  function ancestors(element: Element) {
    const found: Element[] = [];
    for (let up = element.parentElement; up; up = up.parentElement) found.push(up);
    return found;
  }
  const scrolls = (element: Element) => /auto|scroll/.test(getComputedStyle(element).overflowY);

  /** Whether one of the frames cuts the box. Above and below, a scrolling frame may be excused. */
  function isCut(box: DOMRect, frames: Element[], mayScroll: boolean, slackY = SLACK) {
    let excused = false;
    return frames.some((frame) => {
      const bounds = frame.matches(CONTROLS) || frame === stage;
      if (!bounds && getComputedStyle(frame).overflow === 'visible') return false;
      excused ||= mayScroll && scrolls(frame);
      const { left, right, top, bottom } = frame.getBoundingClientRect();
      if (box.left < left - SLACK || box.right > right + SLACK) return true;
      return !excused && (box.top < top - slackY || box.bottom > bottom + slackY);
    });
  }

  function splitsWord(element: Element) {
    const range = document.createRange();
    return [...element.childNodes].some(
      (node) =>
        node instanceof Text &&
        [...node.data.matchAll(/[\p{L}\d]{2,}/gu)].some(({ 0: word, index }) => {
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        }),
    );
  }

  for (const element of shown('[dir=auto]:not([aria-hidden])')) {
    const text = element.textContent.trim();
    // The status row's advice may be shortened, since a tap shows it whole.
    const isAdvice = element.matches('[data-testid=status] > :not(:first-child)');
    if (!text || isAdvice || mayBeCut?.test(text)) continue;
    const range = document.createRange();
    range.selectNodeContents(element);
    const box = range.getBoundingClientRect();
    const ellipsis =
      getComputedStyle(element).textOverflow === 'ellipsis' &&
      box.width > element.getBoundingClientRect().width + 0.1;
    // A font's box is a little taller than its letters.
    if (ellipsis || isCut(box, [element, ...ancestors(element)], true, 3))
      faults.add(`Text is cut: ${text}`);
    if (splitsWord(element)) faults.add(`A word is split: ${text}`);
  }

  for (const input of shown('input[inputmode=numeric]')) {
    if (input.scrollWidth > input.clientWidth + SLACK)
      faults.add(`Number is cut: ${input.ariaLabel}`);
    const unit = input.parentElement!.parentElement!.querySelector(
      '[data-testid=right-affix-adornment]',
    );
    const end =
      input.getBoundingClientRect().right - parseFloat(getComputedStyle(input).paddingRight);
    if (unit && end > unit.getBoundingClientRect().left)
      faults.add(`Number is under its unit: ${input.ariaLabel}`);
  }

  for (const view of shown('div'))
    if (/auto|scroll/.test(getComputedStyle(view).overflowX) && view.scrollWidth > view.clientWidth)
      faults.add(`Scrolls sideways: ${view.textContent.slice(0, 40)}`);

  /** Whether the control shows whole, with nothing on top of its middle. */
  function takesTap(control: Element) {
    const box = control.getBoundingClientRect();
    const hit = document
      .elementsFromPoint(box.x + box.width / 2, box.y + box.height / 2)
      .find((each) => stage.contains(each));
    return control.contains(hit ?? null) && !isCut(box, ancestors(control), box.height > 72);
  }

  function takesTapAfterScrolling(control: Element) {
    const scrollers = ancestors(control).filter(scrolls);
    const before = scrollers.map((each) => each.scrollTop);
    for (const scroller of scrollers) {
      const [box, frame] = [control, scroller].map((each) => each.getBoundingClientRect());
      scroller.scrollTop += box.y + box.height / 2 - (frame.y + frame.height / 2);
    }
    const reached = takesTap(control);
    scrollers.forEach((each, index) => (each.scrollTop = before[index]));
    return reached;
  }

  // A disabled control lets touches through. It must still be in reach once it is enabled.
  const solid = document.head.appendChild(document.createElement('style'));
  solid.textContent = `#root :is(${CONTROLS}) { pointer-events: auto !important }`;
  for (const control of shown(CONTROLS)) {
    const name = control.ariaLabel ?? control.textContent;
    if (control.offsetWidth < 48 || control.offsetHeight < 48) faults.add(`Under 48 dp: ${name}`);
    if (takesTap(control)) continue;
    if (inView?.test(name)) faults.add(`Out of view: ${name}`);
    else if (!takesTapAfterScrolling(control)) faults.add(`Out of reach: ${name}`);
  }
  solid.remove();
  return [...faults];
}
