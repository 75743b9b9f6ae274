// Runs in the page after `rankingScript`, and marks what that finds. It is a string because Hermes
// does not keep the source of a function.
export const searchScript = String.raw`{
  const [header, input, count, clear, previous, next] =
    ['search', 'query', 'count', 'clear', 'previous', 'next'].map((id) => document.getElementById(id));
  // A match or its heading comes to rest this far under the search bar, clear of the keyboard.
  const READING_OFFSET = 24;
  const HEADING_REACH = 130;

  // Each section is a heading and the passages up to the next one.
  const sections = [];
  for (const chapter of document.querySelectorAll('section')) {
    for (const passage of chapter.querySelectorAll('h2, h3, p, li, dt, dd, figcaption')) {
      if (passage.matches('h2, h3')) sections.push([]);
      sections[sections.length - 1].push(passage);
    }
  }
  const listed = (texts) => (texts ? texts.split('|') : []);
  const index = sections.map((passages) =>
    indexSection({
      titles: [passages[0].textContent, ...listed(passages[0].dataset.titles)],
      advice: listed(passages[0].dataset.advice),
      passages: passages.map(({ textContent }) => textContent),
    }),
  );

  // Each match is a list of marks, one for each text node that it touches.
  let matches = [];
  let current = 0;

  function markText(passage, start, end) {
    const walker = document.createTreeWalker(passage, NodeFilter.SHOW_TEXT);
    const ranges = [];
    for (let at = 0; walker.nextNode(); at += walker.currentNode.length) {
      const node = walker.currentNode;
      const [from, to] = [Math.max(start - at, 0), Math.min(end - at, node.length)];
      if (from < to) ranges.push({ node, from, to });
    }
    return ranges.map(({ node, from, to }) => {
      node.splitText(to);
      const mark = document.createElement('mark');
      mark.append(node.splitText(from));
      node.after(mark);
      return mark;
    });
  }

  function removeMarks() {
    for (const mark of matches.flat()) mark.replaceWith(mark.textContent);
    document.querySelector('main').normalize();
  }

  function show(position) {
    if (matches.length === 0) return;
    for (const mark of document.querySelectorAll('mark.current')) mark.classList.remove('current');
    current = (position + matches.length) % matches.length;
    for (const mark of matches[current]) mark.classList.add('current');
    count.textContent = current + 1 + ' of ' + matches.length;
    const { top } = matches[current][0].getBoundingClientRect();
    // The section's heading says what was found, so it stays in view if it is near.
    const [heading] = sections.find((passages) => passages.some((each) => each.contains(matches[current][0])));
    const headingTop = heading.getBoundingClientRect().top;
    scrollBy(0, (top - headingTop < HEADING_REACH ? headingTop : top) - header.offsetHeight - READING_OFFSET);
  }

  function search() {
    removeMarks();
    matches = rankSections(index, input.value).flatMap(({ section, places }) =>
      places.map(({ passage, start, end }) => markText(sections[section][passage], start, end)),
    );
    clear.hidden = input.value === '';
    previous.disabled = next.disabled = matches.length === 0;
    if (matches.length === 0) count.textContent = input.value.trim() ? 'No matches' : '';
    show(0);
  }

  input.addEventListener('input', search);
  input.addEventListener('keydown', ({ key, shiftKey }) => {
    if (key === 'Enter') show(current + (shiftKey ? -1 : 1));
  });
  previous.addEventListener('click', () => show(current - 1));
  next.addEventListener('click', () => show(current + 1));
  clear.addEventListener('click', () => {
    input.value = '';
    search();
    input.focus({ preventScroll: true });
  });
}`;
