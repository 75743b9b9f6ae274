import { type ControlLayout, HINT_HEIGHT, listScrolls } from './controlLayout';

/** How far the tile list was scrolled, and in which layout. */
export type ListPlace = { offset: number; layout: ControlLayout };

const rowPitch = ({ tiles, gap }: ControlLayout) => tiles.height + gap;

export const endOffset = (layout: ControlLayout): number =>
  listScrolls(layout) ? layout.list.contentHeight - layout.list.height + HINT_HEIGHT : 0;

/** How many rows of tiles show, wholly or in part, before the list is scrolled. */
export const rowsInFirstView = (layout: ControlLayout): number =>
  Math.ceil(
    (layout.list.contentHeight - endOffset(layout) - layout.list.tilesFrom) / rowPitch(layout),
  );

/** The offset that brings a module's tile to the top, or as near to it as the list goes. */
export function offsetOfModule(layout: ControlLayout, position: number): number {
  const row = Math.floor((position - 1) / layout.tiles.columns);
  return Math.min(endOffset(layout), layout.list.tilesFrom + row * rowPitch(layout));
}

/** The offset that shows the same modules in another layout. */
export function offsetOfPlace(layout: ControlLayout, place: ListPlace): number {
  const intoTiles = place.offset - place.layout.list.tilesFrom;
  if (layout === place.layout || place.offset <= 0 || intoTiles < 0)
    return Math.min(place.offset, endOffset(layout));
  const topRow = Math.round(intoTiles / rowPitch(place.layout));
  return offsetOfModule(layout, topRow * place.layout.tiles.columns + 1);
}
