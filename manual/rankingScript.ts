// Decides which sections answer a search. It runs in the page, but touches no DOM, so that tests
// can run it alone. It is a string because Hermes does not keep the source of a function.
export const rankingScript = String.raw`
  // A number with or without thousands separators, or a word with its apostrophes.
  const WORD = /\d{1,3}(?:[,.'\u2019\s]\d{3})+(?!\d)|\d+(?:[.,]\d+)?|\p{L}[\p{L}\p{M}]*(?:['\u2019]\p{L}+)?/gu;
  const FILLERS = new Set('a an and are can do doe how i is it my of the to what why'.split(' '));

  const isNumber = (term) => /^\d/.test(term);

  // What is left of a word without its case, accents, plural and separators.
  function termOf(word) {
    if (isNumber(word)) return word.replace(/\D(?=\d{3})/g, '').replace(',', '.');
    return word
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .replace(/['\u2019]/g, '')
      .replace(/(..)ies$/, '$1y')
      .replace(/(ch|sh|ss|x|tus)es$/, '$1')
      .replace(/(..[^su])s$/, '$1');
  }

  const wordsOf = (text) =>
    [...text.matchAll(WORD)].map(({ 0: word, index }) => ({ term: termOf(word), start: index, end: index + word.length }));

  const termsOf = (text) => [...new Set(wordsOf(text).map(({ term }) => term))];

  // An alert is the same whatever module numbers it holds.
  const nameOf = (text) => termsOf(text).filter((term) => !isNumber(term) && !FILLERS.has(term));

  // A word may still be half typed, but 20 is not the start of 2000, nor the unit s of stop.
  const fits = (typed, term) => (isNumber(typed) || typed.length === 1 ? term === typed : term.startsWith(typed));

  // A section is { titles, advice, passages }, each a list of texts. Its heading is its first title.
  const indexSection = ({ titles, advice, passages }) => ({
    titles: titles.map(nameOf),
    advice: advice.flatMap((text) => [text, titles[0] + ' ' + text]).map(nameOf),
    passages: passages.map(wordsOf),
  });

  // From 0 to 1: how nearly the search is this name. It is 0 unless it holds most of the name.
  function likeness(typed, name) {
    const worth = (term) => (typed.includes(term) ? 1 : typed.some((each) => fits(each, term)) ? 0.8 : 0);
    const shared = name.reduce((sum, term) => sum + worth(term), 0);
    return shared >= 0.75 * name.length && shared > 0 ? (2 * shared) / (typed.length + name.length) : 0;
  }

  // The stretches of a passage that consist of the search's words, but not of fillers alone.
  function stretchesIn(words, passage, terms, keyTerms) {
    const stretches = [];
    let stretch = null;
    for (const { term, start, end } of words) {
      const hits = terms.filter((typed) => (keyTerms.includes(typed) ? fits(typed, term) : typed === term));
      if (hits.length === 0 || hits.every((hit) => stretch?.terms.includes(hit))) stretch = null;
      if (hits.length === 0) continue;
      if (!stretch) stretches.push((stretch = { passage, start, end, terms: [] }));
      stretch.end = end;
      stretch.terms.push(...hits);
    }
    return stretches.filter((each) => each.terms.some((term) => keyTerms.includes(term)));
  }

  // The sections that answer, best first, each with its index and the places to mark in it.
  function rankSections(sections, query) {
    const terms = termsOf(query);
    const meaningful = terms.filter((term) => !FILLERS.has(term));
    const keyTerms = meaningful.length > 0 ? meaningful : terms;
    const needed = keyTerms.every(isNumber) ? keyTerms : keyTerms.filter((term) => !isNumber(term));
    const typedName = nameOf(query);

    const judged = sections.map(({ titles, advice, passages }, section) => {
      const inPassages = passages.map((words, passage) => stretchesIn(words, passage, terms, keyTerms));
      const stretches = inPassages.flat();
      const shareIn = (found, wanted) =>
        wanted.filter((term) => found.some((each) => each.terms.includes(term))).length / wanted.length;
      const likest = (names) => Math.max(0, ...names.map((name) => likeness(typedName, name)));
      const named = Math.max(likest(titles), 0.98 * likest(advice));
      const isNamed = named >= 0.7;
      const longest = Math.max(0, ...stretches.map((each) => each.terms.length));
      // Each sign counts for more than the next: its name, its heading, the words side by side,
      // the words in one passage, and how often they come.
      const score =
        (isNamed ? 400 : 40) * named +
        16 * shareIn(inPassages[0], needed) +
        (8 * longest) / terms.length +
        4 * Math.max(...inPassages.map((found) => shareIn(found, keyTerms))) +
        Math.min(stretches.length, 10) / 10;

      const best = stretches.filter((each) => each.terms.length === longest);
      const heading = { passage: 0, start: passages[0][0].start, end: passages[0][passages[0].length - 1].end };
      const places = isNamed && best[0]?.passage !== 0 ? [heading] : best;
      const known = stretches.length > 0 ? [...stretches, { terms: advice.flat() }] : [];
      return { section, score, places, share: isNamed ? 1 : shareIn(known, needed) };
    });

    // If no section has every word, those with most of them will do.
    const most = Math.max(...judged.map(({ share }) => share));
    return judged.filter(({ share }) => share > 0.5 && share === most).sort((a, b) => b.score - a.score);
  }
`;
