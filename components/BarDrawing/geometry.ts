import { type FoldingType, type FoldState, isMoving } from '@/domain/choices';

export type Size = { width: number; height: number };
export type Point = { x: number; y: number };

/** Where a module hangs, and where its number is. */
export type Place = Point & { numberY: number | null };

export type BarShape = {
  moduleCount: number;
  foldingType: FoldingType;
  foldState: FoldState;
  numbered?: boolean;
};

/** How much of the bar's length each wing takes. Two wings meet in the middle. */
const WING_SHARE: Record<FoldingType, number> = {
  none: 0,
  twoWing: 0.5,
  threeSection: 0.25,
  manual: 0.25,
};

const MARGIN = 10;
/** A module and its plant at scale 1. */
const MODULE_WIDTH = 32;
const FULL_HEIGHT = 85;
const PLANT_HEIGHT = 30;
const NUMBER = { width: 21, lineHeight: 13, marginBelow: 4 };

export function layOutBar({ moduleCount, foldingType, foldState, numbered }: BarShape, size: Size) {
  const length = size.width - 2 * MARGIN;
  const rowWidth = length / moduleCount;
  // Where the numbers would touch, the even ones go on a second line.
  const numberLines = rowWidth < NUMBER.width ? 2 : 1;
  const numbersHeight = numbered ? numberLines * NUMBER.lineHeight + NUMBER.marginBelow : 0;
  const groundY = Math.max(1, size.height - numbersHeight);
  // A tall drawing spends most of its height on the rods, whose length is what it shows.
  const scale = Math.min(
    Math.max(1.15, groundY / 170),
    rowWidth / MODULE_WIDTH,
    groundY / FULL_HEIGHT,
  );
  const beamWidth = groundY < 60 ? 5 : 8;
  const share = WING_SHARE[foldingType];
  // A hinge stands between two modules, where there are enough of them.
  const wing =
    share === 0.5 || moduleCount < 3 ? share : Math.round(moduleCount * share) / moduleCount;
  const folded = foldState === 'folded' ? 1 : Number(isMoving(foldState)) / 2;
  // Wings are drawn only part of the way up, so that their modules stay apart.
  const lift = wing > 0 ? folded * groundY * 0.36 : 0;

  const pointAt = (along: number): Point => {
    const outward = wing > 0 ? Math.max(0, wing - Math.min(along, 1 - along)) : 0;
    return {
      x: MARGIN + length * (along + Math.sign(0.5 - along) * outward * folded * 0.14),
      y: beamWidth + (wing > 0 ? lift * (1 - outward / wing) : 0),
    };
  };

  const plantsShown = lift === 0;
  const reach =
    groundY - beamWidth - lift - (plantsShown ? PLANT_HEIGHT * scale * 0.4 : 0) - 8 * scale;
  const [left, leftHinge, rightHinge, right] = [
    pointAt(0),
    pointAt(wing),
    pointAt(1 - wing),
    pointAt(1),
  ];
  return {
    size,
    groundY,
    rowWidth,
    scale,
    /** How far below the beam a tool can go. */
    reach,
    beamWidth,
    middle: [leftHinge, rightHinge] as const,
    /** Each from its hinge to its tip. */
    wings:
      wing > 0
        ? ([
            [leftHinge, left],
            [rightHinge, right],
          ] as const)
        : [],
    places: Array.from({ length: moduleCount }, (_, index): Place => ({
      ...pointAt((index + 0.5) / moduleCount),
      numberY: numbered ? groundY + ((index % numberLines) + 1) * NUMBER.lineHeight : null,
    })),
    plantsShown,
  };
}

export type BarGeometry = ReturnType<typeof layOutBar>;
