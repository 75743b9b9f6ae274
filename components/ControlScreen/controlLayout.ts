// Where each part of Control stands in a window. The status and Power are always pinned. Every other
// part is pinned while there is room for it, and otherwise scrolls with the tiles.

/** What is left of the window below the header and inside the safe-area insets. */
export type Room = { width: number; height: number; textScale: number };

export type Part = 'drawing' | 'heights' | 'rowButtons' | 'mode';
export type TileSize = 'small' | 'medium' | 'large';

export type ControlLayout = {
  /** The space between two parts. Each part brings half of it as its margin. */
  gap: number;
  /** The width of the right column, which holds the heights, Mode and Power. Null in one column. */
  sideWidth: number | null;
  sideHeight: number;
  /** The status and the drawing run above both columns where the window is high enough. */
  overviewWidth: number;
  pinned: Record<Part, boolean>;
  heightOf: Record<Part | 'status' | 'dock', number>;
  /** The heights, Mode and the dock take their compact form. */
  narrowControls: boolean;
  /** Five segments do not fit side by side, so Responsiveness goes under Mode. */
  modeOnTwoLines: boolean;
  foldButtonsWidth: number;
  tiles: { columns: number; width: number; height: number; size: TileSize };
  list: { height: number; contentHeight: number; tilesFrom: number };
};

const ROOMY_GAP = 8;
const TIGHT_GAP = 6;
const STATUS_HEIGHT = 56;
/** Reconnect stands on the drawing, so the drawing is never lower than that button. */
const DRAWING_HEIGHT = { least: 58, fair: 100, phone: 220, tablet: 340 };
const ROW_BUTTONS_HEIGHT = { least: 48, fair: 56 };
const TILE_HEIGHT = { least: 97, fair: 106, large: 136 };
const TILE_WIDTH = { small: 57, medium: 72, large: 116 };
const FEWEST_COLUMNS = 4;
const TWO_COLUMNS_FROM = 588;
const FIVE_SEGMENTS_WIDTH = 286;
const FULL_CONTROLS_WIDTH = 356;
const SIDE_WIDTH = { least: 304, most: 384 };
/** The line under a list that scrolls. */
export const HINT_HEIGHT = 18;
/** One row of tiles, and the hint. */
const LEAST_LIST_HEIGHT = 130;
/** From this size of text on, the driver would rather scroll than get small tiles. */
const LARGE_TEXT = 1.15;

const clamp = (value: number, least: number, most: number) =>
  Math.max(least, Math.min(most, value));

/** The fewest columns at which every row fits, or else as many as the width takes. */
function columnsFor(count: number, room: Room, gap: number): number {
  const narrowest = TILE_WIDTH[room.textScale < LARGE_TEXT ? 'small' : 'medium'];
  const most = Math.floor((room.width + gap) / (narrowest + gap));
  const rowsThatFit = Math.floor(room.height / (TILE_HEIGHT.least + gap));
  const columns = clamp(Math.max(FEWEST_COLUMNS, Math.ceil(count / rowsThatFit)), 1, most);
  // Rows of even length: ten modules stand 5 + 5, not 6 + 4.
  const even = Math.ceil(count / Math.ceil(count / columns));
  const oneMoreFills = even < most && count % even > 0 && count % (even + 1) === 0;
  return oneMoreFills ? even + 1 : even;
}

function tileSize(width: number, height: number): TileSize {
  if (width < TILE_WIDTH.medium) return 'small';
  return width >= TILE_WIDTH.large && height >= TILE_HEIGHT.large ? 'large' : 'medium';
}

function arrange(room: Room, moduleCount: number, gap: number): ControlLayout {
  const heightOf = {
    status: STATUS_HEIGHT,
    drawing: DRAWING_HEIGHT.least,
    rowButtons: ROW_BUTTONS_HEIGHT.least,
    heights: 140 + gap,
    mode: 83 + gap,
    dock: 60 + 2 * gap,
  };
  const stacked = (...parts: (keyof typeof heightOf)[]) =>
    parts.reduce((sum, part) => sum + heightOf[part] + gap, 0);

  const fullWidth = room.width - 2 * gap;
  const twoColumns = room.width >= TWO_COLUMNS_FROM && room.width > room.height;
  const sideWidth = twoColumns
    ? clamp(Math.round(room.width * 0.46), SIDE_WIDTH.least, SIDE_WIDTH.most)
    : null;
  const listWidth = sideWidth ? fullWidth - sideWidth - gap : fullWidth;
  const fullSideHeight = stacked('heights', 'mode', 'dock');

  // The list starts with all the height that is left, and hands it out part by part.
  let listHeight = room.height - gap - stacked('status') - (twoColumns ? 0 : heightOf.dock);
  function take(height: number, listKeeps: number): boolean {
    const fits = listHeight - height >= listKeeps;
    if (fits) listHeight -= height;
    return fits;
  }
  function grow(part: Part, most: number, listKeeps: number) {
    const more = clamp(most - heightOf[part], 0, Math.floor(listHeight - listKeeps));
    heightOf[part] += more;
    listHeight -= more;
  }
  const columnsAt = (height: number) =>
    columnsFor(moduleCount, { ...room, width: listWidth, height }, gap);
  const leastPitch = TILE_HEIGHT.least + gap;
  const twoRows = leastPitch * Math.min(2, Math.ceil(moduleCount / columnsAt(0)));

  // Heights that scroll must still show whole, since they take most of a day's taps.
  const drawing = take(
    heightOf.drawing,
    twoColumns ? LEAST_LIST_HEIGHT : stacked('heights') + HINT_HEIGHT,
  );
  const heights = twoColumns || take(stacked('heights'), LEAST_LIST_HEIGHT);
  const rowButtons = heights && take(stacked('rowButtons'), Math.max(twoRows, LEAST_LIST_HEIGHT));
  const mode = twoColumns
    ? room.height - gap >= fullSideHeight
    : rowButtons && take(stacked('mode'), twoRows);
  const overviewSpans =
    twoColumns && rowButtons && listHeight + stacked('rowButtons') >= fullSideHeight;
  const modeOnTwoLines = !mode && listWidth < FIVE_SEGMENTS_WIDTH + 2 * gap;
  if (modeOnTwoLines) heightOf.mode *= 2;
  if (!drawing) heightOf.drawing = DRAWING_HEIGHT.fair;

  const pinned = { drawing, heights, rowButtons, mode };
  const scrolling = (...parts: Part[]) => stacked(...parts.filter((part) => !pinned[part]));
  const tilesFrom = scrolling('heights', 'rowButtons', 'drawing');
  const aroundTiles = tilesFrom + scrolling('mode');
  const columns = columnsAt(listHeight - aroundTiles);
  const rows = Math.ceil(moduleCount / columns);
  const contentAt = (tileHeight: number) => aroundTiles + rows * (tileHeight + gap);

  // Spare height goes to the buttons, the drawing, the tiles, the drawing again and the tiles again.
  const besideSide = overviewSpans ? fullSideHeight - stacked('rowButtons') : 0;
  const allFit = contentAt(TILE_HEIGHT.least) <= listHeight;
  const needed = Math.max(
    besideSide,
    allFit ? contentAt(TILE_HEIGHT.least) : 2 * leastPitch + HINT_HEIGHT,
  );
  if (rowButtons) grow('rowButtons', ROW_BUTTONS_HEIGHT.fair, needed);
  if (drawing) {
    grow('drawing', DRAWING_HEIGHT.fair, needed);
    const most = room.width < TWO_COLUMNS_FROM ? DRAWING_HEIGHT.phone : DRAWING_HEIGHT.tablet;
    grow('drawing', most, Math.max(besideSide, contentAt(TILE_HEIGHT.fair)));
    // A sliver of a row shows nothing, and would cost as much to draw as a whole one.
    const sliver = (listHeight - HINT_HEIGHT - tilesFrom + 1) % leastPitch;
    if (!allFit && rowButtons && sliver < leastPitch / 2)
      grow('drawing', heightOf.drawing + sliver, Math.max(besideSide, LEAST_LIST_HEIGHT));
  }
  const height = Math.max(TILE_HEIGHT.least, Math.floor((listHeight - aroundTiles) / rows) - gap);
  const width = (listWidth + gap) / columns - gap;

  return {
    gap,
    sideWidth,
    sideHeight: room.height - gap - (overviewSpans ? stacked('status') + heightOf.drawing : 0),
    overviewWidth: overviewSpans ? fullWidth : listWidth,
    pinned,
    heightOf,
    narrowControls: (sideWidth ?? fullWidth) < FULL_CONTROLS_WIDTH,
    modeOnTwoLines,
    foldButtonsWidth: Math.round((sideWidth ?? fullWidth) * 0.445),
    tiles: { columns, width, height, size: tileSize(width, height) },
    list: { height: listHeight, contentHeight: contentAt(height), tilesFrom },
  };
}

export const listScrolls = ({ list }: ControlLayout): boolean => list.contentHeight > list.height;

export function layOutControl(room: Room, moduleCount: number): ControlLayout {
  const roomy = arrange(room, moduleCount, ROOMY_GAP);
  const cramped = roomy.narrowControls || listScrolls(roomy) || roomy.tiles.size === 'small';
  return cramped ? arrange(room, moduleCount, TIGHT_GAP) : roomy;
}
