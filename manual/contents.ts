import { type Chapter, icon } from './markup';

// Entries are buttons: in a WebView or a srcDoc frame, even a link to "#id" navigates.
const entry = ({ id, title, summary }: Chapter, index: number) => `
  <li>
    <button type="button" data-scroll-to="${id}">
      <span class="number" aria-hidden="true">${index + 1}</span>
      <span class="entry"><b>${title}</b> <small>${summary}</small></span>
      ${icon('right')}
    </button>
  </li>`;

export const contentsList = (chapters: Chapter[]) => `
  <nav class="card" id="contents" aria-labelledby="contents-title">
    <h2 id="contents-title" tabindex="-1">Contents</h2>
    <ol>${chapters.map(entry).join('')}</ol>
  </nav>`;

export const backToContents = `
  <button type="button" id="back" data-scroll-to="contents" hidden>${icon('list')} Contents</button>`;

export const contentsScript = `{
  const header = document.getElementById('search');

  function scrollToCard(card) {
    const gap = parseFloat(getComputedStyle(card).marginTop);
    card.querySelector('h2, h3').focus({ preventScroll: true });
    // scrollIntoView would also scroll the app around a frame.
    scrollBy(0, card.getBoundingClientRect().top - header.offsetHeight - gap);
  }

  for (const button of document.querySelectorAll('[data-scroll-to]')) {
    button.addEventListener('click', () => scrollToCard(document.getElementById(button.dataset.scrollTo)));
  }

  // The page gets its size and its fonts late, so it returns to the entry until the reader acts.
  const opened = document.body.dataset.openAt && document.getElementById(document.body.dataset.openAt);
  if (opened) {
    const layout = new ResizeObserver(() => scrollToCard(opened));
    layout.observe(document.body);
    for (const act of ['pointerdown', 'wheel', 'keydown', 'input']) addEventListener(act, () => layout.disconnect());
  }

  addEventListener('scroll', () => {
    const { bottom } = document.getElementById('contents').getBoundingClientRect();
    document.getElementById('back').hidden = Math.floor(bottom) > header.offsetHeight;
  });
}`;
