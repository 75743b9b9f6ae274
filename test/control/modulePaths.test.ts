import { layOutBar } from '@/components/BarDrawing/geometry';
import { modulePaths } from '@/components/BarDrawing/modulePaths';

const bar = layOutBar(
  { moduleCount: 4, foldingType: 'none', foldState: 'unfolded' },
  { width: 420, height: 170 },
);
const figuresAt = (...heights) =>
  heights.map((heightMm, index) => ({ ...bar.places[index], heightMm }));
const rodEnds = (path) => [...path.matchAll(/M(\S+) [^V]+V([\d.]+)/g)].map(([, x, y]) => [+x, +y]);
const toolPlaces = (path) => [...path.matchAll(/M(\S+) ([\d.]+)/g)].map(([, x, y]) => [+x, +y]);

test('a higher module has a shorter rod, and an unknown height has a path of its own', () => {
  const { rods, unknownRods, cylinders } = modulePaths(bar, figuresAt(0, null, 400, 9999), null);
  const [lowest, middle, highest] = rodEnds(rods);
  expect(rodEnds(rods).map(([x]) => x)).toEqual([60, 260, 360]);
  expect(rodEnds(unknownRods).map(([x]) => x)).toEqual([160]);
  expect(lowest[1]).toBeCloseTo(bar.places[0].y + bar.reach);
  expect(middle[1]).toBeCloseTo((lowest[1] + highest[1]) / 2);
  expect(highest[1]).toBeLessThan(middle[1]);
  expect(highest[1]).toBeGreaterThan(rodEnds(cylinders)[3][1]);
});

test('each rod ends in the tool of the mode, and in none while the mode is unknown', () => {
  const figures = figuresAt(100, 200, 300, 400);
  const [tire, knife, unknown] = ['tire', 'knife', null].map((mode) =>
    modulePaths(bar, figures, mode),
  );
  expect(toolPlaces(tire.tools)).toEqual(rodEnds(tire.rods));
  expect(toolPlaces(knife.tools)).toEqual(rodEnds(tire.rods));
  expect(knife.tools).not.toBe(tire.tools);
  expect(unknown.tools).toBe('');
});
