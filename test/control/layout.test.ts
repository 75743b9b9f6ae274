import * as fc from 'fast-check';

import { HINT_HEIGHT, layOutControl, listScrolls } from '@/components/ControlScreen/controlLayout';
import {
  endOffset,
  offsetOfModule,
  offsetOfPlace,
  offsetAhead,
  rowsReached,
} from '@/components/ControlScreen/listPlace';

const belowHeader = (height) => height - (height < 480 ? 48 : 58);
const SEEDED = { seed: 11, numRuns: 3000 };
const between = (min, max) => fc.integer({ min, max });

const layoutIn = ({ width, height, across = 0, down = 0, textScale = 1 }, moduleCount) =>
  layOutControl(
    { width: width - across, height: belowHeader(height - down), textScale },
    moduleCount,
  );

/** `across` and `down` are the sums of the safe-area insets. */
const windowsOf = (width, height, across, down) =>
  fc.record({ width, height, across, down, textScale: fc.constantFrom(1, 1.3, 2) });
const windows = fc.oneof(
  windowsOf(between(320, 1366), between(568, 1366), fc.constant(0), between(0, 93)),
  windowsOf(between(640, 1366), between(340, 567), between(0, 96), between(0, 24)),
  windowsOf(between(360, 639), between(380, 567), fc.constant(0), between(0, 24)),
);

function tileInView(layout, offset, position) {
  const pitch = layout.tiles.height + layout.gap;
  const top = layout.list.tilesFrom + Math.floor((position - 1) / layout.tiles.columns) * pitch;
  const shown = layout.list.height - (listScrolls(layout) ? HINT_HEIGHT : 0);
  return top >= offset && top + pitch <= offset + shown;
}

test('in every window the pinned parts fit, and any tile can be brought into view whole', () => {
  fc.assert(
    fc.property(windows, between(1, 24), between(0, 23), (window, count, pick) => {
      const layout = layoutIn(window, count);
      const { gap, heightOf, pinned, sideWidth, sideHeight, tiles, list } = layout;
      const pinnedHeight = (part) => (pinned[part] ? heightOf[part] + gap : 0);
      const controls = pinnedHeight('heights') + pinnedHeight('mode') + heightOf.dock;
      const overview = heightOf.status + (pinned.drawing ? heightOf.drawing : 0) + 2 * gap;

      expect(overview + pinnedHeight('rowButtons') + list.height + (sideWidth ? 0 : controls)).toBe(
        belowHeader(window.height - window.down),
      );
      if (sideWidth) expect(controls + gap).toBeLessThanOrEqual(sideHeight);
      expect(layout.overviewWidth).toBeGreaterThanOrEqual(266);
      expect(tiles.width).toBeGreaterThanOrEqual(window.textScale > 1 ? 72 : 57);
      expect(tiles.height).toBeGreaterThanOrEqual(2 * 48);
      const position = (pick % count) + 1;
      expect(tileInView(layout, offsetOfModule(layout, position), position)).toBe(true);
    }),
    SEEDED,
  );
});

test('Control opens with just the rows that show, and scrolling draws at most two ahead', () => {
  fc.assert(
    fc.property(windows, between(1, 24), between(0, 23), (window, count, pick) => {
      const layout = layoutIn(window, count);
      const { list, tiles, gap } = layout;
      const row = Math.floor((pick % count) / tiles.columns);
      const top = list.tilesFrom + row * (tiles.height + gap);
      const shown = list.height - (listScrolls(layout) ? HINT_HEIGHT : 0);
      expect(row < rowsReached(layout, 0)).toBe(top < shown);

      const offset = (endOffset(layout) * pick) / 23;
      expect(row < rowsReached(layout, offset)).toBe(top < offset + shown);
      const ahead = rowsReached(layout, offsetAhead(layout, offset)) - rowsReached(layout, offset);
      expect([0, 1, 2]).toContain(ahead);
    }),
    SEEDED,
  );
});

test.each([
  [12, { width: 390, height: 844 }],
  [12, { width: 390, height: 844, down: 47 + 34 }],
  [24, { width: 1024, height: 768, down: 20 }],
  [24, { width: 768, height: 1024, down: 20 }],
  [24, { width: 1280, height: 800, down: 24 + 48, textScale: 1.3 }],
  [24, { width: 800, height: 1280, down: 24 + 48, textScale: 1.3 }],
])('up to %i modules fit %j with nothing to scroll', (most, window) => {
  for (let count = 1; count <= most; count++)
    expect([count, listScrolls(layoutIn(window, count))]).toEqual([count, false]);
});

test('the heights stay in view on the smallest phone, upright and sideways', () => {
  expect(layoutIn({ width: 320, height: 568, down: 20 }, 24).pinned.heights).toBe(true);
  expect(layoutIn({ width: 640, height: 340, down: 24 }, 24).pinned.heights).toBe(true);
});

test('the module at the top of the list is still in view in any other window', () => {
  fc.assert(
    fc.property(windows, windows, between(1, 5), (from, to, row) => {
      const [before, after] = [layoutIn(from, 24), layoutIn(to, 24)];
      const first = row * before.tiles.columns + 1;
      const offset = before.list.tilesFrom + row * (before.tiles.height + before.gap);
      fc.pre(first <= 24 && offset <= endOffset(before));
      expect(tileInView(after, offsetOfPlace(after, { offset, layout: before }), first)).toBe(true);
    }),
    { ...SEEDED, numRuns: 500 },
  );
});
