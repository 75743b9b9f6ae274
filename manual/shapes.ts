import type { ManualColor } from './style';

export const line = (path: string, color: ManualColor, width = 3) =>
  `<path d="${path}" stroke-width="${width}" style="stroke: var(--${color})"/>`;

export const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  color: ManualColor,
  radius = 8,
) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" style="fill: var(--${color})"/>`;

export const dot = (x: number, y: number, radius: number, color: ManualColor) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" style="fill: var(--${color})"/>`;

/** Centred on `x`, with its baseline at `y`. */
export const words = (
  x: number,
  y: number,
  text: string | number,
  color: ManualColor = 'onSurface',
  size = 17,
) => `<text x="${x}" y="${y}" font-size="${size}" style="fill: var(--${color})">${text}</text>`;

export const dashed = (color: ManualColor, shape: string) =>
  `<g stroke-width="2" stroke-dasharray="5 5" style="stroke: var(--${color})">${shape}</g>`;

export const placed = (x: number, y: number, shapes: string[], scale = 1) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${shapes.join('')}</g>`;

type Figure = { height: number; description: string; caption: string; shapes: string[] };

/** Every drawing is 300 units wide, which is its size in pixels on the smallest phone. */
export const figure = ({ height, description, caption, shapes }: Figure) => `
  <figure>
    <svg viewBox="0 0 300 ${height}" role="img" aria-label="${description}">${shapes.join('')}</svg>
    <figcaption>${caption}</figcaption>
  </figure>`;
