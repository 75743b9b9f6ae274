import { entryIdOf } from './alertEntries';
import { CHAPTERS } from './chapters';
import { backToContents, contentsList, contentsScript } from './contents';
import type { Chapter } from './markup';
import { rankingScript } from './rankingScript';
import { searchBar } from './searchBar';
import { searchScript } from './searchScript';
import { type ManualColors, styleSheet } from './style';

const NOTHING_FROM_OUTSIDE = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  "script-src 'unsafe-inline'",
  'font-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const chapterCard = ({ id, title, body }: Chapter, index: number) => `
  <section class="card" id="${id}">
    <header><span class="number">${index + 1}</span><h2 tabindex="-1">${title}</h2></header>
    ${body}
  </section>`;

/**
 * The whole manual as one self-contained page, opened at the entry of `alertCode` if it has one.
 * It holds no link, so it cannot navigate away.
 */
export const manualHtml = (colors: ManualColors, alertCode?: string): string => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${NOTHING_FROM_OUTSIDE}">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="format-detection" content="telephone=no">
    <title>Tasselhand manual</title>
    <style>${styleSheet(colors)}</style>
  </head>
  <body data-open-at="${entryIdOf(alertCode) ?? ''}">
    ${searchBar}
    <main>
      <h1 class="unseen">Tasselhand manual</h1>
      ${contentsList(CHAPTERS)}
      ${CHAPTERS.map(chapterCard).join('')}
      ${backToContents}
    </main>
    <script>${contentsScript}</script>
    <script>${rankingScript} ${searchScript}</script>
  </body>
</html>`;
