import { type ControlLayout, HINT_HEIGHT, listScrolls } from './controlLayout';

/** How far the tile list was scrolled, and in which layout. */
export type ListPlace = { offset: number; layout: ControlLayout };

const rowPitch = ({ tiles, gap }: ControlLayout) => tiles.height + gap;

export const endOffset = (layout: ControlLayout): number =>
  listScrolls(layout) ? layout.list.contentHeight - layout.list.height + HINT_HEIGHT : 0;

/** How many rows of tiles have come into view, wholly or in part, by this offset. */
export function rowsReached(layout: ControlLayout, offset: number): number {
  const { contentHeight, tilesFrom } = layout.list;
  return Math.ceil((offset + contentHeight - endOffset(layout) - tilesFrom) / rowPitch(layout));
}

/** An offset a little ahead of this one. It grows by whole rows. */
export const offsetAhead = (layout: ControlLayout, offset: number): number =>
  Math.ceil(offset / rowPitch(layout) + 0.5) * rowPitch(layout);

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
