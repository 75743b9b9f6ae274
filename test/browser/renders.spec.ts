import { northBar } from '../support/operator';
import { expect, stopTime, test } from './fixtures';

// React tells this hook of every commit. It notes where each component that rendered stands: in a
// tile, in the drawing, among its plants and numbers, or elsewhere.
const NOTE_RENDERS = `
  globalThis.rendered = [];
  function placeOf(fiber) {
    let host = fiber;
    while (host && !(host.stateNode instanceof Element)) host = host.child;
    if (!host) return placeOf(fiber.return.return);
    if (host.stateNode.closest('svg:first-child')) return 'crop';
    if (host.stateNode.closest('[aria-hidden]:has(> svg)')) return 'drawing';
    return host.stateNode.closest('[data-testid^=tile]')?.dataset.testid ?? 'elsewhere';
  }
  function visit(fiber) {
    const PERFORMED_WORK = 1;
    if (fiber.flags & PERFORMED_WORK) rendered.push(placeOf(fiber));
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visit(child);
  }
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_id, root) => visit(root.current),
  };
`;

test('a STAT renders only what it changes, and a stepper renders no module', async ({
  app,
  page,
}) => {
  await page.addInitScript(NOTE_RENDERS);
  await page.clock.install();
  await app.connect(northBar(24));
  await expect(app.part('status')).toContainText('all reporting');
  await stopTime(app);
  await page.clock.runFor(3000);

  async function rendersOf(action, ms) {
    await page.evaluate('rendered.length = 0');
    await action();
    await page.clock.runFor(ms);
    return page.evaluate('[...new Set(rendered)].sort()');
  }
  const hear = (frame) => () => page.evaluate((line) => standIn.frames.emit(line), frame);

  expect(await rendersOf(hear('STAT;3;1;300'), 5000)).toEqual([]);
  await app.fault({ silentAddresses: [3] });
  await page.clock.runFor(50);
  expect(await rendersOf(hear('STAT;3;1;415'), 1100)).toEqual(['drawing', 'tile-3']);
  const afterTap = await rendersOf(
    () => app.button('Raise cutting height').dispatchEvent('click'),
    500,
  );
  expect(afterTap).toEqual(['elsewhere']);
});
