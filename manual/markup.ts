export type Chapter = {
  id: string;
  title: string;
  /** Its second line in the contents. */
  summary: string;
  /** HTML. */
  body: string;
};

const items = (lines: string[]) => lines.map((line) => `<li>${line}</li>`).join('');

export const steps = (...lines: string[]) => `<ol class="steps">${items(lines)}</ol>`;

export const points = (...lines: string[]) => `<ul>${items(lines)}</ul>`;

export const topic = (title: string, ...paragraphs: string[]) =>
  `<h3>${title}</h3>${paragraphs.map((text) => `<p>${text}</p>`).join('')}`;

/** It means what it does in the app. */
export type Tone = 'plain' | 'pending' | 'alarm';

/** A tinted box. */
export const panel = (tone: Tone, content: string) =>
  `<article class="panel ${tone}">${content}</article>`;

const ICON_STROKES = {
  up: 'M6 15l6-6 6 6',
  down: 'M6 9l6 6 6-6',
  right: 'M9 6l6 6-6 6',
  close: 'M6 6l12 12M18 6L6 18',
  list: 'M4 6h.5M9 6h11M4 12h.5M9 12h11M4 18h.5M9 18h11',
};

export const icon = (name: keyof typeof ICON_STROKES) =>
  `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_STROKES[name]}"/></svg>`;
