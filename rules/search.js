// Finds activity types from what a person types, forgiving case, accents, typos and other words for a thing.
import Fuse from 'fuse.js/basic';
import { ACTIVITY_TYPES } from './catalogue.js';

// Fuse scores a match from 0 (the same) to 1 (nothing alike): about one typo in three letters is forgiven.
const WORST_SCORE = 0.34;
// Matches much poorer than a word's best are noise.
const SCORE_SPREAD = 0.1;
const CONVINCING_FIT = 0.8;
const LONGEST_QUERY = 32;
const FILLER_WORDS = new Set(['a', 'an', 'and', 'at', 'for', 'in', 'my', 'of', 'on', 'the', 'to', 'with']);

const wordsOf = (text) =>
  text
    .toLowerCase()
    .split(/[\s(),-]+/)
    .filter((word) => word && !FILLER_WORDS.has(word));

// Each phrase is indexed joined up and word by word, so "pingpong", "basket ball" and "pong" all match.
const terms = ACTIVITY_TYPES.flatMap((type) =>
  [type.name, ...type.keywords]
    .map(wordsOf)
    .flatMap((words) => [
      { type, text: words.join(''), isWhole: true },
      ...(words.length > 1 ? words.map((text) => ({ type, text, isWhole: false })) : []),
    ]),
);

// The short distance keeps matches near the start of a word: "run" is not in "crunches".
const index = new Fuse(terms, {
  keys: ['text'],
  includeScore: true,
  ignoreDiacritics: true,
  threshold: WORST_SCORE,
  distance: 6,
});

// How well one word fits each type that it matches, from 0 to 1.
function fitsOf(word) {
  const hits = index.search(word);
  const fits = new Map();
  for (const { item, score } of hits.filter((hit) => hit.score <= hits[0].score + SCORE_SPREAD)) {
    const lettersApart = Math.abs(item.text.length - word.length);
    const fit = 1 - score - lettersApart * 0.02 - (item.isWhole ? 0 : 0.1);
    fits.set(item.type, Math.max(fit, fits.get(item.type) ?? 0));
  }
  return fits;
}

// Best first; equal fits keep the catalogue's order, which has the common types ahead.
export function searchTypes(typed) {
  const words = wordsOf(typed.slice(0, LONGEST_QUERY));
  if (words.length === 0) return [];
  const asPhrase = fitsOf(words.join(''));
  const isKnownPhrase = Math.max(...asPhrase.values()) >= CONVINCING_FIT;
  const fitsByWord = isKnownPhrase ? [asPhrase] : words.map(fitsOf);
  // Cubed, so that one good match outweighs two poor ones.
  const fitOf = (type) => fitsByWord.reduce((sum, fits) => sum + (fits.get(type) ?? 0) ** 3, 0);
  return ACTIVITY_TYPES.filter((type) => fitOf(type) > 0).sort((a, b) => fitOf(b) - fitOf(a));
}
