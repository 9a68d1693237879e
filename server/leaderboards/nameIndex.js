// Finds people by part of their name, through every run of three letters in it.
const RUN = 3;

const runsIn = (word) => Array.from({ length: word.length - RUN + 1 }, (_, at) => word.slice(at, at + RUN));

export class NameIndex {
  #added = new Set();
  #byRun = new Map();

  // Nobody is ever taken out, so a result can hold someone who has since left the board.
  add(person) {
    if (this.#added.has(person.id)) return;
    this.#added.add(person.id);
    for (const run of new Set(runsIn(person.nameKey))) {
      if (!this.#byRun.has(run)) this.#byRun.set(run, []);
      this.#byRun.get(run).push(person);
    }
  }

  // The ids of those with all the words in their name. Null if there are over `most`, or the words are too short.
  idsWith(words, most) {
    const lists = words.flatMap(runsIn).map((run) => this.#byRun.get(run) ?? []);
    if (lists.length === 0) return null;
    const ids = [];
    for (const { id, nameKey } of lists.reduce((a, b) => (b.length < a.length ? b : a))) {
      if (words.every((word) => nameKey.includes(word)) && ids.push(id) > most) return null;
    }
    return ids;
  }
}
