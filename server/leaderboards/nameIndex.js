// Finds people by part of their name. One long string is searched many times faster than a list of short ones.
import { positionIn } from './sorted.js';

export function indexNames(people) {
  const ids = people.map(({ id }) => id);
  const text = people.map(({ nameKey }) => `${nameKey}\n`).join('');
  let length = 0;
  const ends = people.map(({ nameKey }) => (length += nameKey.length + 1));

  // Gives null when more than `most` people match.
  return function idsWith(word, most) {
    const found = [];
    for (let at = text.indexOf(word); at >= 0; at = text.indexOf(word, text.indexOf('\n', at))) {
      if (found.length === most) return null;
      found.push(at);
    }
    return [...new Set(found.map((at) => ids[positionIn(ends, at + 1, (a, b) => a - b)]))];
  };
}
