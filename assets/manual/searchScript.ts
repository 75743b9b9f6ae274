// Runs in the page. It is a string because Hermes does not keep the source of a function.
export const searchScript = String.raw`{
  const [header, input, count, clear, previous, next] =
    ['search', 'query', 'count', 'clear', 'previous', 'next'].map((id) => document.getElementById(id));
  // A phrase may run across bold text, but not from one of these into the next.
  const passages = [...document.querySelectorAll('section')].flatMap((chapter) => [
    ...chapter.querySelectorAll('h2, h3, p, li, dt, dd, figcaption'),
  ]);
  // A match comes to rest this far under the search bar, clear of the keyboard.
  const READING_OFFSET = 72;

  // Each match is a list of marks, one for each text node that it touches.
  let matches = [];
  let current = 0;

  // Phone keyboards type curly quotes, and hide the long dash.
  const plain = (text) =>
    text
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase()
      .replace(/[\u2018\u2019]/g, "'")
      .replace(/[\u201c\u201d]/g, '"')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/\s+/g, ' ');

  // The plain text of a passage, and the place in the page of each of its characters.
  function read(passage) {
    const walker = document.createTreeWalker(passage, NodeFilter.SHOW_TEXT);
    const characters = [];
    const places = [];
    while (walker.nextNode()) {
      const node = walker.currentNode;
      for (let offset = 0; offset < node.length; offset += 1) {
        for (const character of plain(node.data[offset])) {
          if (character === ' ' && characters[characters.length - 1] === ' ') continue;
          characters.push(character);
          places.push({ node, offset });
        }
      }
    }
    return { text: characters.join(''), places };
  }

  function markPlaces(places) {
    return [...new Set(places.map(({ node }) => node))].map((node) => {
      const offsets = places.filter((place) => place.node === node).map(({ offset }) => offset);
      node.splitText(Math.max(...offsets) + 1);
      const mark = document.createElement('mark');
      mark.append(node.splitText(offsets[0]));
      node.after(mark);
      return mark;
    });
  }

  function markMatches(passage, phrase) {
    const { text, places } = read(passage);
    const found = [];
    for (let at = text.indexOf(phrase); at >= 0; at = text.indexOf(phrase, at + phrase.length)) {
      found.push(places.slice(at, at + phrase.length));
    }
    // Last first: marking splits a text node, which leaves only the earlier offsets true.
    return found.reverse().map(markPlaces).reverse();
  }

  function removeMarks() {
    for (const mark of matches.flat()) mark.replaceWith(mark.textContent);
    for (const passage of passages) passage.normalize();
  }

  function show(index) {
    if (matches.length === 0) return;
    for (const mark of document.querySelectorAll('mark.current')) mark.classList.remove('current');
    current = (index + matches.length) % matches.length;
    for (const mark of matches[current]) mark.classList.add('current');
    count.textContent = current + 1 + ' of ' + matches.length;
    const { top } = matches[current][0].getBoundingClientRect();
    scrollBy(0, top - header.offsetHeight - READING_OFFSET);
  }

  function search() {
    const phrase = plain(input.value).trim();
    removeMarks();
    matches = phrase ? passages.flatMap((passage) => markMatches(passage, phrase)) : [];
    clear.hidden = input.value === '';
    previous.disabled = next.disabled = matches.length === 0;
    if (matches.length === 0) count.textContent = phrase ? 'No matches' : '';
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
